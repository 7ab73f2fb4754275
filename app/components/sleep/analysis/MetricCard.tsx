import { useTranslation } from 'react-i18next';

import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { listAxisTicks } from '@/app/domain/chartAxes';
import { getMetricChange, type SleepAnalysis } from '@/app/domain/sleepAnalysis';
import { getMetricValue, type SleepMetric } from '@/app/domain/sleepStatistics';

import { ChartCard } from './ChartCard';
import { MetricChange } from './MetricChange';
import { NightChart } from './NightChart';
import { useMetricFormat } from './useMetricFormat';

const CHART_HEIGHT = 116;

/** Tells a logged zero from a gap. */
const MIN_BAR_HEIGHT = 3;

export function MetricCard({ analysis, metric }: { analysis: SleepAnalysis; metric: SleepMetric }) {
  const { t } = useTranslation();
  const { color, createAxis, formatTick, formatValue } = useMetricFormat(metric);
  const metricName = t(`analysis.metrics.${metric}`);
  const title = t('analysis.average', { metric: metricName });
  const average = analysis.averages[metric];
  if (average === null) {
    return (
      <ChartCard title={title} figure="–">
        <Text variant="caption" tone="secondary">
          {t('analysis.noValues')}
        </Text>
      </ChartCard>
    );
  }

  const points = analysis.days.map(({ night, entry }) => ({
    night,
    value: entry && getMetricValue(entry, metric),
  }));
  const values = points.map((point) => point.value).filter((value) => value !== null);
  const axis = createAxis(Math.max(...values));
  const change = getMetricChange(analysis, metric);

  const createSeries = (selectedIndex: number, barRadius: number) => ({
    minHeight: MIN_BAR_HEIGHT,
    barBorderRadius: barRadius,
    data: points.map(({ value }, index) =>
      value === null
        ? { value: 0, frontColor: 'transparent' }
        : { value, frontColor: index === selectedIndex ? colors.primary : color },
    ),
  });

  return (
    <ChartCard
      title={title}
      figure={formatValue(average)}
      trailing={
        change !== null && <MetricChange metric={metric} change={change} dayCount={points.length} />
      }
    >
      <NightChart
        summary={t('analysis.summary', {
          metric: metricName,
          count: values.length,
          average: formatValue(average),
          min: formatValue(Math.min(...values)),
          max: formatValue(Math.max(...values)),
        })}
        bars={points.map(({ night, value }) => ({
          night,
          valueLabel: value === null ? null : formatValue(value),
        }))}
        axis={axis}
        axisLabels={listAxisTicks(axis).map(formatTick)}
        height={CHART_HEIGHT}
        createSeries={createSeries}
      />
      {metric === 'totalSleepMinutes' && (
        <Text variant="caption" tone="secondary" className="text-[13px]">
          {t('analysis.totalsNote')}
        </Text>
      )}
    </ChartCard>
  );
}
