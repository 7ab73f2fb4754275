import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RoutineStep } from '@/app/domain/records';

// There are no foreign keys, because sync can deliver a record before its parent.
const syncedColumns = { id: text().primaryKey(), updatedAt: text().notNull() };
const childRecordColumns = { ...syncedColumns, childId: text().notNull() };

export const children = sqliteTable('children', {
  ...syncedColumns,
  name: text().notNull(),
  birthDate: text().notNull(),
  targetBedtime: text().notNull(),
  planGoalBedtime: text(),
  planStepStartedOn: text(),
  createdAt: text().notNull(),
});

export const routines = sqliteTable('routines', {
  ...childRecordColumns,
  name: text().notNull(),
  isArchived: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  steps: text({ mode: 'json' }).$type<RoutineStep[]>().notNull(),
});

export const routineRuns = sqliteTable(
  'routineRuns',
  {
    ...childRecordColumns,
    routineId: text().notNull(),
    startedAt: text().notNull(),
    endedAt: text().notNull(),
    status: text({ enum: ['completed', 'aborted'] }).notNull(),
    stepsDone: integer().notNull(),
    countsForCourse: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [index('routineRunsByChild').on(table.childId, table.startedAt)],
);

export const sleepEntries = sqliteTable(
  'sleepEntries',
  {
    ...childRecordColumns,
    night: text().notNull(),
    bedtime: text(),
    bedtimeUtcOffset: integer(),
    onsetAt: text().notNull(),
    onsetUtcOffset: integer().notNull(),
    wakeAt: text().notNull(),
    wakeUtcOffset: integer().notNull(),
    wakings: integer().notNull(),
    quality: integer(),
    note: text().notNull(),
  },
  (table) => [index('sleepEntriesByChild').on(table.childId, table.night)],
);

export const starTasks = sqliteTable('starTasks', {
  ...childRecordColumns,
  title: text().notNull(),
  icon: text().notNull(),
  stars: integer().notNull(),
});

export const rewards = sqliteTable('rewards', {
  ...childRecordColumns,
  title: text().notNull(),
  icon: text().notNull(),
  cost: integer().notNull(),
});

export const starEvents = sqliteTable(
  'starEvents',
  {
    ...childRecordColumns,
    delta: integer().notNull(),
    reason: text().notNull(),
    taskId: text(),
    rewardId: text(),
    reversedEventId: text(),
    at: text().notNull(),
  },
  // With `delta`, the index covers the balance query.
  (table) => [index('starEventsByChild').on(table.childId, table.at, table.delta)],
);
