import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import type { RoutineStep } from '@/app/domain/records';

import { getStepAppearance } from './stepAppearance';
import { describeTimer } from './summarizeSteps';

export function StepSummary({ step }: { step: RoutineStep }) {
  const { t } = useTranslation();
  const { title, icon, color } = getStepAppearance(step, t);
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} color={color} />
      <View className="flex-1">
        <Text testID="step-title" variant="label">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {describeTimer(step.timerMinutes, t)}
        </Text>
      </View>
    </View>
  );
}
