import { resolveBedtime } from './nights';
import type { ClockTime, Instant, IsoDate, RoutineRun, SleepEntry } from './records';
import { MS_PER_MINUTE } from './time';

/** The longest analysis range, and the period before it. */
export const HISTORY_NIGHT_COUNT = 180;

/** A run that started longer before bedtime, such as one for a nap, is not the evening's run. */
const MAX_RUN_LEAD_MS = 4 * 60 * MS_PER_MINUTE;
const LATEST_RUN_START: ClockTime = '04:00';

export interface EveningRun extends Pick<RoutineRun, 'startedAt' | 'endedAt' | 'status'> {
  /** Null when the routine has been deleted. */
  routineName: string | null;
}

export interface LoggedNight extends SleepEntry {
  run: EveningRun | null;
}

/** The input of the analysis and the recommendations. */
export interface SleepHistory {
  lastNight: IsoDate;
  /** Counts all of the child's entries, also those older than `nights`. */
  totalNightCount: number;
  /** The entries of the last `HISTORY_NIGHT_COUNT` nights, oldest first. */
  nights: LoggedNight[];
}

/** The period in which a run must start to belong to a night. `end` is exclusive. */
export interface RunPeriod {
  start: Instant;
  end: Instant;
}

function getRunPeriod(bedtime: Instant, wakeAt: Instant): RunPeriod {
  return { start: new Date(Date.parse(bedtime) - MAX_RUN_LEAD_MS).toISOString(), end: wakeAt };
}

export function getEntryRunPeriod(entry: SleepEntry): RunPeriod {
  return getRunPeriod(entry.bedtime ?? entry.onsetAt, entry.wakeAt);
}

/** Without an entry, the period is estimated from `targetBedtime` in the device's time zone. */
export function getUnloggedRunPeriod(night: IsoDate, targetBedtime: ClockTime): RunPeriod {
  return getRunPeriod(
    resolveBedtime(night, targetBedtime).toISOString(),
    resolveBedtime(night, LATEST_RUN_START).toISOString(),
  );
}

/** Returns the last completed run, else the last aborted one. `runs` must be newest first. */
export function selectEveningRun(runs: EveningRun[], period: RunPeriod): EveningRun | null {
  const candidates = runs.filter(
    ({ startedAt }) => startedAt >= period.start && startedAt < period.end,
  );
  return candidates.find((run) => run.status === 'completed') ?? candidates[0] ?? null;
}
