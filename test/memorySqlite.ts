import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import { Database } from '@/app/db/database';
import type { Sqlite } from '@/app/services/sqlite';

let sqlJs: ReturnType<typeof initSqlJs> | undefined;

/** Real SQLite in memory. A file keeps its content between connections. */
export function createMemorySqlite(files = new Map<string, SqlJsDatabase>()): Sqlite {
  return {
    async openConnection(fileName) {
      sqlJs ??= initSqlJs();
      const file = files.get(fileName) ?? new (await sqlJs).Database();
      files.set(fileName, file);
      return {
        execute: async (statement, parameters) => file.exec(statement, parameters)[0]?.values ?? [],
        close: async () => undefined,
      };
    },
    async deleteFile(fileName) {
      files.delete(fileName);
    },
  };
}

export function openTestDatabase(): Promise<Database> {
  return Database.open(createMemorySqlite(), 'test.db');
}
