import { listSkipReasons, summarizeNights } from '@/test/sleepCsv';
import { buildTrackerCsv } from '@/test/sleepCsvFixtures';

/** Each stretch is "DD HH:MM" to "DD HH:MM" in November 2026. */
function buildCsv(...stretches: [string, string][]): string {
  return buildTrackerCsv(stretches.map(([start, end]) => [`2026-11-${start}`, `2026-11-${end}`]));
}

test('overlapping stretches merge without a waking', () => {
  const csvText = buildCsv(['02 19:30', '03 01:00'], ['03 00:30', '03 06:30']);

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 19:30-06:30 wakings=0']);
});

test('a stretch inside another does not shorten it', () => {
  const csvText = buildCsv(['02 19:30', '03 06:30'], ['02 22:00', '02 23:00']);

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 19:30-06:30 wakings=0']);
});

test('a night that starts after midnight belongs to the evening before', () => {
  expect(summarizeNights(buildCsv(['03 00:40', '03 09:00']))).toEqual([
    '2026-11-02 00:40-09:00 wakings=0',
  ]);
});

test('a stretch that starts at 06:00 is a nap', () => {
  const csvText = buildCsv(['02 19:30', '03 05:30'], ['03 06:00', '03 07:30']);

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 19:30-05:30 wakings=0']);
});

test('a stretch that ends before 20:00 is a nap when over an hour awake follows', () => {
  const csvText = buildCsv(['02 18:40', '02 19:10'], ['02 20:11', '03 06:30']);

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 20:11-06:30 wakings=0']);
});

test('a stretch that ends before 20:00 starts the night when an hour awake follows', () => {
  const csvText = buildCsv(['02 18:40', '02 19:10'], ['02 20:10', '03 06:30']);

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 18:40-06:30 wakings=1']);
});

test('a stretch before an evening nap is a nap too', () => {
  const csvText = buildCsv(
    ['02 18:30', '02 19:10'],
    ['02 19:20', '02 19:40'],
    ['02 21:30', '03 06:30'],
  );

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 21:30-06:30 wakings=0']);
});

test('a timer that ran for days does not absorb the nights that it overlaps', () => {
  const csvText = buildCsv(['01 19:30', '04 08:00'], ['02 19:30', '03 06:30']);

  expect(summarizeNights(csvText)).toEqual(['2026-11-02 19:30-06:30 wakings=0']);
});

test('a stretch that ends before it starts is skipped', () => {
  expect(listSkipReasons(buildCsv(['02 19:30', '02 06:30']))).toEqual(['implausibleTimes']);
});

test('stretches that span over 18 hours are skipped', () => {
  const csvText = buildCsv(['02 14:00', '02 23:00'], ['02 23:30', '03 09:00']);

  expect(listSkipReasons(csvText)).toEqual(['implausibleTimes', 'implausibleTimes']);
});
