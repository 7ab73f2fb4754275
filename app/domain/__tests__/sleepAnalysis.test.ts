import { buildSleepEntry } from '@/test/records';
import {
  buildDiary,
  buildHistory,
  buildLatencyDiary,
  toImportedEntry,
} from '@/test/sleepHistories';

import type { SleepEntry } from '../records';
import { analyzeSleep, getMetricChange } from '../sleepAnalysis';

function analyzeWeek(entries: SleepEntry[]) {
  return analyzeSleep(buildHistory(entries), 7);
}

test('10 h, 11 h and 12 h logged within 7 days average 11 h', () => {
  const entries = buildDiary([{ wake: '06:25' }, null, { wake: '07:25' }, { wake: '08:25' }]);

  expect(analyzeWeek(entries).averages.totalSleepMinutes).toBe(11 * 60);
});

test('bedtimes of 23:50 and 00:10 average 00:00', () => {
  const entries = buildDiary([
    { bedtime: '23:50', onset: '00:20' },
    { bedtime: '00:10', onset: '00:20' },
  ]);

  expect(analyzeWeek(entries).averages.bedtime).toBe('00:00');
});

test('an average leaves out the nights that lack its value', () => {
  const entries = [toImportedEntry(buildSleepEntry({ night: '2027-01-08' })), buildSleepEntry()];

  expect(analyzeWeek(entries).averages).toMatchObject({ latencyMinutes: 25, quality: 4 });
});

test('an average is null when no night has its value', () => {
  const { averages } = analyzeWeek([toImportedEntry(buildSleepEntry())]);

  expect(averages).toMatchObject({ latencyMinutes: null, quality: null, bedtime: null });
});

test('a night that was not logged is a gap', () => {
  const { days } = analyzeWeek(buildLatencyDiary([10, null, 10, 10, 10, 10, 10]));

  expect(days.filter((day) => day.entry === null).map((day) => day.night)).toEqual(['2027-01-04']);
});

test('the change compares with the equally long period before', () => {
  const latencies = [90, ...Array<number>(7).fill(30), ...Array<number>(7).fill(20)];

  expect(getMetricChange(analyzeWeek(buildLatencyDiary(latencies)), 'latencyMinutes')).toBe(-10);
});

test('there is no change with only 2 nights in the period before', () => {
  const latencies = [60, 60, ...Array<number>(7).fill(20)];

  expect(getMetricChange(analyzeWeek(buildLatencyDiary(latencies)), 'latencyMinutes')).toBeNull();
});
