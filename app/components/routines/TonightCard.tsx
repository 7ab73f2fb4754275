import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { IconButton } from '@/app/components/ui/IconButton';
import { Text } from '@/app/components/ui/Text';
import type { Routine } from '@/app/domain/records';
import { createRun } from '@/app/domain/runs';
import { useActiveRun, useSaveActiveRun } from '@/app/hooks/useActiveRun';

import { StepIconStrip } from './StepIconStrip';
import { summarizeSteps } from './summarizeSteps';

export function TonightCard({ childId, routine }: { childId: string; routine: Routine | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeRun = useActiveRun(childId);
  const saveActiveRun = useSaveActiveRun();

  if (!routine) {
    return (
      <EmptyState title={t('routines.empty.title')} message={t('routines.empty.message')}>
        <Button
          label={t('routines.empty.create')}
          onPress={() => navigation.navigate('RoutineEditor', {})}
        />
      </EmptyState>
    );
  }

  const openRun = () => navigation.navigate('Run');
  const startRun = () =>
    saveActiveRun.mutate(createRun(randomUUID(), routine, new Date()), { onSuccess: openRun });

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="overline" tone="secondary">
            {t('routines.tonight')}
          </Text>
          <Text variant="heading">{routine.name}</Text>
          <Text variant="caption" tone="secondary">
            {summarizeSteps(routine.steps, t)}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          label={t('routines.editTitle')}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
        />
      </View>
      <StepIconStrip steps={routine.steps} />
      <Button
        icon="play"
        label={t(activeRun ? 'routines.resume' : 'routines.start')}
        onPress={activeRun ? openRun : startRun}
      />
    </Card>
  );
}
