import { useQueryClient } from '@tanstack/react-query';

import { saveRecords } from '@/app/db/localWrites';
import { rewards, starEvents, starTasks } from '@/app/db/schema/records';
import {
  appendStarEvent,
  getStarBalance,
  getStarPlan,
  listLatestStarEvents,
} from '@/app/db/starRepository';
import type { Draft, Reward, StarEvent, StarTask } from '@/app/domain/records';
import { buildAward, buildRedemption, buildUndo, toStarHistory } from '@/app/domain/stars';

import { useDatabaseMutation } from './useDatabaseMutation';
import { type ReadOptions, useDatabaseQuery } from './useDatabaseQuery';
import { useEntitlement } from './useEntitlement';

export function useStarPlan(childId: string, options?: ReadOptions) {
  return useDatabaseQuery({
    ...options,
    key: ['starPlan', childId],
    tables: [starTasks, rewards],
    read: (db) => getStarPlan(db, childId),
  });
}

/** A plan is active when the parent has Pro and the child has a task. False while it loads. */
export function useIsStarPlanActive(childId: string): boolean {
  const { isPro } = useEntitlement();
  const taskCount = useStarPlan(childId)?.tasks.length ?? 0;
  return isPro && taskCount > 0;
}

export function useSaveStarPlan() {
  return useDatabaseMutation(
    async (db, plan: { tasks: Draft<StarTask>[]; rewards: Draft<Reward>[] }) => {
      const now = new Date();
      await saveRecords(db, 'starTask', plan.tasks, now);
      await saveRecords(db, 'reward', plan.rewards, now);
    },
  );
}

export function useStarBalance(childId: string) {
  return useDatabaseQuery({
    key: ['starBalance', childId],
    tables: [starEvents],
    read: (db) => getStarBalance(db, childId),
  });
}

/** Shows an award in the balance before its write has finished. */
export function useBalancePreview(childId: string) {
  const queryClient = useQueryClient();
  const queryKey = ['starBalance', childId];
  return {
    addToBalance: (starCount: number) =>
      queryClient.setQueryData<number>(queryKey, (balance = 0) => balance + starCount),
    reloadBalance: () => queryClient.invalidateQueries({ queryKey }),
  };
}

export function useStarHistory(childId: string, limit: number) {
  return useDatabaseQuery({
    key: ['starHistory', childId, limit],
    tables: [starEvents],
    read: async (db) => toStarHistory(await listLatestStarEvents(db, childId, limit)),
    keepsPreviousResult: true,
  });
}

/** A second call with the same `awardId` adds no stars for the same task. */
export function useAwardStars() {
  return useDatabaseMutation(async (db, input: { awardId: string; tasks: StarTask[] }) => {
    const now = new Date();
    for (const task of input.tasks) {
      await appendStarEvent(db, buildAward(input.awardId, task, now), now);
    }
  });
}

/** A second call with the same `eventId` deducts nothing. */
export function useRedeemReward() {
  return useDatabaseMutation((db, input: { eventId: string; reward: Reward }) => {
    const now = new Date();
    return appendStarEvent(db, buildRedemption(input.eventId, input.reward, now), now);
  });
}

export function useUndoStarEvent() {
  return useDatabaseMutation((db, event: StarEvent) => {
    const now = new Date();
    return appendStarEvent(db, buildUndo(event, now), now);
  });
}
