import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { ClockTime } from '@/app/domain/records';
import { shiftClockTime } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

const LATENCY_CHOICES_MINUTES = [5, 15, 30, 45];

interface LatencyChoicesProps {
  bedtime: ClockTime;
  onset: ClockTime;
  onChangeOnset: (onset: ClockTime) => void;
}

/** Sets the onset relative to `bedtime` with one tap. */
export function LatencyChoices({ bedtime, onset, onChangeOnset }: LatencyChoicesProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  return (
    <View
      role="radiogroup"
      aria-label={t('sleep.form.latencyChoices')}
      className="flex-row flex-wrap gap-1.5"
    >
      {LATENCY_CHOICES_MINUTES.map((minutes) => {
        const choice = shiftClockTime(bedtime, minutes);
        const duration = formatDuration(minutes);
        const isSelected = choice === onset;
        return (
          <Pressable
            key={minutes}
            role="radio"
            aria-label={t('sleep.asleepIn', { duration })}
            aria-checked={isSelected}
            onPress={() => onChangeOnset(choice)}
            className={`min-h-11 grow items-center justify-center rounded-control px-1 py-1 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surfaceControl'}`}
          >
            <Text
              tone={isSelected ? 'onPrimary' : 'secondary'}
              className="text-[12px] leading-[16px]"
            >
              {t('sleep.form.after')}
            </Text>
            <Text
              variant="caption"
              tone={isSelected ? 'onPrimary' : 'default'}
              className="font-strong"
            >
              {duration}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
