import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, AccessibilityInfo, Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '@/app/components/ui/Icon';
import { colors } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';

import { getStepAppearance } from './stepAppearance';
import { StepSummary } from './StepSummary';
import { describeTimer } from './summarizeSteps';

interface StepRowProps {
  step: RoutineStep;
  index: number;
  stepCount: number;
  onPress: () => void;
  onMove: (toIndex: number) => void;
}

export function StepRow({ step, index, stepCount, onPress, onMove }: StepRowProps) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const { title } = getStepAppearance(step, t);
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('routines.moveUp') }] : []),
    ...(index < stepCount - 1 ? [{ name: 'moveDown', label: t('routines.moveDown') }] : []),
  ];

  const handleMoveAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    const toIndex = nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1;
    onMove(toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('routines.stepPosition', { position: toIndex + 1, total: stepCount }),
    );
  };

  return (
    <View
      className={`mb-2 flex-row rounded-card border-2 bg-surface ${isDragged ? 'border-primary' : 'border-transparent'}`}
    >
      <Pressable
        role="button"
        aria-label={`${title}, ${describeTimer(step.timerMinutes, t)}`}
        accessibilityActions={moveActions}
        onAccessibilityAction={handleMoveAction}
        onPress={onPress}
        onLongPress={startDrag}
        className="flex-1 py-2 pl-3 active:opacity-70"
      >
        <StepSummary step={step} />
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
