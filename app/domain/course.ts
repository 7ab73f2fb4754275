import type { Instant, IsoDate } from './records';
import { toIsoDate } from './time';

export const COURSE_DAY_COUNT = 90;
export const REQUIRED_QUIZ_COUNT = 7;
export const REQUIRED_ROUTINE_COUNT = 10;

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** One purchase of the course, with the counters that the server has confirmed. */
export interface Enrollment {
  id: string;
  purchasedAt: Instant;
  deadline: Instant;
  status: 'active' | 'completed' | 'expired';
  quizzesPassed: number;
  passedQuizIds: string[];
  routinesCompleted: number;
  lastRoutineDay: IsoDate | null;
  certificateRequestedAt: Instant | null;
  certificateName: string | null;
  certificateEmail: string | null;
  certificateDeliveryStatus: 'queued' | 'delayed' | 'sent' | 'refused' | null;
  certificateResendsLeft: number;
}

/** The latest enrollment. */
export interface Course extends Enrollment {
  /** The latest completed enrollment, if this one is not completed. */
  earlierCompletion: Enrollment | null;
}

/** The stored status can predate the deadline, because expiry causes no sync. */
export function getCourseStatus(course: Enrollment, now: Date): Enrollment['status'] {
  const hasExpired = course.status === 'active' && Date.parse(course.deadline) <= now.getTime();
  return hasExpired ? 'expired' : course.status;
}

/** A started day counts, so the last day of an active course reads as 1. */
export function countDaysLeft(course: Enrollment, now: Date): number {
  const dayCount = Math.ceil((Date.parse(course.deadline) - now.getTime()) / MS_PER_DAY);
  return Math.min(COURSE_DAY_COUNT, Math.max(0, dayCount));
}

export function countRemainingWork(course: Enrollment) {
  return {
    quizCount: Math.max(0, REQUIRED_QUIZ_COUNT - course.quizzesPassed),
    routineCount: Math.max(0, REQUIRED_ROUTINE_COUNT - course.routinesCompleted),
  };
}

export function hasRoutineCreditToday(course: Enrollment, now: Date): boolean {
  return course.lastRoutineDay === toIsoDate(now);
}
