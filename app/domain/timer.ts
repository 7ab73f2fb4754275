import { MS_PER_MINUTE } from './time';

export const MAX_TIMER_MINUTES = 60;

/** A running timer stores its end time, so it stays correct while the app is suspended. */
export type Timer =
  | { status: 'running'; durationMs: number; endsAtMs: number }
  | { status: 'paused'; durationMs: number; remainingMs: number };

export function startTimer(minutes: number, nowMs: number): Timer {
  const durationMs = minutes * MS_PER_MINUTE;
  return { status: 'running', durationMs, endsAtMs: nowMs + durationMs };
}

export function getRemainingMs(timer: Timer, nowMs: number): number {
  if (timer.status === 'paused') return timer.remainingMs;
  return Math.min(timer.durationMs, Math.max(0, timer.endsAtMs - nowMs));
}

export function togglePause(timer: Timer, nowMs: number): Timer {
  const { durationMs } = timer;
  const remainingMs = getRemainingMs(timer, nowMs);
  return timer.status === 'running'
    ? { status: 'paused', durationMs, remainingMs }
    : { status: 'running', durationMs, endsAtMs: nowMs + remainingMs };
}

export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
