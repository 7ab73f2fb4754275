import { RoutineForm } from '@/app/components/routines/RoutineForm';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useRoutines } from '@/app/hooks/useRoutines';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  const { child } = useSelectedChild();
  const routines = useRoutines(child.id);
  if (!routines) return <Screen />;
  const routine = routines.find(({ id }) => id === route.params.routineId);
  return <RoutineForm childId={child.id} routine={routine} />;
}
