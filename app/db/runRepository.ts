import { and, desc, eq, getTableColumns, gte } from 'drizzle-orm';

import type { Instant, Routine, RoutineRun } from '@/app/domain/records';
import { completeAllSteps, createRun, getRoutineDayStart, toRoutineRun } from '@/app/domain/runs';

import type { Executor } from './database';
import { saveRecords } from './localWrites';
import { routineRuns, routines } from './schema/records';

export interface RunHistoryEntry extends RoutineRun {
  /** Null when the routine has been deleted. */
  routineName: string | null;
}

/** Returns the child's latest runs, newest first. */
export function listLatestRuns(
  db: Executor,
  childId: string,
  limit: number,
): Promise<RunHistoryEntry[]> {
  return db
    .select({ ...getTableColumns(routineRuns), routineName: routines.name })
    .from(routineRuns)
    .leftJoin(routines, eq(routines.id, routineRuns.routineId))
    .where(eq(routineRuns.childId, childId))
    .orderBy(desc(routineRuns.startedAt))
    .limit(limit);
}

/** Returns the latest completed run of `routine` that started at or after `since`. */
export async function findCompletedRun(
  db: Executor,
  routine: Routine,
  since: Instant,
): Promise<RoutineRun | null> {
  const [run] = await db
    .select()
    .from(routineRuns)
    .where(
      and(
        eq(routineRuns.childId, routine.childId),
        gte(routineRuns.startedAt, since),
        eq(routineRuns.routineId, routine.id),
        eq(routineRuns.status, 'completed'),
      ),
    )
    .orderBy(desc(routineRuns.startedAt))
    .limit(1);
  return run ?? null;
}

/** Records a run that was done with the printed board, unless `routine` is completed for today. */
export async function recordBoardRun(
  db: Executor,
  runId: string,
  routine: Routine,
  now: Date,
): Promise<void> {
  if (await findCompletedRun(db, routine, getRoutineDayStart(now))) return;
  const run = completeAllSteps(createRun(runId, routine, now, 'checklist'));
  await saveRecords(db, 'routineRun', [toRoutineRun(run, now)], now);
}
