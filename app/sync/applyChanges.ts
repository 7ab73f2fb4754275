import type { Schemas } from '@/app/api/types';
import type { Executor } from '@/app/db/database';
import { findQueuedRecordIds } from '@/app/db/opQueue';
import { ENTITY_NAMES, storeRecords, storeTombstones } from '@/app/db/recordStore';

/** Stores the server's versions, except of records that have a queued op. */
export async function applyChanges(db: Executor, changes: Schemas['Change'][]): Promise<void> {
  if (changes.length === 0) return;
  const recordIds = changes.map((change) => change.recordId);
  const queuedRecordIds = await findQueuedRecordIds(db, recordIds);

  for (const entity of ENTITY_NAMES) {
    const entityChanges = changes.filter(
      (change) => change.entity === entity && !queuedRecordIds.has(change.recordId),
    );
    const records = entityChanges
      .filter((change) => change.op === 'upsert')
      .map(({ recordId, payload }) => ({ ...payload, id: recordId }));
    const deletions = entityChanges
      .filter((change) => change.op === 'delete')
      .map(({ recordId, payload }) => ({ recordId, updatedAt: payload.updatedAt }));
    await storeRecords(db, entity, records);
    await storeTombstones(db, entity, deletions);
  }
}
