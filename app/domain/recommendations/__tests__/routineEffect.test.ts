import type { EveningRun, LoggedNight } from '@/app/domain/sleepHistory';
import { MS_PER_MINUTE } from '@/app/domain/time';
import { createRandom } from '@/test/random';
import {
  buildHistory,
  buildLatencyDiary,
  COMPLETED_RUN,
  toImportedEntry,
} from '@/test/sleepHistories';

import { findRoutineEffect } from '../routineEffect';

const FAST = [14, 15, 16, 15, 15];
const SLOW = [29, 30, 31, 30, 30];

/** The nights with `run` come first, and are followed by `gapLength` unlogged nights. */
function buildNights(
  routineLatencies: number[],
  otherLatencies: number[],
  { run = COMPLETED_RUN, gapLength = 0 }: { run?: EveningRun; gapLength?: number } = {},
): LoggedNight[] {
  const gap = Array<null>(gapLength).fill(null);
  return buildLatencyDiary([...routineLatencies, ...gap, ...otherLatencies]).map(
    (entry, index) => ({ ...entry, run: index < routineLatencies.length ? run : null }),
  );
}

function findEffect(nights: LoggedNight[]) {
  return findRoutineEffect(buildHistory(nights));
}

test('reports the difference and the size of each group', () => {
  expect(findEffect(buildNights([...FAST, 15], SLOW))).toEqual({
    kind: 'routineEffect',
    differenceMinutes: 15,
    routineNightCount: 6,
    otherNightCount: 5,
  });
});

test.each([
  ['4 routine nights', FAST.slice(1), SLOW],
  ['4 other nights', FAST, SLOW.slice(1)],
  ['a difference of 4 minutes', FAST, FAST.map((minutes) => minutes + 4)],
  ['slower routine nights', SLOW, FAST],
  ['an interval that includes zero', FAST, [5, 10, 30, 45, 60]],
])('finds no effect with %s', (_, routineLatencies, otherLatencies) => {
  expect(findEffect(buildNights(routineLatencies, otherLatencies))).toBeNull();
});

test('an aborted run is no routine night', () => {
  const run: EveningRun = { ...COMPLETED_RUN, status: 'aborted' };

  expect(findEffect(buildNights(FAST, SLOW, { run }))).toBeNull();
});

test.each([
  [80, true],
  [81, false],
])(
  'only the last 90 nights count: a gap of %i nights finds an effect: %s',
  (gapLength, isFound) => {
    expect(findEffect(buildNights(FAST, SLOW, { gapLength })) !== null).toBe(isFound);
  },
);

test('nights without a bedtime do not count', () => {
  expect(findEffect(buildNights(FAST, SLOW).map(toImportedEntry))).toBeNull();
});

describe('of 1,000 seeded 30-night diaries', () => {
  const DIARY_COUNT = 1000;
  const entries = buildLatencyDiary(Array<number>(30).fill(0));

  function countDetections(addedMinutes: number): number {
    const random = createRandom(20_270_109);
    const drawDiary = () =>
      entries.map((entry) => {
        const hasRoutine = random.drawUniform() < 0.6;
        const latency = Math.round(random.drawLogNormal(25, 12)) + (hasRoutine ? 0 : addedMinutes);
        const onsetAt = new Date(Date.parse(entry.onsetAt) + latency * MS_PER_MINUTE).toISOString();
        return { ...entry, onsetAt, run: hasRoutine ? COMPLETED_RUN : null };
      });
    return Array.from({ length: DIARY_COUNT }, drawDiary).filter(findEffect).length;
  }

  test('at most 5 % show an effect when there is none', () => {
    expect(countDetections(0)).toBeLessThanOrEqual(50);
  });

  test('at least 80 % show an effect of 15 minutes', () => {
    expect(countDetections(15)).toBeGreaterThanOrEqual(800);
  });
});
