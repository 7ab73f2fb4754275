/** The reads and writes of import and export. */

import { asc, eq } from 'drizzle-orm';

import { deriveSleepEntryId } from '@/app/domain/nights';
import type { EntityName, IsoDate, SleepEntry } from '@/app/domain/records';
import type { ImportedNight } from '@/app/domain/sleepCsv/types';

import type { Executor } from './database';
import { saveRecords } from './localWrites';
import { ENTITY_NAMES, listAllRecords } from './recordStore';
import { sleepEntries } from './schema/records';

/** Each batch awaits SQLite, which lets the UI render in between. */
const IMPORT_BATCH_SIZE = 250;

export async function listLoggedNights(db: Executor, childId: string): Promise<IsoDate[]> {
  const rows = await db
    .select({ night: sleepEntries.night })
    .from(sleepEntries)
    .where(eq(sleepEntries.childId, childId));
  return rows.map((row) => row.night);
}

/** Returns the child's whole diary, oldest first. */
export function listDiaryEntries(db: Executor, childId: string): Promise<SleepEntry[]> {
  return db
    .select()
    .from(sleepEntries)
    .where(eq(sleepEntries.childId, childId))
    .orderBy(asc(sleepEntries.night));
}

export async function listRecordsByEntity(db: Executor): Promise<Record<EntityName, object[]>> {
  const entries: [EntityName, object[]][] = [];
  for (const entity of ENTITY_NAMES) entries.push([entity, await listAllRecords(db, entity)]);
  return Object.fromEntries(entries) as Record<EntityName, object[]>;
}

interface NightImport {
  childId: string;
  nights: ImportedNight[];
  onProgress?: (fraction: number) => void;
}

/** Saves those of `nights` that the diary lacks, and returns their number. */
export async function addMissingNights(
  db: Executor,
  { childId, nights, onProgress }: NightImport,
  now: Date,
): Promise<number> {
  // Sync may have delivered a night since the preview.
  const loggedNights = new Set(await listLoggedNights(db, childId));
  const missingNights = nights.filter(({ night }) => !loggedNights.has(night));
  for (let index = 0; index < missingNights.length; index += IMPORT_BATCH_SIZE) {
    const drafts = missingNights
      .slice(index, index + IMPORT_BATCH_SIZE)
      .map((night) => ({ ...night, childId, id: deriveSleepEntryId(childId, night.night) }));
    await saveRecords(db, 'sleepEntry', drafts, now);
    onProgress?.((index + drafts.length) / missingNights.length);
  }
  return missingNights.length;
}
