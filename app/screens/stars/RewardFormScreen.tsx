import { RewardForm } from '@/app/components/stars/RewardForm';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useStarPlan } from '@/app/hooks/useStarPlan';

export function RewardFormScreen({ route }: ScreenProps<'RewardForm'>) {
  const { child } = useSelectedChild();
  const plan = useStarPlan(child.id, { bypassesCache: true });
  if (!plan) return <Screen />;
  const reward = plan.rewards.find(({ id }) => id === route.params.rewardId);
  return <RewardForm childId={child.id} reward={reward} />;
}
