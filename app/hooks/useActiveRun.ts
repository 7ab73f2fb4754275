import { endActiveRun, findActiveRun, saveActiveRun } from '@/app/db/activeRunRepository';
import { activeRuns } from '@/app/db/schema/activeRuns';
import type { ActiveRun } from '@/app/domain/runs';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useActiveRun(childId: string) {
  return useDatabaseQuery({
    key: ['activeRun', childId],
    tables: [activeRuns],
    read: (db) => findActiveRun(db, childId),
  });
}

export function useSaveActiveRun() {
  return useDatabaseMutation(saveActiveRun);
}

export function useEndActiveRun() {
  return useDatabaseMutation((db, run: ActiveRun) => endActiveRun(db, run, new Date()));
}
