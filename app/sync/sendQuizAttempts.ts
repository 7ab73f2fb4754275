import type { ApiClient } from '@/app/api/client';
import { ApiError, NetworkError } from '@/app/api/errors';
import { getAccountState, saveAccountState } from '@/app/db/accountStateRepository';
import type { Database, Executor } from '@/app/db/database';
import { removeOps } from '@/app/db/opQueue';
import {
  deleteQuizAttempt,
  listQueuedAttempts,
  type QueuedAttempt,
} from '@/app/db/quizAttemptRepository';
import { addRejections } from '@/app/db/rejectionRepository';

const RETRYABLE_STATUSES = [401, 408, 429];

function isAttemptRefused(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_STATUSES.includes(error.status);
}

async function dropRefusedAttempt(
  db: Executor,
  { opId, attempt }: QueuedAttempt,
  { code, message }: ApiError,
): Promise<void> {
  await removeOps(db, [opId]);
  await deleteQuizAttempt(db, attempt.id);
  await addRejections(db, [{ opId, entity: 'quizAttempt', code, message }]);
}

async function sendAttempt(database: Database, api: ApiClient, queued: QueuedAttempt) {
  try {
    const { id } = await api.post('/quiz-attempts', queued.attempt);
    if (id !== queued.attempt.id) throw new NetworkError('The response is not for this attempt.');
  } catch (error) {
    if (!isAttemptRefused(error)) throw error;
    await database.write((db) => dropRefusedAttempt(db, queued, error));
    return;
  }

  // One commit replaces the queued pass with the confirmed one, so the quiz never shows as open.
  const hasCourse = (await database.read((db) => getAccountState(db, 'course'))) !== null;
  const course = hasCourse ? await api.get('/course') : undefined;
  await database.write(async (db) => {
    await saveAccountState(db, { course });
    await removeOps(db, [queued.opId]);
  });
}

/** Sends the queued attempts, oldest first. A failure keeps the unsent ones in the queue. */
export async function sendQuizAttempts(database: Database, api: ApiClient): Promise<void> {
  for (const queued of await database.read(listQueuedAttempts)) {
    await sendAttempt(database, api, queued);
  }
}
