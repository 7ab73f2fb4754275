import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, Sqlite, SqlValue } from '@/app/services/sqlite';

import { applyMigrations } from './migrate';

/** What a repository function runs its queries on. */
export type Executor = BaseSQLiteDatabase<'async', unknown>;

type CommitListener = (tableNames: ReadonlySet<string>) => void;

/** Matches the table that a statement from Drizzle or `replaceRows` writes to. */
const WRITTEN_TABLE_PATTERN = /^(?:insert(?: or replace)? into|update|delete from) "(\w+)"/;

/**
 * One account's SQLite database. Access is serialised, because statements on one connection would
 * otherwise interleave with an open transaction.
 */
export class Database {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<CommitListener>();
  private readonly executor: Executor;
  private writtenTableNames = new Set<string>();

  private constructor(private readonly connection: SqlConnection) {
    this.executor = drizzle(async (statement, parameters: SqlValue[], method) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
      if (tableName) this.writtenTableNames.add(tableName);
      const rows = await connection.execute(statement, parameters);
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    });
  }

  static async open(sqlite: Sqlite, fileName: string): Promise<Database> {
    const database = new Database(await sqlite.openConnection(fileName));
    await database.write(applyMigrations);
    return database;
  }

  read<T>(runQueries: (db: Executor) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(() => runQueries(this.executor));
  }

  /** Runs `runQueries` in one transaction, and notifies the listeners after the commit. */
  write<T>(runQueries: (db: Executor) => Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      this.writtenTableNames = new Set();
      const result = await this.executor.transaction(runQueries);
      this.listeners.forEach((listener) => listener(this.writtenTableNames));
      return result;
    });
  }

  /** Returns the function that removes `listener`. */
  addCommitListener(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
