import { buildCourse } from '@/test/courses';

import {
  countDaysLeft,
  countRemainingWork,
  getCompletedEnrollment,
  getCourseStatus,
  isCourseShownOnHome,
} from '../course';

const DEADLINE = '2027-02-20T12:00:00.000Z';

test('an active course expires at its deadline without a sync', () => {
  expect(getCourseStatus(buildCourse(), new Date(DEADLINE))).toBe('expired');
});

test('a completed course stays completed after its deadline', () => {
  const course = buildCourse({ status: 'completed' });

  expect(getCourseStatus(course, new Date('2028-01-01'))).toBe('completed');
});

test.each([
  ['2026-11-22T11:59:00.000Z', 90],
  ['2027-01-10T17:00:00.000Z', 41],
  ['2027-02-20T11:59:00.000Z', 1],
  ['2027-03-01T00:00:00.000Z', 0],
])('at %s, %i days are left', (now, expectedCount) => {
  expect(countDaysLeft(buildCourse(), new Date(now))).toBe(expectedCount);
});

test('surplus routines leave no negative remainder', () => {
  const course = buildCourse({ routinesCompleted: 14 });

  expect(countRemainingWork(course)).toEqual({ quizCount: 4, routineCount: 0 });
});

test.each([
  ['2027-03-06T11:59:00.000Z', true],
  ['2027-03-06T12:00:00.000Z', false],
])('at %s, Home shows an expired course: %s', (now, isShown) => {
  expect(isCourseShownOnHome(buildCourse({ status: 'expired' }), new Date(now))).toBe(isShown);
});

test('Home shows a completed course until its certificate is requested', () => {
  const now = new Date('2028-01-01');
  const completed = buildCourse({ status: 'completed' });
  const requested = { ...completed, certificateRequestedAt: DEADLINE };

  expect([completed, requested].map((course) => isCourseShownOnHome(course, now))).toEqual([
    true,
    false,
  ]);
});

test('the certificate of an earlier course stays available during a new one', () => {
  const earlierCompletion = buildCourse({ id: 'earlier', status: 'completed' });

  expect(getCompletedEnrollment(buildCourse({ earlierCompletion }))).toBe(earlierCompletion);
});
