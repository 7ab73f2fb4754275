import { toKeyword } from './cells';
import type { Field, FormatId } from './types';

interface CsvFormat {
  id: FormatId;
  /** The accepted names of each column. An error message cites the first. */
  columns: Partial<Record<Field, [string, ...string[]]>>;
  requiredFields: Field[];
}

/** The header of Moonstep's own CSV, in column order. */
export const MOONSTEP_COLUMNS = {
  night: 'night',
  bedtime: 'bedtime',
  start: 'fell_asleep',
  end: 'woke_up',
  wakings: 'wakings',
  quality: 'quality',
  note: 'note',
} as const;

const FORMATS: CsvFormat[] = [
  {
    id: 'moonstep',
    columns: Object.fromEntries(
      Object.entries(MOONSTEP_COLUMNS).map(([field, name]) => [field, [name]]),
    ),
    requiredFields: ['night', 'start', 'end', 'wakings'],
  },
  {
    id: 'huckleberry',
    columns: { activity: ['Type'], start: ['Start'], end: ['End'], note: ['Notes'] },
    requiredFields: ['activity', 'start', 'end'],
  },
  {
    id: 'babyBuddy',
    columns: {
      childId: ['child_id'],
      childFirstName: ['child_first_name'],
      childLastName: ['child_last_name'],
      start: ['start'],
      end: ['end'],
      nap: ['nap'],
      note: ['notes'],
    },
    // Without `nap`, the file could be Baby Buddy's export of feedings or tummy times.
    requiredFields: ['childFirstName', 'start', 'end', 'nap'],
  },
  {
    id: 'babyConnect',
    columns: {
      activity: ['Activity'],
      start: ['Date and Time', 'Start Time'],
      end: ['End Time'],
      note: ['Notes'],
    },
    requiredFields: ['activity', 'start', 'end'],
  },
];

export interface HeaderMatch {
  format: FormatId;
  columnIndexes: Map<Field, number>;
  /** The name of the first required column that the header lacks. */
  missingColumn: string | undefined;
}

/** Returns how well `cells` serve as the header of each format. */
export function matchHeader(cells: string[]): HeaderMatch[] {
  const keywords = cells.map(toKeyword);
  return FORMATS.map(({ id, columns, requiredFields }) => {
    const columnIndexes = new Map<Field, number>();
    for (const [field, names] of Object.entries(columns)) {
      const acceptedKeywords = names.map(toKeyword);
      const index = keywords.findIndex((keyword) => acceptedKeywords.includes(keyword));
      if (index >= 0) columnIndexes.set(field as Field, index);
    }
    const missingField = requiredFields.find((field) => !columnIndexes.has(field));
    return { format: id, columnIndexes, missingColumn: missingField && columns[missingField]?.[0] };
  });
}
