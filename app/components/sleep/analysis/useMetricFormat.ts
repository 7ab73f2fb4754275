import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LATENCY_COLOR, SLEEP_COLOR } from '@/app/components/sleep/nightAppearance';
import { colors } from '@/app/constants/theme';
import { type ChartAxis, createValueAxis } from '@/app/domain/chartAxes';
import type { SleepMetric } from '@/app/domain/sleepStatistics';
import { useFormatters } from '@/app/hooks/useFormatters';

const QUALITY_AXIS: ChartAxis = { min: 0, step: 1, sectionCount: 5 };

interface MetricFormat {
  color: string;
  isHigherBetter: boolean;
  createAxis: (maxValue: number) => ChartAxis;
  formatTick: (value: number) => string;
  formatValue: (value: number) => string;
  /** Formats the size of a change between two averages. */
  formatDifference: (difference: number) => string;
}

export function useMetricFormat(metric: SleepMetric): MetricFormat {
  const { t } = useTranslation();
  const { formatDuration, locale } = useFormatters();
  const numberFormat = useMemo(
    () => new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
    [locale],
  );
  const formatNumber = (value: number) => numberFormat.format(value);

  const formats: Record<SleepMetric, MetricFormat> = {
    totalSleepMinutes: {
      color: SLEEP_COLOR,
      isHigherBetter: true,
      createAxis: (maxValue) => createValueAxis(maxValue, 120),
      formatTick: (minutes) => t('analysis.hours', { hours: minutes / 60 }),
      formatValue: formatDuration,
      formatDifference: formatDuration,
    },
    latencyMinutes: {
      color: LATENCY_COLOR,
      isHigherBetter: false,
      createAxis: (maxValue) => createValueAxis(maxValue, 15),
      formatTick: (minutes) => t('common.minutes', { minutes }),
      formatValue: formatDuration,
      formatDifference: formatDuration,
    },
    wakings: {
      color: colors.accent3,
      isHigherBetter: false,
      createAxis: (maxValue) => createValueAxis(maxValue, 1),
      formatTick: String,
      formatValue: formatNumber,
      formatDifference: formatNumber,
    },
    quality: {
      color: colors.accent1,
      isHigherBetter: true,
      createAxis: () => QUALITY_AXIS,
      formatTick: String,
      formatValue: (value) => t('analysis.outOfFive', { value: formatNumber(value) }),
      formatDifference: formatNumber,
    },
  };
  return formats[metric];
}
