import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import {
  endActiveRun,
  findActiveRun,
  saveActiveRun,
  startActiveRun,
} from '@/app/db/activeRunRepository';
import { activeRuns } from '@/app/db/schema/activeRuns';
import type { Routine } from '@/app/domain/records';
import { type ActiveRun, createRun } from '@/app/domain/runs';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useEntitlement } from './useEntitlement';

function getActiveRunKey(childId: string) {
  return ['activeRun', childId];
}

export function useActiveRun(childId: string) {
  return useDatabaseQuery({
    key: getActiveRunKey(childId),
    tables: [activeRuns],
    read: (db) => findActiveRun(db, childId),
  });
}

/** Returns the function that starts a routine and opens it: play mode with Pro, else a checklist. */
export function useStartRun(): (routine: Routine) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { isPro } = useEntitlement();
  const startRun = useDatabaseMutation(startActiveRun);

  const openRun = (run: ActiveRun) => {
    // The screen would otherwise open before the query has read the new run.
    queryClient.setQueryData(getActiveRunKey(run.childId), run);
    navigation.navigate('Run');
  };

  return (routine) => {
    const run = createRun(randomUUID(), routine, new Date(), isPro ? 'play' : 'checklist');
    startRun.mutate(run, { onSuccess: openRun });
  };
}

export function useSaveActiveRun() {
  return useDatabaseMutation(saveActiveRun);
}

export function useEndActiveRun() {
  return useDatabaseMutation((db, run: ActiveRun) => endActiveRun(db, run, new Date()));
}
