import { eq } from 'drizzle-orm';

import { type ActiveRun, toRoutineRun } from '@/app/domain/runs';

import { replaceRows } from './bulk';
import type { Executor } from './database';
import { saveRecords } from './localWrites';
import { activeRuns } from './schema/activeRuns';

export async function findActiveRun(db: Executor, childId: string): Promise<ActiveRun | null> {
  const row = await db.select().from(activeRuns).where(eq(activeRuns.childId, childId)).get();
  return row?.run ?? null;
}

export async function listActiveRuns(db: Executor): Promise<ActiveRun[]> {
  const rows = await db.select().from(activeRuns);
  return rows.map((row) => row.run);
}

export function saveActiveRun(db: Executor, run: ActiveRun): Promise<void> {
  return replaceRows(db, activeRuns, [{ childId: run.childId, run }]);
}

/** A child has one run at a time. Returns the run in progress, which is `run` if there was none. */
export async function startActiveRun(db: Executor, run: ActiveRun): Promise<ActiveRun> {
  const existingRun = await findActiveRun(db, run.childId);
  if (existingRun) return existingRun;
  await saveActiveRun(db, run);
  return run;
}

export async function endActiveRun(db: Executor, run: ActiveRun, now: Date): Promise<void> {
  await db.delete(activeRuns).where(eq(activeRuns.childId, run.childId));
  await saveRecords(db, 'routineRun', [toRoutineRun(run, now)], now);
}
