import { z } from 'zod';

import { deriveSleepEntryId, resolveNight } from './nights';
import type { Draft, SleepEntry } from './records';
import { createTextSchema } from './text';

export const MAX_WAKING_COUNT = 20;
export const MAX_NOTE_LENGTH = 500;

const nightFieldsSchema = z.object({
  night: z.string(),
  bedtime: z.string(),
  onset: z.string().min(1, 'required'),
  wake: z.string(),
  wakings: z.number().min(0).max(MAX_WAKING_COUNT),
  quality: z.number().min(1, 'required'),
  note: createTextSchema(MAX_NOTE_LENGTH, { isRequired: false }),
});

/** `onset` is `''` and `quality` is 0 until the parent chooses them. */
export type NightFormValues = z.infer<typeof nightFieldsSchema>;

/** A schema that validates the form and outputs the entry to save. */
export function createNightFormSchema(childId: string, now: Date) {
  return nightFieldsSchema.transform((values, context): Draft<SleepEntry> => {
    const resolution = resolveNight(values, now);
    if (!resolution.isValid) {
      context.addIssue({ code: 'custom', path: [resolution.field], message: resolution.error });
      return z.NEVER;
    }
    const { night, wakings, quality, note } = values;
    const id = deriveSleepEntryId(childId, night);
    return { id, childId, night, ...resolution.instants, wakings, quality, note };
  });
}
