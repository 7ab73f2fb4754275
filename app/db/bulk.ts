/** Bulk statements that bind one JSON parameter, so their cost and size limit are SQLite's. */

import { getTableColumns, type InferInsertModel, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './database';

/** Inserts `rows` in order; a row replaces the stored row with the same primary key. */
export async function replaceRows<Table extends SQLiteTable>(
  db: Executor,
  table: Table,
  rows: InferInsertModel<Table>[],
): Promise<void> {
  if (rows.length === 0) return;
  const names = Object.keys(getTableColumns(table));
  const columns = sql.raw(names.map((name) => `"${name}"`).join(', '));
  const values = sql.raw(names.map((name) => `value ->> '${name}'`).join(', '));
  await db.run(
    sql`insert or replace into ${table} (${columns})
      select ${values} from json_each(${JSON.stringify(rows)})`,
  );
}

export function isInList(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
