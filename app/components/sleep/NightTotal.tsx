import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { getLatencyMinutes, getTotalSleepMinutes, type NightInstants } from '@/app/domain/nights';
import { useFormatters } from '@/app/hooks/useFormatters';

interface NightTotalProps {
  instants: NightInstants | null;
  /** Replaces the caption while `instants` is null. */
  hint?: string;
}

export function NightTotal({ instants, hint }: NightTotalProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const latency = instants && getLatencyMinutes(instants);
  const captionParts = [
    t('sleep.form.ofSleep'),
    latency !== null && t('sleep.asleepInInline', { duration: formatDuration(latency) }),
  ];
  return (
    <View accessible>
      <Text
        variant="figure"
        tone={instants ? 'primary' : 'secondary'}
        aria-hidden={!instants}
        className="text-center text-[36px]"
      >
        {instants
          ? formatDuration(getTotalSleepMinutes(instants))
          : t('common.hoursAndMinutes', { hours: '–', minutes: '–' })}
      </Text>
      <Text tone="secondary" className="text-center text-[15px]">
        {instants ? captionParts.filter(Boolean).join(' · ') : hint}
      </Text>
    </View>
  );
}
