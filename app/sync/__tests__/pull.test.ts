import { getAccountState } from '@/app/db/accountStateRepository';
import type { Database } from '@/app/db/database';
import { saveRecords } from '@/app/db/localWrites';
import { listAllRecords, listTombstones } from '@/app/db/recordStore';
import { getSyncState } from '@/app/db/syncStateRepository';
import type { EntityName } from '@/app/domain/records';
import {
  buildChange,
  buildDeletion,
  createFakeSyncApi,
  EPOCH,
  respondWith,
  type SyncResponder,
} from '@/test/fakeSyncApi';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildChild, buildRoutine, buildSleepEntry, CHILD_ID } from '@/test/records';

import { syncRecords } from '../syncRecords';

const NOW = new Date('2027-01-10T12:00:00Z');
const routine = buildRoutine();
const routineChange = buildChange('routine', routine);

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function listRecords(entity: EntityName) {
  return database.read((db) => listAllRecords(db, entity));
}

async function runSync(...responders: SyncResponder[]) {
  const { api, requests } = createFakeSyncApi(...responders);
  await syncRecords(database, api);
  return requests;
}

test('the first sync sends cursor 0 and no epoch', async () => {
  expect(await runSync()).toEqual([{ epoch: null, cursor: 0, ops: [] }]);
});

test('the next page is requested from the returned cursor', async () => {
  const requests = await runSync(respondWith({ cursor: 1000, hasMore: true }));

  expect(requests[1]).toEqual({ epoch: EPOCH, cursor: 1000, ops: [] });
});

test('the first pull is incomplete while a page is missing', async () => {
  await expect(runSync(respondWith({ hasMore: true }), () => null)).rejects.toThrow();

  expect((await database.read(getSyncState)).hasCompletedFirstPull).toBe(false);
});

test('the first pull stays complete when a later pull is interrupted', async () => {
  await runSync();

  await expect(runSync(respondWith({ hasMore: true }), () => null)).rejects.toThrow();

  expect((await database.read(getSyncState)).hasCompletedFirstPull).toBe(true);
});

test('a record can arrive before its child', async () => {
  await runSync(
    respondWith({ changes: [routineChange], hasMore: true }),
    respondWith({ changes: [buildChange('child', buildChild())] }),
  );

  expect(await listRecords('routine')).toEqual([routine]);
});

test('a deleted child takes its records with it', async () => {
  await runSync(respondWith({ changes: [routineChange] }));

  await runSync(respondWith({ changes: [buildDeletion('child', CHILD_ID, NOW.toISOString())] }));

  expect(await listRecords('routine')).toEqual([]);
});

test('a revived night replaces its tombstone', async () => {
  const entry = buildSleepEntry();
  await runSync(respondWith({ changes: [buildDeletion('sleepEntry', entry.id, entry.updatedAt)] }));

  await runSync(respondWith({ changes: [buildChange('sleepEntry', entry)] }));

  expect(await database.read(listTombstones)).toEqual([]);
});

test('results apply before changes, so the change for an acknowledged op is stored', async () => {
  await database.write((db) => saveRecords(db, 'routine', [{ ...routine, name: 'Local' }], NOW));

  await runSync(respondWith({ changes: [routineChange] }));

  expect(await listRecords('routine')).toEqual([routine]);
});

test('a change does not overwrite a record that has a queued op', async () => {
  await runSync((request) => {
    void database.write((db) => saveRecords(db, 'routine', [{ ...routine, name: 'Local' }], NOW));
    return respondWith({ changes: [routineChange] })(request);
  });

  expect(await listRecords('routine')).toMatchObject([{ name: 'Local' }]);
});

test('a page that fails to apply leaves the cursor where it was', async () => {
  const changes = [buildChange('routine', { id: routine.id })];

  await expect(runSync(respondWith({ changes, cursor: 5 }))).rejects.toThrow();

  expect((await database.read(getSyncState)).cursor).toBe(0);
});

test('the entitlement is kept when a later response omits it', async () => {
  const entitlement = { tier: 'pro', source: 'course', expiresAt: NOW.toISOString() } as const;
  await runSync(respondWith({ entitlement }));

  await runSync();

  expect(await database.read((db) => getAccountState(db, 'entitlement'))).toEqual(entitlement);
});
