/**
 * A database that version 1 wrote must open whole after all later migrations. The fixtures are
 * never regenerated; a release that changes the schema adds its own pair.
 */

import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import { createMemorySqlite } from '@/test/memorySqlite';

import { getAccountState } from '../accountStateRepository';
import { listActiveRuns } from '../activeRunRepository';
import { listArticles } from '../contentRepository';
import { Database } from '../database';
import { listRecordOps } from '../opQueue';
import { listPendingReceipts } from '../receiptRepository';
import { ENTITY_NAMES, listAllRecords, listTombstones } from '../recordStore';
import expectedRecords from './fixtures/version-1.expected.json';

let database: Database;

beforeEach(async () => {
  const bytes = readFileSync(path.join(__dirname, 'fixtures/version-1.db'));
  const file = new (await initSqlJs()).Database(bytes);
  database = await Database.open(createMemorySqlite(new Map([['stored.db', file]])), 'stored.db');
});

test.each(ENTITY_NAMES)('keeps every %s', async (entity) => {
  const records = await database.read((db) => listAllRecords(db, entity));

  expect(records).toMatchObject(expectedRecords[entity]);
});

test('keeps the queued op', async () => {
  expect(await database.read(listRecordOps)).toMatchObject([{ payload: { name: 'Queued edit' } }]);
});

test('keeps the tombstone', async () => {
  expect(await database.read(listTombstones)).toMatchObject([{ entity: 'reward' }]);
});

test('keeps the run in progress', async () => {
  expect(await database.read(listActiveRuns)).toMatchObject([{ mode: 'checklist' }]);
});

test('keeps the unconfirmed receipt', async () => {
  expect(await database.read(listPendingReceipts)).toMatchObject([{ productId: 'course' }]);
});

test('keeps the course', async () => {
  const course = await database.read((db) => getAccountState(db, 'course'));

  expect(course).toMatchObject({ status: 'completed', routinesCompleted: 10 });
});

test('keeps the downloaded article', async () => {
  expect(await database.read((db) => listArticles(db, 'en'))).toHaveLength(1);
});
