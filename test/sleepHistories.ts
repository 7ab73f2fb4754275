/** Builders of diaries that end with the night before the tests' system time. */

import { listNightsUntil, type NightClockTimes } from '@/app/domain/nights';
import type { ClockTime, SleepEntry } from '@/app/domain/records';
import type { EveningRun, LoggedNight, SleepHistory } from '@/app/domain/sleepHistory';
import { shiftClockTime } from '@/app/domain/time';

import { buildSleepEntry } from './records';

export const LAST_NIGHT = '2027-01-09';

export const COMPLETED_RUN: EveningRun = {
  startedAt: '2027-01-09T18:00:00.000Z',
  endedAt: '2027-01-09T18:25:00.000Z',
  status: 'completed',
  routineName: 'School night',
};

/** Returns consecutive entries, oldest first. A null in `nights` leaves a gap. */
export function buildDiary(nights: (Partial<NightClockTimes> | null)[]): SleepEntry[] {
  return listNightsUntil(LAST_NIGHT, nights.length).flatMap((night, index) => {
    const times = nights[index];
    return times ? [buildSleepEntry({ ...times, night })] : [];
  });
}

/** Like `buildDiary`, from the minutes that each night took to fall asleep. */
export function buildLatencyDiary(latencies: (number | null)[], bedtime: ClockTime = '19:30') {
  return buildDiary(
    latencies.map((minutes) =>
      minutes === null ? null : { bedtime, onset: shiftClockTime(bedtime, minutes) },
    ),
  );
}

export function buildHistory(entries: (SleepEntry | LoggedNight)[]): SleepHistory {
  return {
    lastNight: LAST_NIGHT,
    totalNightCount: entries.length,
    nights: entries.map((entry) => ({ run: null, ...entry })),
  };
}

/** Returns `entry` as an import stores it. */
export function toImportedEntry<Entry extends SleepEntry>(entry: Entry): Entry {
  return { ...entry, bedtime: null, bedtimeUtcOffset: null, quality: null };
}
