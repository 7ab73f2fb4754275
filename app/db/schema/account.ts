import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The last known values of state that only the server writes. */
export const accountState = sqliteTable('accountState', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
