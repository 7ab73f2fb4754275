import { buildSleepEntry, CHILD_ID } from '@/test/records';

import {
  deriveSleepEntryId,
  getLatencyMinutes,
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
