import { parseSleepCsv } from '@/app/domain/sleepImport';
import { parseValidCsv, summarizeNights } from '@/test/sleepCsv';
import { buildTrackerCsv } from '@/test/sleepCsvFixtures';

import { parseTimestamp } from '../dates';

test.each([
  '2026-10-24 20:25',
  '2026-10-24T20:25:00.000',
  '2026-10-24T20:25:00+02:00',
  '2026-10-24T18:25:00Z',
  '2026/10/24 20:25',
  '24.10.2026 20:25',
  '24/10/26, 8:25\u202Fpm',
  '24 Oct 2026 20:25',
  '24. Okt. 2026 20:25',
  '24-Oct-26 20:25',
  'October 24, 2026 8:25 P.M.',
  '46319.8506944444',
  '46319,85069444',
])('%s is 20:25 on 24 October in Berlin', (cell) => {
  expect(parseTimestamp(cell, 'dayFirst')).toEqual({
    epochMs: Date.parse('2026-10-24T18:25:00Z'),
    utcOffset: 120,
  });
});

test.each([
  ['12:05 AM', '2026-11-01T23:05:00Z'],
  ['12:05 PM', '2026-11-02T11:05:00Z'],
])('%s is read on the 12-hour clock', (time, instant) => {
  expect(parseTimestamp(`2026-11-02 ${time}`)?.epochMs).toBe(Date.parse(instant));
});

test.each([
  '2026-02-30 20:00',
  '2026-11-02 24:30',
  '2026-11-02 13:00 PM',
  '2026-11-02T20:00+15:00',
  '2026-11-02',
  '20:25',
  '03/11/2026 20:00',
  '########',
])('%s is not a timestamp', (cell) => {
  expect(parseTimestamp(cell)).toBeNull();
});

test('a row with an unreadable date is reported with the value', () => {
  const csvText = buildTrackerCsv([['yesterday', '2026-11-03 06:30']]);

  expect(parseValidCsv(csvText).skippedRows).toEqual([
    { rowNumber: 2, reason: 'invalidDate', value: 'yesterday' },
  ]);
});

describe('the order of day and month', () => {
  const AMBIGUOUS_ROW: [string, string] = ['02/11/2026 19:30', '03/11/2026 06:30'];

  test('is asked when every date is valid both ways', () => {
    expect(parseSleepCsv(buildTrackerCsv([AMBIGUOUS_ROW]))).toEqual({
      status: 'needsAnswer',
      nights: [],
      question: {
        topic: 'dateOrder',
        rowNumber: 2,
        value: '02/11/2026 19:30',
        readings: { dayFirst: '2026-11-02', monthFirst: '2026-02-11' },
      },
    });
  });

  test('follows the answer', () => {
    expect(summarizeNights(buildTrackerCsv([AMBIGUOUS_ROW]), { dateOrder: 'dayFirst' })).toEqual([
      '2026-11-02 19:30-06:30 wakings=0',
    ]);
  });

  test('follows a date elsewhere in the file that is valid one way only', () => {
    const csvText = buildTrackerCsv([AMBIGUOUS_ROW, ['13/11/2026 13:00', '13/11/2026 14:00']]);

    expect(summarizeNights(csvText)).toEqual(['2026-11-02 19:30-06:30 wakings=0']);
  });

  test('must be the same throughout the file', () => {
    const csvText = buildTrackerCsv([['13/11/2026 19:30', '11/14/2026 06:30']]);

    expect(parseSleepCsv(csvText)).toMatchObject({ error: { code: 'mixedDateOrder' } });
  });
});
