import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import { getNightSpan, selectRecentEntries } from '@/app/domain/nights';
import type { ClockTime, SleepEntry } from '@/app/domain/records';
import type { SleepHistory } from '@/app/domain/sleepHistory';
import { getMean, getSampleVariance } from '@/app/domain/statistics';
import { fromMinutesOfDay } from '@/app/domain/time';

const PERIOD_NIGHT_COUNT = 30;
const MIN_NIGHT_COUNT = 7;
const MIN_GROUP_SIZE = 2;
const MAX_STEADY_VARIATION_MINUTES = 30;
const MAX_STEADY_WEEKEND_SHIFT_MINUTES = 45;

/** Friday and Saturday, as `getDay` numbers them. */
const WEEKEND_EVENINGS = [5, 6];

export interface Regularity {
  kind: 'steadyBedtime' | 'irregularBedtime' | 'weekendShift';
  nightCount: number;
  averageBedtime: ClockTime;
  /** The standard deviation of bedtime. */
  variationMinutes: number;
  /** Positive when weekends are later. Null with too few weekend or weekday nights. */
  weekendShiftMinutes: number | null;
}

function isWeekendNight({ night }: SleepEntry): boolean {
  return WEEKEND_EVENINGS.includes(getDay(parseISO(night)));
}

function listBedtimes(entries: SleepEntry[]): number[] {
  return entries.map((entry) => getNightSpan(entry).bedtime).filter((time) => time !== null);
}

function getWeekendShiftMinutes(entries: SleepEntry[]): number | null {
  const weekendBedtimes = listBedtimes(entries.filter(isWeekendNight));
  const weekdayBedtimes = listBedtimes(entries.filter((entry) => !isWeekendNight(entry)));
  if (Math.min(weekendBedtimes.length, weekdayBedtimes.length) < MIN_GROUP_SIZE) return null;
  return Math.round(getMean(weekendBedtimes) - getMean(weekdayBedtimes));
}

function classifyRegularity(variationMinutes: number, shiftMinutes: number): Regularity['kind'] {
  if (Math.abs(shiftMinutes) > MAX_STEADY_WEEKEND_SHIFT_MINUTES) return 'weekendShift';
  return variationMinutes > MAX_STEADY_VARIATION_MINUTES ? 'irregularBedtime' : 'steadyBedtime';
}

export function assessRegularity({ nights, lastNight }: SleepHistory): Regularity | null {
  const entries = selectRecentEntries(nights, lastNight, PERIOD_NIGHT_COUNT);
  const bedtimes = listBedtimes(entries);
  if (bedtimes.length < MIN_NIGHT_COUNT) return null;

  const variationMinutes = Math.round(Math.sqrt(getSampleVariance(bedtimes)));
  const weekendShiftMinutes = getWeekendShiftMinutes(entries);
  return {
    kind: classifyRegularity(variationMinutes, weekendShiftMinutes ?? 0),
    nightCount: bedtimes.length,
    averageBedtime: fromMinutesOfDay(getMean(bedtimes)),
    variationMinutes,
    weekendShiftMinutes,
  };
}
