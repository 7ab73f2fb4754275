import { openTestDatabase } from '@/test/memorySqlite';
import { buildChild, buildRoutine, buildSleepEntry, CHILD_ID } from '@/test/records';

import type { Database } from '../database';
import { deleteRecord, saveRecords } from '../localWrites';
import { countOps } from '../opQueue';
import { listAllRecords } from '../recordStore';

const NOW = new Date('2027-01-10T12:00:00Z');
const EARLIER = new Date('2027-01-09T12:00:00Z');

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

test('a saved record reads back with its steps and any text', async () => {
  const routine = buildRoutine({ name: `Şükrü's "🌙"; --`, updatedAt: NOW.toISOString() });

  await database.write((db) => saveRecords(db, 'routine', [routine], NOW));

  expect(await database.read((db) => listAllRecords(db, 'routine'))).toEqual([routine]);
});

test('a failed transaction queues no op', async () => {
  const writing = database.write(async (db) => {
    await saveRecords(db, 'child', [buildChild()], NOW);
    throw new Error('The write failed.');
  });

  await expect(writing).rejects.toThrow('The write failed.');
  expect(await database.read(countOps)).toBe(0);
});

test('an edit is stamped after the tombstone that it replaces when the clock is behind', async () => {
  const entry = buildSleepEntry();
  await database.write((db) => deleteRecord(db, 'sleepEntry', entry.id, NOW));

  await database.write((db) => saveRecords(db, 'sleepEntry', [entry], EARLIER));

  const [saved] = await database.read((db) => listAllRecords(db, 'sleepEntry'));
  expect(saved?.updatedAt).toBe('2027-01-10T12:00:00.001Z');
});

test('deleting a child deletes its records', async () => {
  await database.write((db) => saveRecords(db, 'routine', [buildRoutine()], NOW));

  await database.write((db) => deleteRecord(db, 'child', CHILD_ID, NOW));

  expect(await database.read((db) => listAllRecords(db, 'routine'))).toEqual([]);
});

test('a commit listener receives the written tables', async () => {
  const listener = jest.fn();
  database.addCommitListener(listener);

  await database.write((db) => saveRecords(db, 'child', [buildChild()], NOW));

  expect(listener).toHaveBeenCalledWith(new Set(['children', 'tombstones', 'syncOps']));
});
