import { validate as isUuid } from 'uuid';

import type { Database } from '@/app/db/database';
import { deleteRecord, saveRecords } from '@/app/db/localWrites';
import { countOps, enqueueOps } from '@/app/db/opQueue';
import { listAllRecords, storeRecords } from '@/app/db/recordStore';
import { listRejections } from '@/app/db/rejectionRepository';
import { updateSyncState } from '@/app/db/syncStateRepository';
import type { Routine } from '@/app/domain/records';
import {
  buildChange,
  createFakeSyncApi,
  EPOCH,
  refuseWith,
  respondWith,
  type SyncResponder,
} from '@/test/fakeSyncApi';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildRoutine } from '@/test/records';

import { syncRecords } from '../syncRecords';

const NOW = new Date('2027-01-10T12:00:00Z');
const REJECTED = { status: 'rejected', code: 'invalid', message: 'name: Too long.' } as const;
const routine = buildRoutine();

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function saveRoutines(...routines: Routine[]) {
  return database.write((db) => saveRecords(db, 'routine', routines, NOW));
}

function saveNewRoutines(routineCount: number) {
  return saveRoutines(...Array.from({ length: routineCount }, () => buildRoutine()));
}

function listRoutines() {
  return database.read((db) => listAllRecords(db, 'routine'));
}

async function runSync(...responders: SyncResponder[]) {
  const { api, requests } = createFakeSyncApi(...responders);
  await syncRecords(database, api);
  return requests;
}

test('ops are sent in the order of their writes', async () => {
  await saveRoutines(routine);
  await database.write((db) => deleteRecord(db, 'routine', routine.id, NOW));

  const [request] = await runSync();

  expect(request?.ops.map(({ op }) => op)).toEqual(['upsert', 'delete']);
});

test('each op has its own UUID', async () => {
  await saveNewRoutines(100);

  const [request] = await runSync();

  expect(new Set(request?.ops.map(({ id }) => id).filter(isUuid)).size).toBe(100);
});

test('a request carries at most 500 ops', async () => {
  await saveNewRoutines(501);

  expect((await runSync()).map(({ ops }) => ops.length)).toEqual([500, 1]);
});

test('a quiz attempt is left for its own endpoint', async () => {
  const attempt = { entity: 'quizAttempt', recordId: 'id', op: 'upsert', payload: {} } as const;
  await database.write((db) => enqueueOps(db, [attempt], NOW));

  await runSync();

  expect(await database.read(countOps)).toBe(1);
});

test.each(['applied', 'superseded', 'rejected'] as const)(
  'the result %s removes the op',
  async (status) => {
    await saveRoutines(routine);

    await runSync(respondWith({}, { status }));

    expect(await database.read(countOps)).toBe(0);
  },
);

test.each<[string, SyncResponder]>([
  ['a network error', () => null],
  ['a 401', refuseWith(401)],
  ['a 408', refuseWith(408)],
  ['a 429', refuseWith(429)],
  ['a 503', refuseWith(503)],
  ['the page of a captive portal', () => ({ body: '<html>Log in</html>' })],
  ['the JSON of a captive portal', () => ({ body: { loginUrl: '/login' } })],
  ['the 400 of a proxy', () => ({ status: 400, body: '<html>Bad request</html>' })],
  ['a response without the result', respondWith({ results: [] })],
])('%s fails the sync and keeps the queue', async (_, respond) => {
  await saveRoutines(routine);

  await expect(runSync(respond)).rejects.toThrow();

  expect(await database.read(countOps)).toBe(1);
});

test.each(['superseded', 'rejected'] as const)(
  'a %s op restores the version of the server',
  async (status) => {
    await saveRoutines({ ...routine, name: 'Edited' });

    await runSync(respondWith({}, { status, serverRecord: buildChange('routine', routine) }));

    expect(await listRoutines()).toEqual([routine]);
  },
);

test('a rejected record that the server lacks is removed', async () => {
  await saveRoutines(routine);

  await runSync(respondWith({}, { ...REJECTED, serverRecord: null }));

  expect(await listRoutines()).toEqual([]);
});

test('a rejection is stored with its message', async () => {
  await saveRoutines(routine);

  await runSync(respondWith({}, REJECTED));

  expect(await database.read(listRejections)).toMatchObject([
    { entity: 'routine', code: 'invalid', message: 'name: Too long.' },
  ]);
});

test.each([
  ['its server record', buildChange('routine', routine)],
  ['no server record', null],
])('a rejection with %s keeps an edit made during the request', async (_, serverRecord) => {
  await saveRoutines(routine);

  await runSync((request) => {
    void saveRoutines({ ...routine, name: 'Edited' });
    return respondWith({}, { ...REJECTED, serverRecord })(request);
  });

  expect(await listRoutines()).toMatchObject([{ name: 'Edited' }]);
});

test.each([400, 413])('a %d for the request halves the batch', async (status) => {
  await saveNewRoutines(4);

  const requests = await runSync(refuseWith(status));

  expect(requests.map(({ ops }) => ops.length)).toEqual([4, 2, 2]);
});

test('a single refused op is dropped with its message, and the next op is sent', async () => {
  const nextRoutine = buildRoutine();
  await saveRoutines(routine, nextRoutine);

  const requests = await runSync(refuseWith(413), refuseWith(413));

  expect(await database.read(listRejections)).toMatchObject([{ message: 'Refused.' }]);
  expect(requests.at(-1)?.ops).toMatchObject([{ recordId: nextRoutine.id }]);
});

test('a single refused op pulls the version of the server again', async () => {
  await database.write(async (db) => {
    await storeRecords(db, 'routine', [routine]);
    await updateSyncState(db, { epoch: EPOCH, cursor: 7 });
  });
  await saveRoutines({ ...routine, name: 'Edited' });

  await runSync(refuseWith(400), (request) =>
    respondWith({ changes: request.cursor === 0 ? [buildChange('routine', routine)] : [] })(
      request,
    ),
  );

  expect(await listRoutines()).toEqual([routine]);
});
