import { buildSleepEntry, CHILD_ID } from '@/test/records';
import { runInTimeZone } from '@/test/timeZone';

import {
  deriveSleepEntryId,
  getLatencyMinutes,
  getNightClockTimes,
  getNightOf,
  getTotalSleepMinutes,
  resolveNight,
} from '../nights';

const NOW = new Date('2027-01-10T12:00:00+01:00');

test.each([
  ['2027-01-09', '20:00', '20:25', '06:30', 605, 25],
  ['2027-01-09', '20:00', '20:25', '00:20', 235, 25],
  ['2027-01-09', '23:50', '00:10', '07:00', 410, 20],
  ['2026-10-24', '20:00', '20:25', '06:30', 665, 25],
  ['2026-03-28', '20:00', '20:25', '06:30', 545, 25],
])(
  'night %s at %s, %s, %s has %i min of sleep after %i min',
  (night, bedtime, onset, wake, ...expected) => {
    const entry = buildSleepEntry({ night, bedtime, onset, wake });

    expect([getTotalSleepMinutes(entry), getLatencyMinutes(entry)]).toEqual(expected);
  },
);

test.each([
  ['2027-01-09', '20:00', '20:25', '20:10', 'wakeBeforeOnset'],
  ['2027-01-09', '20:00', '19:50', '06:30', 'onsetBeforeBedtime'],
  ['2027-01-10', '20:00', '20:25', '06:30', 'wakeInFuture'],
])('night %s at %s, %s, %s is refused with %s', (night, bedtime, onset, wake, error) => {
  expect(resolveNight({ night, bedtime, onset, wake }, NOW)).toMatchObject({ error });
});

test('a bedtime after midnight falls on the day after its night', () => {
  const entry = buildSleepEntry({ night: '2026-12-31', bedtime: '00:30', onset: '00:40' });

  expect(entry.bedtime).toBe('2026-12-31T23:30:00.000Z');
});

test('the entry id is the UUIDv5 that the server derives', () => {
  expect(deriveSleepEntryId(CHILD_ID, '2027-01-09')).toBe('9c5552d9-d9d7-539d-952a-c08b765efef4');
});

test.each([
  ['02:00', true],
  ['02:01', false],
])('after a bedtime of 20:00, onset %s is within 6 h: %s', (onset, isValid) => {
  const times = { night: '2027-01-09', bedtime: '20:00', onset, wake: '06:30' };

  expect(resolveNight(times, NOW).isValid).toBe(isValid);
});

test.each([
  ['14:00', true],
  ['14:01', false],
])('after a bedtime of 20:00, wake time %s is within 18 h: %s', (wake, isValid) => {
  const times = { night: '2027-01-08', bedtime: '20:00', onset: '20:25', wake };

  expect(resolveNight(times, NOW).isValid).toBe(isValid);
});

test('the onset may equal the bedtime', () => {
  expect(getLatencyMinutes(buildSleepEntry({ bedtime: '20:00', onset: '20:00' }))).toBe(0);
});

test('a repeated clock time takes its first occurrence', () => {
  const entry = buildSleepEntry({ night: '2026-10-24', wake: '02:30' });

  expect(entry.wakeAt).toBe('2026-10-25T00:30:00.000Z');
});

test('a skipped clock time moves forward', () => {
  const entry = buildSleepEntry({ night: '2026-03-28', wake: '02:30' });

  expect(getNightClockTimes(entry).wake).toBe('03:30');
});

test('a bedtime of 19:42 reads as 19:42 on a device in New York', () => {
  const entry = buildSleepEntry({ bedtime: '19:42' });

  const times = runInTimeZone('America/New_York', () => getNightClockTimes(entry));

  expect(times.bedtime).toBe('19:42');
});

test.each([
  ['2027-01-10T05:59:00+01:00', '2027-01-09'],
  ['2027-01-10T06:00:00+01:00', '2027-01-10'],
])('the instant %s belongs to night %s', (instant, expectedNight) => {
  expect(getNightOf(new Date(instant))).toBe(expectedNight);
});
