import { replaceRows } from './bulk';
import type { Executor } from './database';
import { syncState } from './schema/sync';

export type SyncState = typeof syncState.$inferSelect;

const INITIAL_STATE: SyncState = { id: 1, epoch: null, cursor: 0, hasCompletedFirstPull: false };

export async function getSyncState(db: Executor): Promise<SyncState> {
  return (await db.select().from(syncState).get()) ?? INITIAL_STATE;
}

export async function updateSyncState(db: Executor, values: Partial<SyncState>): Promise<void> {
  await replaceRows(db, syncState, [{ ...(await getSyncState(db)), ...values }]);
}
