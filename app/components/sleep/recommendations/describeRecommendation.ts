import type { TFunction } from 'i18next';

import {
  MAX_GOOD_LATENCY_MINUTES,
  MAX_STEP_NIGHT_COUNT,
  type PlanProgress,
  type PlanProposal,
  REQUIRED_STREAK_LENGTH,
} from '@/app/domain/recommendations/bedtimePlan';
import type { Recommendation } from '@/app/domain/recommendations/recommendations';
import type { Regularity } from '@/app/domain/recommendations/regularity';
import type { Child } from '@/app/domain/records';
import type { Formatters } from '@/app/i18n/formatters';

interface TextContext extends Formatters {
  t: TFunction;
  child: Child;
}

function describeWeekendShift(minutes: number, { t, formatDuration }: TextContext): string {
  if (minutes === 0) return t('recommendations.regularity.weekendSame');
  const key = minutes > 0 ? 'weekendLater' : 'weekendEarlier';
  return t(`recommendations.regularity.${key}`, { shift: formatDuration(Math.abs(minutes)) });
}

function describeRegularity(regularity: Regularity, context: TextContext): string {
  const { t, formatClockTime, formatDuration } = context;
  const { kind, weekendShiftMinutes } = regularity;
  const sentences = [
    t('recommendations.regularity.variation', {
      nightCount: regularity.nightCount,
      bedtime: formatClockTime(regularity.averageBedtime),
      variation: formatDuration(regularity.variationMinutes),
    }),
    weekendShiftMinutes !== null && describeWeekendShift(weekendShiftMinutes, context),
    kind !== 'steadyBedtime' && t('recommendations.regularity.advice'),
  ];
  return sentences.filter(Boolean).join(' ');
}

function describeProposal(proposal: PlanProposal, context: TextContext): string {
  const { t, child, formatClockTime, formatDuration } = context;
  const evidence = t('recommendations.proposal.evidence', {
    name: child.name,
    nightCount: proposal.nightCount,
    latency: formatDuration(proposal.medianLatencyMinutes),
    onset: formatClockTime(proposal.medianOnset),
  });
  const advice = t(`recommendations.proposal.${proposal.kind}`, {
    start: formatClockTime(proposal.startBedtime),
    target: formatClockTime(child.targetBedtime),
  });
  return `${evidence} ${advice}`;
}

function describeProgress(progress: PlanProgress, context: TextContext): string {
  const { t, child, formatClockTime } = context;
  return t(`recommendations.progress.${progress.kind}`, {
    name: child.name,
    bedtime: formatClockTime(child.targetBedtime),
    goal: formatClockTime(progress.goalBedtime),
    next: formatClockTime(progress.nextBedtime),
    nightCount: progress.nightCount,
    streakLength: progress.streakLength,
    requiredLength: REQUIRED_STREAK_LENGTH,
    maxNightCount: MAX_STEP_NIGHT_COUNT,
    limit: MAX_GOOD_LATENCY_MINUTES,
  });
}

/** Returns the text of `recommendation`, with the figures behind it. */
export function describeRecommendation(
  recommendation: Recommendation,
  context: TextContext,
): string {
  switch (recommendation.kind) {
    case 'routineEffect':
      return context.t('recommendations.routineEffect', {
        name: context.child.name,
        difference: context.formatDuration(recommendation.differenceMinutes),
        routineNightCount: recommendation.routineNightCount,
        otherNightCount: recommendation.otherNightCount,
      });
    case 'steadyBedtime':
    case 'irregularBedtime':
    case 'weekendShift':
      return describeRegularity(recommendation, context);
    case 'planOffer':
    case 'keepTarget':
    case 'lateOnset':
      return describeProposal(recommendation, context);
    case 'planRunning':
    case 'planStepReady':
    case 'planComplete':
    case 'planStalled':
      return describeProgress(recommendation, context);
  }
}
