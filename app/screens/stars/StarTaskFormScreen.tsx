import { StarTaskForm } from '@/app/components/stars/StarTaskForm';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useStarPlan } from '@/app/hooks/useStarPlan';

export function StarTaskFormScreen({ route }: ScreenProps<'StarTaskForm'>) {
  const { child } = useSelectedChild();
  const plan = useStarPlan(child.id, { bypassesCache: true });
  if (!plan) return <Screen />;
  const task = plan.tasks.find(({ id }) => id === route.params.taskId);
  return <StarTaskForm childId={child.id} task={task} />;
}
