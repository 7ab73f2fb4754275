import type { ApiClient } from '@/app/api/client';
import type { Database } from '@/app/db/database';

import { sendQuizAttempts } from './sendQuizAttempts';
import { syncContent } from './syncContent';
import { syncReceipts } from './syncReceipts';
import { syncRecords } from './syncRecords';

/** Runs every phase of one sync, in order. A rejection makes the scheduler retry all of them. */
export async function synchronize(database: Database, api: ApiClient): Promise<void> {
  await syncRecords(database, api);
  await syncContent(database, api, new Date());
  await sendQuizAttempts(database, api);
  // Last, so that an unavailable store delays no other phase.
  await syncReceipts(database, api);
}
