import { useTranslation } from 'react-i18next';

import {
  countDaysLeft,
  type Enrollment,
  REQUIRED_QUIZ_COUNT,
  REQUIRED_ROUTINE_COUNT,
} from '@/app/domain/course';

import { useNow } from './useNow';

/** The counters stop at their requirement, although the server keeps counting. */
export function useCourseLabels(course: Enrollment) {
  const { t } = useTranslation();
  const now = useNow();
  const quizzes = t('course.quizzes', {
    done: Math.min(course.quizzesPassed, REQUIRED_QUIZ_COUNT),
    total: REQUIRED_QUIZ_COUNT,
  });
  const routines = t('course.routines', {
    done: Math.min(course.routinesCompleted, REQUIRED_ROUTINE_COUNT),
    total: REQUIRED_ROUTINE_COUNT,
  });
  const status =
    course.status === 'active'
      ? t('course.daysLeft', { count: countDaysLeft(course, now) })
      : t(`course.status.${course.status}`);
  return { quizzes, routines, status, summary: `${quizzes}, ${routines}, ${status}` };
}
