/** Reads that combine a child's sleep entries with the routine runs of their evenings. */

import { and, desc, eq, gte, lt } from 'drizzle-orm';

import {
  createNightFormValues,
  type NightFormValues,
  suggestWakeTime,
} from '@/app/domain/nightForm';
import type { Child, IsoDate, SleepEntry } from '@/app/domain/records';
import {
  type EveningRun,
  getEntryRunPeriod,
  getUnloggedRunPeriod,
  HISTORY_NIGHT_COUNT,
  type LoggedNight,
  type RunPeriod,
  selectEveningRun,
  type SleepHistory,
} from '@/app/domain/sleepHistory';
import { shiftIsoDate, toClockTime } from '@/app/domain/time';

import type { Executor } from './database';
import { routineRuns, routines } from './schema/records';
import {
  countSleepEntries,
  listLatestSleepEntries,
  listSleepEntriesInRange,
} from './sleepEntryRepository';

const USUAL_WAKE_ENTRY_COUNT = 14;

/** Returns the runs that started in `period`, newest first. */
function listRuns(db: Executor, childId: string, period: RunPeriod): Promise<EveningRun[]> {
  const { startedAt, endedAt, status } = routineRuns;
  return db
    .select({ startedAt, endedAt, status, routineName: routines.name })
    .from(routineRuns)
    .leftJoin(routines, eq(routines.id, routineRuns.routineId))
    .where(
      and(
        eq(routineRuns.childId, childId),
        gte(startedAt, period.start),
        lt(startedAt, period.end),
      ),
    )
    .orderBy(desc(startedAt));
}

/** `entries` must be of one child, oldest first. */
async function attachRuns(db: Executor, entries: SleepEntry[]): Promise<LoggedNight[]> {
  const first = entries[0];
  const last = entries[entries.length - 1];
  if (!first || !last) return [];
  const period = { start: getEntryRunPeriod(first).start, end: getEntryRunPeriod(last).end };
  const runs = await listRuns(db, first.childId, period);
  return entries.map((entry) => ({
    ...entry,
    run: selectEveningRun(runs, getEntryRunPeriod(entry)),
  }));
}

export async function findLoggedNight(
  db: Executor,
  childId: string,
  night: IsoDate,
): Promise<LoggedNight | null> {
  const entries = await listSleepEntriesInRange(db, childId, night, night);
  const [loggedNight] = await attachRuns(db, entries);
  return loggedNight ?? null;
}

export async function readSleepHistory(
  db: Executor,
  childId: string,
  lastNight: IsoDate,
): Promise<SleepHistory> {
  const firstNight = shiftIsoDate(lastNight, 1 - HISTORY_NIGHT_COUNT);
  const entries = await listSleepEntriesInRange(db, childId, firstNight, lastNight);
  return {
    lastNight,
    totalNightCount: await countSleepEntries(db, childId),
    nights: await attachRuns(db, entries),
  };
}

/** Prefills a new entry: bedtime is the end of that evening's run, else the child's target. */
export async function readNewNightValues(
  db: Executor,
  child: Child,
  night: IsoDate,
  now: Date,
): Promise<NightFormValues> {
  const period = getUnloggedRunPeriod(night, child.targetBedtime);
  const run = selectEveningRun(await listRuns(db, child.id, period), period);
  const recentEntries = await listLatestSleepEntries(db, child.id, USUAL_WAKE_ENTRY_COUNT);
  return createNightFormValues({
    night,
    bedtime: run ? toClockTime(new Date(run.endedAt)) : child.targetBedtime,
    wake: suggestWakeTime(recentEntries, night, now),
  });
}
