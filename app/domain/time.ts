import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { ClockTime, Instant, IsoDate } from './records';

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

/** Returns the calendar date of `date` in the device's time zone. */
export function toIsoDate(date: Date): IsoDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the time of day of `date` in the device's time zone. */
export function toClockTime(date: Date): ClockTime {
  return lightFormat(date, 'HH:mm');
}

export function shiftIsoDate(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(addDays(parseISO(date), dayCount));
}

/**
 * Resolves a date and a time of day in the device's time zone. A repeated clock time takes its
 * first occurrence and a skipped one moves forward, as ECMAScript specifies.
 */
export function combineDateAndTime(date: IsoDate, time: ClockTime): Date {
  return parseISO(`${date}T${time}`);
}

export function toMinutesOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts `minutes` since midnight to a clock time, wrapping around in both directions. */
export function fromMinutesOfDay(minutes: number): ClockTime {
  return new Date(Math.round(minutes) * MS_PER_MINUTE).toISOString().slice(11, 16);
}

export function shiftClockTime(time: ClockTime, minutes: number): ClockTime {
  return fromMinutesOfDay(toMinutesOfDay(time) + minutes);
}

/** Returns the minutes east of UTC of the device's time zone at `date`. */
export function getUtcOffset(date: Date): number {
  // Subtracting from 0 yields 0 in UTC, where negation yields -0.
  return 0 - date.getTimezoneOffset();
}

/** Returns the clock time that `instant` had at `utcOffset`, whatever the device's time zone. */
export function getClockTimeAtOffset(instant: Instant, utcOffset: number): ClockTime {
  return fromMinutesOfDay(Math.floor(Date.parse(instant) / MS_PER_MINUTE) + utcOffset);
}

export function getMinutesBetween(start: Instant, end: Instant): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / MS_PER_MINUTE);
}
