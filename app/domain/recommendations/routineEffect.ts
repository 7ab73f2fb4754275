import { selectRecentEntries } from '@/app/domain/nights';
import type { LoggedNight, SleepHistory } from '@/app/domain/sleepHistory';
import { listLatencies } from '@/app/domain/sleepStatistics';
import { getMean, getWelchInterval } from '@/app/domain/statistics';

const PERIOD_NIGHT_COUNT = 90;
const MIN_GROUP_SIZE = 5;
const MIN_DIFFERENCE_MINUTES = 5;

export interface RoutineEffect {
  kind: 'routineEffect';
  differenceMinutes: number;
  routineNightCount: number;
  otherNightCount: number;
}

function hasCompletedRun(night: LoggedNight): boolean {
  return night.run?.status === 'completed';
}

/** Compares the time to fall asleep on nights with and without a completed routine. */
export function findRoutineEffect({ nights, lastNight }: SleepHistory): RoutineEffect | null {
  const recentNights = selectRecentEntries(nights, lastNight, PERIOD_NIGHT_COUNT);
  const routineLatencies = listLatencies(recentNights.filter(hasCompletedRun));
  const otherLatencies = listLatencies(recentNights.filter((night) => !hasCompletedRun(night)));
  if (Math.min(routineLatencies.length, otherLatencies.length) < MIN_GROUP_SIZE) return null;

  const differenceMinutes = getMean(otherLatencies) - getMean(routineLatencies);
  if (differenceMinutes < MIN_DIFFERENCE_MINUTES) return null;
  if (getWelchInterval(otherLatencies, routineLatencies).lower <= 0) return null;

  return {
    kind: 'routineEffect',
    differenceMinutes,
    routineNightCount: routineLatencies.length,
    otherNightCount: otherLatencies.length,
  };
}
