import { useTranslation } from 'react-i18next';

import { listQuizzes } from '@/app/db/contentRepository';
import { listLocalPasses, saveQuizAttempt } from '@/app/db/quizAttemptRepository';
import { quizAttempts, quizzes } from '@/app/db/schema/content';
import { syncOps } from '@/app/db/schema/sync';
import { getQuizStatus, gradeAnswers, type Quiz, type QuizStatus } from '@/app/domain/quizzes';

import { useCourse } from './useCourse';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export type QuizWithStatus = Quiz & { status: QuizStatus };

export function useQuizzes(): QuizWithStatus[] | undefined {
  const { language } = useTranslation().i18n;
  const course = useCourse();
  const cachedQuizzes = useDatabaseQuery({
    key: ['quizzes', language],
    tables: [quizzes],
    read: (db) => listQuizzes(db, language),
  });
  const localPasses = useDatabaseQuery({
    key: ['localPasses'],
    tables: [quizAttempts, syncOps],
    read: listLocalPasses,
  });
  if (!cachedQuizzes || !localPasses || course === undefined) return undefined;
  return cachedQuizzes.map((quiz) => ({
    ...quiz,
    status: getQuizStatus(quiz.id, localPasses, course),
  }));
}

/** The mutation takes the answers, and its result is their grade. */
export function useSaveQuizAttempt(quiz: Quiz, attemptId: string) {
  return useDatabaseMutation(async (db, answers: number[]) => {
    const grade = gradeAnswers(quiz.questions, answers);
    const at = new Date().toISOString();
    const attempt = { id: attemptId, quizId: quiz.id, quizVersion: quiz.version, answers, at };
    await saveQuizAttempt(db, attempt, grade);
    return grade;
  });
}
