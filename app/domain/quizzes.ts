import type { TopicId } from '@/app/constants/topics';

import type { Enrollment } from './course';
import type { Instant } from './records';

const PASS_SCORE_PCT = 60;

export interface Question {
  text: string;
  options: string[];
  correctIndex: number;
  explanation: string;
}

/** One version of a quiz, in one language. */
export interface Quiz {
  id: string;
  category: TopicId;
  title: string;
  version: number;
  questions: Question[];
}

export interface QuizAttempt {
  id: string;
  quizId: string;
  quizVersion: number;
  /** One option index per question. */
  answers: number[];
  at: Instant;
}

export interface Grade {
  correctCount: number;
  scorePct: number;
  passed: boolean;
}

/** A passed attempt that was made on this device. */
export interface LocalPass {
  quizId: string;
  at: Instant;
  isQueued: boolean;
}

/** `pending` is a pass that the server has yet to credit to the course. */
export type QuizStatus = 'open' | 'pending' | 'passed';

export function getRequiredCorrectCount(questionCount: number): number {
  return Math.ceil((questionCount * PASS_SCORE_PCT) / 100);
}

/** The server grades the same answers again, and only its grade counts for the course. */
export function gradeAnswers(questions: Question[], answers: number[]): Grade {
  const correctCount = questions.filter(
    ({ correctIndex }, index) => answers[index] === correctIndex,
  ).length;
  return {
    correctCount,
    scorePct: Math.floor((100 * correctCount) / questions.length),
    passed: correctCount >= getRequiredCorrectCount(questions.length),
  };
}

/** During an active course, only passes for that enrollment are shown. */
export function getQuizStatus(
  quizId: string,
  localPasses: LocalPass[],
  course: Pick<Enrollment, 'status' | 'purchasedAt' | 'passedQuizIds'> | null,
): QuizStatus {
  if (course?.passedQuizIds.includes(quizId)) return 'passed';
  const passes = localPasses.filter((pass) => pass.quizId === quizId);
  if (course?.status !== 'active') return passes.length > 0 ? 'passed' : 'open';
  return passes.some((pass) => pass.isQueued && pass.at >= course.purchasedAt) ? 'pending' : 'open';
}
