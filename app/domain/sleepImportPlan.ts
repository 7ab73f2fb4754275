import type { IsoDate } from './records';
import type { ImportedNight } from './sleepCsv/types';

export const EXCLUSION_REASONS = ['alreadyLogged', 'beforeBirth', 'inFuture'] as const;
type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

export interface ImportPlan {
  newNights: ImportedNight[];
  excludedCounts: Record<ExclusionReason, number>;
}

interface Diary {
  loggedNights: IsoDate[];
  birthDate: IsoDate;
}

/** Selects those of `nights` that an import adds to `diary`. It never replaces a logged night. */
export function planImport(nights: ImportedNight[], diary: Diary, now: Date): ImportPlan {
  const loggedNights = new Set(diary.loggedNights);
  const nowInstant = now.toISOString();
  const plan: ImportPlan = {
    newNights: [],
    excludedCounts: { alreadyLogged: 0, beforeBirth: 0, inFuture: 0 },
  };
  for (const night of nights) {
    if (loggedNights.has(night.night)) plan.excludedCounts.alreadyLogged += 1;
    else if (night.wakeAt < diary.birthDate) plan.excludedCounts.beforeBirth += 1;
    else if (night.wakeAt > nowInstant) plan.excludedCounts.inFuture += 1;
    else plan.newNights.push(night);
  }
  return plan;
}
