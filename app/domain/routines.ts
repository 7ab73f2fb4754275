import { z } from 'zod';

import { type CatalogKey, STEP_CATALOG } from '@/app/constants/stepCatalog';

import type { Routine, RoutineStep } from './records';
import { createTextSchema } from './text';

export const MAX_STEP_COUNT = 20;
export const MAX_TIMER_MINUTES = 60;
export const MAX_ROUTINE_NAME_LENGTH = 40;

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
