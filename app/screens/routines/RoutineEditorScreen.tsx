import { useState } from 'react';

import { ReadOnlyRoutine } from '@/app/components/routines/ReadOnlyRoutine';
import { RoutineForm } from '@/app/components/routines/RoutineForm';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { canEditRoutine } from '@/app/domain/routines';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useRoutines } from '@/app/hooks/useRoutines';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  const { routineId } = route.params;
  const { child } = useSelectedChild();
  const { isPro } = useEntitlement();
  // Pro that expires while the editor is open must not discard the changes.
  const [wasProAtMount] = useState(isPro);
  const routines = useRoutines(child.id, { bypassesCache: true });
  if (!routines) return <Screen />;

  const routine = routines.find(({ id }) => id === routineId);
  if (routine && !canEditRoutine(routine, routines, isPro || wasProAtMount)) {
    return <ReadOnlyRoutine routine={routine} />;
  }
  return (
    <RoutineForm childId={child.id} routine={routine} isDeleted={Boolean(routineId) && !routine} />
  );
}
