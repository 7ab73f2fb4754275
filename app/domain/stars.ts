import { v5 as uuidv5 } from 'uuid';
import { z } from 'zod/v3';

import type { Draft, Reward, StarEvent, StarTask } from './records';
import { createTextSchema } from './text';

export const MAX_TASK_STARS = 5;
const MAX_REWARD_COST = 100;
const MAX_TITLE_LENGTH = 40;

const commonFields = { title: createTextSchema(MAX_TITLE_LENGTH), icon: z.string() };

export const starTaskFormSchema = z.object({
  ...commonFields,
  stars: z.number().int().min(1).max(MAX_TASK_STARS),
});

export const rewardFormSchema = z.object({
  ...commonFields,
  cost: z
    .string()
    .trim()
    .regex(/^\d+$/, 'rewardCost')
    .transform(Number)
    .refine((cost) => cost >= 1 && cost <= MAX_REWARD_COST, 'rewardCost'),
});

export interface StarPlan {
  /** Sorted by stars, ascending. */
  tasks: StarTask[];
  /** Sorted by cost, ascending. */
  rewards: Reward[];
}

/** Returns the id of one record among those of an action, so that a repeated action adds none. */
export function deriveRecordId(actionId: string, key: string): string {
  return uuidv5(key, actionId);
}

export function buildAward(awardId: string, task: StarTask, now: Date): Draft<StarEvent> {
  return {
    id: deriveRecordId(awardId, task.id),
    childId: task.childId,
    delta: task.stars,
    reason: task.title,
    taskId: task.id,
    rewardId: null,
    reversedEventId: null,
    at: now.toISOString(),
  };
}

export function buildRedemption(id: string, reward: Reward, now: Date): Draft<StarEvent> {
  return {
    id,
    childId: reward.childId,
    delta: -reward.cost,
    reason: reward.title,
    taskId: null,
    rewardId: reward.id,
    reversedEventId: null,
    at: now.toISOString(),
  };
}

/** The id is the same on every device, and `at` is later than `event.at` whatever the clock says. */
export function buildUndo(event: StarEvent, now: Date): Draft<StarEvent> {
  return {
    id: uuidv5('undo', event.id),
    childId: event.childId,
    delta: -event.delta,
    reason: event.reason,
    taskId: event.taskId,
    rewardId: event.rewardId,
    reversedEventId: event.id,
    at: new Date(Math.max(now.getTime(), Date.parse(event.at) + 1)).toISOString(),
  };
}

export interface StarHistoryEntry {
  event: StarEvent;
  kind: 'award' | 'redemption' | 'undo';
  isUndone: boolean;
}

function getEventKind(event: StarEvent): StarHistoryEntry['kind'] {
  if (event.reversedEventId) return 'undo';
  return event.delta > 0 ? 'award' : 'redemption';
}

/** `latestEvents` contains the undo of each of its events, because an undo is the later one. */
export function toStarHistory(latestEvents: StarEvent[]): StarHistoryEntry[] {
  const undoneIds = new Set(latestEvents.map((event) => event.reversedEventId));
  return latestEvents.map((event) => ({
    event,
    kind: getEventKind(event),
    isUndone: undoneIds.has(event.id),
  }));
}

/** Returns the cheapest reward that `balance` does not cover. `rewards` must be sorted by cost. */
export function findNextReward(rewards: Reward[], balance: number): Reward | null {
  return rewards.find((reward) => reward.cost > balance) ?? null;
}
