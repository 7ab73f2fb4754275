import { sleepEntries } from '@/app/db/schema/records';
import { listLatestSleepEntries } from '@/app/db/sleepEntryRepository';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useLatestSleepEntries(childId: string, limit: number) {
  return useDatabaseQuery({
    key: ['latestSleepEntries', childId, limit],
    tables: [sleepEntries],
    read: (db) => listLatestSleepEntries(db, childId, limit),
  });
}
