import type { ApiClient } from '@/app/api/client';
import { ApiError, NetworkError } from '@/app/api/errors';
import type { Schemas } from '@/app/api/types';
import { saveAccountState } from '@/app/db/accountStateRepository';
import type { Database, Executor } from '@/app/db/database';
import { listRecordOps, type RecordOp } from '@/app/db/opQueue';
import { getSyncState, type SyncState, updateSyncState } from '@/app/db/syncStateRepository';

import { applyChanges } from './applyChanges';
import { applyResults } from './applyResults';
import { requeueRecords } from './requeueRecords';

const MAX_BATCH_SIZE = 500;

function isBatchRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.status === 400 || error.status === 413);
}

function hasEpochChanged(epoch: string | null, response: Schemas['SyncResponse']): boolean {
  return epoch !== null && epoch !== response.epoch;
}

async function sendBatch(api: ApiClient, { epoch, cursor }: SyncState, batch: RecordOp[]) {
  const ops = batch.map(({ sequence, ...op }) => op as Schemas['OpRequest']);
  const response = await api.post('/sync', { epoch, cursor, ops });
  if (!Array.isArray(response.results)) throw new NetworkError('The response has no results.');
  // Without this check, a server that skips ops would receive them again in an endless loop.
  if (!hasEpochChanged(epoch, response) && response.results.length < ops.length) {
    throw new NetworkError(`${ops.length} ops got ${response.results.length} results.`);
  }
  return response;
}

async function applyResponse(
  db: Executor,
  state: SyncState,
  batch: RecordOp[],
  response: Schemas['SyncResponse'],
): Promise<void> {
  const { epoch, cursor, hasMore } = response;
  if (hasEpochChanged(state.epoch, response)) await requeueRecords(db, new Date());
  await applyResults(db, batch, response.results);
  await applyChanges(db, response.changes);
  await saveAccountState(db, response);
  const hasCompletedFirstPull = state.hasCompletedFirstPull || !hasMore;
  await updateSyncState(db, { epoch, cursor, hasCompletedFirstPull });
}

/** The refusal carries no server record, so a pull from cursor 0 restores the server's version. */
async function dropRefusedOp(db: Executor, op: RecordOp, error: ApiError): Promise<void> {
  const { code, message } = error;
  await applyResults(db, [op], [{ id: op.id, status: 'rejected', code, message }]);
  await updateSyncState(db, { cursor: 0 });
}

/** Pushes the queue and pulls changes until both are exhausted. A failure keeps the queue. */
export async function syncRecords(database: Database, api: ApiClient): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  let hasMore = true;
  for (;;) {
    const state = await database.read(getSyncState);
    const batch = await database.read((db) => listRecordOps(db, batchSize));
    if (!hasMore && batch.length === 0) return;

    try {
      const response = await sendBatch(api, state, batch);
      await database.write((db) => applyResponse(db, state, batch, response));
      hasMore = response.hasMore;
    } catch (error) {
      const [firstOp] = batch;
      if (!isBatchRefused(error) || !firstOp) throw error;
      if (batch.length === 1) {
        await database.write((db) => dropRefusedOp(db, firstOp, error));
        batchSize = MAX_BATCH_SIZE;
        hasMore = true;
      } else {
        batchSize = Math.ceil(batch.length / 2);
      }
    }
  }
}
