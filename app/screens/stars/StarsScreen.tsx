import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ChildHeader } from '@/app/components/children/ChildHeader';
import { StarPlanOverview } from '@/app/components/stars/StarPlanOverview';
import { StarPlanSetup } from '@/app/components/stars/StarPlanSetup';
import { StarPlanTeaser } from '@/app/components/stars/StarPlanTeaser';
import { RejectionNotice } from '@/app/components/sync/RejectionNotice';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useStarBalance, useStarPlan } from '@/app/hooks/useStarPlan';

export function StarsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useSelectedChild();
  const { isPro } = useEntitlement();
  const plan = useStarPlan(child.id);
  const balance = useStarBalance(child.id);
  if (!plan || balance === undefined) return <Screen header={<ChildHeader />} />;

  const isEmpty = plan.tasks.length === 0 && plan.rewards.length === 0 && balance === 0;
  if (isEmpty && isPro) return <StarPlanSetup key={child.id} child={child} />;
  if (isEmpty) {
    return (
      <Screen header={<ChildHeader />}>
        <StarPlanTeaser />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <ChildHeader>
          <IconButton
            icon="history"
            label={t('stars.history.title')}
            onPress={() => navigation.navigate('StarHistory')}
          />
        </ChildHeader>
      }
    >
      <RejectionNotice />
      <StarPlanOverview key={child.id} name={child.name} plan={plan} balance={balance} />
    </Screen>
  );
}
