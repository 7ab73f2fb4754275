import { asc, desc, eq, sum } from 'drizzle-orm';

import type { Draft, StarEvent } from '@/app/domain/records';
import type { StarPlan } from '@/app/domain/stars';

import type { Executor } from './database';
import { saveRecords } from './localWrites';
import { getVersions } from './recordStore';
import { rewards, starEvents, starTasks } from './schema/records';

export async function getStarPlan(db: Executor, childId: string): Promise<StarPlan> {
  return {
    tasks: await db
      .select()
      .from(starTasks)
      .where(eq(starTasks.childId, childId))
      .orderBy(asc(starTasks.stars), asc(starTasks.title)),
    rewards: await db
      .select()
      .from(rewards)
      .where(eq(rewards.childId, childId))
      .orderBy(asc(rewards.cost), asc(rewards.title)),
  };
}

/** The sum is negative only until the server rejects a queued event, and then counts as 0. */
export async function getStarBalance(db: Executor, childId: string): Promise<number> {
  const [row] = await db
    .select({ total: sum(starEvents.delta).mapWith(Number) })
    .from(starEvents)
    .where(eq(starEvents.childId, childId));
  return Math.max(0, row?.total ?? 0);
}

/** Returns the child's latest `limit` events, newest first. */
export function listLatestStarEvents(
  db: Executor,
  childId: string,
  limit: number,
): Promise<StarEvent[]> {
  return db
    .select()
    .from(starEvents)
    .where(eq(starEvents.childId, childId))
    .orderBy(desc(starEvents.at), desc(starEvents.delta))
    .limit(limit);
}

/** Stores `event` unless it would make the balance negative. A stored id is not written again. */
export async function appendStarEvent(
  db: Executor,
  event: Draft<StarEvent>,
  now: Date,
): Promise<'stored' | 'notEnoughStars'> {
  const storedVersions = await getVersions(db, 'starEvent', [event.id]);
  if (storedVersions.has(event.id)) return 'stored';
  if ((await getStarBalance(db, event.childId)) + event.delta < 0) return 'notEnoughStars';
  await saveRecords(db, 'starEvent', [event], now);
  return 'stored';
}
