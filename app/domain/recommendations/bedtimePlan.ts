/** Bedtime fading: bedtime moves to just before the child falls asleep, then back in steps. */

import {
  getNightOf,
  getNightSpan,
  resolveBedtime,
  selectRecentEntries,
  toBedtimeMinutes,
} from '@/app/domain/nights';
import type { Child, ClockTime, IsoDate } from '@/app/domain/records';
import type { SleepHistory } from '@/app/domain/sleepHistory';
import { listLatencies } from '@/app/domain/sleepStatistics';
import { getMedian } from '@/app/domain/statistics';
import { fromMinutesOfDay, shiftIsoDate } from '@/app/domain/time';

export const MAX_GOOD_LATENCY_MINUTES = 30;
export const REQUIRED_STREAK_LENGTH = 3;
export const STEP_MINUTES = 15;
export const MAX_STEP_NIGHT_COUNT = 14;

const OFFER_PERIOD_NIGHT_COUNT = 7;
const MIN_OFFER_NIGHT_COUNT = 5;
const MAX_START_DELAY_MINUTES = 90;

/** What follows from a week of slow sleep onsets. Only `planOffer` can start a plan. */
export interface PlanProposal {
  kind: 'planOffer' | 'keepTarget' | 'lateOnset';
  nightCount: number;
  medianLatencyMinutes: number;
  medianOnset: ClockTime;
  medianWake: ClockTime;
  startBedtime: ClockTime;
}

export interface PlanProgress {
  kind: 'planRunning' | 'planStepReady' | 'planComplete' | 'planStalled';
  goalBedtime: ClockTime;
  nextBedtime: ClockTime;
  /** The logged nights of the current step. */
  nightCount: number;
  /** How many of the latest of those were in a row within `MAX_GOOD_LATENCY_MINUTES`. */
  streakLength: number;
}

function classifyStartDelay(delayMinutes: number): PlanProposal['kind'] {
  if (delayMinutes <= 0) return 'keepTarget';
  return delayMinutes > MAX_START_DELAY_MINUTES ? 'lateOnset' : 'planOffer';
}

export function proposePlan(child: Child, history: SleepHistory): PlanProposal | null {
  const week = selectRecentEntries(history.nights, history.lastNight, OFFER_PERIOD_NIGHT_COUNT);
  const entries = week.filter((entry) => entry.bedtime !== null);
  if (entries.length < MIN_OFFER_NIGHT_COUNT) return null;
  const medianLatencyMinutes = getMedian(listLatencies(entries));
  if (medianLatencyMinutes <= MAX_GOOD_LATENCY_MINUTES) return null;

  const spans = entries.map(getNightSpan);
  const onsetMinutes = Math.round(getMedian(spans.map((span) => span.onset)));
  const startMinutes = onsetMinutes - STEP_MINUTES;
  return {
    kind: classifyStartDelay(startMinutes - toBedtimeMinutes(child.targetBedtime)),
    nightCount: entries.length,
    medianLatencyMinutes,
    medianOnset: fromMinutesOfDay(onsetMinutes),
    medianWake: fromMinutesOfDay(getMedian(spans.map((span) => span.wake))),
    startBedtime: fromMinutesOfDay(startMinutes),
  };
}

function getStreakLength(latencies: number[]): number {
  return latencies.reduce(
    (length, latency) => (latency <= MAX_GOOD_LATENCY_MINUTES ? length + 1 : 0),
    0,
  );
}

/** Returns null unless `child` has a running plan. */
export function assessPlanProgress(child: Child, history: SleepHistory): PlanProgress | null {
  const { planGoalBedtime: goalBedtime, planStepStartedOn: firstNight } = child;
  if (goalBedtime === null || firstNight === null) return null;

  const latencies = listLatencies(history.nights.filter(({ night }) => night >= firstNight));
  const goalMinutes = toBedtimeMinutes(goalBedtime);
  const currentMinutes = toBedtimeMinutes(child.targetBedtime);
  const progress = {
    goalBedtime,
    nextBedtime: fromMinutesOfDay(Math.max(goalMinutes, currentMinutes - STEP_MINUTES)),
    nightCount: latencies.length,
    streakLength: getStreakLength(latencies),
  };

  if (progress.streakLength >= REQUIRED_STREAK_LENGTH) {
    return { ...progress, kind: currentMinutes > goalMinutes ? 'planStepReady' : 'planComplete' };
  }
  // With fewer entries than a streak needs, the diary is no evidence of a lack of progress.
  const isStalled =
    history.lastNight >= shiftIsoDate(firstNight, MAX_STEP_NIGHT_COUNT - 1) &&
    latencies.length >= REQUIRED_STREAK_LENGTH;
  return { ...progress, kind: isStalled ? 'planStalled' : 'planRunning' };
}

/** Returns the first night on which `bedtime` is still ahead of `now`. */
function getUpcomingNight(bedtime: ClockTime, now: Date): IsoDate {
  const night = getNightOf(now);
  return resolveBedtime(night, bedtime) >= now ? night : shiftIsoDate(night, 1);
}

/** Starts a plan or its next step. The first step stores the original target as the goal. */
export function acceptPlanStep(child: Child, bedtime: ClockTime, now: Date): Child {
  return {
    ...child,
    targetBedtime: bedtime,
    planGoalBedtime: child.planGoalBedtime ?? child.targetBedtime,
    planStepStartedOn: getUpcomingNight(bedtime, now),
  };
}

/** Ends the plan and keeps the current target. */
export function finishPlan(child: Child): Child {
  return { ...child, planGoalBedtime: null, planStepStartedOn: null };
}

/** Ends the plan and restores the original target. */
export function stopPlan(child: Child): Child {
  return finishPlan({ ...child, targetBedtime: child.planGoalBedtime ?? child.targetBedtime });
}
