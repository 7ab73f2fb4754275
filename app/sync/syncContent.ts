import type { ApiClient } from '@/app/api/client';
import { ApiError, NetworkError } from '@/app/api/errors';
import { getAccountState } from '@/app/db/accountStateRepository';
import {
  type ContentDownload,
  type ContentState,
  getContentState,
  storeContent,
  storeDownloadFailure,
} from '@/app/db/contentRepository';
import type { Database } from '@/app/db/database';
import { getAccessLevel } from '@/app/domain/entitlement';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '@/app/domain/time';

const REFRESH_INTERVAL_MS = MINUTES_PER_DAY * MS_PER_MINUTE;
const RETRY_INTERVAL_MS = MS_PER_MINUTE;

function isDownloadDue({ checkedAt, hasFailed }: ContentState, now: Date): boolean {
  if (checkedAt === null) return true;
  // The absolute value covers a device clock that was set back.
  const elapsedMs = Math.abs(now.getTime() - Date.parse(checkedAt));
  return elapsedMs >= (hasFailed ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS);
}

/** Stores the changed articles and all quizzes in one transaction. */
export async function downloadContent(
  database: Database,
  api: ApiClient,
  now: Date,
): Promise<void> {
  const { version } = await database.read(getContentState);
  const changes = await api.get('/articles', { since: version ?? 0 });
  const { quizzes } = await api.get('/quizzes');
  if (!Array.isArray(changes.articles) || !Array.isArray(quizzes)) {
    throw new NetworkError('The response has no articles or no quizzes.');
  }
  await database.write((db) => storeContent(db, { ...changes, quizzes } as ContentDownload, now));
}

/**
 * Fills the cache as soon as the account has Pro, and refreshes it daily. A failed request does not
 * fail the sync; a later sync repeats the download.
 */
export async function syncContent(database: Database, api: ApiClient, now: Date): Promise<void> {
  const entitlement = await database.read((db) => getAccountState(db, 'entitlement'));
  if (getAccessLevel(entitlement, now) !== 'pro') return;
  if (!isDownloadDue(await database.read(getContentState), now)) return;
  try {
    await downloadContent(database, api, now);
  } catch (error) {
    if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
    await database.write((db) => storeDownloadFailure(db, now));
  }
}
