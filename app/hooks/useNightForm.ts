import { useState } from 'react';

import { useAccount } from '@/app/context/AccountContext';
import { findSleepEntry, saveSleepEntry, type SleepEntrySave } from '@/app/db/sleepEntryRepository';
import { readNewNightValues } from '@/app/db/sleepHistoryRepository';
import { type NightFormValues, toNightFormValues } from '@/app/domain/nightForm';
import { getLastNight } from '@/app/domain/nights';
import type { Child, IsoDate, SleepEntry } from '@/app/domain/records';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export interface InitialNightForm {
  /** Null for a new entry. */
  editedEntry: SleepEntry | null;
  values: NightFormValues;
}

/** Loads the entry of `night` for editing, or else prefills a new one, by default for last night. */
export function useInitialNightForm(child: Child, night?: IsoDate): InitialNightForm | undefined {
  // The prefill depends on the time, so each opening of the form has its own cache key.
  const [openedAt] = useState(() => new Date());
  return useDatabaseQuery({
    key: ['initialNightForm', child.id, night, openedAt],
    // A form keeps the values that it was opened with.
    tables: [],
    read: async (db) => {
      const editedEntry = night ? await findSleepEntry(db, child.id, night) : null;
      const values = editedEntry
        ? toNightFormValues(editedEntry)
        : await readNewNightValues(db, child, night ?? getLastNight(openedAt), openedAt);
      return { editedEntry, values };
    },
  });
}

/** Returns a function that reads the prefill of another night. */
export function useNewNightReader(child: Child): (night: IsoDate) => Promise<NightFormValues> {
  const { database } = useAccount();
  return (night) => database.read((db) => readNewNightValues(db, child, night, new Date()));
}

export function useSaveSleepEntry() {
  return useDatabaseMutation((db, save: SleepEntrySave) => saveSleepEntry(db, save, new Date()));
}
