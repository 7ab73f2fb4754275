import type { ClockTime } from '@/app/domain/records';
import { buildDiary, buildHistory } from '@/test/sleepHistories';

import { assessRegularity } from '../regularity';

/** `bedtimes` end with a Friday and a Saturday. */
function assessBedtimes(bedtimes: (ClockTime | null)[]) {
  const nights = bedtimes.map((bedtime) => (bedtime ? { bedtime, onset: bedtime } : null));
  return assessRegularity(buildHistory(buildDiary(nights)));
}

function repeatBedtime(bedtime: ClockTime, count: number): ClockTime[] {
  return Array<ClockTime>(count).fill(bedtime);
}

test('6 nights are too few', () => {
  expect(assessBedtimes(repeatBedtime('19:30', 6))).toBeNull();
});

test('bedtimes around midnight are steady', () => {
  const bedtimes = ['23:50', '00:10', '23:50', '00:10', '00:00', '23:50', '00:10'];

  expect(assessBedtimes(bedtimes)).toEqual({
    kind: 'steadyBedtime',
    nightCount: 7,
    averageBedtime: '00:00',
    variationMinutes: 10,
    weekendShiftMinutes: 0,
  });
});

test('a standard deviation above 30 minutes is irregular', () => {
  const bedtimes = ['19:00', '21:00', '19:00', '21:00', '20:00', '19:00', '21:00'];

  expect(assessBedtimes(bedtimes)).toMatchObject({
    kind: 'irregularBedtime',
    variationMinutes: 60,
  });
});

test('later Fridays and Saturdays are a weekend shift', () => {
  expect(assessBedtimes([...repeatBedtime('19:30', 5), '20:30', '20:30'])).toMatchObject({
    kind: 'weekendShift',
    weekendShiftMinutes: 60,
  });
});

test('one weekend night gives no weekend shift', () => {
  const bedtimes = ['19:30', '19:30', null, null, ...repeatBedtime('19:30', 5), null, '20:30'];

  expect(assessBedtimes(bedtimes)?.weekendShiftMinutes).toBeNull();
});
