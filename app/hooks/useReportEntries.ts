import { sleepEntries } from '@/app/db/schema/records';
import { listSleepEntriesInRange } from '@/app/db/sleepEntryRepository';
import type { ReportPeriod } from '@/app/domain/sleepReport';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useReportEntries(childId: string, { firstNight, lastNight }: ReportPeriod) {
  return useDatabaseQuery({
    key: ['reportEntries', childId, firstNight, lastNight],
    tables: [sleepEntries],
    read: (db) => listSleepEntriesInRange(db, childId, firstNight, lastNight),
    keepsPreviousResult: true,
  });
}
