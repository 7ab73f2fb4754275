import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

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

async function executeStatement(
  database: SQLiteDatabase,
  source: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const statement = await database.prepareAsync(source);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
    return await result.getAllAsync();
  } finally {
    // After a failed statement, finalizing throws too and would replace the SQL error.
    await statement.finalizeAsync().catch(() => undefined);
  }
}

export const nativeSqlite: Sqlite = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName);
    return {
      execute: (statement, parameters) => executeStatement(database, statement, parameters),
      close: () => database.closeAsync(),
    };
  },
  deleteFile: (fileName) => deleteDatabaseAsync(fileName),
};
