import type { TFunction } from 'i18next';

import type { RoutineStep } from '@/app/domain/records';
import { sumTimerMinutes } from '@/app/domain/routines';

/** Returns text such as "5 steps · 25 min". */
export function summarizeSteps(steps: RoutineStep[], t: TFunction): string {
  const stepCount = t('routines.stepCount', { count: steps.length });
  const minutes = sumTimerMinutes(steps);
  return minutes > 0 ? `${stepCount} · ${t('common.minutes', { minutes })}` : stepCount;
}

export function describeTimer(minutes: number | null, t: TFunction): string {
  return minutes ? t('common.minutes', { minutes }) : t('routines.noTimer');
}
