import { MAX_NOTE_LENGTH, MAX_WAKING_COUNT } from './nightForm';
import { listDateEvidence, resolveDateOrder } from './sleepCsv/dateOrder';
import { collectDiaryNights, readDiaryRow } from './sleepCsv/diaryRows';
import { mergeStretches } from './sleepCsv/stretches';
import { parseTable } from './sleepCsv/table';
import { readChild, readStretch } from './sleepCsv/trackerRows';
import type {
  CsvRow,
  FormatId,
  ImportAnswers,
  ImportedNight,
  ImportError,
  ImportQuestion,
  NightCollection,
  SkippedRow,
  SourceChild,
} from './sleepCsv/types';
import { countCodePoints } from './text';

export const MAX_IMPORT_MEGABYTES = 10;
const CHUNK_ROW_COUNT = 1000;

export interface ParsedSleepCsv extends NightCollection {
  status: 'parsed';
  format: FormatId;
  /** The number of nights whose note or wakings were cut to the diary's limits. */
  truncatedNightCount: number;
}

/** `nights` is sorted by date, and is empty unless `status` is `parsed`. */
export type SleepCsvResult =
  | ParsedSleepCsv
  | { status: 'needsAnswer'; nights: []; question: ImportQuestion }
  | { status: 'failed'; nights: []; error: ImportError };

/** Yields the fraction of the work that is done, and returns `Result`. */
type Task<Result> = Generator<number, Result, void>;

function* mapInChunks<Item>(
  rows: CsvRow[],
  [startFraction, endFraction]: [number, number],
  mapRow: (row: CsvRow) => Item,
): Task<Item[]> {
  const items: Item[] = [];
  for (let index = 0; index < rows.length; index += CHUNK_ROW_COUNT) {
    items.push(...rows.slice(index, index + CHUNK_ROW_COUNT).map(mapRow));
    yield startFraction + (endFraction - startFraction) * (items.length / rows.length);
  }
  return items;
}

function* readNights<Item extends object>(
  rows: CsvRow[],
  readRow: (row: CsvRow) => Item | SkippedRow,
  collectNights: (items: Item[]) => NightCollection,
): Task<NightCollection> {
  const readings = yield* mapInChunks(rows, [0.4, 0.9], readRow);
  const isSkipped = (reading: Item | SkippedRow): reading is SkippedRow => 'reason' in reading;
  const collection = collectNights(readings.filter((item): item is Item => !isSkipped(item)));
  const skippedRows = [...readings.filter(isSkipped), ...collection.skippedRows];
  skippedRows.sort((first, second) => first.rowNumber - second.rowNumber);
  return { nights: collection.nights, skippedRows };
}

function listDistinctChildren(rowChildren: (SourceChild | null)[]): SourceChild[] {
  const children = rowChildren.filter((child) => child !== null);
  return [...new Map(children.map((child) => [child.key, child])).values()];
}

function exceedsLimits({ note, wakings }: ImportedNight): boolean {
  return wakings > MAX_WAKING_COUNT || countCodePoints(note) > MAX_NOTE_LENGTH;
}

function truncateNight(night: ImportedNight): ImportedNight {
  return {
    ...night,
    wakings: Math.min(night.wakings, MAX_WAKING_COUNT),
    note: [...night.note].slice(0, MAX_NOTE_LENGTH).join('').trim(),
  };
}

function interruptParsing(cause: ImportError | ImportQuestion): SleepCsvResult {
  return 'code' in cause
    ? { status: 'failed', nights: [], error: cause }
    : { status: 'needsAnswer', nights: [], question: cause };
}

/** Like `parseSleepCsv`, but yields after each chunk of rows, so that the caller can render. */
export function* parseSleepCsvInChunks(
  csvText: string,
  answers: ImportAnswers,
): Task<SleepCsvResult> {
  const table = parseTable(csvText);
  if ('code' in table) return interruptParsing(table);
  const { format } = table;

  const evidence = yield* mapInChunks(table.rows, [0.1, 0.3], listDateEvidence);
  const resolution = resolveDateOrder(evidence.flat(), answers.dateOrder);
  if (!('dateOrder' in resolution)) return interruptParsing(resolution);
  const { dateOrder } = resolution;

  let { rows } = table;
  if (format === 'babyBuddy') {
    const rowChildren = yield* mapInChunks(rows, [0.3, 0.4], readChild);
    const children = listDistinctChildren(rowChildren);
    if (children.length > 1) {
      if (answers.childKey === undefined) return interruptParsing({ topic: 'child', children });
      rows = rows.filter(
        (_, index) => !rowChildren[index] || rowChildren[index].key === answers.childKey,
      );
    }
  }

  const { nights, skippedRows } = yield* format === 'moonstep'
    ? readNights(rows, (row) => readDiaryRow(row, dateOrder), collectDiaryNights)
    : readNights(rows, (row) => readStretch(row, format, dateOrder), mergeStretches);
  return {
    status: 'parsed',
    format,
    nights: nights.map((night) => (exceedsLimits(night) ? truncateNight(night) : night)),
    skippedRows,
    truncatedNightCount: nights.filter(exceedsLimits).length,
  };
}

/**
 * Reads the nights of a Moonstep, Huckleberry, Baby Buddy or Baby Connect export. For a result of
 * `needsAnswer`, call it again with the answer in `answers`.
 */
export function parseSleepCsv(csvText: string, answers: ImportAnswers = {}): SleepCsvResult {
  const task = parseSleepCsvInChunks(csvText, answers);
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
