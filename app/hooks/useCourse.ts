import { useMemo } from 'react';

import { getAccountState } from '@/app/db/accountStateRepository';
import { accountState } from '@/app/db/schema/account';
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
