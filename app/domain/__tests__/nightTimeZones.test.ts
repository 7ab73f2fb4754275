/** A property test. `Intl`, with an explicit zone, is the oracle for the device-zone arithmetic. */

import { createRandom, type Random } from '@/test/random';
import { runInTimeZone } from '@/test/timeZone';

import { getNightClockTimes, resolveNight } from '../nights';
import { getUtcOffset, MS_PER_MINUTE } from '../time';

const SAMPLE_COUNT = 300;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const NOW = new Date('2030-01-01T00:00:00Z');

/** Each zone with its offset in January, and the instants of its clock changes in 2026. */
const ZONES = [
  ['Europe/Berlin', 60, ['2026-03-29T01:00Z', '2026-10-25T01:00Z']],
  ['Europe/London', 0, ['2026-03-29T01:00Z', '2026-10-25T01:00Z']],
  ['America/New_York', -300, ['2026-03-08T07:00Z', '2026-11-01T06:00Z']],
  ['America/St_Johns', -210, ['2026-03-08T05:30Z', '2026-11-01T04:30Z']],
  // Changes at midnight.
  ['America/Santiago', -180, ['2026-04-05T03:00Z', '2026-09-06T04:00Z']],
  // Changes by 30 minutes.
  ['Australia/Lord_Howe', 660, ['2026-04-04T15:00Z', '2026-10-03T15:30Z']],
  ['Pacific/Auckland', 780, ['2026-04-04T14:00Z', '2026-09-26T14:00Z']],
] as const;

function createWallClock(timeZone: string) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const formatDateTime = (epochMs: number) => format.format(new Date(epochMs));
  const getTime = (epochMs: number) => formatDateTime(epochMs).slice(11);
  return {
    getTime,
    getNight: (epochMs: number) =>
      formatDateTime(getTime(epochMs) < '06:00' ? epochMs - 12 * MS_PER_HOUR : epochMs).slice(
        0,
        10,
      ),
    isSecondOccurrence: (epochMs: number) =>
      [30, 60].some((minutes) => getTime(epochMs - minutes * MS_PER_MINUTE) === getTime(epochMs)),
  };
}

function drawInstants(random: Random, changeMs: number): [number, number, number] {
  const bedtime = changeMs + random.drawInteger(-9 * 60, 2 * 60) * MS_PER_MINUTE;
  const onset = bedtime + random.drawInteger(0, 180) * MS_PER_MINUTE;
  return [bedtime, onset, onset + random.drawInteger(1, 14 * 60) * MS_PER_MINUTE];
}

describe.each(ZONES)('in %s', (timeZone, januaryOffset, clockChanges) => {
  const clock = createWallClock(timeZone);
  const random = createRandom(20_260_329);

  // The second occurrence of a clock time cannot be entered, so it has no round trip.
  const samples = clockChanges
    .flatMap((change) =>
      Array.from({ length: SAMPLE_COUNT }, () => drawInstants(random, Date.parse(change))),
    )
    .filter((instants) => !instants.some(clock.isSecondOccurrence))
    .map(([bedtime, onset, wake]) => ({
      night: clock.getNight(bedtime),
      times: {
        bedtime: clock.getTime(bedtime),
        onset: clock.getTime(onset),
        wake: clock.getTime(wake),
      },
      instants: {
        bedtime: new Date(bedtime).toISOString(),
        onsetAt: new Date(onset).toISOString(),
        wakeAt: new Date(wake).toISOString(),
      },
    }));

  const resolveSamples = () =>
    runInTimeZone(timeZone, () =>
      samples.map(({ night, times }) => resolveNight({ night, ...times }, NOW)),
    );

  test('the device has the offset of the zone', () => {
    const offset = runInTimeZone(timeZone, () => getUtcOffset(new Date('2026-01-15T12:00Z')));

    expect(offset).toBe(januaryOffset);
  });

  test('most sampled nights span a clock change', () => {
    const spanningNights = resolveSamples().filter(
      (result) =>
        result.isValid && result.instants.bedtimeUtcOffset !== result.instants.wakeUtcOffset,
    );

    expect(spanningNights.length).toBeGreaterThan(samples.length / 2);
  });

  test('the clock times of a night resolve to its instants', () => {
    expect(resolveSamples()).toMatchObject(samples.map(({ instants }) => ({ instants })));
  });

  test('a stored night shows the entered clock times in another zone', () => {
    const results = resolveSamples();

    const shownTimes = runInTimeZone('Asia/Kathmandu', () =>
      results.map((result) => result.isValid && getNightClockTimes(result.instants)),
    );

    expect(shownTimes).toEqual(samples.map(({ times }) => times));
  });
});
