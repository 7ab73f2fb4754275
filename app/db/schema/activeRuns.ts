import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ActiveRun } from '@/app/domain/runs';

export const activeRuns = sqliteTable('activeRuns', {
  childId: text().primaryKey(),
  run: text({ mode: 'json' }).$type<ActiveRun>().notNull(),
});
