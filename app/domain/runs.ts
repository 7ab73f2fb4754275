import type { Draft, Instant, Routine, RoutineRun, RoutineStep } from './records';
import { sumTimerMinutes } from './routines';
import { combineDateAndTime, MS_PER_MINUTE, shiftIsoDate, toClockTime, toIsoDate } from './time';
import { startTimer, type Timer } from './timer';

const RESUME_WINDOW_MS = 3 * 60 * MS_PER_MINUTE;
const DAY_START_TIME = '06:00';

/** `play` takes the steps in order and starts their timers. `checklist` does neither. */
export type RunMode = 'play' | 'checklist';

/** A run in progress. It stays on its device, and becomes a `RoutineRun` when it ends. */
export interface ActiveRun {
  id: string;
  childId: string;
  routineId: string;
  routineName: string;
  mode: RunMode;
  /** A copy, so that an edit on another device does not change the run. */
  steps: RoutineStep[];
  completedStepIds: string[];
  /** The step that play mode shows, and that `timer` belongs to. */
  stepIndex: number;
  timer: Timer | null;
  startedAt: Instant;
  lastStepAt: Instant;
}

export function startStepTimer(run: ActiveRun, stepIndex: number, now: Date): ActiveRun {
  const minutes = run.steps[stepIndex]?.timerMinutes;
  return { ...run, stepIndex, timer: minutes ? startTimer(minutes, now.getTime()) : null };
}

export function createRun(id: string, routine: Routine, now: Date, mode: RunMode): ActiveRun {
  const run = {
    id,
    childId: routine.childId,
    routineId: routine.id,
    routineName: routine.name,
    mode,
    steps: routine.steps,
    completedStepIds: [],
    stepIndex: 0,
    timer: null,
    startedAt: now.toISOString(),
    lastStepAt: now.toISOString(),
  };
  return mode === 'play' ? startStepTimer(run, 0, now) : run;
}

/** Play mode: the steps before `stepIndex` are completed, and its timer restarts. */
export function moveToStep(run: ActiveRun, stepIndex: number, now: Date): ActiveRun {
  return {
    ...startStepTimer(run, stepIndex, now),
    completedStepIds: run.steps.slice(0, stepIndex).map((step) => step.id),
    lastStepAt: now.toISOString(),
  };
}

/** Checklist: checks or unchecks one step, and stops that step's timer. */
export function toggleStep(run: ActiveRun, stepId: string, now: Date): ActiveRun {
  const { completedStepIds } = run;
  return {
    ...run,
    completedStepIds: completedStepIds.includes(stepId)
      ? completedStepIds.filter((id) => id !== stepId)
      : [...completedStepIds, stepId],
    timer: run.steps[run.stepIndex]?.id === stepId ? null : run.timer,
    lastStepAt: now.toISOString(),
  };
}

export function completeAllSteps(run: ActiveRun): ActiveRun {
  return { ...run, completedStepIds: run.steps.map((step) => step.id), timer: null };
}

export function isRunFinished(run: ActiveRun): boolean {
  return run.completedStepIds.length === run.steps.length;
}

/** A stale run is not resumed; the parent says whether it was finished. */
export function isRunStale(run: ActiveRun, now: Date): boolean {
  return now.getTime() - Date.parse(run.startedAt) > RESUME_WINDOW_MS;
}

/** Play mode: the timer minutes of the earlier steps, plus the elapsed part of the current one. */
export function getElapsedMinutes(run: ActiveRun, remainingSeconds: number): number {
  return sumTimerMinutes(run.steps.slice(0, run.stepIndex + 1)) - remainingSeconds / 60;
}

/** Returns the latest 06:00, so that a run after midnight belongs to the evening before. */
export function getRoutineDayStart(now: Date): Instant {
  const date = shiftIsoDate(toIsoDate(now), toClockTime(now) < DAY_START_TIME ? -1 : 0);
  return combineDateAndTime(date, DAY_START_TIME).toISOString();
}

/** A stale run ends at its last step's time. */
export function toRoutineRun(run: ActiveRun, now: Date): Draft<RoutineRun> {
  const endMs = isRunStale(run, now) ? Date.parse(run.lastStepAt) : now.getTime();
  return {
    id: run.id,
    childId: run.childId,
    routineId: run.routineId,
    startedAt: run.startedAt,
    // The device's clock may have been set back during the run.
    endedAt: new Date(Math.max(endMs, Date.parse(run.startedAt))).toISOString(),
    status: isRunFinished(run) ? 'completed' : 'aborted',
    stepsDone: run.completedStepIds.length,
    countsForCourse: false,
  };
}
