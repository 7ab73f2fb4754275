import type { QueryClient } from '@tanstack/react-query';

import { createAuthenticatedTransport } from '@/app/api/authenticatedTransport';
import { ApiClient, type Transport } from '@/app/api/client';
import { getUserId, type Session } from '@/app/api/sessionStore';
import { Database } from '@/app/db/database';
import type { Services } from '@/app/services/services';
import { startLiveUpdates } from '@/app/sync/liveUpdates';
import { synchronize } from '@/app/sync/synchronize';
import { SyncScheduler } from '@/app/sync/syncScheduler';
import { addSyncTriggers } from '@/app/sync/syncTriggers';

import { createQueryClient, refreshQueries } from './queryClient';

/** The resources of the signed-in account. */
export interface Account {
  email: string;
  isPasswordless: boolean;
  api: ApiClient;
  database: Database;
  queryClient: QueryClient;
  syncScheduler: SyncScheduler;
  close: () => Promise<void>;
}

interface AccountOptions {
  services: Services;
  session: Session;
  transport: Transport;
  onUnauthorized: (code: string) => void;
}

export function getDatabaseFileName(session: Session): string {
  return `${getUserId(session)}.db`;
}

/** Opens the account's own database file and starts syncing it. */
export async function openAccount(options: AccountOptions): Promise<Account> {
  const { services, session, transport, onUnauthorized } = options;
  const api = new ApiClient(createAuthenticatedTransport(transport, session, onUnauthorized));
  const database = await Database.open(services.sqlite, getDatabaseFileName(session));
  const queryClient = createQueryClient();
  const syncScheduler = new SyncScheduler(() => synchronize(database, api));

  database.addCommitListener((tableNames) => refreshQueries(queryClient, tableNames));
  const removeSyncTriggers = addSyncTriggers(database, syncScheduler.requestSync);
  const stopLiveUpdates = startLiveUpdates(services, api, database, syncScheduler);
  syncScheduler.requestSync();

  async function close(): Promise<void> {
    removeSyncTriggers();
    stopLiveUpdates();
    syncScheduler.stop();
    queryClient.clear();
    await database.close();
  }

  const { email, isPasswordless = false } = session;
  return { email, isPasswordless, api, database, queryClient, syncScheduler, close };
}
