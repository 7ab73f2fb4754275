import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { getLatencyMinutes, getTotalSleepMinutes } from '@/app/domain/nights';
import type { SleepEntry } from '@/app/domain/records';
import { useFormatters } from '@/app/hooks/useFormatters';

export function NightCard({ entry, title }: { entry: SleepEntry; title: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const latency = getLatencyMinutes(entry);
  const details = [
    latency !== null && t('sleep.asleepIn', { duration: formatDuration(latency) }),
    t('sleep.wakingCount', { count: entry.wakings }),
  ];
  return (
    <Card className="gap-1">
      <Text variant="overline" tone="secondary">
        {title}
      </Text>
      <Text variant="title" tone="primary">
        {formatDuration(getTotalSleepMinutes(entry))}
      </Text>
      <Text variant="caption" tone="secondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
