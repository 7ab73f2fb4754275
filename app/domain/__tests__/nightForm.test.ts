import { buildSleepEntry, CHILD_ID } from '@/test/records';
import { buildDiary, LAST_NIGHT, toImportedEntry } from '@/test/sleepHistories';
import { runInTimeZone } from '@/test/timeZone';

import {
  createNightFormSchema,
  type NightFormValues,
  suggestWakeTime,
  toNightFormValues,
} from '../nightForm';
import { getLatencyMinutes } from '../nights';
import type { SleepEntry } from '../records';

const NOW = new Date('2027-01-10T18:00:00+01:00');

function parseEdit(entry: SleepEntry, changes: Partial<NightFormValues>) {
  const values = { ...toNightFormValues(entry), ...changes };
  return createNightFormSchema(CHILD_ID, entry, NOW).parse(values);
}

function listNewEntryErrors(changes: Partial<NightFormValues>) {
  const values = { ...toNightFormValues(buildSleepEntry()), ...changes };
  const { error } = createNightFormSchema(CHILD_ID, null, NOW).safeParse(values);
  return error?.issues.map(({ path, message }) => [path[0], message]) ?? [];
}

test.each([
  [{ onset: '' }, 'onset', 'onsetRequired'],
  [{ quality: 0 }, 'quality', 'qualityRequired'],
  [{ bedtime: '' }, 'bedtime', 'required'],
  [{ onset: '19:50' }, 'onset', 'onsetBeforeBedtime'],
  [{ wake: '20:10' }, 'wake', 'wakeBeforeOnset'],
])('a new entry with %j is refused at %s with %s', (changes, field, code) => {
  expect(listNewEntryErrors(changes)).toEqual([[field, code]]);
});

test('a note may have 500 code points', () => {
  expect(listNewEntryErrors({ note: '🌙'.repeat(500) })).toEqual([]);
});

test('a note of 501 code points is refused', () => {
  expect(listNewEntryErrors({ note: 'z'.repeat(501) })).toEqual([['note', 'tooLong']]);
});

test('an edit in another time zone keeps the instants when the times are unchanged', () => {
  const { updatedAt, ...savedFields } = buildSleepEntry();
  const entry = { ...savedFields, updatedAt };

  const draft = runInTimeZone('America/New_York', () => parseEdit(entry, { wakings: 3 }));

  expect(draft).toEqual({ ...savedFields, wakings: 3 });
});

test('changed times are resolved in the time zone of the device', () => {
  const entry = buildSleepEntry();

  const draft = runInTimeZone('America/New_York', () => parseEdit(entry, { wake: '07:00' }));

  expect(draft).toMatchObject({ wakeAt: '2027-01-10T12:00:00.000Z', wakeUtcOffset: -300 });
});

test('an imported night can change its times without gaining a bedtime or a quality', () => {
  const draft = parseEdit(toImportedEntry(buildSleepEntry()), { onset: '00:15' });

  expect(draft).toMatchObject({
    bedtime: null,
    bedtimeUtcOffset: null,
    quality: null,
    onsetAt: '2027-01-09T23:15:00.000Z',
  });
});

test('an imported night can gain a bedtime', () => {
  const draft = parseEdit(toImportedEntry(buildSleepEntry()), { bedtime: '20:05' });

  expect(getLatencyMinutes(draft)).toBe(20);
});

test('the suggested wake time is the median, rounded to 5 minutes', () => {
  const entries = buildDiary([{ wake: '06:00' }, { wake: '06:47' }, { wake: '09:30' }]);

  expect(suggestWakeTime(entries, LAST_NIGHT, NOW)).toBe('06:45');
});

test('the suggested wake time of an empty diary is 06:30', () => {
  expect(suggestWakeTime([], LAST_NIGHT, NOW)).toBe('06:30');
});

test('the suggested wake time is the current time shortly before the usual one', () => {
  expect(suggestWakeTime([], LAST_NIGHT, new Date('2027-01-10T05:50:00+01:00'))).toBe('05:50');
});
