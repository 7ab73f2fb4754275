import { z } from 'zod/v3';

import { emailSchema } from './credentials';
import type { Instant, IsoDate } from './records';
import { createTextSchema } from './text';
import { toIsoDate } from './time';

export const COURSE_DAY_COUNT = 90;
export const REQUIRED_QUIZ_COUNT = 7;
export const REQUIRED_ROUTINE_COUNT = 10;

const MS_PER_DAY = 24 * 60 * 60 * 1000;
const GRACE_PERIOD_MS = 14 * MS_PER_DAY;

export const certificateRecipientSchema = z.object({
  name: createTextSchema(100),
  email: emailSchema,
});

export type CertificateRecipient = z.infer<typeof certificateRecipientSchema>;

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

/** Work done offline before the deadline counts if it reaches the server by this time. */
export function getGracePeriodEnd(course: Enrollment): Date {
  return new Date(Date.parse(course.deadline) + GRACE_PERIOD_MS);
}

/** Home shows a course until its grace period ends, and an unrequested certificate indefinitely. */
export function isCourseShownOnHome(course: Enrollment, now: Date): boolean {
  if (course.status === 'completed') return course.certificateRequestedAt === null;
  return now < getGracePeriodEnd(course);
}

/** Returns the enrollment that the certificate calls refer to, or null if none is completed. */
export function getCompletedEnrollment(course: Course): Enrollment | null {
  return course.status === 'completed' ? course : course.earlierCompletion;
}
