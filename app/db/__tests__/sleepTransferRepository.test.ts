import { parseSleepCsv } from '@/app/domain/sleepImport';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildSleepEntry, CHILD_ID } from '@/test/records';
import { buildLongTrackerCsv, HUCKLEBERRY_CSV } from '@/test/sleepCsvFixtures';

import type { Database } from '../database';
import { countOps } from '../opQueue';
import { storeRecords } from '../recordStore';
import { addMissingNights, listDiaryEntries } from '../sleepTransferRepository';

let database: Database;

function importCsv(csvText: string): Promise<number> {
  const { nights } = parseSleepCsv(csvText);
  return database.write((db) => addMissingNights(db, { childId: CHILD_ID, nights }, new Date()));
}

beforeEach(async () => {
  database = await openTestDatabase();
});

test('an import of several batches queues an op for each night', async () => {
  await importCsv(buildLongTrackerCsv(600));

  expect(await database.read(countOps)).toBe(600);
});

test('an import keeps a logged night', async () => {
  const entry = buildSleepEntry({ night: '2026-11-02' });
  await database.write((db) => storeRecords(db, 'sleepEntry', [entry]));

  await importCsv(HUCKLEBERRY_CSV);

  expect(await database.read((db) => listDiaryEntries(db, CHILD_ID))).toContainEqual(entry);
});

test('a second import adds nothing', async () => {
  await importCsv(HUCKLEBERRY_CSV);

  expect(await importCsv(HUCKLEBERRY_CSV)).toBe(0);
});
