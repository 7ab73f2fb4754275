import { getCalendars } from 'expo-localization';

import type { ApiClient } from '@/app/api/client';
import { ApiError, NetworkError } from '@/app/api/errors';
import { getAccountState, saveAccountState } from '@/app/db/accountStateRepository';
import type { Database } from '@/app/db/database';
import {
  listPendingReceipts,
  removePendingReceipt,
  savePendingReceipts,
} from '@/app/db/receiptRepository';
import type { Billing, Receipt } from '@/app/services/billing';

export type ReceiptResult = 'accepted' | 'alreadyUsed' | 'invalid';

/** The error codes that a retry cannot change. Every other failure keeps the receipt. */
const RESULTS_BY_ERROR_CODE: Partial<Record<string, ReceiptResult>> = {
  receipt_already_used: 'alreadyUsed',
  invalid_receipt: 'invalid',
  unknown_store: 'invalid',
  invalid: 'invalid',
};

/** Sends a pending receipt, and removes it once the server has accepted or refused it. */
export async function sendReceipt(
  database: Database,
  api: ApiClient,
  receipt: Receipt,
): Promise<ReceiptResult> {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  try {
    const response = await api.post('/purchases', { ...receipt, timeZone });
    if (!response.entitlement) throw new NetworkError('The response has no entitlement.');
    await database.write(async (db) => {
      await saveAccountState(db, response);
      await removePendingReceipt(db, receipt);
    });
    return 'accepted';
  } catch (error) {
    const result = error instanceof ApiError && RESULTS_BY_ERROR_CODE[error.code];
    if (!result) throw error;
    await database.write((db) => removePendingReceipt(db, receipt));
    return result;
  }
}

export async function syncReceipts(database: Database, api: ApiClient): Promise<void> {
  for (const receipt of await database.read(listPendingReceipts)) {
    await sendReceipt(database, api, receipt);
  }
}

/**
 * Queues the store's receipts if its entitlement differs from the stored one, as after a renewal,
 * a refund or a payment that completed while the app was closed. Resolves to their number.
 */
export async function queueChangedReceipts(database: Database, billing: Billing): Promise<number> {
  const storeEntitlement = await billing.currentEntitlement();
  const storedEntitlement = await database.read((db) => getAccountState(db, 'entitlement'));
  if (storeEntitlement?.expiresAt === (storedEntitlement?.expiresAt ?? undefined)) return 0;
  const receipts = await billing.restore();
  await database.write((db) => savePendingReceipts(db, receipts));
  return receipts.length;
}
