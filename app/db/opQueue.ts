import { asc, count, ne, sql } from 'drizzle-orm';

import type { EntityName } from '@/app/domain/records';

import { isInList } from './bulk';
import type { Executor } from './database';
import { syncOps } from './schema/sync';

export type QueuedOp = typeof syncOps.$inferSelect;
export type RecordOp = QueuedOp & { entity: EntityName };
export type NewOp = Pick<QueuedOp, 'entity' | 'recordId' | 'op' | 'payload'>;

export function buildUpsertOp(entity: EntityName, { id, ...payload }: { id: string }): NewOp {
  return { entity, recordId: id, op: 'upsert', payload };
}

export function buildDeleteOp(entity: EntityName, recordId: string, updatedAt: string): NewOp {
  return { entity, recordId, op: 'delete', payload: { updatedAt } };
}

/** A version 4 UUID from SQLite, which spares an import one native call for each op. */
const RANDOM_UUID = sql`printf('%08x-%04x-4%03x-%04x-%012x', random() & 0xffffffff,
  random() & 0xffff, random() & 0xfff, random() & 0x3fff | 0x8000, random() & 0xffffffffffff)`;

export async function enqueueOps(db: Executor, ops: NewOp[], now: Date): Promise<void> {
  if (ops.length === 0) return;
  await db.run(
    sql`insert into ${syncOps} (id, entity, recordId, op, payload, queuedAt)
      select ${RANDOM_UUID}, value ->> 'entity', value ->> 'recordId', value ->> 'op',
        value ->> 'payload', ${now.toISOString()}
      from json_each(${JSON.stringify(ops)})`,
  );
}

/** Returns the oldest ops that go to `/sync`. A `limit` of -1 returns all of them. */
export async function listRecordOps(db: Executor, limit = -1): Promise<RecordOp[]> {
  const ops = await db
    .select()
    .from(syncOps)
    .where(ne(syncOps.entity, 'quizAttempt'))
    .orderBy(asc(syncOps.sequence))
    .limit(limit);
  return ops as RecordOp[];
}

export async function removeOps(db: Executor, opIds: string[]): Promise<void> {
  if (opIds.length > 0) await db.delete(syncOps).where(isInList(syncOps.id, opIds));
}

export async function countOps(db: Executor): Promise<number> {
  const [row] = await db.select({ opCount: count() }).from(syncOps);
  return row?.opCount ?? 0;
}

/** Returns those of `recordIds` that have a queued op. */
export async function findQueuedRecordIds(db: Executor, recordIds: string[]): Promise<Set<string>> {
  const rows = await db
    .select({ recordId: syncOps.recordId })
    .from(syncOps)
    .where(isInList(syncOps.recordId, recordIds));
  return new Set(rows.map((row) => row.recordId));
}
