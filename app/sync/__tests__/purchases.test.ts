import { ApiClient, createTransport } from '@/app/api/client';
import { getAccountState, saveAccountState } from '@/app/db/accountStateRepository';
import { listPendingReceipts, savePendingReceipts } from '@/app/db/receiptRepository';
import type { Billing } from '@/app/services/billing';
import { createFakeBilling, PRO_ENTITLEMENT, RECEIPT } from '@/test/fakeBilling';
import { createFakeAdapter, type FakeServer } from '@/test/fakeHttp';
import { openTestDatabase } from '@/test/memorySqlite';

import { purchaseProduct, restorePurchases } from '../purchases';
import { queueChangedReceipts, syncReceipts } from '../syncReceipts';

const acceptReceipt: FakeServer = () => ({ body: { entitlement: PRO_ENTITLEMENT, course: null } });
const storeWithReceipt = { restore: async () => [RECEIPT] };

function refuseWith(status: number, code: string): FakeServer {
  return () => ({ status, body: { code, message: code } });
}

async function createContext(server: FakeServer, billing: Partial<Billing> = {}) {
  const database = await openTestDatabase();
  return {
    database,
    api: new ApiClient(createTransport('http://api.invalid', createFakeAdapter(server))),
    billing: createFakeBilling(billing),
    getEntitlement: () => database.read((db) => getAccountState(db, 'entitlement')),
    listReceipts: () => database.read(listPendingReceipts),
  };
}

describe('purchase', () => {
  test('sends the receipt with the time zone of the device', async () => {
    const server = jest.fn(acceptReceipt);

    await purchaseProduct(await createContext(server), 'pro_yearly');

    expect(server.mock.calls[0]?.[0].body).toEqual({ ...RECEIPT, timeZone: 'Europe/Berlin' });
  });

  test('replaces the confirmed receipt with the entitlement', async () => {
    const context = await createContext(acceptReceipt);

    expect(await purchaseProduct(context, 'pro_yearly')).toBe('purchased');
    expect(await context.getEntitlement()).toEqual(PRO_ENTITLEMENT);
    expect(await context.listReceipts()).toEqual([]);
  });

  test.each(['cancelled', 'failed', 'pending'] as const)(
    'sends nothing when %s',
    async (status) => {
      const server = jest.fn(acceptReceipt);
      const context = await createContext(server, { purchase: async () => ({ status }) });

      expect(await purchaseProduct(context, 'course')).toBe(status);
      expect(server).not.toHaveBeenCalled();
    },
  );

  test.each<[string, FakeServer]>([
    ['no connection', () => null],
    ['a reply that is not the API’s', () => ({ body: { portal: true } })],
    ['an expired session', refuseWith(401, 'session_expired')],
    ['a pending payment', refuseWith(425, 'purchase_pending')],
    ['a rate limit', refuseWith(429, 'throttled')],
    ['an unavailable store', refuseWith(503, 'store_unavailable')],
  ])('keeps the receipt and grants nothing after %s', async (_, server) => {
    const context = await createContext(server);

    expect(await purchaseProduct(context, 'pro_yearly')).toBe('unconfirmed');
    expect(await context.listReceipts()).toEqual([RECEIPT]);
    expect(await context.getEntitlement()).toBeNull();
  });

  test.each([
    [400, 'invalid_receipt', 'invalid'],
    [409, 'receipt_already_used', 'alreadyUsed'],
  ])('drops a receipt that is refused with %i %s', async (status, code, expectedOutcome) => {
    const context = await createContext(refuseWith(status, code));

    expect(await purchaseProduct(context, 'pro_yearly')).toBe(expectedOutcome);
    expect(await context.listReceipts()).toEqual([]);
  });
});

describe('restore', () => {
  test('succeeds with a current receipt', async () => {
    const context = await createContext(acceptReceipt, storeWithReceipt);

    expect(await restorePurchases(context)).toBe('restored');
  });

  test('finds nothing without receipts', async () => {
    expect(await restorePurchases(await createContext(acceptReceipt))).toBe('nothingToRestore');
  });

  test('finds nothing if the period of the receipt has ended', async () => {
    const entitlement = { tier: 'basic', source: 'none', expiresAt: '2026-01-01T00:00:00.000Z' };
    const context = await createContext(() => ({ body: { entitlement } }), storeWithReceipt);

    expect(await restorePurchases(context)).toBe('nothingToRestore');
  });

  test('reports a receipt of another account', async () => {
    const context = await createContext(refuseWith(409, 'receipt_already_used'), storeWithReceipt);

    expect(await restorePurchases(context)).toBe('alreadyUsed');
  });
});

test('a sync sends a receipt that an earlier launch stored', async () => {
  const { database, api, getEntitlement } = await createContext(acceptReceipt);
  await database.write((db) => savePendingReceipts(db, [RECEIPT]));

  await syncReceipts(database, api);

  expect(await getEntitlement()).toEqual(PRO_ENTITLEMENT);
});

test.each([
  ['a later expiry', { ...PRO_ENTITLEMENT, expiresAt: '2029-01-10T17:00:00.000Z' }, [RECEIPT]],
  ['no entitlement', null, [RECEIPT]],
  ['the stored expiry', PRO_ENTITLEMENT, []],
])(
  'the renewal check handles a store that reports %s',
  async (_, entitlement, expectedReceipts) => {
    const { database, billing, listReceipts } = await createContext(acceptReceipt, {
      ...storeWithReceipt,
      currentEntitlement: async () => entitlement,
    });
    await database.write((db) => saveAccountState(db, { entitlement: PRO_ENTITLEMENT }));

    await queueChangedReceipts(database, billing);

    expect(await listReceipts()).toEqual(expectedReceipts);
  },
);
