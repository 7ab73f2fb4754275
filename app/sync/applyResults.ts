import type { Schemas } from '@/app/api/types';
import type { Executor } from '@/app/db/database';
import { findQueuedRecordIds, type RecordOp, removeOps } from '@/app/db/opQueue';
import { purgeRecords } from '@/app/db/recordStore';
import { addRejections } from '@/app/db/rejectionRepository';

import { applyChanges } from './applyChanges';

/** Removes the ops that have a result, and restores the server's version where one was refused. */
export async function applyResults(
  db: Executor,
  sentOps: RecordOp[],
  results: Schemas['OpResult'][],
): Promise<void> {
  const opIds = results.map((result) => result.id);
  await removeOps(db, opIds);

  const opsById = new Map(sentOps.map((op) => [op.id, op]));
  for (const { id, status, code = 'invalid', message = '', serverRecord } of results) {
    const op = opsById.get(id);
    if (!op || status !== 'rejected') continue;
    await addRejections(db, [{ opId: id, entity: op.entity, code, message }]);
    const hasQueuedOp = (await findQueuedRecordIds(db, [op.recordId])).size > 0;
    if (!serverRecord && !hasQueuedOp) await purgeRecords(db, op.entity, [op.recordId]);
  }

  const serverRecords = results.flatMap((result) => result.serverRecord ?? []);
  await applyChanges(db, serverRecords);
}
