import type { NightInstants } from '@/app/domain/nights';
import type { IsoDate, SleepEntry } from '@/app/domain/records';

export type FormatId = 'moonstep' | 'huckleberry' | 'babyBuddy' | 'babyConnect';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What a column holds, whatever its name in a format. */
export type Field =
  | 'activity'
  | 'bedtime'
  | 'childFirstName'
  | 'childId'
  | 'childLastName'
  | 'end'
  | 'nap'
  | 'night'
  | 'note'
  | 'quality'
  | 'start'
  | 'wakings';

export interface CsvRow {
  /** Counted from 1, as a spreadsheet shows it. */
  rowNumber: number;
  /** True if a value lies beyond the header's last column. */
  hasExtraCells: boolean;
  /** Returns the trimmed cell, or `''` if the file has no such column. */
  getCell: (field: Field) => string;
}

export type ImportedNight = NightInstants &
  Pick<SleepEntry, 'night' | 'wakings' | 'quality' | 'note'>;

export const SKIP_REASONS = [
  'invalidDate',
  'invalidValue',
  'implausibleTimes',
  'extraCells',
  'noEnd',
  'duplicate',
  'nap',
  'otherActivity',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The cell that could not be read. */
  value?: string;
}

export interface NightCollection {
  nights: ImportedNight[];
  skippedRows: SkippedRow[];
}

/** A child that a file names. `key` is unique within the file. */
export interface SourceChild {
  key: string;
  name: string;
}

/** Why a whole file is refused. */
export type ImportError =
  | { code: 'emptyFile' | 'unknownFormat' | 'noRows' }
  | { code: 'missingColumn'; format: FormatId; column: string }
  | { code: 'brokenQuotes'; rowNumber: number }
  | { code: 'mixedDateOrder'; dayFirstValue: string; monthFirstValue: string };

/** What the parent must answer before a file can be read. */
export type ImportQuestion =
  | { topic: 'child'; children: SourceChild[] }
  | { topic: 'dateOrder'; rowNumber: number; value: string; readings: Record<DateOrder, IsoDate> };

export interface ImportAnswers {
  childKey?: string;
  dateOrder?: DateOrder;
}
