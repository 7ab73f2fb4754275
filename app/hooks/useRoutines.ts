import { findTonightRoutine, listRoutines } from '@/app/db/routineRepository';
import { activeRuns } from '@/app/db/schema/activeRuns';
import { routineRuns, routines } from '@/app/db/schema/records';

import { type ReadOptions, useDatabaseQuery } from './useDatabaseQuery';

export function useRoutines(childId: string, options?: ReadOptions) {
  return useDatabaseQuery({
    ...options,
    key: ['routines', childId],
    tables: [routines],
    read: (db) => listRoutines(db, childId),
  });
}

export function useTonightRoutine(childId: string) {
  return useDatabaseQuery({
    key: ['tonightRoutine', childId],
    tables: [routines, routineRuns, activeRuns],
    read: (db) => findTonightRoutine(db, childId),
  });
}
