import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityName } from '@/app/domain/records';

export const syncOps = sqliteTable(
  'syncOps',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    /** `recordId` is the attempt's id for a `quizAttempt`, which has its own endpoint. */
    entity: text().$type<EntityName | 'quizAttempt'>().notNull(),
    recordId: text().notNull(),
    op: text({ enum: ['upsert', 'delete'] }).notNull(),
    payload: text({ mode: 'json' }).$type<object>().notNull(),
    queuedAt: text().notNull(),
  },
  (table) => [index('syncOpsByRecord').on(table.recordId)],
);

export const tombstones = sqliteTable(
  'tombstones',
  {
    entity: text().$type<EntityName>().notNull(),
    recordId: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entity, table.recordId] })],
);

/** One row. */
export const syncState = sqliteTable('syncState', {
  id: integer().primaryKey(),
  epoch: text(),
  cursor: integer().notNull(),
  hasCompletedFirstPull: integer({ mode: 'boolean' }).notNull(),
});

/** Changes that the server refused, kept until the parent dismisses their notice. */
export const rejections = sqliteTable('rejections', {
  opId: text().primaryKey(),
  entity: text().$type<EntityName | 'quizAttempt'>().notNull(),
  code: text().notNull(),
  message: text().notNull(),
});
