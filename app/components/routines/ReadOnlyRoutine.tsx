import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import type { Routine } from '@/app/domain/records';

import { StepSummary } from './StepSummary';
import { summarizeSteps } from './summarizeSteps';

export function ReadOnlyRoutine({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={routine.name} />}>
      <Banner
        icon="lock"
        title={t('routines.readOnly.label')}
        message={t('routines.readOnly.message')}
        action={{ label: t('common.seePro'), onPress: () => navigation.navigate('Store') }}
      />
      <Card>
        <Text variant="overline" tone="secondary">
          {summarizeSteps(routine.steps, t)}
        </Text>
        {routine.steps.map((step) => (
          <StepSummary key={step.id} step={step} />
        ))}
      </Card>
    </Screen>
  );
}
