import { fireEvent, screen } from '@testing-library/react-native';

import { saveAccountState } from '@/app/db/accountStateRepository';
import { listPendingReceipts } from '@/app/db/receiptRepository';
import type { Course } from '@/app/domain/course';
import type { AccessLevel } from '@/app/domain/entitlement';
import { type Billing, unavailableBilling } from '@/app/services/billing';
import { buildCourse } from '@/test/courses';
import { createFakeBilling, PRO_ENTITLEMENT, RECEIPT } from '@/test/fakeBilling';
import { createFakeAdapter } from '@/test/fakeHttp';
import { openTab } from '@/test/openTab';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

interface StoreOptions {
  accessLevel?: AccessLevel;
  billing?: Billing;
  course?: Course;
  /** Response bodies by URL. A null body fails like a missing connection. */
  responses?: Record<string, object | null>;
}

const DEFAULT_RESPONSES: Record<string, object | null> = {
  '/course/offer': { certification: null },
  '/purchases': { entitlement: PRO_ENTITLEMENT, course: null },
};

async function openStore({
  accessLevel,
  billing = createFakeBilling(),
  course,
  responses,
}: StoreOptions = {}) {
  const httpAdapter = createFakeAdapter(({ url }) => {
    const body = { ...DEFAULT_RESPONSES, ...responses }[url];
    return body ? { body } : null;
  });
  await renderApp({
    accessLevel,
    services: { billing, httpAdapter },
    seedDatabase: (db) => saveAccountState(db, { course }),
  });
  await openTab('Profile');
  await pressControl(/Moonstep (Basic|Pro)/);
}

test('shows a loading state while the store is slow', async () => {
  await openStore({ billing: createFakeBilling({ getProducts: () => new Promise(jest.fn()) }) });

  expect(await screen.findByText('Loading prices…')).toBeOnTheScreen();
});

test('says that a build without a store adapter cannot sell', async () => {
  await openStore({ billing: unavailableBilling });

  expect(await screen.findByText('Purchases are unavailable in this build')).toBeOnTheScreen();
});

test('asks to connect when the server is unreachable', async () => {
  await openStore({ responses: { '/course/offer': null } });

  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
});

test('buys the yearly plan once on a double tap', async () => {
  const billing = createFakeBilling();
  await openStore({ billing });
  const button = await screen.findByRole('button', { name: 'Continue' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(await screen.findByText('Welcome to Pro')).toBeOnTheScreen();
  expect(jest.mocked(billing.purchase).mock.calls).toEqual([['pro_yearly']]);
});

test('reports a store that throws as a failure', async () => {
  await openStore({ billing: createFakeBilling({ purchase: () => Promise.reject(new Error()) }) });

  await pressControl('Continue');

  expect(await screen.findByText('The store could not finish')).toBeOnTheScreen();
});

test('offers no second purchase while a receipt is unconfirmed', async () => {
  await openStore({ responses: { '/purchases': null } });

  await pressControl('Continue');

  expect(await screen.findByText(/Your purchase is saved on this phone/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
});

test('confirms restored purchases', async () => {
  await openStore({ billing: createFakeBilling({ restore: async () => [RECEIPT] }) });

  await pressControl('Restore purchases');

  expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
});

test('does not offer the course while one is active', async () => {
  await openStore({ course: buildCourse() });

  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Sleep course/ })).toBeNull();
});

test('offers a subscriber only the course', async () => {
  await openStore({ accessLevel: 'pro' });

  expect(await screen.findByRole('radio', { name: /Sleep course/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Yearly/ })).toBeNull();
});

test('claims no certification unless the server states one', async () => {
  await openStore();

  await pressControl(/Sleep course/, 'radio');
  await pressControl('Continue');

  expect(await screen.findByText('Ask your insurer first')).toBeOnTheScreen();
  expect(screen.queryByText(/certified|reimbursable/i)).toBeNull();
});

test('shows the ID of a certified course before the purchase', async () => {
  const certification = { provider: 'Sleep Ltd', courseId: 'KU-1' };
  await openStore({ responses: { '/course/offer': { certification } } });

  await pressControl(/Sleep course/, 'radio');
  await pressControl('Continue');

  expect(await screen.findByText(/Course ID KU-1, offered by Sleep Ltd/)).toBeOnTheScreen();
});

test('queues a renewal at launch', async () => {
  const billing = createFakeBilling({
    currentEntitlement: async () => PRO_ENTITLEMENT,
    restore: async () => [RECEIPT],
  });

  const { database } = await renderApp({ services: { billing } });
  await advanceTime();

  expect(await database.read(listPendingReceipts)).toEqual([RECEIPT]);
});
