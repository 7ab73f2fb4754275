import { sql } from 'drizzle-orm';

import type { Executor } from './database';
import migrationBundle from './migrations/migrations';

/** Applies the pending migrations. SQLite's `user_version` counts the applied ones. */
export async function applyMigrations(db: Executor): Promise<void> {
  const migrations: string[] = Object.values(migrationBundle.migrations);
  const [appliedCount] = await db.get<[number]>(sql`pragma user_version`);
  if (appliedCount >= migrations.length) return;

  for (const migration of migrations.slice(appliedCount)) {
    for (const statement of migration.split('--> statement-breakpoint')) {
      await db.run(sql.raw(statement));
    }
  }
  await db.run(sql.raw(`pragma user_version = ${migrations.length}`));
}
