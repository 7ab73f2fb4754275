import type { Executor } from '@/app/db/database';
import {
  buildDeleteOp,
  buildUpsertOp,
  enqueueOps,
  listRecordOps,
  type NewOp,
  removeOps,
} from '@/app/db/opQueue';
import { ENTITY_NAMES, listAllRecords, listTombstones } from '@/app/db/recordStore';
import type { StarEvent } from '@/app/domain/records';

/**
 * Orders events so that the server's balance check accepts a valid history: all awards, then each
 * undone event directly before its undo, then the redemptions that stand. `at` cannot give that
 * order, because it comes from the clocks of several devices.
 */
function sortStarEvents(events: StarEvent[]): StarEvent[] {
  const undosByEventId = new Map(events.map((event) => [event.reversedEventId, event]));
  const originals = events.filter((event) => event.reversedEventId === null);
  const awards = originals.filter((event) => event.delta > 0);
  const redemptions = originals.filter((event) => event.delta < 0);
  const findUndo = (event: StarEvent) => undosByEventId.get(event.id) ?? [];
  return [
    ...awards,
    ...redemptions
      .filter((event) => undosByEventId.has(event.id))
      .flatMap((event) => [event].concat(findUndo(event))),
    ...awards.flatMap(findUndo),
    ...redemptions.filter((event) => !undosByEventId.has(event.id)),
  ];
}

/** Queues every tombstone and record ahead of the pending ops, to refill a restored backup. */
export async function requeueRecords(db: Executor, now: Date): Promise<void> {
  const pendingOps = await listRecordOps(db);
  const pendingRecordIds = new Set(pendingOps.map((op) => op.recordId));

  let ops: NewOp[] = (await listTombstones(db)).map(({ entity, recordId, updatedAt }) =>
    buildDeleteOp(entity, recordId, updatedAt),
  );
  for (const entity of ENTITY_NAMES) {
    const records =
      entity === 'starEvent'
        ? sortStarEvents(
            (await listAllRecords(db, entity)).filter((event) => !pendingRecordIds.has(event.id)),
          )
        : await listAllRecords(db, entity);
    ops = ops.concat(records.map((record) => buildUpsertOp(entity, record)));
  }

  const pendingOpIds = pendingOps.map((op) => op.id);
  await removeOps(db, pendingOpIds);
  await enqueueOps(db, ops.concat(pendingOps.map(({ sequence, ...op }) => op)), now);
}
