import type { EntityName, RecordsByEntity, SleepEntry } from '@/app/domain/records';
import { openTestDatabase } from '@/test/memorySqlite';
import { buildChild, buildRoutine, buildRun, buildSleepEntry, CHILD_ID } from '@/test/records';
import { buildDiary, LAST_NIGHT } from '@/test/sleepHistories';

import type { Database } from '../database';
import { listRecordOps } from '../opQueue';
import { storeRecords } from '../recordStore';
import {
  listLatestSleepEntries,
  saveSleepEntry,
  type SleepEntrySave,
} from '../sleepEntryRepository';
import { findLoggedNight, readNewNightValues, readSleepHistory } from '../sleepHistoryRepository';

const NOW = new Date('2027-01-10T12:00:00+01:00');
const SIBLING_ID = 'f0000000-0000-4000-8000-000000000000';

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function seedRecords<E extends EntityName>(entity: E, records: RecordsByEntity[E][]) {
  return database.write((db) => storeRecords(db, entity, records));
}

function saveEntry(entry: SleepEntry, options: Partial<SleepEntrySave> = {}) {
  const save = { entry, editedEntryId: null, canReplace: false, ...options };
  return database.write((db) => saveSleepEntry(db, save, NOW));
}

function listEntries(limit = 10, beforeNight?: string) {
  return database.read((db) => listLatestSleepEntries(db, CHILD_ID, limit, beforeNight));
}

describe('saveSleepEntry', () => {
  test('a second entry for a night is a conflict, and keeps the first', async () => {
    await saveEntry(buildSleepEntry({}, { note: 'first' }));

    const result = await saveEntry(buildSleepEntry({}, { note: 'second' }));

    expect(result).toBe('conflict');
    expect(await listEntries()).toMatchObject([{ note: 'first' }]);
  });

  test('a confirmed second entry replaces the first', async () => {
    await saveEntry(buildSleepEntry({}, { note: 'first' }));

    await saveEntry(buildSleepEntry({}, { note: 'second' }), { canReplace: true });

    expect(await listEntries()).toMatchObject([{ note: 'second' }]);
  });

  test('a bedtime after midnight does not conflict with the evening of the same date', async () => {
    await saveEntry(
      buildSleepEntry({ night: '2026-12-31', bedtime: '00:30', onset: '00:40', wake: '09:00' }),
    );

    await saveEntry(
      buildSleepEntry({ night: '2027-01-01', bedtime: '20:00', onset: '20:10', wake: '07:00' }),
    );

    expect(await listEntries()).toHaveLength(2);
  });

  test('an edit does not conflict with its own entry', async () => {
    const entry = buildSleepEntry();
    await seedRecords('sleepEntry', [entry]);

    expect(await saveEntry(entry, { editedEntryId: entry.id })).toBe('saved');
  });

  test('changing the night queues a delete and an upsert', async () => {
    const entry = buildSleepEntry();
    const movedEntry = buildSleepEntry({ night: '2027-01-08' });
    await seedRecords('sleepEntry', [entry]);

    await saveEntry(movedEntry, { editedEntryId: entry.id });

    expect(await database.read((db) => listRecordOps(db))).toMatchObject([
      { op: 'delete', recordId: entry.id },
      { op: 'upsert', recordId: movedEntry.id },
    ]);
  });

  test('changing to a logged night deletes nothing before it is confirmed', async () => {
    const [earlierEntry, entry] = [buildSleepEntry({ night: '2027-01-08' }), buildSleepEntry()];
    await seedRecords('sleepEntry', [earlierEntry, entry]);

    await saveEntry(earlierEntry, { editedEntryId: entry.id });

    expect(await listEntries()).toEqual([entry, earlierEntry]);
  });
});

test('a page of the diary continues before the given night', async () => {
  await seedRecords('sleepEntry', buildDiary([{}, {}, {}, {}, {}]));

  const page = await listEntries(2, '2027-01-08');

  expect(page.map((entry) => entry.night)).toEqual(['2027-01-07', '2027-01-06']);
});

test('the history counts the child’s nights that are too old to be read', async () => {
  await seedRecords('sleepEntry', [
    buildSleepEntry({ night: '2025-01-01' }),
    buildSleepEntry(),
    buildSleepEntry({}, { childId: SIBLING_ID }),
  ]);

  const history = await database.read((db) => readSleepHistory(db, CHILD_ID, LAST_NIGHT));

  expect(history).toMatchObject({ totalNightCount: 2, nights: [{ night: LAST_NIGHT }] });
});

describe('the run of a night', () => {
  async function findRun() {
    await seedRecords('sleepEntry', [buildSleepEntry()]);
    return (await database.read((db) => findLoggedNight(db, CHILD_ID, LAST_NIGHT)))?.run;
  }

  test('has the name of its routine', async () => {
    const routine = buildRoutine();
    await seedRecords('routine', [routine]);
    await seedRecords('routineRun', [buildRun({ routineId: routine.id })]);

    expect(await findRun()).toMatchObject({ routineName: 'School night' });
  });

  test('has no name when its routine was deleted', async () => {
    await seedRecords('routineRun', [buildRun()]);

    expect(await findRun()).toMatchObject({ routineName: null });
  });

  test('is the completed run when a later one was aborted', async () => {
    const abortedRun = buildRun({ status: 'aborted', startedAt: '2027-01-09T18:40:00.000Z' });
    await seedRecords('routineRun', [buildRun(), abortedRun]);

    expect(await findRun()).toMatchObject({ status: 'completed' });
  });

  test.each([
    ['a run at midday', { startedAt: '2027-01-09T11:30:00.000Z' }],
    ['a run after waking', { startedAt: '2027-01-10T06:00:00.000Z' }],
    ['a sibling’s run', { childId: SIBLING_ID }],
  ])('is not %s', async (_, overrides) => {
    await seedRecords('routineRun', [buildRun(overrides)]);

    expect(await findRun()).toBeNull();
  });
});

describe('a new night', () => {
  function readValues(night = LAST_NIGHT) {
    return database.read((db) => readNewNightValues(db, buildChild(), night, NOW));
  }

  beforeEach(() => seedRecords('routineRun', [buildRun({ endedAt: '2027-01-09T18:42:00.000Z' })]));

  test('takes its bedtime from the end of that evening’s run', async () => {
    expect((await readValues()).bedtime).toBe('19:42');
  });

  test('takes the target bedtime when that evening had no run', async () => {
    expect((await readValues('2027-01-08')).bedtime).toBe('19:30');
  });

  test('has no onset', async () => {
    expect((await readValues()).onset).toBe('');
  });
});
