import type { Draft, Instant, Routine, RoutineRun, RoutineStep } from './records';
import { startTimer, type Timer } from './timer';

/** A run in progress. It stays on its device, and becomes a `RoutineRun` when it ends. */
export interface ActiveRun {
  id: string;
  childId: string;
  routineId: string;
  routineName: string;
  /** A copy, so that an edit on another device does not change the run. */
  steps: RoutineStep[];
  stepIndex: number;
  timer: Timer | null;
  startedAt: Instant;
}

function startStepTimer(step: RoutineStep | undefined, now: Date): Timer | null {
  return step?.timerMinutes ? startTimer(step.timerMinutes, now.getTime()) : null;
}

export function createRun(id: string, routine: Routine, now: Date): ActiveRun {
  return {
    id,
    childId: routine.childId,
    routineId: routine.id,
    routineName: routine.name,
    steps: routine.steps,
    stepIndex: 0,
    timer: startStepTimer(routine.steps[0], now),
    startedAt: now.toISOString(),
  };
}

export function moveToStep(run: ActiveRun, stepIndex: number, now: Date): ActiveRun {
  return { ...run, stepIndex, timer: startStepTimer(run.steps[stepIndex], now) };
}

export function isRunFinished(run: ActiveRun): boolean {
  return run.stepIndex >= run.steps.length;
}

export function toRoutineRun(run: ActiveRun, now: Date): Draft<RoutineRun> {
  // The device's clock may have been set back during the run.
  const endedAtMs = Math.max(now.getTime(), Date.parse(run.startedAt));
  return {
    id: run.id,
    childId: run.childId,
    routineId: run.routineId,
    startedAt: run.startedAt,
    endedAt: new Date(endedAtMs).toISOString(),
    status: isRunFinished(run) ? 'completed' : 'aborted',
    stepsDone: run.stepIndex,
    countsForCourse: false,
  };
}
