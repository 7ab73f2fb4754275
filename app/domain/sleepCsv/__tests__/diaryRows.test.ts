import Papa from 'papaparse';

import type { SleepEntry } from '@/app/domain/records';
import { parseSleepCsv } from '@/app/domain/sleepImport';
import { buildSleepEntry } from '@/test/records';
import { listSkipReasons } from '@/test/sleepCsv';

import { formatDiaryCsv } from '../diaryRows';

function toImportedNight({ id, childId, updatedAt, ...night }: SleepEntry) {
  return night;
}

function exportAndImport(entries: SleepEntry[]) {
  return parseSleepCsv(formatDiaryCsv(entries)).nights;
}

test('a night is written with its local times and offsets', () => {
  expect(formatDiaryCsv([buildSleepEntry({ night: '2026-10-24' }, { note: 'Calm' })])).toBe(
    '\uFEFFnight,bedtime,fell_asleep,woke_up,wakings,quality,note\r\n' +
      '2026-10-24,2026-10-24T20:00:00+02:00,2026-10-24T20:25:00+02:00,2026-10-25T06:30:00+01:00,1,4,Calm',
  );
});

test.each(['=1+1', '+49 30', '-ish', '@home', '=A1\nsecond line'])(
  'the note %j is written as text',
  (note) => {
    const { data } = Papa.parse<string[]>(formatDiaryCsv([buildSleepEntry({}, { note })]));

    expect(data[1]?.at(-1)).toBe(`'${note}`);
  },
);

test.each(['=1+1', "'=1+1", "'Tis", 'a, "b"; c\nd', 'Şükrü Мария 睡 👩‍🔧 <b>&', ''])(
  'export and import restore the note %j',
  (note) => {
    expect(exportAndImport([buildSleepEntry({}, { note })])[0]?.note).toBe(note);
  },
);

test.each([
  ['a clock change', buildSleepEntry({ night: '2026-03-28' })],
  ['a bedtime after midnight', buildSleepEntry({ bedtime: '00:30', onset: '00:40' })],
  [
    'no bedtime and no quality',
    buildSleepEntry({}, { bedtime: null, bedtimeUtcOffset: null, quality: null }),
  ],
  [
    'the offsets of other time zones',
    buildSleepEntry({}, { bedtimeUtcOffset: -210, onsetUtcOffset: 0, wakeUtcOffset: 345 }),
  ],
])('export and import restore a night with %s', (_, entry) => {
  expect(exportAndImport([entry])).toEqual([toImportedNight(entry)]);
});

test('a night column that a spreadsheet reformatted follows the answered date order', () => {
  const csvText = formatDiaryCsv([buildSleepEntry()]).replace('2027-01-09,', '09.01.2027,');

  expect(parseSleepCsv(csvText, { dateOrder: 'dayFirst' }).nights[0]?.night).toBe('2027-01-09');
});

test.each([
  ['a quality of 6', { quality: 6 }, 'invalidValue'],
  ['21 wakings', { wakings: 21 }, 'invalidValue'],
  ['a wake time before the onset', { wakeAt: '2027-01-09T19:10:00.000Z' }, 'implausibleTimes'],
  ['the times of another date', { night: '2027-09-01' }, 'implausibleTimes'],
])('a row with %s is skipped', (_, overrides, reason) => {
  expect(listSkipReasons(formatDiaryCsv([buildSleepEntry({}, overrides)]))).toEqual([reason]);
});

test('a second row for one night is skipped', () => {
  const csvText = formatDiaryCsv([buildSleepEntry(), buildSleepEntry({ wake: '07:00' })]);

  expect(listSkipReasons(csvText)).toEqual(['duplicate']);
});
