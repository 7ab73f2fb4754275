import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { useId } from 'react';

import { useAccount } from '@/app/context/AccountContext';
import type { Executor } from '@/app/db/database';

export interface ReadOptions {
  /** For a form's initial values: a cached result can predate a save that has just finished. */
  bypassesCache?: boolean;
}

interface DatabaseQuery<T> extends ReadOptions {
  /** A unique name, followed by every value that `read` depends on. */
  key: readonly unknown[];
  /** A commit to one of these tables runs `read` again. */
  tables: Table[];
  /** Resolves to null, never undefined, when there is no result. */
  read: (db: Executor) => Promise<T>;
  /** Keeps the previous result on screen while a changed `key` loads. */
  keepsPreviousResult?: boolean;
}

/** Returns the live result of a read, or undefined during the first one. */
export function useDatabaseQuery<T>(query: DatabaseQuery<T>): T | undefined {
  const { database } = useAccount();
  const instanceId = useId();
  return useQuery<T>({
    queryKey: query.bypassesCache ? [...query.key, instanceId] : query.key,
    queryFn: () => database.read(query.read),
    meta: { tableNames: query.tables.map((table) => getTableName(table)) },
    placeholderData: query.keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  }).data;
}
