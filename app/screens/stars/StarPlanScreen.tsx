import { useTranslation } from 'react-i18next';

import { PlanSection } from '@/app/components/stars/PlanSection';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useStarPlan } from '@/app/hooks/useStarPlan';

export function StarPlanScreen({ navigation }: ScreenProps<'StarPlan'>) {
  const { t } = useTranslation();
  const { child } = useSelectedChild();
  const plan = useStarPlan(child.id);
  return (
    <Screen header={<Header title={t('stars.plan.title')} />}>
      {plan && (
        <>
          <PlanSection
            kind="task"
            items={plan.tasks.map((task) => ({ ...task, starCount: task.stars }))}
            onOpenForm={(taskId) => navigation.navigate('StarTaskForm', { taskId })}
          />
          <PlanSection
            kind="reward"
            items={plan.rewards.map((reward) => ({ ...reward, starCount: reward.cost }))}
            onOpenForm={(rewardId) => navigation.navigate('RewardForm', { rewardId })}
          />
        </>
      )}
    </Screen>
  );
}
