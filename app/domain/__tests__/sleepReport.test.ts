import { buildSleepEntry } from '@/test/records';

import { getReportPeriod, getTimeAxis, listReportNights } from '../sleepReport';

test('a period ends with last night', () => {
  expect(getReportPeriod(14, new Date(2027, 0, 10, 18))).toEqual({
    firstNight: '2026-12-27',
    lastNight: '2027-01-09',
  });
});

test('a period across a clock change has all of its nights', () => {
  expect(listReportNights(getReportPeriod(30, new Date(2026, 10, 5)))).toHaveLength(30);
});

test('the time axis runs from 18:00 to 09:00 for usual nights', () => {
  expect(getTimeAxis([buildSleepEntry()])).toMatchObject({ start: 18 * 60, end: 33 * 60 });
});

test('the time axis extends to a late wake time', () => {
  expect(getTimeAxis([buildSleepEntry({ wake: '10:30' })]).end).toBe(36 * 60);
});
