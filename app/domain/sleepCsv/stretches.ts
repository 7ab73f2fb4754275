/** Merges stretches of sleep into nights. */

import { MAX_TIME_IN_BED_MS } from '@/app/domain/nights';
import { MS_PER_MINUTE } from '@/app/domain/time';

import { skipRow } from './cells';
import { getWallClockDate, getWallClockMs, MS_PER_DAY, type Timestamp } from './dates';
import type { ImportedNight, NightCollection, SkippedRow, SkipReason } from './types';

const MS_PER_HOUR = 60 * MS_PER_MINUTE;
/** A stretch belongs to a night if it overlaps the time from 19:00 to 06:00. */
const NIGHT_START_MS = 19 * MS_PER_HOUR;
const NIGHT_END_MS = 6 * MS_PER_HOUR;
/** A stretch that ends before 20:00 is a nap if more than an hour awake follows. */
const LATEST_NAP_END_MS = 20 * MS_PER_HOUR;
const MAX_EVENING_WAKING_MS = MS_PER_HOUR;

export interface Stretch {
  rowNumbers: number[];
  start: Timestamp;
  end: Timestamp;
  notes: string[];
}

function skipStretches(stretches: Stretch[], reason: SkipReason): SkippedRow[] {
  return stretches.flatMap(({ rowNumbers }) =>
    rowNumbers.map((rowNumber) => skipRow({ rowNumber }, reason)),
  );
}

function compareStretches(first: Stretch, second: Stretch): number {
  return first.start.epochMs - second.start.epochMs || first.end.epochMs - second.end.epochMs;
}

/** Joins stretches that overlap or touch. `merged` is in chronological order. */
function mergeOverlaps(stretches: Stretch[]): { merged: Stretch[]; duplicates: Stretch[] } {
  const merged: Stretch[] = [];
  const duplicates: Stretch[] = [];
  let previous: Stretch | undefined;
  for (const stretch of [...stretches].sort(compareStretches)) {
    const current = merged.at(-1);
    if (current && stretch.start.epochMs <= current.end.epochMs) {
      if (previous && compareStretches(previous, stretch) === 0) duplicates.push(stretch);
      else current.rowNumbers.push(...stretch.rowNumbers);
      if (stretch.end.epochMs > current.end.epochMs) current.end = stretch.end;
      current.notes.push(...stretch.notes);
    } else {
      merged.push({ ...stretch, rowNumbers: [...stretch.rowNumbers], notes: [...stretch.notes] });
    }
    previous = stretch;
  }
  return { merged, duplicates };
}

/** Groups by the wall-clock midnight of the day, from 06:00 to 06:00, in which a stretch starts. */
function groupByDay(stretches: Stretch[]): Map<number, Stretch[]> {
  const groups = new Map<number, Stretch[]>();
  for (const stretch of stretches) {
    const dayIndex = Math.floor((getWallClockMs(stretch.start) - NIGHT_END_MS) / MS_PER_DAY);
    const group = groups.get(dayIndex * MS_PER_DAY) ?? [];
    group.push(stretch);
    groups.set(dayIndex * MS_PER_DAY, group);
  }
  return groups;
}

function isNap(stretch: Stretch, next: Stretch | undefined, midnightMs: number): boolean {
  const endMs = getWallClockMs(stretch.end) - midnightMs;
  if (endMs <= NIGHT_START_MS) return true;
  const awakeMs = next ? next.start.epochMs - stretch.end.epochMs : Infinity;
  return endMs < LATEST_NAP_END_MS && awakeMs > MAX_EVENING_WAKING_MS;
}

/** Returns null if `stretches` is empty or spans more than the longest time in bed. */
function buildNight(stretches: Stretch[], midnightMs: number): ImportedNight | null {
  const onset = stretches[0]?.start;
  const wake = stretches.at(-1)?.end;
  if (!onset || !wake || wake.epochMs - onset.epochMs > MAX_TIME_IN_BED_MS) return null;
  const notes = new Set(stretches.flatMap((stretch) => stretch.notes).filter(Boolean));
  return {
    night: getWallClockDate(midnightMs),
    bedtime: null,
    bedtimeUtcOffset: null,
    onsetAt: new Date(onset.epochMs).toISOString(),
    onsetUtcOffset: onset.utcOffset,
    wakeAt: new Date(wake.epochMs).toISOString(),
    wakeUtcOffset: wake.utcOffset,
    wakings: stretches.length - 1,
    quality: null,
    note: [...notes].join('\n'),
  };
}

export function mergeStretches(stretches: Stretch[]): NightCollection {
  const { merged, duplicates } = mergeOverlaps(stretches);
  const nights: ImportedNight[] = [];
  const skippedRows = skipStretches(duplicates, 'duplicate');

  for (const [midnightMs, group] of groupByDay(merged)) {
    const lastNapIndex = group
      .map((stretch, index) => isNap(stretch, group[index + 1], midnightMs))
      .lastIndexOf(true);
    skippedRows.push(...skipStretches(group.slice(0, lastNapIndex + 1), 'nap'));

    const nightStretches = group.slice(lastNapIndex + 1);
    const night = buildNight(nightStretches, midnightMs);
    if (night) nights.push(night);
    else skippedRows.push(...skipStretches(nightStretches, 'implausibleTimes'));
  }
  return { nights, skippedRows };
}
