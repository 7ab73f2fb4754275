import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import type { Child } from '@/app/domain/records';
import type { SleepHistory } from '@/app/domain/sleepHistory';

import {
  assessPlanProgress,
  type PlanProgress,
  type PlanProposal,
  proposePlan,
} from './bedtimePlan';
import { assessRegularity, type Regularity } from './regularity';
import { findRoutineEffect, type RoutineEffect } from './routineEffect';

const MIN_ADVICE_AGE_MONTHS = 6;
const MIN_PLAN_AGE_MONTHS = 18;

export type Recommendation = PlanProgress | PlanProposal | Regularity | RoutineEffect;

/** Returns the recommendations for `child`, highest priority first. */
export function listRecommendations(
  child: Child,
  history: SleepHistory,
  now: Date,
): Recommendation[] {
  const ageMonths = differenceInMonths(now, parseISO(child.birthDate));
  const planProgress = assessPlanProgress(child, history);
  if (ageMonths < MIN_ADVICE_AGE_MONTHS) return planProgress ? [planProgress] : [];

  const routineEffect = findRoutineEffect(history);
  // A plan moves bedtime on purpose, so regularity is not assessed while it runs.
  if (planProgress) return [planProgress, routineEffect].filter((item) => item !== null);

  const planProposal = ageMonths >= MIN_PLAN_AGE_MONTHS ? proposePlan(child, history) : null;
  const regularity = assessRegularity(history);
  const findings =
    regularity?.kind === 'steadyBedtime'
      ? [routineEffect, regularity]
      : [regularity, routineEffect];
  return [planProposal, ...findings].filter((item) => item !== null);
}
