import { addDays } from 'date-fns/addDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { z } from 'zod/v3';

import type { Child, Draft, IsoDate } from './records';
import { createTextSchema } from './text';
import { toIsoDate } from './time';

export const MAX_CHILD_NAME_LENGTH = 30;
const MAX_AGE_YEARS = 12;

export function getEarliestBirthDate(now: Date): IsoDate {
  return toIsoDate(addDays(subYears(now, MAX_AGE_YEARS + 1), 1));
}

/** The age limit applies to a newly entered date only, so `savedBirthDate` always passes. */
export function createChildFormSchema(now: Date, savedBirthDate?: IsoDate) {
  const isAllowed = (date: IsoDate) =>
    date === savedBirthDate || (date >= getEarliestBirthDate(now) && date <= toIsoDate(now));
  return z.object({
    name: createTextSchema(MAX_CHILD_NAME_LENGTH),
    birthDate: z.string().min(1, 'required').refine(isAllowed, 'childAge'),
    targetBedtime: z.string(),
  });
}

export type ChildFormValues = z.infer<ReturnType<typeof createChildFormSchema>>;

export const EMPTY_CHILD_FORM: ChildFormValues = {
  name: '',
  birthDate: '',
  targetBedtime: '19:30',
};

const NO_BEDTIME_PLAN = { planGoalBedtime: null, planStepStartedOn: null };

export function createChild(id: string, values: ChildFormValues, now: Date): Draft<Child> {
  return { id, ...values, ...NO_BEDTIME_PLAN, createdAt: now.toISOString() };
}

/** A bedtime plan moves `targetBedtime` itself, so a manual change of it ends the plan. */
export function editChild(child: Child, values: ChildFormValues): Draft<Child> {
  const isBedtimeChanged = values.targetBedtime !== child.targetBedtime;
  return { ...child, ...values, ...(isBedtimeChanged && NO_BEDTIME_PLAN) };
}

/** Returns the completed months under two years of age, and the completed years from then on. */
export function getDisplayedAge(birthDate: IsoDate, now: Date) {
  const monthCount = Math.max(0, differenceInMonths(now, parseISO(birthDate)));
  return monthCount < 24
    ? ({ unit: 'months', count: monthCount } as const)
    : ({ unit: 'years', count: Math.floor(monthCount / 12) } as const);
}
