/** The parent's writes. Each stores its record and queues its op in the caller's transaction. */

import type { Draft, EntityName, Instant, RecordsByEntity } from '@/app/domain/records';

import type { Executor } from './database';
import { buildDeleteOp, buildUpsertOp, enqueueOps } from './opQueue';
import { getVersions, storeRecords, storeTombstones } from './recordStore';

/** An edit must win over the version that it replaces, also when the device's clock is behind. */
function getNextVersion(replacedVersion: Instant | undefined, now: Date): Instant {
  const earliestMs = replacedVersion ? Date.parse(replacedVersion) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestMs)).toISOString();
}

export async function saveRecords<E extends EntityName>(
  db: Executor,
  entity: E,
  drafts: (Draft<RecordsByEntity[E]> & { id: string })[],
  now: Date,
): Promise<void> {
  const recordIds = drafts.map((draft) => draft.id);
  const versions = await getVersions(db, entity, recordIds);
  const records = drafts.map(
    (draft) =>
      ({ ...draft, updatedAt: getNextVersion(versions.get(draft.id), now) }) as RecordsByEntity[E],
  );
  await storeRecords(db, entity, records);
  const ops = records.map((record) => buildUpsertOp(entity, record));
  await enqueueOps(db, ops, now);
}

export async function deleteRecord(
  db: Executor,
  entity: EntityName,
  recordId: string,
  now: Date,
): Promise<void> {
  const versions = await getVersions(db, entity, [recordId]);
  const updatedAt = getNextVersion(versions.get(recordId), now);
  await storeTombstones(db, entity, [{ recordId, updatedAt }]);
  await enqueueOps(db, [buildDeleteOp(entity, recordId, updatedAt)], now);
}
