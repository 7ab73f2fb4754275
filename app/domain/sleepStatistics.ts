import { getLatencyMinutes, getNightSpan, getTotalSleepMinutes } from './nights';
import type { ClockTime, SleepEntry } from './records';
import { getMean } from './statistics';
import { fromMinutesOfDay } from './time';

/** Each value is null when no night has it. */
export interface SleepAverages {
  totalSleepMinutes: number | null;
  latencyMinutes: number | null;
  wakings: number | null;
  quality: number | null;
  bedtime: ClockTime | null;
  onset: ClockTime | null;
  wake: ClockTime | null;
}

export type SleepMetric = 'totalSleepMinutes' | 'latencyMinutes' | 'wakings' | 'quality';

export function getMetricValue(entry: SleepEntry, metric: SleepMetric): number | null {
  if (metric === 'totalSleepMinutes') return getTotalSleepMinutes(entry);
  if (metric === 'latencyMinutes') return getLatencyMinutes(entry);
  return entry[metric];
}

/** Returns the time to fall asleep of each entry that has a bedtime. */
export function listLatencies(entries: SleepEntry[]): number[] {
  return entries.map(getLatencyMinutes).filter((latency) => latency !== null);
}

function getAverage(values: (number | null)[]): number | null {
  const knownValues = values.filter((value) => value !== null);
  return knownValues.length === 0 ? null : getMean(knownValues);
}

function getAverageClockTime(nightMinutes: (number | null)[]): ClockTime | null {
  const average = getAverage(nightMinutes);
  return average === null ? null : fromMinutesOfDay(average);
}

/** Averages each value over the entries that have it. */
export function getSleepAverages(entries: SleepEntry[]): SleepAverages {
  const spans = entries.map(getNightSpan);
  return {
    totalSleepMinutes: getAverage(entries.map(getTotalSleepMinutes)),
    latencyMinutes: getAverage(entries.map(getLatencyMinutes)),
    wakings: getAverage(entries.map((entry) => entry.wakings)),
    quality: getAverage(entries.map((entry) => entry.quality)),
    bedtime: getAverageClockTime(spans.map((span) => span.bedtime)),
    onset: getAverageClockTime(spans.map((span) => span.onset)),
    wake: getAverageClockTime(spans.map((span) => span.wake)),
  };
}
