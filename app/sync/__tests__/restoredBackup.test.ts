import type { Database } from '@/app/db/database';
import { saveRecords } from '@/app/db/localWrites';
import { storeRecords, storeTombstones } from '@/app/db/recordStore';
import { updateSyncState } from '@/app/db/syncStateRepository';
import { createFakeSyncApi, respondWith } from '@/test/fakeSyncApi';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildChild, buildRoutine, buildStarEvent, UPDATED_AT } from '@/test/records';

import { syncRecords } from '../syncRecords';

const NOW = new Date('2027-01-10T12:00:00Z');

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((db) => updateSyncState(db, { epoch: 'before-restore', cursor: 9 }));
});

/** Returns the request that follows the response with the new epoch. */
async function syncAfterRestore() {
  const mismatch = respondWith({ results: [], cursor: 0, hasMore: true });
  const { api, requests } = createFakeSyncApi(mismatch);
  await syncRecords(database, api);
  return requests[1];
}

test('a new epoch resets the cursor', async () => {
  expect((await syncAfterRestore())?.cursor).toBe(0);
});

test('a new epoch queues tombstones, then children, then their records', async () => {
  await database.write(async (db) => {
    await storeRecords(db, 'routine', [buildRoutine()]);
    await storeRecords(db, 'child', [buildChild()]);
    await storeTombstones(db, 'reward', [{ recordId: 'reward-1', updatedAt: UPDATED_AT }]);
  });

  expect((await syncAfterRestore())?.ops).toMatchObject([
    { entity: 'reward', op: 'delete', payload: { updatedAt: UPDATED_AT } },
    { entity: 'child', payload: { updatedAt: UPDATED_AT } },
    { entity: 'routine', payload: { updatedAt: UPDATED_AT } },
  ]);
});

test('a pending redemption follows the award that pays for it', async () => {
  await database.write(async (db) => {
    await saveRecords(db, 'starEvent', [buildStarEvent({ delta: -5 })], NOW);
    await storeRecords(db, 'starEvent', [buildStarEvent({ delta: 5 })]);
  });

  expect((await syncAfterRestore())?.ops).toMatchObject([
    { payload: { delta: 5 } },
    { payload: { delta: -5 } },
  ]);
});

test('star events are queued in an order that never overdraws the balance', async () => {
  const award = buildStarEvent({ delta: 5 });
  const undoneRedemption = buildStarEvent({ delta: -5 });
  const undo = buildStarEvent({ delta: 5, reversedEventId: undoneRedemption.id });
  const redemption = buildStarEvent({ delta: -5 });
  await database.write((db) =>
    storeRecords(db, 'starEvent', [redemption, undo, undoneRedemption, award]),
  );

  const request = await syncAfterRestore();

  expect(request?.ops.map(({ recordId }) => recordId)).toEqual(
    [award, undoneRedemption, undo, redemption].map(({ id }) => id),
  );
});
