import { inArray } from 'drizzle-orm';

import type { Executor } from './database';
import { syncOps } from './schema/sync';

/** Returns which of the course's counters have work that the server has not received. */
export async function findQueuedCourseWork(db: Executor) {
  const rows = await db
    .selectDistinct({ entity: syncOps.entity })
    .from(syncOps)
    .where(inArray(syncOps.entity, ['quizAttempt', 'routineRun']));
  const entities = rows.map((row) => row.entity);
  return {
    hasAttempts: entities.includes('quizAttempt'),
    hasRuns: entities.includes('routineRun'),
  };
}
