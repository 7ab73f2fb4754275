import { z } from 'zod/v3';

import {
  deriveSleepEntryId,
  getNightClockTimes,
  getNightSpan,
  type NightClockTimes,
  type NightResolution,
  resolveNight,
} from './nights';
import type { ClockTime, Draft, IsoDate, SleepEntry } from './records';
import { getMedian } from './statistics';
import { createTextSchema } from './text';
import {
  combineDateAndTime,
  fromMinutesOfDay,
  MS_PER_MINUTE,
  shiftIsoDate,
  toClockTime,
} from './time';

export const MAX_WAKING_COUNT = 20;
export const MAX_NOTE_LENGTH = 500;

const DEFAULT_WAKE_TIME: ClockTime = '06:30';
const WAKE_ROUNDING_MINUTES = 5;
const MAX_EARLY_WAKE_MS = 2 * 60 * MS_PER_MINUTE;

/** A time is `''` and `quality` is 0 while none is chosen. */
export interface NightFormValues extends NightClockTimes {
  wakings: number;
  quality: number;
  note: string;
}

/**
 * Returns the median wake time of `recentEntries`. Shortly before that time on the morning after
 * `night`, it returns the current time, because a wake time in the future would be refused.
 */
export function suggestWakeTime(recentEntries: SleepEntry[], night: IsoDate, now: Date): ClockTime {
  const medianMinutes = getMedian(recentEntries.map((entry) => getNightSpan(entry).wake));
  const usualTime =
    recentEntries.length === 0
      ? DEFAULT_WAKE_TIME
      : fromMinutesOfDay(Math.round(medianMinutes / WAKE_ROUNDING_MINUTES) * WAKE_ROUNDING_MINUTES);
  const remainingMs =
    combineDateAndTime(shiftIsoDate(night, 1), usualTime).getTime() - now.getTime();
  return remainingMs > 0 && remainingMs <= MAX_EARLY_WAKE_MS ? toClockTime(now) : usualTime;
}

/** `onset` is never prefilled, because the recommendations are derived from it. */
export function createNightFormValues(times: Omit<NightClockTimes, 'onset'>): NightFormValues {
  return { ...times, onset: '', wakings: 0, quality: 0, note: '' };
}

export function toNightFormValues(entry: SleepEntry): NightFormValues {
  const { night, wakings, quality, note } = entry;
  const { bedtime, onset, wake } = getNightClockTimes(entry);
  return { night, bedtime: bedtime ?? '', onset, wake, wakings, quality: quality ?? 0, note };
}

function hasSameTimes(times: NightClockTimes, entry: SleepEntry): boolean {
  const savedTimes = toNightFormValues(entry);
  const fields = ['night', 'bedtime', 'onset', 'wake'] as const;
  return fields.every((field) => times[field] === savedTimes[field]);
}

/**
 * Like `resolveNight`, but `times.bedtime` may be empty, and unchanged times keep the instants of
 * `editedEntry`, which may have been entered in another time zone.
 */
export function resolveFormTimes(
  times: NightClockTimes,
  editedEntry: SleepEntry | null,
  now: Date,
): NightResolution {
  if (editedEntry && hasSameTimes(times, editedEntry)) {
    const { id, childId, updatedAt, night, wakings, quality, note, ...instants } = editedEntry;
    return { isValid: true, instants };
  }
  if (times.bedtime) return resolveNight(times, now);

  const resolution = resolveNight({ ...times, bedtime: times.onset }, now);
  if (!resolution.isValid) return resolution;
  const instants = { ...resolution.instants, bedtime: null, bedtimeUtcOffset: null };
  return { isValid: true, instants };
}

/**
 * A schema that validates the form and outputs the entry to save. `bedtime` and `quality` may stay
 * empty only if `editedEntry` was imported without them.
 */
export function createNightFormSchema(childId: string, editedEntry: SleepEntry | null, now: Date) {
  return z
    .object({
      night: z.string(),
      bedtime: z.string().min(editedEntry?.bedtime === null ? 0 : 1, 'required'),
      onset: z.string().min(1, 'onsetRequired'),
      wake: z.string(),
      wakings: z.number().min(0).max(MAX_WAKING_COUNT),
      quality: z.number().min(editedEntry?.quality === null ? 0 : 1, 'qualityRequired'),
      note: createTextSchema(MAX_NOTE_LENGTH, { isRequired: false }),
    })
    .transform((values, context): Draft<SleepEntry> => {
      const resolution = resolveFormTimes(values, editedEntry, now);
      if (!resolution.isValid) {
        context.addIssue({ code: 'custom', path: [resolution.field], message: resolution.error });
        return z.NEVER;
      }
      const { night, wakings, note } = values;
      const id = deriveSleepEntryId(childId, night);
      const quality = values.quality || null;
      return { id, childId, night, ...resolution.instants, wakings, quality, note };
    });
}
