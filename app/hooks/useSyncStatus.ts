import { useSyncExternalStore } from 'react';

import { useAccount } from '@/app/context/AccountContext';
import { countOps } from '@/app/db/opQueue';
import { clearRejections, listRejections } from '@/app/db/rejectionRepository';
import { rejections, syncOps, syncState } from '@/app/db/schema/sync';
import { getSyncState } from '@/app/db/syncStateRepository';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useHasCompletedFirstPull(): boolean | undefined {
  return useDatabaseQuery({
    key: ['hasCompletedFirstPull'],
    tables: [syncState],
    read: async (db) => (await getSyncState(db)).hasCompletedFirstPull,
  });
}

export function useHasSyncFailed(): boolean {
  const { syncScheduler } = useAccount();
  return useSyncExternalStore(syncScheduler.addListener, syncScheduler.hasFailed);
}

export function useQueuedOpCount(): number | undefined {
  return useDatabaseQuery({ key: ['queuedOpCount'], tables: [syncOps], read: countOps });
}

/** `offline` means that nothing is queued, but other devices' changes may be missing. */
export function useSyncStatus(): 'synced' | 'queued' | 'offline' | undefined {
  const queuedOpCount = useQueuedOpCount();
  const hasFailed = useHasSyncFailed();
  if (queuedOpCount === undefined) return undefined;
  if (queuedOpCount > 0) return 'queued';
  return hasFailed ? 'offline' : 'synced';
}

export function useRejections() {
  return useDatabaseQuery({ key: ['rejections'], tables: [rejections], read: listRejections });
}

export function useClearRejections() {
  return useDatabaseMutation(clearRejections);
}
