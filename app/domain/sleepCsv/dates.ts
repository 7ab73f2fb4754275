/** Parses the spellings of dates and times that trackers and spreadsheets write. */

import type { IsoDate } from '@/app/domain/records';
import { getUtcOffset, MINUTES_PER_DAY, MS_PER_MINUTE } from '@/app/domain/time';

import { foldText, parseNumber } from './cells';
import type { DateOrder } from './types';

export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

export interface Timestamp {
  epochMs: number;
  /** Minutes east of UTC. */
  utcOffset: number;
}

// The patterns match text from `foldText`.
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})[-. ]+([a-zä]{3})[a-z]*[-., ]+(\d{4}|\d{2})$/;
const MONTH_NAME_DAY_PATTERN = /^([a-zä]{3})[a-z]*[. ]+(\d{1,2})[, ]+(\d{4})$/;
const DATE_TIME_PATTERN =
  /^(.{6,24}?)(?:t|,? +)(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)? ?(?:([ap])\.?m\.?)? ?(z|[+-]\d{2}:?[0-5]\d)?$/;
const SERIAL_NUMBER_PATTERN = /^[3-6]\d{4}(?:[.,]\d+)?$/;

/** Spreadsheets count days from this date. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MIN_UTC_OFFSET = -12 * 60;
const MAX_UTC_OFFSET = 14 * 60;

/** The first three letters of each month in English and German. */
const MONTH_PREFIXES = [
  ['jan'],
  ['feb'],
  ['mar', 'mär', 'mrz'],
  ['apr'],
  ['may', 'mai'],
  ['jun'],
  ['jul'],
  ['aug'],
  ['sep'],
  ['oct', 'okt'],
  ['nov'],
  ['dec', 'dez'],
];

type DateParts = [year: number, month: number, day: number];

function findMonthNumber(prefix = ''): number {
  return MONTH_PREFIXES.findIndex((prefixes) => prefixes.includes(prefix)) + 1;
}

function splitDate(text: string, dateOrder: DateOrder | undefined): DateParts | null {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return [Number(yearFirst[1]), Number(yearFirst[2]), Number(yearFirst[3])];

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[2]), Number(yearLast[3])];
    if (!dateOrder && first !== second) return null;
    return dateOrder === 'dayFirst' ? [year, second, first] : [year, first, second];
  }

  const dayFirst = DAY_MONTH_NAME_PATTERN.exec(text);
  if (dayFirst) return [Number(dayFirst[3]), findMonthNumber(dayFirst[2]), Number(dayFirst[1])];

  const nameFirst = MONTH_NAME_DAY_PATTERN.exec(text);
  return nameFirst && [Number(nameFirst[3]), findMonthNumber(nameFirst[1]), Number(nameFirst[2])];
}

/** Returns the date's midnight as wall-clock milliseconds, or null if there is no such date. */
function parseDateMs(text: string, dateOrder: DateOrder | undefined): number | null {
  const parts = splitDate(text, dateOrder);
  if (!parts) return null;
  const [year, month, day] = parts;
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null;
}

function parseSerialNumberMs(text: string): number {
  return SERIAL_EPOCH_MS + Math.round((parseNumber(text) * MS_PER_DAY) / 1000) * 1000;
}

function toHourOfDay(hour: number, meridiem: string | undefined): number | null {
  if (!meridiem) return hour < 24 ? hour : null;
  return hour <= 12 ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : null;
}

function createDeviceTimestamp(date: Date): Timestamp {
  return { epochMs: date.getTime(), utcOffset: getUtcOffset(date) };
}

/** A time without `zone` is read in the device's time zone, and a UTC time is shown in it. */
function resolveWallClock(wallClockMs: number, zone?: string): Timestamp | null {
  const wallClock = new Date(wallClockMs);
  if (zone === 'z') return createDeviceTimestamp(wallClock);
  // ECMAScript reads an ISO date and time without the final "Z" as local time.
  if (!zone) return createDeviceTimestamp(new Date(wallClock.toISOString().slice(0, -1)));

  const minutes = Number(zone.slice(1, 3)) * 60 + Number(zone.slice(-2));
  const utcOffset = zone.startsWith('-') ? 0 - minutes : minutes;
  if (utcOffset < MIN_UTC_OFFSET || utcOffset > MAX_UTC_OFFSET) return null;
  return { epochMs: wallClockMs - utcOffset * MS_PER_MINUTE, utcOffset };
}

/** Returns the milliseconds at which a UTC clock shows the local date and time of `timestamp`. */
export function getWallClockMs({ epochMs, utcOffset }: Timestamp): number {
  return epochMs + utcOffset * MS_PER_MINUTE;
}

export function getWallClockDate(wallClockMs: number): IsoDate {
  return new Date(wallClockMs).toISOString().slice(0, 10);
}

/** Returns null unless `cell` has a valid date and time of day. */
export function parseTimestamp(cell: string, dateOrder?: DateOrder): Timestamp | null {
  const text = foldText(cell);
  if (SERIAL_NUMBER_PATTERN.test(text)) return resolveWallClock(parseSerialNumberMs(text));

  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, dateText = '', hourText, minuteText, secondText = '0', meridiem, zone] = match;
  const dateMs = parseDateMs(dateText, dateOrder);
  const hour = toHourOfDay(Number(hourText), meridiem);
  if (dateMs === null || hour === null) return null;
  const seconds = (hour * 60 + Number(minuteText)) * 60 + Number(secondText);
  return resolveWallClock(dateMs + seconds * 1000, zone);
}

function removeTimeOfDay(text: string): string {
  return DATE_TIME_PATTERN.exec(text)?.[1] ?? text;
}

/** Returns the date of `cell`, which may have a time of day, or null if it has no valid date. */
export function parseDate(cell: string, dateOrder?: DateOrder): IsoDate | null {
  const text = foldText(cell);
  const dateMs = SERIAL_NUMBER_PATTERN.test(text)
    ? parseSerialNumberMs(text)
    : parseDateMs(removeTimeOfDay(text), dateOrder);
  return dateMs === null ? null : getWallClockDate(dateMs);
}

/** Returns the order that a date such as 13/11/26 proves, or null if `cell` does not need one. */
export function classifyDateOrder(cell: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST_PATTERN.exec(removeTimeOfDay(foldText(cell)));
  if (!match || Number(match[1]) === Number(match[2])) return null;
  const isDayFirstValid = parseDateMs(match[0], 'dayFirst') !== null;
  const isMonthFirstValid = parseDateMs(match[0], 'monthFirst') !== null;
  if (isDayFirstValid) return isMonthFirstValid ? 'ambiguous' : 'dayFirst';
  return isMonthFirstValid ? 'monthFirst' : null;
}
