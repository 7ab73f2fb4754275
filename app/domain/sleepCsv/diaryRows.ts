/** Writes and reads Moonstep's own CSV, which has one row for each night. */

import Papa from 'papaparse';

import { MAX_WAKING_COUNT } from '@/app/domain/nightForm';
import { MAX_TIME_IN_BED_MS } from '@/app/domain/nights';
import type { Instant, IsoDate } from '@/app/domain/records';
import { fromMinutesOfDay } from '@/app/domain/time';

import { parseNumber, sanitizeText, skipRow } from './cells';
import { getWallClockMs, MS_PER_DAY, parseDate, parseTimestamp, type Timestamp } from './dates';
import { MOONSTEP_COLUMNS } from './formats';
import type { CsvRow, DateOrder, ImportedNight, NightCollection, SkippedRow } from './types';

const MAX_QUALITY = 5;

/**
 * Papa Parse puts an apostrophe before a cell that matches. Leading apostrophes match too, so that
 * removing one restores every note.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;

export interface DiaryRow {
  rowNumber: number;
  night: ImportedNight;
}

/** Returns text such as "2027-01-09T20:00:00+01:00". */
function formatTimestamp(instant: Instant | null, utcOffset: number | null): string {
  if (instant === null || utcOffset === null) return '';
  const wallClock = new Date(getWallClockMs({ epochMs: Date.parse(instant), utcOffset }));
  const zone = (utcOffset < 0 ? '-' : '+') + fromMinutesOfDay(Math.abs(utcOffset));
  return wallClock.toISOString().slice(0, 19) + zone;
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatDiaryCsv(nights: ImportedNight[]): string {
  const data = nights.map((night) => [
    night.night,
    formatTimestamp(night.bedtime, night.bedtimeUtcOffset),
    formatTimestamp(night.onsetAt, night.onsetUtcOffset),
    formatTimestamp(night.wakeAt, night.wakeUtcOffset),
    night.wakings,
    night.quality,
    night.note,
  ]);
  const fields = Object.values(MOONSTEP_COLUMNS);
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}

function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}

function isIntegerBetween(value: number, min: number, max: number): boolean {
  return Number.isInteger(value) && value >= min && value <= max;
}

/** A night starts between midnight of its date and noon of the next day. */
function areTimesPlausible(night: IsoDate, bedtime: Timestamp, onset: Timestamp, wake: Timestamp) {
  const daysToBedtime = (getWallClockMs(bedtime) - Date.parse(night)) / MS_PER_DAY;
  return (
    daysToBedtime >= 0 &&
    daysToBedtime < 1.5 &&
    bedtime.epochMs <= onset.epochMs &&
    onset.epochMs < wake.epochMs &&
    wake.epochMs - bedtime.epochMs <= MAX_TIME_IN_BED_MS
  );
}

export function readDiaryRow(row: CsvRow, dateOrder: DateOrder | undefined): DiaryRow | SkippedRow {
  const { rowNumber, getCell } = row;
  if (row.hasExtraCells) return skipRow(row, 'extraCells');

  const night = parseDate(getCell('night'), dateOrder);
  if (!night) return skipRow(row, 'invalidDate', getCell('night'));
  const bedtime = parseTimestamp(getCell('bedtime'), dateOrder);
  if (!bedtime && getCell('bedtime') !== '') return skipRow(row, 'invalidDate', getCell('bedtime'));
  const onset = parseTimestamp(getCell('start'), dateOrder);
  if (!onset) return skipRow(row, 'invalidDate', getCell('start'));
  const wake = parseTimestamp(getCell('end'), dateOrder);
  if (!wake) return skipRow(row, 'invalidDate', getCell('end'));
  if (!areTimesPlausible(night, bedtime ?? onset, onset, wake)) {
    return skipRow(row, 'implausibleTimes');
  }

  const wakings = parseNumber(getCell('wakings'));
  if (!isIntegerBetween(wakings, 0, MAX_WAKING_COUNT)) {
    return skipRow(row, 'invalidValue', getCell('wakings'));
  }
  const quality = getCell('quality') === '' ? null : parseNumber(getCell('quality'));
  if (quality !== null && !isIntegerBetween(quality, 1, MAX_QUALITY)) {
    return skipRow(row, 'invalidValue', getCell('quality'));
  }

  return {
    rowNumber,
    night: {
      night,
      bedtime: bedtime && new Date(bedtime.epochMs).toISOString(),
      bedtimeUtcOffset: bedtime && bedtime.utcOffset,
      onsetAt: new Date(onset.epochMs).toISOString(),
      onsetUtcOffset: onset.utcOffset,
      wakeAt: new Date(wake.epochMs).toISOString(),
      wakeUtcOffset: wake.utcOffset,
      wakings,
      quality,
      note: sanitizeText(unescapeFormula(getCell('note'))),
    },
  };
}

/** Keeps the first row of each night, and sorts the nights by date. */
export function collectDiaryNights(rows: DiaryRow[]): NightCollection {
  const nightsByDate = new Map<IsoDate, ImportedNight>();
  const skippedRows: SkippedRow[] = [];
  for (const row of rows) {
    if (nightsByDate.has(row.night.night)) skippedRows.push(skipRow(row, 'duplicate'));
    else nightsByDate.set(row.night.night, row.night);
  }
  const nights = [...nightsByDate.values()];
  nights.sort((first, second) => (first.night < second.night ? -1 : 1));
  return { nights, skippedRows };
}
