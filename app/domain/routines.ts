import { z } from 'zod/v3';

import { type CatalogKey, STEP_CATALOG } from '@/app/constants/stepCatalog';

import type { Draft, Routine, RoutineStep } from './records';
import { createTextSchema } from './text';
import { MAX_TIMER_MINUTES } from './timer';

export const MAX_STEP_COUNT = 20;
const MAX_ROUTINE_NAME_LENGTH = 40;
const MAX_STEP_TITLE_LENGTH = 40;

export const stepFormSchema = z.object({
  title: createTextSchema(MAX_STEP_TITLE_LENGTH),
  icon: z.string(),
  timerMinutes: z.number().int().min(1).max(MAX_TIMER_MINUTES).nullable(),
});

export const routineFormSchema = z.object({
  name: createTextSchema(MAX_ROUTINE_NAME_LENGTH),
  steps: z.array(z.custom<RoutineStep>()).min(1, 'noSteps').max(MAX_STEP_COUNT),
});

export type RoutineFormValues = z.infer<typeof routineFormSchema>;

export function isCatalogKey(key: string | null): key is CatalogKey {
  return key !== null && Object.hasOwn(STEP_CATALOG, key);
}

export function sumTimerMinutes(steps: RoutineStep[]): number {
  return steps.reduce((total, step) => total + (step.timerMinutes ?? 0), 0);
}

/** Returns the routine last started, else the oldest. `routines` must be sorted oldest first. */
export function selectTonightRoutine(
  routines: Routine[],
  lastStartedRoutineId: string | null,
): Routine | null {
  const available = routines.filter((routine) => !routine.isArchived);
  return available.find((routine) => routine.id === lastStartedRoutineId) ?? available[0] ?? null;
}

/** Without Pro, only the oldest routine is editable. `routines` must be sorted oldest first. */
export function canEditRoutine(routine: Routine, routines: Routine[], isPro: boolean): boolean {
  return isPro || routine.id === routines[0]?.id;
}

/** The copy's name ends in `nameSuffix`; the original name is truncated to make room for it. */
export function duplicateRoutine(
  routine: Routine,
  nameSuffix: string,
  createId: () => string,
  now: Date,
): Draft<Routine> {
  const namePrefix = [...routine.name].slice(0, MAX_ROUTINE_NAME_LENGTH - nameSuffix.length - 1);
  return {
    id: createId(),
    childId: routine.childId,
    name: `${namePrefix.join('').trimEnd()} ${nameSuffix}`,
    isArchived: false,
    createdAt: now.toISOString(),
    steps: routine.steps.map((step) => ({ ...step, id: createId() })),
  };
}
