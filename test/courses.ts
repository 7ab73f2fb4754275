import type { Course } from '@/app/domain/course';

/** An active course with 41 days left at the time that `test/setup.ts` sets. */
export function buildCourse(overrides: Partial<Course> = {}): Course {
  return {
    id: 'c0000000-0000-4000-8000-000000000000',
    purchasedAt: '2026-11-22T12:00:00.000Z',
    deadline: '2027-02-20T12:00:00.000Z',
    status: 'active',
    quizzesPassed: 3,
    passedQuizIds: [],
    routinesCompleted: 6,
    lastRoutineDay: null,
    certificateRequestedAt: null,
    certificateName: null,
    certificateEmail: null,
    certificateDeliveryStatus: null,
    certificateResendsLeft: 3,
    earlierCompletion: null,
    ...overrides,
  };
}
