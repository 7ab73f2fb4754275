import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';

import { getStepAppearance } from './stepAppearance';

interface StepRowProps {
  step: RoutineStep;
  onPress: () => void;
}

export function StepRow({ step, onPress }: StepRowProps) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { title, icon, color } = getStepAppearance(step, t);
  const timerText = step.timerMinutes
    ? t('common.minutes', { minutes: step.timerMinutes })
    : t('routines.noTimer');

  return (
    <View
      className={`mb-2 flex-row rounded-card border-2 bg-surface ${isDragged ? 'border-primary' : 'border-transparent'}`}
    >
      <Pressable
        role="button"
        aria-label={`${title}, ${timerText}`}
        onPress={onPress}
        onLongPress={startDrag}
        className="flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-70"
      >
        <IconDisc icon={icon} color={color} />
        <View className="flex-1">
          <Text testID="step-title" variant="label">
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {timerText}
          </Text>
        </View>
      </Pressable>
      <Pressable
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        onPressIn={startDrag}
        className="w-14 items-center justify-center"
      >
        <Icon name="drag-horizontal-variant" color={colors.textSecondary} />
      </Pressable>
    </View>
  );
}
