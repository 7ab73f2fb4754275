import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TopicId } from '@/app/constants/topics';
import type { Question } from '@/app/domain/quizzes';

const createItemColumns = () => ({
  id: text().notNull(),
  language: text().notNull(),
  category: text().$type<TopicId>().notNull(),
  title: text().notNull(),
  version: integer().notNull(),
});

export const articles = sqliteTable(
  'articles',
  {
    ...createItemColumns(),
    position: integer().notNull(),
    summary: text().notNull(),
    minutes: integer().notNull(),
    bodyMd: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.language] })],
);

export const quizzes = sqliteTable(
  'quizzes',
  { ...createItemColumns(), questions: text({ mode: 'json' }).$type<Question[]>().notNull() },
  (table) => [primaryKey({ columns: [table.id, table.language] })],
);

/** One row. */
export const contentState = sqliteTable('contentState', {
  id: integer().primaryKey(),
  /** The cursor of `GET /articles`; null before the first download. */
  version: integer(),
  /** The time of the latest download, successful or not. */
  checkedAt: text(),
  hasFailed: integer({ mode: 'boolean' }).notNull(),
});

export const readMarks = sqliteTable('readMarks', { articleId: text().primaryKey() });

/** This device's attempts. The answers are in the op queue until the server has them. */
export const quizAttempts = sqliteTable('quizAttempts', {
  id: text().primaryKey(),
  quizId: text().notNull(),
  scorePct: integer().notNull(),
  passed: integer({ mode: 'boolean' }).notNull(),
  at: text().notNull(),
});
