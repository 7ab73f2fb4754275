import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findQualityOption, TIME_FIELDS } from '@/app/components/sleep/nightAppearance';
import { NightTotal } from '@/app/components/sleep/NightTotal';
import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';
import { getNightClockTimes } from '@/app/domain/nights';
import type { LoggedNight } from '@/app/domain/sleepHistory';
import { useFormatters } from '@/app/hooks/useFormatters';

interface DetailRowProps {
  icon: IconName;
  color: string;
  label: string;
  value: string | null;
}

function DetailRow({ icon, color, label, value }: DetailRowProps) {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconDisc icon={icon} color={color} size={28} />
      <Text tone="secondary" className="max-w-[50%]">
        {label}
      </Text>
      <Text variant="label" className="flex-1 text-right text-[16px]">
        {value ?? t('sleep.detail.missing')}
      </Text>
    </View>
  );
}

export function NightDetails({ entry }: { entry: LoggedNight }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { describeRun } = useNightLabels();
  const times = getNightClockTimes(entry);
  const qualityOption = findQualityOption(entry.quality);
  return (
    <>
      <NightTotal instants={entry} />
      <View className="mt-2 gap-2.5 rounded-control bg-surfaceInset p-3.5">
        {TIME_FIELDS.map(({ name, icon, color }) => (
          <DetailRow
            key={name}
            icon={icon}
            color={color}
            label={t(`sleep.form.${name}`)}
            value={times[name] && formatClockTime(times[name])}
          />
        ))}
        <DetailRow
          icon="eye"
          color={colors.accent3}
          label={t('sleep.form.wakings')}
          value={String(entry.wakings)}
        />
        <DetailRow
          icon={qualityOption?.icon ?? 'emoticon-outline'}
          color={colors.accent1}
          label={t('sleep.detail.quality')}
          value={qualityOption ? t(`sleep.quality.${qualityOption.quality}`) : null}
        />
        <DetailRow
          icon="weather-night"
          color={colors.accent4}
          label={t('sleep.detail.routine')}
          value={describeRun(entry.run)}
        />
      </View>
      {entry.note ? (
        <View className="gap-1 rounded-control bg-surfaceInset p-3.5">
          <Text variant="overline" tone="secondary">
            {t('sleep.form.note')}
          </Text>
          <Text>{entry.note}</Text>
        </View>
      ) : null}
    </>
  );
}
