import type { NightSpan } from './nights';

const MAX_SECTION_COUNT = 4;
const MINUTES_PER_HOUR = 60;

/** An axis from `min` that has `sectionCount` sections of size `step`. */
export interface ChartAxis {
  min: number;
  step: number;
  sectionCount: number;
}

export function getAxisMax({ min, step, sectionCount }: ChartAxis): number {
  return min + step * sectionCount;
}

/** Returns the values at the axis's rules, in ascending order. */
export function listAxisTicks({ min, step, sectionCount }: ChartAxis): number[] {
  return Array.from({ length: sectionCount + 1 }, (_, index) => min + index * step);
}

/** Returns an axis from 0 that covers `maxValue` in steps that are multiples of `unit`. */
export function createValueAxis(maxValue: number, unit: number): ChartAxis {
  const step = Math.max(1, Math.ceil(maxValue / MAX_SECTION_COUNT / unit)) * unit;
  return { min: 0, step, sectionCount: Math.max(2, Math.ceil(maxValue / step)) };
}

/** Returns an axis in whole hours that covers `spans`, which must not be empty. */
export function createClockAxis(spans: NightSpan[]): ChartAxis {
  const earliest = Math.min(...spans.map((span) => span.bedtime ?? span.onset));
  const latest = Math.max(...spans.map((span) => span.wake));
  const min = Math.floor(earliest / MINUTES_PER_HOUR) * MINUTES_PER_HOUR;
  return { ...createValueAxis(latest - min, MINUTES_PER_HOUR), min };
}

/** Returns the index of the non-null value that is nearest to `position`, or -1 without one. */
export function findNearestValueIndex(values: unknown[], position: number): number {
  const indexes = values.flatMap((value, index) => (value === null ? [] : [index]));
  indexes.sort((left, right) => Math.abs(left - position) - Math.abs(right - position));
  return indexes[0] ?? -1;
}
