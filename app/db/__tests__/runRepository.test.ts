import { randomUUID } from 'node:crypto';

import { createRun } from '@/app/domain/runs';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildRoutine, buildRun, CHILD_ID } from '@/test/records';

import { startActiveRun } from '../activeRunRepository';
import type { Database } from '../database';
import { deleteRecord } from '../localWrites';
import { countOps } from '../opQueue';
import { storeRecords } from '../recordStore';
import { findTonightRoutine } from '../routineRepository';
import { listLatestRuns, recordBoardRun } from '../runRepository';

const NOW = new Date('2027-01-10T19:30:00+01:00');
const routine = buildRoutine();
const weekend = buildRoutine({ name: 'Weekend', createdAt: '2027-01-09T11:00:00.000Z' });

let database: Database;

const listRuns = () => database.read((db) => listLatestRuns(db, CHILD_ID, 10));
const recordBoardRunAt = (now: Date) =>
  database.write((db) => recordBoardRun(db, randomUUID(), routine, now));

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((db) => storeRecords(db, 'routine', [routine, weekend]));
});

test('a run in progress queues no op', async () => {
  await database.write((db) => startActiveRun(db, createRun('first', routine, NOW, 'play')));

  expect(await database.read(countOps)).toBe(0);
});

test('a second start keeps the run in progress', async () => {
  await database.write((db) => startActiveRun(db, createRun('first', routine, NOW, 'play')));

  const run = await database.write((db) =>
    startActiveRun(db, createRun('second', routine, NOW, 'play')),
  );

  expect(run.id).toBe('first');
});

test("the routine in progress is tonight's routine", async () => {
  await database.write((db) => startActiveRun(db, createRun('first', weekend, NOW, 'play')));

  expect(await database.read((db) => findTonightRoutine(db, CHILD_ID))).toEqual(weekend);
});

test('the runs of a deleted routine stay, without a routine name', async () => {
  await database.write((db) =>
    storeRecords(db, 'routineRun', [buildRun({ routineId: routine.id })]),
  );

  await database.write((db) => deleteRecord(db, 'routine', routine.id, NOW));

  expect(await listRuns()).toMatchObject([{ routineId: routine.id, routineName: null }]);
});

test('a board run is recorded once an evening, also after midnight', async () => {
  await recordBoardRunAt(NOW);

  await recordBoardRunAt(new Date('2027-01-11T00:30:00+01:00'));

  expect(await listRuns()).toHaveLength(1);
});

test('a board run is recorded again on the next evening', async () => {
  await recordBoardRunAt(NOW);

  await recordBoardRunAt(new Date('2027-01-11T19:00:00+01:00'));

  expect(await listRuns()).toHaveLength(2);
});
