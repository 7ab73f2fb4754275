import { and, asc, desc, eq } from 'drizzle-orm';

import type { Routine } from '@/app/domain/records';
import { selectTonightRoutine } from '@/app/domain/routines';

import { findActiveRun } from './activeRunRepository';
import type { Executor } from './database';
import { routineRuns, routines } from './schema/records';

/** Returns the child's routines, oldest first. */
export function listRoutines(db: Executor, childId: string): Promise<Routine[]> {
  return db
    .select()
    .from(routines)
    .where(eq(routines.childId, childId))
    .orderBy(asc(routines.createdAt), asc(routines.id));
}

export async function findTonightRoutine(db: Executor, childId: string): Promise<Routine | null> {
  const [lastRun] = await db
    .select({ routineId: routineRuns.routineId })
    .from(routineRuns)
    .innerJoin(routines, eq(routines.id, routineRuns.routineId))
    .where(and(eq(routineRuns.childId, childId), eq(routines.isArchived, false)))
    .orderBy(desc(routineRuns.startedAt))
    .limit(1);
  const lastStarted = (await findActiveRun(db, childId)) ?? lastRun;
  return selectTonightRoutine(await listRoutines(db, childId), lastStarted?.routineId ?? null);
}
