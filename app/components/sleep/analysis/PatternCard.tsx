import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { stackDataItem } from 'react-native-gifted-charts';

import { LATENCY_COLOR, SLEEP_COLOR } from '@/app/components/sleep/nightAppearance';
import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { createClockAxis, getAxisMax, listAxisTicks } from '@/app/domain/chartAxes';
import { getNightSpan, type NightSpan } from '@/app/domain/nights';
import type { SleepAnalysis } from '@/app/domain/sleepAnalysis';
import { fromMinutesOfDay } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

import { ChartCard } from './ChartCard';
import { NightChart } from './NightChart';

const CHART_HEIGHT = 180;
const GAP_STACK: stackDataItem = { stacks: [{ value: 0, color: 'transparent' }] };

/** Time runs downwards, so a transparent segment lifts the night from `axisMax` to its wake time. */
function createStack(span: NightSpan, axisMax: number, color: string, radius: number) {
  const bottomRadii = { borderBottomLeftRadius: radius, borderBottomRightRadius: radius };
  const stacks = [
    { value: axisMax - span.wake, color: 'transparent' },
    // Clock times run backwards within the hour that a clock change repeats.
    { value: Math.max(0, span.wake - span.onset), color, ...bottomRadii },
    { value: Math.max(0, span.onset - (span.bedtime ?? span.onset)), color: LATENCY_COLOR },
  ];
  return { stacks, borderTopLeftRadius: radius, borderTopRightRadius: radius };
}

function LegendItem({ color, label }: { color: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="size-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="caption" tone="secondary" className="text-[13px]">
        {label}
      </Text>
    </View>
  );
}

export function PatternCard({ analysis }: { analysis: SleepAnalysis }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { formatTimeRange } = useNightLabels();
  const { days, entries, averages } = analysis;
  if (averages.onset === null || averages.wake === null) return null;

  const axis = createClockAxis(entries.map(getNightSpan));
  const onset = formatClockTime(averages.onset);
  const wake = formatClockTime(averages.wake);

  const createSeries = (selectedIndex: number, barRadius: number) => ({
    stackData: days.map(({ entry }, index) => {
      if (!entry) return GAP_STACK;
      const color = index === selectedIndex ? colors.primary : SLEEP_COLOR;
      return createStack(getNightSpan(entry), getAxisMax(axis), color, barRadius);
    }),
  });

  return (
    <ChartCard
      title={t('analysis.pattern.title')}
      figure={`${formatClockTime(averages.bedtime ?? averages.onset)} – ${wake}`}
    >
      <NightChart
        summary={t('analysis.pattern.summary', { onset, wake })}
        bars={days.map(({ night, entry }) => ({
          night,
          valueLabel: entry && formatTimeRange(entry),
        }))}
        axis={axis}
        axisLabels={listAxisTicks(axis)
          .map((minutes) => formatClockTime(fromMinutesOfDay(minutes)))
          .reverse()}
        height={CHART_HEIGHT}
        createSeries={createSeries}
      />
      <View className="flex-row flex-wrap gap-x-4">
        <LegendItem color={LATENCY_COLOR} label={t('analysis.pattern.latency')} />
        <LegendItem color={SLEEP_COLOR} label={t('analysis.pattern.sleep')} />
      </View>
    </ChartCard>
  );
}
