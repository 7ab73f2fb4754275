import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findQualityOption } from '@/app/components/sleep/nightAppearance';
import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { getTotalSleepMinutes } from '@/app/domain/nights';
import type { IsoDate, SleepEntry } from '@/app/domain/records';
import { useFormatters } from '@/app/hooks/useFormatters';

import { NightSpanBar } from './NightSpanBar';

interface NightRowProps {
  entry: SleepEntry;
  onSelectNight: (night: IsoDate) => void;
}

export const NightRow = memo(function NightRow({ entry, onSelectNight }: NightRowProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { formatNight, summarizeNight } = useNightLabels();
  const date = formatNight(entry.night);
  const total = formatDuration(getTotalSleepMinutes(entry));
  const summary = summarizeNight(entry);
  const qualityOption = findQualityOption(entry.quality);
  const labelParts = [
    date,
    total,
    summary,
    qualityOption && t(`sleep.quality.${qualityOption.quality}`),
    entry.note && t('sleep.hasNote'),
  ];

  return (
    <Card
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelectNight(entry.night)}
      className="mb-2 gap-2 px-4 py-3"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="text-[16px]">
          {date}
        </Text>
        <View className="shrink flex-row items-center gap-2">
          <Text variant="label" tone="primary" className="shrink font-heavy">
            {total}
          </Text>
          {qualityOption && <Icon name={qualityOption.icon} color={colors.textSecondary} />}
        </View>
      </View>
      <NightSpanBar entry={entry} />
      <Text variant="caption" tone="secondary">
        {summary}
      </Text>
      {entry.note ? (
        <View className="-mt-1 flex-row items-center gap-1.5">
          <Icon name="note-text-outline" size={16} color={colors.textSecondary} />
          <Text variant="caption" numberOfLines={1} className="flex-1">
            {entry.note}
          </Text>
        </View>
      ) : null}
    </Card>
  );
});
