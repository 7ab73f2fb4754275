import { and, asc, between, desc, eq } from 'drizzle-orm';

import type { IsoDate, SleepEntry } from '@/app/domain/records';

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

/** Returns the child's entries from `firstNight` to `lastNight` inclusive, oldest first. */
export function listSleepEntriesInRange(
  db: Executor,
  childId: string,
  firstNight: IsoDate,
  lastNight: IsoDate,
): Promise<SleepEntry[]> {
  return db
    .select()
    .from(sleepEntries)
    .where(
      and(eq(sleepEntries.childId, childId), between(sleepEntries.night, firstNight, lastNight)),
    )
    .orderBy(asc(sleepEntries.night));
}
