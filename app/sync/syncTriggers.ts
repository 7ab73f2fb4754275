import NetInfo from '@react-native-community/netinfo';
import { getTableName } from 'drizzle-orm';
import { AppState } from 'react-native';

import type { Database } from '@/app/db/database';
import { countOps } from '@/app/db/opQueue';
import { syncOps } from '@/app/db/schema/sync';

/** Requests a sync after a write, on foreground and on reconnect. Returns the cleanup function. */
export function addSyncTriggers(database: Database, requestSync: () => void): () => void {
  const removeCommitListener = database.addCommitListener((tableNames) => {
    if (!tableNames.has(getTableName(syncOps))) return;
    // A sync's own commit also writes to the queue, and needs no further sync once it is empty.
    void database.read(countOps).then((opCount) => opCount > 0 && requestSync());
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') requestSync();
  });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected) requestSync();
  });
  return () => {
    removeCommitListener();
    appStateSubscription.remove();
    removeNetworkListener();
  };
}
