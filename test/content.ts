/** Builders of the API's articles and quizzes. */

import { type ContentDownload, storeContent } from '@/app/db/contentRepository';
import type { Executor } from '@/app/db/database';

type ArticleRow = ContentDownload['articles'][number];
type QuizRow = ContentDownload['quizzes'][number];

export function buildArticle(overrides: Partial<ArticleRow> = {}): ArticleRow {
  return {
    id: 'calm-evening',
    language: 'en',
    category: 'bedtime-routines',
    position: 1,
    title: 'A calm evening',
    summary: 'Less is more.',
    minutes: 2,
    bodyMd: 'Dim the lights.',
    version: 1,
    ...overrides,
  };
}

/** Each question has the options "Story", which is correct, and "Race". */
export function buildQuiz(overrides: Partial<QuizRow> = {}, questionCount = 5): QuizRow {
  return {
    id: 'routines',
    language: 'en',
    category: 'bedtime-routines',
    title: 'Routines',
    version: 1,
    questions: Array.from({ length: questionCount }, () => ({
      text: 'What comes last?',
      options: ['Story', 'Race'],
      correctIndex: 0,
      explanation: 'A story is calm.',
    })),
    ...overrides,
  };
}

export function seedContent(db: Executor, overrides: Partial<ContentDownload> = {}): Promise<void> {
  const download = {
    articles: [buildArticle()],
    quizzes: [buildQuiz()],
    withdrawnIds: [],
    version: 1,
  };
  return storeContent(db, { ...download, ...overrides }, new Date());
}
