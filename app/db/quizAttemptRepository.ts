import { eq, isNotNull } from 'drizzle-orm';

import type { Grade, LocalPass, QuizAttempt } from '@/app/domain/quizzes';

import type { Executor } from './database';
import { enqueueOps } from './opQueue';
import { quizAttempts } from './schema/content';
import { syncOps } from './schema/sync';

export interface QueuedAttempt {
  opId: string;
  attempt: QuizAttempt;
}

/** Stores the attempt and queues its op. A repeated `attempt.id` changes nothing. */
export async function saveQuizAttempt(
  db: Executor,
  attempt: QuizAttempt,
  { scorePct, passed }: Grade,
): Promise<void> {
  const { id, quizId, at } = attempt;
  if (await db.select().from(quizAttempts).where(eq(quizAttempts.id, id)).get()) return;
  await db.insert(quizAttempts).values({ id, quizId, scorePct, passed, at });
  await enqueueOps(
    db,
    [{ entity: 'quizAttempt', recordId: id, op: 'upsert', payload: attempt }],
    new Date(at),
  );
}

export async function deleteQuizAttempt(db: Executor, attemptId: string): Promise<void> {
  await db.delete(quizAttempts).where(eq(quizAttempts.id, attemptId));
}

export async function listQueuedAttempts(db: Executor): Promise<QueuedAttempt[]> {
  const ops = await db
    .select()
    .from(syncOps)
    .where(eq(syncOps.entity, 'quizAttempt'))
    .orderBy(syncOps.sequence);
  return ops.map((op) => ({ opId: op.id, attempt: op.payload as QuizAttempt }));
}

export function listLocalPasses(db: Executor): Promise<LocalPass[]> {
  const { quizId, at } = quizAttempts;
  return db
    .select({ quizId, at, isQueued: isNotNull(syncOps.id).mapWith(Boolean) })
    .from(quizAttempts)
    .leftJoin(syncOps, eq(syncOps.recordId, quizAttempts.id))
    .where(eq(quizAttempts.passed, true));
}
