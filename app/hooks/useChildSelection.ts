import { useMemo } from 'react';

import type { ChildSelection } from '@/app/context/SelectedChildContext';
import { type Setting, useSetting } from '@/app/context/SettingsContext';
import { listChildren } from '@/app/db/childRepository';
import { children } from '@/app/db/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

const SELECTED_CHILD_ID: Setting<string | null> = { key: 'selectedChildId', defaultValue: null };

/** Returns null when the account has no child, and undefined during the first read. */
export function useChildSelection(): ChildSelection | null | undefined {
  const [selectedChildId, selectChild] = useSetting(SELECTED_CHILD_ID);
  const allChildren = useDatabaseQuery({
    key: ['children'],
    tables: [children],
    read: listChildren,
  });

  return useMemo(() => {
    if (!allChildren) return undefined;
    const child = allChildren.find(({ id }) => id === selectedChildId) ?? allChildren[0];
    return child ? { child, allChildren, selectChild } : null;
  }, [allChildren, selectedChildId, selectChild]);
}
