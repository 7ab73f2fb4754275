import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { LinkCard } from '@/app/components/ui/LinkCard';
import { Text } from '@/app/components/ui/Text';
import {
  getLastNight,
  getLatencyMinutes,
  getTotalSleepMinutes,
  listNightsUntil,
} from '@/app/domain/nights';
import { shiftIsoDate } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';
import { useSleepEntriesInRange } from '@/app/hooks/useSleepEntries';

import { SLEEP_COLOR } from './nightAppearance';
import { WeekBars } from './WeekBars';

const NIGHT_COUNT = 7;

export function LastNightCard({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatters();
  const lastNight = getLastNight(useNow());
  const firstNight = shiftIsoDate(lastNight, 1 - NIGHT_COUNT);
  const entries = useSleepEntriesInRange(childId, firstNight, lastNight);
  if (!entries) return null;

  const entry = entries.find(({ night }) => night === lastNight);
  if (!entry) {
    return (
      <LinkCard
        icon="bed"
        color={SLEEP_COLOR}
        title={t('sleep.prompt.title')}
        subtitle={t('sleep.prompt.subtitle')}
        onPress={() => navigation.navigate('NightForm', {})}
      />
    );
  }

  const totalsByNight = new Map(entries.map((item) => [item.night, getTotalSleepMinutes(item)]));
  const totals = listNightsUntil(lastNight, NIGHT_COUNT).map(
    (night) => totalsByNight.get(night) ?? null,
  );
  const latency = getLatencyMinutes(entry);
  const details = [
    latency !== null && t('sleep.asleepIn', { duration: formatDuration(latency) }),
    t('sleep.wakingCount', { count: entry.wakings }),
  ];
  return (
    <Card className="gap-2" onPress={() => navigation.navigate('Tabs', { screen: 'Sleep' })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-2">
        <View className="shrink">
          <Text variant="overline" tone="secondary">
            {t('sleep.lastNight')}
          </Text>
          <Text variant="title" tone="primary" className="text-[28px]">
            {formatDuration(getTotalSleepMinutes(entry))}
          </Text>
        </View>
        <WeekBars totals={totals} />
      </View>
      <Text variant="caption" tone="secondary">
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Card>
  );
}
