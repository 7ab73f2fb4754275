import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { SleepMetric } from '@/app/domain/sleepStatistics';

import { useMetricFormat } from './useMetricFormat';

interface MetricChangeProps {
  metric: SleepMetric;
  change: number;
  dayCount: number;
}

/** The change from the period before. An improvement is green, and nothing is shown as a warning. */
export function MetricChange({ metric, change, dayCount }: MetricChangeProps) {
  const { t } = useTranslation();
  const { formatDifference, isHigherBetter } = useMetricFormat(metric);
  const difference = formatDifference(Math.abs(change));
  const isUnchanged = difference === formatDifference(0);
  const isIncrease = change > 0;
  const isImprovement = !isUnchanged && isIncrease === isHigherBetter;
  return (
    <View accessible className="items-end">
      <View className={`rounded-full px-3 py-1 ${isImprovement ? 'bg-accent1/15' : 'bg-track'}`}>
        <Text variant="caption" tone={isImprovement ? 'success' : 'default'} className="font-heavy">
          {isUnchanged ? t('analysis.noChange') : `${isIncrease ? '+' : '−'} ${difference}`}
        </Text>
      </View>
      <Text tone="secondary" className="text-[12px] leading-[17px]">
        {t('analysis.comparison', { count: dayCount })}
      </Text>
    </View>
  );
}
