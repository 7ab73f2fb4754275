import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { ApiClient } from '@/app/api/client';
import type { Database } from '@/app/db/database';
import { getSyncState } from '@/app/db/syncStateRepository';
import type { Services } from '@/app/services/services';

import { RevisionSocket } from './revisionSocket';
import type { SyncScheduler } from './syncScheduler';

/**
 * Syncs when the server announces a revision that this device lacks. The WebSocket is open only in
 * the foreground. Returns the cleanup function.
 */
export function startLiveUpdates(
  { apiUrl, openWebSocket }: Pick<Services, 'apiUrl' | 'openWebSocket'>,
  api: ApiClient,
  database: Database,
  syncScheduler: SyncScheduler,
): () => void {
  let isStopped = false;

  async function syncToRevision(revision: number): Promise<void> {
    // This device's own write is announced before its response arrives, and needs no second sync.
    await syncScheduler.waitForAttempt();
    if (isStopped) return;
    const { cursor } = await database.read(getSyncState);
    if (cursor !== revision) syncScheduler.requestSync();
  }

  const socket = new RevisionSocket({
    url: `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/sync/socket`,
    openWebSocket,
    fetchTicket: async () => (await api.post('/sync/ticket', {})).ticket,
    onRevision: (revision) => void syncToRevision(revision),
  });

  // iOS also reports `inactive`, for a system sheet over the app, which keeps the connection.
  let isInBackground = AppState.currentState === 'background';
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (isInBackground === (state === 'background')) return;
    isInBackground = !isInBackground;
    if (isInBackground) socket.disconnect();
    else socket.connect();
  });

  // A connection on the previous network can die without a close event.
  let previousNetworkType: string | undefined;
  const removeNetworkListener = NetInfo.addEventListener(({ type, isConnected }) => {
    const hasChanged = previousNetworkType !== undefined && previousNetworkType !== type;
    previousNetworkType = type;
    if (hasChanged && isConnected && !isInBackground) socket.connect();
  });

  if (!isInBackground) socket.connect();
  return () => {
    isStopped = true;
    appStateSubscription.remove();
    removeNetworkListener();
    socket.disconnect();
  };
}
