import type { CsvRow, SkippedRow, SkipReason } from './types';

const NON_ASCII_PATTERN = /[^ -~]/;
/** Every C0 and C1 control character but tab and line feed. */
const CONTROL_CHARACTER_PATTERN = /[^\t\n -~\u00A0-\uFFFF]/g;

/** Folds letter case, full-width characters and no-break spaces. */
export function foldText(text: string): string {
  // `normalize` is a native call on Hermes, and few cells need it.
  return (NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text).toLowerCase();
}

/** Reduces a column name or a keyword to its ASCII letters and digits. */
export function toKeyword(text: string): string {
  return foldText(text).replace(/[^a-z0-9]/g, '');
}

/** Accepts a decimal point or comma. Returns NaN for an empty or non-numeric `cell`. */
export function parseNumber(cell: string): number {
  return cell === '' ? NaN : Number(foldText(cell).replace(',', '.'));
}

/** Removes control characters, of which the server rejects NUL, and composes accents. */
export function sanitizeText(cell: string): string {
  const text = cell.replace(CONTROL_CHARACTER_PATTERN, '').trim();
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFC') : text;
}

export function skipRow(
  { rowNumber }: Pick<CsvRow, 'rowNumber'>,
  reason: SkipReason,
  value?: string,
): SkippedRow {
  return value ? { rowNumber, reason, value } : { rowNumber, reason };
}
