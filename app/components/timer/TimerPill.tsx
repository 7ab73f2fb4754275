import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { formatCountdown, type Timer } from '@/app/domain/timer';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';

interface TimerPillProps {
  timer: Timer;
  label: string;
  onPress: () => void;
}

/** A button that shows the remaining time of a timer whose disc is out of view. */
export function TimerPill({ timer, label, onPress }: TimerPillProps) {
  const { t } = useTranslation();
  const countdown = formatCountdown(useRemainingSeconds(timer));
  return (
    <Pressable
      role="button"
      aria-label={t('timer.remaining', { label, countdown })}
      onPress={() => onPress()}
      className="min-h-11 min-w-[88px] flex-row items-center justify-center gap-1 rounded-full bg-accent1 px-3 active:opacity-70"
    >
      <Icon
        name={timer.status === 'paused' ? 'pause' : 'timer-sand'}
        size={18}
        color={colors.onPrimary}
      />
      <Text variant="label" tone="onPrimary" className="text-[15px]">
        {countdown}
      </Text>
    </Pressable>
  );
}
