import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '@/app/context/AccountContext';
import { getAccountState } from '@/app/db/accountStateRepository';
import { findQueuedCourseWork } from '@/app/db/courseRepository';
import { accountState } from '@/app/db/schema/account';
import { syncOps } from '@/app/db/schema/sync';
import { type Course, getCourseStatus } from '@/app/domain/course';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useNow } from './useNow';

/**
 * Returns the latest enrollment with its status as of now, null if the account has none, or
 * undefined during the first read. The result keeps its identity until one of its values changes.
 */
export function useCourse(): Course | null | undefined {
  const course = useDatabaseQuery({
    key: ['course'],
    tables: [accountState],
    read: (db) => getAccountState(db, 'course'),
  });
  const now = useNow();
  const status = course && getCourseStatus(course, now);
  return useMemo(() => (course && status ? { ...course, status } : course), [course, status]);
}

export function useQueuedCourseWork() {
  return useDatabaseQuery({
    key: ['queuedCourseWork'],
    tables: [syncOps],
    read: findQueuedCourseWork,
  });
}

/**
 * Makes the server recount on mount, because an idle sync does not. The result arrives through
 * sync, so that it cannot overwrite a newer one. A failure leaves the stored course on screen.
 */
export function useCourseRecount(): void {
  const { api, syncScheduler } = useAccount();
  useQuery({
    queryKey: ['courseRecount'],
    gcTime: 0,
    queryFn: () => api.get('/course').finally(syncScheduler.requestSync),
  });
}
