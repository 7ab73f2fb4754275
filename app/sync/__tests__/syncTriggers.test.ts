import type { Database } from '@/app/db/database';
import { saveRecords } from '@/app/db/localWrites';
import { emitAppState, emitNetworkType } from '@/test/deviceEvents';
import { createFakeSyncApi } from '@/test/fakeSyncApi';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildChild } from '@/test/records';

import { syncRecords } from '../syncRecords';
import { addSyncTriggers } from '../syncTriggers';

const requestSync = jest.fn();

let database: Database;
let removeSyncTriggers: () => void;

beforeEach(async () => {
  jest.clearAllMocks();
  database = await openTestDatabase();
  removeSyncTriggers = addSyncTriggers(database, requestSync);
});

async function saveChild() {
  await database.write((db) => saveRecords(db, 'child', [buildChild()], new Date()));
  await jest.advanceTimersByTimeAsync(0);
}

test.each([
  ['a write', saveChild],
  ['the foreground', () => emitAppState('active')],
  ['a connection', () => emitNetworkType('wifi')],
])('%s requests a sync', async (_, trigger) => {
  await trigger();

  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('a sync that empties the queue requests no further sync', async () => {
  await saveChild();
  requestSync.mockClear();

  await syncRecords(database, createFakeSyncApi().api);
  await jest.advanceTimersByTimeAsync(0);

  expect(requestSync).not.toHaveBeenCalled();
});

test('a write after the cleanup requests no sync', async () => {
  removeSyncTriggers();

  await saveChild();

  expect(requestSync).not.toHaveBeenCalled();
});
