import { and, asc, between, count, desc, eq, lt } from 'drizzle-orm';

import type { Draft, IsoDate, SleepEntry } from '@/app/domain/records';

import type { Executor } from './database';
import { deleteRecord, saveRecords } from './localWrites';
import { sleepEntries } from './schema/records';

/** Returns the child's latest `limit` entries, newest first. `beforeNight` starts a later page. */
export function listLatestSleepEntries(
  db: Executor,
  childId: string,
  limit: number,
  beforeNight?: IsoDate,
): Promise<SleepEntry[]> {
  const pageCondition = beforeNight ? lt(sleepEntries.night, beforeNight) : undefined;
  return db
    .select()
    .from(sleepEntries)
    .where(and(eq(sleepEntries.childId, childId), pageCondition))
    .orderBy(desc(sleepEntries.night))
    .limit(limit);
}

/** Returns the child's entries from `firstNight` to `lastNight` inclusive, oldest first. */
export function listSleepEntriesInRange(
  db: Executor,
  childId: string,
  firstNight: IsoDate,
  lastNight: IsoDate,
): Promise<SleepEntry[]> {
  return db
    .select()
    .from(sleepEntries)
    .where(
      and(eq(sleepEntries.childId, childId), between(sleepEntries.night, firstNight, lastNight)),
    )
    .orderBy(asc(sleepEntries.night));
}

export async function findSleepEntry(
  db: Executor,
  childId: string,
  night: IsoDate,
): Promise<SleepEntry | null> {
  const [entry] = await listSleepEntriesInRange(db, childId, night, night);
  return entry ?? null;
}

export async function countSleepEntries(db: Executor, childId: string): Promise<number> {
  const [row] = await db
    .select({ entryCount: count() })
    .from(sleepEntries)
    .where(eq(sleepEntries.childId, childId));
  return row?.entryCount ?? 0;
}

export interface SleepEntrySave {
  entry: Draft<SleepEntry>;
  /** The entry that the form was opened on. It is deleted when `entry` has another night. */
  editedEntryId: string | null;
  /** Allows `entry` to overwrite another entry of its night. */
  canReplace: boolean;
}

/** Resolves to `conflict`, and writes nothing, when the night has an entry that must be kept. */
export async function saveSleepEntry(
  db: Executor,
  { entry, editedEntryId, canReplace }: SleepEntrySave,
  now: Date,
): Promise<'saved' | 'conflict'> {
  if (entry.id !== editedEntryId) {
    if (!canReplace && (await findSleepEntry(db, entry.childId, entry.night))) return 'conflict';
    if (editedEntryId) await deleteRecord(db, 'sleepEntry', editedEntryId, now);
  }
  await saveRecords(db, 'sleepEntry', [entry], now);
  return 'saved';
}
