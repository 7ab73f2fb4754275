import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { getStepAppearance } from '@/app/components/routines/stepAppearance';
import { TimerPill } from '@/app/components/timer/TimerPill';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';
import type { Timer } from '@/app/domain/timer';

const MIN_WIDTH_FOR_ICON = 360;
const MAX_FONT_SCALE_FOR_ROW = 1.3;

interface ChecklistRowProps {
  step: RoutineStep;
  isChecked: boolean;
  /** This step's timer, once it has been started. */
  timer: Timer | null;
  onToggle: () => void;
  onOpenTimer: () => void;
}

export function ChecklistRow({ step, isChecked, timer, onToggle, onOpenTimer }: ChecklistRowProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = fontScale > MAX_FONT_SCALE_FOR_ROW;
  const { title, icon, color } = getStepAppearance(step, t);
  const timerLabel = t('run.stepTimer', { title });
  const minutesText = t('common.minutes', { minutes: step.timerMinutes });
  const canStartTimer = step.timerMinutes !== null && !timer && !isChecked;

  return (
    <View className={isStacked ? 'items-end pb-2' : 'flex-row items-center gap-2'}>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={title}
        onPress={onToggle}
        className={`min-h-[72px] flex-row items-center gap-2.5 py-2 active:opacity-70 ${isStacked ? 'w-full' : 'flex-1'}`}
      >
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={32}
          color={isChecked ? colors.primary : colors.textSecondary}
        />
        {width >= MIN_WIDTH_FOR_ICON && (
          <Icon name={icon} size={26} color={isChecked ? colors.textSecondary : color} />
        )}
        <Text
          variant="label"
          tone={isChecked ? 'secondary' : 'default'}
          className={`flex-1 ${isChecked ? 'line-through' : ''}`}
        >
          {title}
        </Text>
      </Pressable>
      {timer && <TimerPill timer={timer} label={timerLabel} onPress={onOpenTimer} />}
      {canStartTimer && (
        <Pressable
          role="button"
          aria-label={`${timerLabel}, ${minutesText}`}
          onPress={onOpenTimer}
          className="min-h-11 flex-row items-center gap-0.5 rounded-full bg-surfaceControl pl-2 pr-3 active:opacity-70"
        >
          <Icon name="play" size={18} color={colors.primary} />
          <Text variant="caption" className="font-strong">
            {minutesText}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
