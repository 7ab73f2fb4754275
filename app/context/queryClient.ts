import { notifyManager, type Query, QueryClient } from '@tanstack/react-query';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames: string[] };
  }
}

// The default is a timer, which shows a result one frame later.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

/** Queries read SQLite, so they run offline and stay fresh until a commit invalidates them. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/**
 * Refetches the mounted queries that read one of `tableNames`, and drops the unmounted ones, so
 * that a form never opens with outdated values.
 */
export function refreshQueries(queryClient: QueryClient, tableNames: ReadonlySet<string>): void {
  const predicate = (query: Query) =>
    query.meta?.tableNames.some((tableName) => tableNames.has(tableName)) ?? false;
  queryClient.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  void queryClient.invalidateQueries({ predicate });
}
