import { desc, eq } from 'drizzle-orm';

import type { SleepEntry } from '@/app/domain/records';

import type { Executor } from './database';
import { sleepEntries } from './schema/records';

/** Returns the child's latest `limit` entries, newest first. */
export function listLatestSleepEntries(
  db: Executor,
  childId: string,
  limit: number,
): Promise<SleepEntry[]> {
  return db
    .select()
    .from(sleepEntries)
    .where(eq(sleepEntries.childId, childId))
    .orderBy(desc(sleepEntries.night))
    .limit(limit);
}
