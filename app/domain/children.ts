import { addDays } from 'date-fns/addDays';
import { subYears } from 'date-fns/subYears';
import { z } from 'zod';

import type { IsoDate } from './records';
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
