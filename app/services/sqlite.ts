import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openConnection(fileName: string): Promise<SqlConnection>;
  /** The file must have no open connection. */
  deleteFile(fileName: string): Promise<void>;
}

/** Each expo-sqlite call is a round trip to another thread, so statements are prepared once. */
function createConnection(database: SQLiteDatabase): SqlConnection {
  const statementsBySource = new Map<string, SQLiteStatement>();
  return {
    async execute(source, parameters) {
      const statement = statementsBySource.get(source) ?? (await database.prepareAsync(source));
      statementsBySource.set(source, statement);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } catch (error) {
        statementsBySource.delete(source);
        // After a failed statement, finalizing throws too and would replace the SQL error.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    async close() {
      for (const statement of statementsBySource.values()) await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}

export const nativeSqlite: Sqlite = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    // A commit then needs one flush to storage instead of several.
    await database.execAsync('pragma journal_mode = wal');
    return createConnection(database);
  },
  deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};
