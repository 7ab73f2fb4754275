import { parseISO } from 'date-fns/parseISO';

import type { Child, ClockTime, Instant } from './records';
import type { ActiveRun } from './runs';
import { combineDateAndTime, shiftClockTime, shiftIsoDate, toIsoDate } from './time';
import type { Timer } from './timer';

export const BEDTIME_LEAD_MINUTES = 30;
const COURSE_LEAD_WEEK_COUNTS = [3, 1];
const COURSE_REMINDER_TIME: ClockTime = '10:00';

/** A daily trigger follows the device's clock, also across a clock change. */
export type ReminderTrigger = { type: 'daily'; time: ClockTime } | { type: 'once'; atMs: number };

export type Reminder = { id: string; trigger: ReminderTrigger } & (
  | { kind: 'bedtime'; child: Child }
  | { kind: 'stepTimer'; run: ActiveRun }
  | { kind: 'timer' }
  | { kind: 'course'; weekCount: number; deadline: Instant }
);

export interface ReminderSources {
  /** The children whose bedtime reminder is switched on. */
  children: Child[];
  activeRuns: ActiveRun[];
  standaloneTimer: Timer | null;
  /** Null unless a course is active and its reminders are switched on. */
  courseDeadline: Instant | null;
}

export function getBedtimeReminderTime(child: Child): ClockTime {
  return shiftClockTime(child.targetBedtime, -BEDTIME_LEAD_MINUTES);
}

function buildBedtimeReminder(child: Child): Reminder {
  const trigger = { type: 'daily', time: getBedtimeReminderTime(child) } as const;
  return { id: `bedtime-${child.id}`, kind: 'bedtime', trigger, child };
}

function buildStepTimerReminders(run: ActiveRun): Reminder[] {
  if (run.timer?.status !== 'running') return [];
  const trigger = { type: 'once', atMs: run.timer.endsAtMs } as const;
  return [{ id: `stepTimer-${run.childId}`, kind: 'stepTimer', trigger, run }];
}

function buildTimerReminders(timer: Timer | null): Reminder[] {
  if (timer?.status !== 'running') return [];
  return [{ id: 'timer', kind: 'timer', trigger: { type: 'once', atMs: timer.endsAtMs } }];
}

/** The time of day is fixed, because a deadline has the purchase's, which may be at night. */
function buildCourseReminders(deadline: Instant | null): Reminder[] {
  if (!deadline) return [];
  return COURSE_LEAD_WEEK_COUNTS.map((weekCount) => {
    const date = shiftIsoDate(toIsoDate(parseISO(deadline)), -7 * weekCount);
    const atMs = combineDateAndTime(date, COURSE_REMINDER_TIME).getTime();
    const trigger = { type: 'once', atMs } as const;
    return { id: `course-${weekCount}`, kind: 'course', trigger, weekCount, deadline };
  });
}

/** Returns every local notification that is due after `now`. */
export function deriveReminders(sources: ReminderSources, now: Date): Reminder[] {
  return [
    ...sources.children.map(buildBedtimeReminder),
    ...sources.activeRuns.flatMap(buildStepTimerReminders),
    ...buildTimerReminders(sources.standaloneTimer),
    ...buildCourseReminders(sources.courseDeadline),
  ].filter(({ trigger }) => trigger.type === 'daily' || trigger.atMs > now.getTime());
}
