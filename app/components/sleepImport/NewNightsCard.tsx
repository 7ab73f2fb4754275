import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { getTotalSleepMinutes } from '@/app/domain/nights';
import type { ImportedNight } from '@/app/domain/sleepCsv/types';
import { getClockTimeAtOffset } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

const LISTED_NIGHT_COUNT = 3;

function NightRow({ night }: { night: ImportedNight }) {
  const { t } = useTranslation();
  const { formatDate, formatClockTime, formatDuration } = useFormatters();
  const onset = formatClockTime(getClockTimeAtOffset(night.onsetAt, night.onsetUtcOffset));
  const wake = formatClockTime(getClockTimeAtOffset(night.wakeAt, night.wakeUtcOffset));
  return (
    <View accessible className="rounded-control bg-surfaceInset px-3.5 py-2.5">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text className="font-strong">{formatDate(night.night)}</Text>
        <Text tone="primary" className="font-heavy">
          {formatDuration(getTotalSleepMinutes(night))}
        </Text>
      </View>
      <Text variant="caption" tone="secondary">
        {onset} – {wake} · {t('sleep.wakingCount', { count: night.wakings })}
      </Text>
    </View>
  );
}

interface NewNightsCardProps {
  /** Oldest first. */
  nights: ImportedNight[];
  childName: string;
  source: string;
}

/** Shows how many nights an import adds, and the latest of them. */
export function NewNightsCard({ nights, childName, source }: NewNightsCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [oldest] = nights;
  const listedNights = nights.slice(-LISTED_NIGHT_COUNT).reverse();
  const unlistedCount = nights.length - listedNights.length;
  return (
    <Card className="gap-2">
      <View className="mb-1 items-center">
        <Text role="heading" variant="figure" tone="primary" className="text-center">
          {t('documents.nightCount', { count: nights.length })}
        </Text>
        <Text className="text-center">
          {t('sleepImport.preview.destination', { name: childName })}
        </Text>
        <Text variant="caption" tone="secondary" className="text-center">
          {source}
        </Text>
      </View>
      {listedNights.map((night) => (
        <NightRow key={night.night} night={night} />
      ))}
      {oldest && unlistedCount > 0 && (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('sleepImport.preview.more', { count: unlistedCount, date: formatDate(oldest.night) })}
        </Text>
      )}
    </Card>
  );
}
