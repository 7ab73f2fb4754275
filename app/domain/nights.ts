import { v5 as uuidV5 } from 'uuid';

import type { ClockTime, Instant, IsoDate, SleepEntry } from './records';
import {
  combineDateAndTime,
  getClockTimeAtOffset,
  getMinutesBetween,
  getUtcOffset,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  shiftIsoDate,
  toClockTime,
  toIsoDate,
  toMinutesOfDay,
} from './time';

/** A bedtime before this clock time belongs to the evening before. */
const NIGHT_BOUNDARY: ClockTime = '06:00';
const MAX_LATENCY_MS = 6 * 60 * MS_PER_MINUTE;
export const MAX_TIME_IN_BED_MS = 18 * 60 * MS_PER_MINUTE;

export interface NightClockTimes {
  night: IsoDate;
  bedtime: ClockTime;
  onset: ClockTime;
  wake: ClockTime;
}

export type NightInstants = Pick<
  SleepEntry,
  'bedtime' | 'bedtimeUtcOffset' | 'onsetAt' | 'onsetUtcOffset' | 'wakeAt' | 'wakeUtcOffset'
>;

export type NightResolution =
  | { isValid: true; instants: NightInstants }
  | { isValid: false; field: 'onset'; error: 'onsetBeforeBedtime' }
  | { isValid: false; field: 'wake'; error: 'wakeBeforeOnset' | 'wakeInFuture' };

/** Every device derives the same id, so two offline devices write one record. */
export function deriveSleepEntryId(childId: string, night: IsoDate): string {
  return uuidV5(night, childId);
}

export function getLastNight(now: Date): IsoDate {
  return shiftIsoDate(toIsoDate(now), -1);
}

/** Returns the night that an evening or early-morning `date` belongs to. */
export function getNightOf(date: Date): IsoDate {
  return toClockTime(date) < NIGHT_BOUNDARY ? getLastNight(date) : toIsoDate(date);
}

/** Returns `nightCount` consecutive dates that end with `lastNight`, oldest first. */
export function listNightsUntil(lastNight: IsoDate, nightCount: number): IsoDate[] {
  return Array.from({ length: nightCount }, (_, index) =>
    shiftIsoDate(lastNight, index + 1 - nightCount),
  );
}

/** Returns the entries of the `nightCount` calendar nights that end with `lastNight`. */
export function selectRecentEntries<Entry extends { night: IsoDate }>(
  entries: Entry[],
  lastNight: IsoDate,
  nightCount: number,
): Entry[] {
  const firstNight = shiftIsoDate(lastNight, 1 - nightCount);
  return entries.filter(({ night }) => night >= firstNight && night <= lastNight);
}

/** Resolves the `bedtime` of `night` in the device's time zone. */
export function resolveBedtime(night: IsoDate, bedtime: ClockTime): Date {
  return combineDateAndTime(bedtime < NIGHT_BOUNDARY ? shiftIsoDate(night, 1) : night, bedtime);
}

function findFirstOccurrence(time: ClockTime, notBefore: Date): Date {
  const date = toIsoDate(notBefore);
  const sameDay = combineDateAndTime(date, time);
  return sameDay >= notBefore ? sameDay : combineDateAndTime(shiftIsoDate(date, 1), time);
}

/** Infers the dates of three clock times in the device's time zone, and validates their order. */
export function resolveNight(times: NightClockTimes, now: Date): NightResolution {
  const bedtime = resolveBedtime(times.night, times.bedtime);
  const onset = findFirstOccurrence(times.onset, bedtime);
  const wake = findFirstOccurrence(times.wake, new Date(onset.getTime() + 1));

  if (onset.getTime() - bedtime.getTime() > MAX_LATENCY_MS) {
    return { isValid: false, field: 'onset', error: 'onsetBeforeBedtime' };
  }
  if (wake.getTime() - bedtime.getTime() > MAX_TIME_IN_BED_MS) {
    return { isValid: false, field: 'wake', error: 'wakeBeforeOnset' };
  }
  if (wake > now) return { isValid: false, field: 'wake', error: 'wakeInFuture' };

  const instants = {
    bedtime: bedtime.toISOString(),
    bedtimeUtcOffset: getUtcOffset(bedtime),
    onsetAt: onset.toISOString(),
    onsetUtcOffset: getUtcOffset(onset),
    wakeAt: wake.toISOString(),
    wakeUtcOffset: getUtcOffset(wake),
  };
  return { isValid: true, instants };
}

export function getTotalSleepMinutes(night: NightInstants): number {
  return getMinutesBetween(night.onsetAt, night.wakeAt);
}

/** Returns the time to fall asleep, or null for an imported night without a bedtime. */
export function getLatencyMinutes(night: NightInstants): number | null {
  return night.bedtime === null ? null : getMinutesBetween(night.bedtime, night.onsetAt);
}

/**
 * Clock times as minutes since 00:00 on the night's date, so that they stay in order across
 * midnight: 23:50 is 1430, and 00:10 is 1450.
 */
export interface NightSpan {
  bedtime: number | null;
  onset: number;
  wake: number;
}

export function getNightSpan(entry: NightInstants & { night: IsoDate }): NightSpan {
  const toNightMinutes = (instant: Instant, utcOffset: number) =>
    Math.floor((Date.parse(instant) - Date.parse(entry.night)) / MS_PER_MINUTE) + utcOffset;
  const { bedtime, bedtimeUtcOffset } = entry;
  return {
    bedtime:
      bedtime === null || bedtimeUtcOffset === null
        ? null
        : toNightMinutes(bedtime, bedtimeUtcOffset),
    onset: toNightMinutes(entry.onsetAt, entry.onsetUtcOffset),
    wake: toNightMinutes(entry.wakeAt, entry.wakeUtcOffset),
  };
}

/** Converts `bedtime` to the scale of `NightSpan`. */
export function toBedtimeMinutes(bedtime: ClockTime): number {
  return toMinutesOfDay(bedtime) + (bedtime < NIGHT_BOUNDARY ? MINUTES_PER_DAY : 0);
}

/** Returns the clock times as they were entered, whatever the device's time zone. */
export function getNightClockTimes(night: NightInstants) {
  const { bedtime, bedtimeUtcOffset } = night;
  return {
    bedtime:
      bedtime === null || bedtimeUtcOffset === null
        ? null
        : getClockTimeAtOffset(bedtime, bedtimeUtcOffset),
    onset: getClockTimeAtOffset(night.onsetAt, night.onsetUtcOffset),
    wake: getClockTimeAtOffset(night.wakeAt, night.wakeUtcOffset),
  };
}
