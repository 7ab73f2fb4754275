/** Reads the rows of other trackers, which store one row for each stretch of sleep. */

import { MAX_TIME_IN_BED_MS } from '@/app/domain/nights';

import { foldText, parseNumber, sanitizeText, skipRow, toKeyword } from './cells';
import { parseTimestamp } from './dates';
import type { Stretch } from './stretches';
import type { CsvRow, DateOrder, FormatId, SkippedRow, SourceChild } from './types';

const TRUE_KEYWORDS = ['true', 'yes', 'wahr', 'ja'];
const FALSE_KEYWORDS = ['false', 'no', 'falsch', 'nein'];

/** Returns null if `cell` is not a boolean. An empty cell is false. */
function parseFlag(cell: string): boolean | null {
  if (cell === '' || parseNumber(cell) === 0) return false;
  if (parseNumber(cell) === 1 || TRUE_KEYWORDS.includes(toKeyword(cell))) return true;
  return FALSE_KEYWORDS.includes(toKeyword(cell)) ? false : null;
}

/** Returns null for a row that is no entry. The id tells children of the same name apart. */
export function readChild({ getCell }: CsvRow): SourceChild | null {
  if (getCell('start') === '') return null;
  const name = sanitizeText(`${getCell('childFirstName')} ${getCell('childLastName')}`);
  const id = parseNumber(getCell('childId'));
  const key = Number.isNaN(id) ? foldText(name) : String(id);
  return { key, name: name || `#${key}` };
}

export function readStretch(
  row: CsvRow,
  format: FormatId,
  dateOrder: DateOrder | undefined,
): Stretch | SkippedRow {
  const { rowNumber, getCell } = row;
  // Baby Buddy exports each activity to a file of its own.
  if (format !== 'babyBuddy' && toKeyword(getCell('activity')) !== 'sleep') {
    return skipRow(row, 'otherActivity');
  }
  if (row.hasExtraCells) return skipRow(row, 'extraCells');

  const start = parseTimestamp(getCell('start'), dateOrder);
  if (!start) return skipRow(row, 'invalidDate', getCell('start'));
  if (getCell('end') === '') return skipRow(row, 'noEnd');
  const end = parseTimestamp(getCell('end'), dateOrder);
  if (!end) return skipRow(row, 'invalidDate', getCell('end'));
  const durationMs = end.epochMs - start.epochMs;
  if (durationMs <= 0 || durationMs > MAX_TIME_IN_BED_MS) return skipRow(row, 'implausibleTimes');

  const isNap = parseFlag(getCell('nap'));
  if (isNap === null) return skipRow(row, 'invalidValue', getCell('nap'));
  if (isNap) return skipRow(row, 'nap');
  return { rowNumbers: [rowNumber], start, end, notes: [sanitizeText(getCell('note'))] };
}
