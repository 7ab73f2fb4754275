import { randomUUID } from 'expo-crypto';

import { findCompletedRun, listLatestRuns, recordBoardRun } from '@/app/db/runRepository';
import { routineRuns, routines } from '@/app/db/schema/records';
import type { Routine } from '@/app/domain/records';
import { getRoutineDayStart } from '@/app/domain/runs';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';

export function useLatestRuns(childId: string, limit: number) {
  return useDatabaseQuery({
    key: ['latestRuns', childId, limit],
    tables: [routineRuns, routines],
    read: (db) => listLatestRuns(db, childId, limit),
    keepsPreviousResult: true,
  });
}

export function useRunCompletedToday(routine: Routine) {
  const dayStart = getRoutineDayStart(useNow());
  return useDatabaseQuery({
    key: ['completedRun', routine.id, dayStart],
    tables: [routineRuns],
    read: (db) => findCompletedRun(db, routine, dayStart),
    keepsPreviousResult: true,
  });
}

export function useRecordBoardRun() {
  return useDatabaseMutation((db, routine: Routine) =>
    recordBoardRun(db, randomUUID(), routine, new Date()),
  );
}
