import { listNightsUntil, selectRecentEntries } from './nights';
import type { IsoDate } from './records';
import type { LoggedNight, SleepHistory } from './sleepHistory';
import { getSleepAverages, type SleepAverages, type SleepMetric } from './sleepStatistics';
import { shiftIsoDate } from './time';

export const MIN_ANALYSIS_NIGHT_COUNT = 3;
export const ANALYSIS_DAY_COUNTS = [7, 30, 90] as const;

export interface AnalysisDay {
  night: IsoDate;
  /** Null for a night that was not logged. */
  entry: LoggedNight | null;
}

export interface SleepAnalysis {
  /** Every night of the range, oldest first. */
  days: AnalysisDay[];
  /** The logged nights of the range, oldest first. */
  entries: LoggedNight[];
  averages: SleepAverages;
  /** The averages of the equally long period before the range. */
  previousAverages: SleepAverages;
}

export function analyzeSleep({ nights, lastNight }: SleepHistory, dayCount: number): SleepAnalysis {
  const entries = selectRecentEntries(nights, lastNight, dayCount);
  const previousEntries = selectRecentEntries(nights, shiftIsoDate(lastNight, -dayCount), dayCount);
  const entriesByNight = new Map(entries.map((entry) => [entry.night, entry]));
  return {
    days: listNightsUntil(lastNight, dayCount).map((night) => ({
      night,
      entry: entriesByNight.get(night) ?? null,
    })),
    entries,
    averages: getSleepAverages(entries),
    previousAverages: getSleepAverages(previousEntries),
  };
}

/** Returns null unless both periods have a value for `metric`. */
export function getMetricChange(analysis: SleepAnalysis, metric: SleepMetric): number | null {
  const average = analysis.averages[metric];
  const previousAverage = analysis.previousAverages[metric];
  return average === null || previousAverage === null ? null : average - previousAverage;
}
