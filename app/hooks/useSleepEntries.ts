import { useInfiniteQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { useAccount } from '@/app/context/AccountContext';
import { routineRuns, routines, sleepEntries } from '@/app/db/schema/records';
import { listLatestSleepEntries, listSleepEntriesInRange } from '@/app/db/sleepEntryRepository';
import { findLoggedNight, readSleepHistory } from '@/app/db/sleepHistoryRepository';
import { getLastNight } from '@/app/domain/nights';
import type { IsoDate, SleepEntry } from '@/app/domain/records';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';

const DIARY_PAGE_SIZE = 40;

function flattenPages({ pages }: { pages: SleepEntry[][] }): SleepEntry[] {
  return pages.flat();
}

/** Returns the loaded pages of the diary, newest first. `entries` is undefined at first. */
export function useSleepDiary(childId: string) {
  const { database } = useAccount();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['sleepDiary', childId],
    queryFn: ({ pageParam }) =>
      database.read((db) => listLatestSleepEntries(db, childId, DIARY_PAGE_SIZE, pageParam)),
    initialPageParam: undefined as IsoDate | undefined,
    getNextPageParam: (page) => page[DIARY_PAGE_SIZE - 1]?.night,
    select: flattenPages,
    meta: { tableNames: [getTableName(sleepEntries)] },
    throwOnError: true,
  });
  return {
    entries: data,
    loadNextPage: () => {
      // A page request would cancel a running refetch, and leave the loaded pages outdated.
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
  };
}

export function useSleepEntriesInRange(childId: string, firstNight: IsoDate, lastNight: IsoDate) {
  return useDatabaseQuery({
    key: ['sleepEntriesInRange', childId, firstNight, lastNight],
    tables: [sleepEntries],
    read: (db) => listSleepEntriesInRange(db, childId, firstNight, lastNight),
  });
}

export function useLoggedNight(childId: string, night: IsoDate) {
  return useDatabaseQuery({
    key: ['loggedNight', childId, night],
    tables: [sleepEntries, routineRuns, routines],
    read: (db) => findLoggedNight(db, childId, night),
  });
}

export function useSleepHistory(childId: string) {
  const lastNight = getLastNight(useNow());
  return useDatabaseQuery({
    key: ['sleepHistory', childId, lastNight],
    tables: [sleepEntries, routineRuns, routines],
    read: (db) => readSleepHistory(db, childId, lastNight),
  });
}
