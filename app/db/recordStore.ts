/** Storage of synced records and tombstones. Nothing here queues an op. */

import { and, eq, sql } from 'drizzle-orm';

import type { EntityName, Instant, RecordsByEntity } from '@/app/domain/records';

import { isInList, replaceRows } from './bulk';
import type { Executor } from './database';
import { activeRuns } from './schema/activeRuns';
import {
  children,
  rewards,
  routineRuns,
  routines,
  sleepEntries,
  starEvents,
  starTasks,
} from './schema/records';
import { tombstones } from './schema/sync';

const CHILD_RECORD_TABLES = {
  routine: routines,
  routineRun: routineRuns,
  sleepEntry: sleepEntries,
  starTask: starTasks,
  reward: rewards,
  starEvent: starEvents,
};
const RECORD_TABLES = { child: children, ...CHILD_RECORD_TABLES };

/** Parents come before the records that refer to them. */
export const ENTITY_NAMES = Object.keys(RECORD_TABLES) as EntityName[];

export type Tombstone = typeof tombstones.$inferSelect;
type AnyRecord = RecordsByEntity[EntityName];

function matchTombstones(entity: EntityName, recordIds: string[]) {
  return and(eq(tombstones.entity, entity), isInList(tombstones.recordId, recordIds));
}

/** Returns the records in the order in which they were last stored. */
export async function listAllRecords<E extends EntityName>(
  db: Executor,
  entity: E,
): Promise<RecordsByEntity[E][]> {
  const table = RECORD_TABLES[entity as EntityName];
  return (await db
    .select()
    .from(table)
    .orderBy(sql`rowid`)) as RecordsByEntity[E][];
}

export function listTombstones(db: Executor): Promise<Tombstone[]> {
  return db.select().from(tombstones);
}

/** Returns, by id, the `updatedAt` of the stored record or tombstone. */
export async function getVersions(
  db: Executor,
  entity: EntityName,
  recordIds: string[],
): Promise<Map<string, Instant>> {
  const table = RECORD_TABLES[entity];
  const rows = await db
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(isInList(table.id, recordIds))
    .unionAll(
      db
        .select({ id: tombstones.recordId, updatedAt: tombstones.updatedAt })
        .from(tombstones)
        .where(matchTombstones(entity, recordIds)),
    );
  return new Map(rows.map((row) => [row.id, row.updatedAt]));
}

export async function storeRecords(
  db: Executor,
  entity: EntityName,
  records: AnyRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await replaceRows(db, RECORD_TABLES[entity], records);
  const recordIds = records.map((record) => record.id);
  await db.delete(tombstones).where(matchTombstones(entity, recordIds));
}

/** Removes records and their tombstones, as if they had never existed. */
export async function purgeRecords(
  db: Executor,
  entity: EntityName,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  const table = RECORD_TABLES[entity];
  await db.delete(table).where(isInList(table.id, recordIds));
  await db.delete(tombstones).where(matchTombstones(entity, recordIds));
}

/** Replaces records by their tombstones. A child's records are removed with the child. */
export async function storeTombstones(
  db: Executor,
  entity: EntityName,
  deletions: Omit<Tombstone, 'entity'>[],
): Promise<void> {
  if (deletions.length === 0) return;
  const recordIds = deletions.map((deletion) => deletion.recordId);
  await purgeRecords(db, entity, recordIds);
  await replaceRows(
    db,
    tombstones,
    deletions.map((deletion) => ({ ...deletion, entity })),
  );
  if (entity !== 'child') return;
  for (const table of [...Object.values(CHILD_RECORD_TABLES), activeRuns]) {
    await db.delete(table).where(isInList(table.childId, recordIds));
  }
}
