import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { getLatencyMinutes } from '@/app/domain/nights';
import type { IsoDate } from '@/app/domain/records';
import type { LoggedNight } from '@/app/domain/sleepHistory';
import { useFormatters } from '@/app/hooks/useFormatters';

const INITIAL_ROW_COUNT = 7;
const ADDED_ROW_COUNT = 23;

function EveningRow({ entry, onPress }: { entry: LoggedNight; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { describeRun, formatNight } = useNightLabels();
  const latency = getLatencyMinutes(entry);
  const isCompleted = entry.run?.status === 'completed';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="gap-0.5 rounded-control bg-surfaceInset px-3 py-2.5 active:opacity-70"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="text-[16px]">
          {formatNight(entry.night)}
        </Text>
        {latency !== null && (
          <Text variant="caption" tone="secondary">
            {t('sleep.asleepInInline', { duration: formatDuration(latency) })}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={isCompleted ? 'check-circle' : 'minus-circle-outline'}
          size={16}
          color={isCompleted ? colors.accent1 : colors.textSecondary}
        />
        <Text variant="caption" tone={isCompleted ? 'success' : 'secondary'} className="flex-1">
          {describeRun(entry.run)}
        </Text>
      </View>
      {entry.note ? (
        <Text variant="caption" numberOfLines={3}>
          {entry.note}
        </Text>
      ) : null}
    </Pressable>
  );
}

interface EveningsCardProps {
  /** Oldest first. */
  entries: LoggedNight[];
  onSelectNight: (night: IsoDate) => void;
}

/** Lists each evening's routine and note, newest first. */
export function EveningsCard({ entries, onSelectNight }: EveningsCardProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleEntries = entries.slice(-rowCount).reverse();
  return (
    <Card className="gap-2 p-3">
      <Text role="heading" variant="overline" tone="secondary" className="p-1.5">
        {t('analysis.evenings.title')}
      </Text>
      {visibleEntries.map((entry) => (
        <EveningRow key={entry.id} entry={entry} onPress={() => onSelectNight(entry.night)} />
      ))}
      {entries.length > rowCount && (
        <Button
          variant="plain"
          size="compact"
          label={t('analysis.evenings.showMore')}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
