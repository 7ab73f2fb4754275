import { useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions, View } from 'react-native';
import { BarChart, type BarChartPropsType } from 'react-native-gifted-charts';

import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { Text } from '@/app/components/ui/Text';
import { colors, fonts, layout } from '@/app/constants/theme';
import { type ChartAxis, findNearestValueIndex } from '@/app/domain/chartAxes';
import type { IsoDate } from '@/app/domain/records';

import { NightAxisLabels } from './NightAxisLabels';

const CARD_PADDING = 18;
const AXIS_CHARACTER_WIDTH = 7;
const MAX_AXIS_FONT_SCALE = 1.3;
const BAR_WIDTH_FRACTION = 0.62;

export interface ChartBar {
  night: IsoDate;
  /** The value as text, or null for a gap. */
  valueLabel: string | null;
}

type ChartSeries = Pick<BarChartPropsType, 'data' | 'stackData' | 'minHeight' | 'barBorderRadius'>;

interface NightChartProps {
  /** Read by screen readers in place of the chart. */
  summary: string;
  bars: ChartBar[];
  axis: ChartAxis;
  /** One label for each rule, from the bottom. */
  axisLabels: string[];
  height: number;
  createSeries: (selectedIndex: number, barRadius: number) => ChartSeries;
}

/** One bar a night. A tap selects the nearest bar, whose night and value show below the chart. */
export function NightChart(props: NightChartProps) {
  const { summary, bars, axis, axisLabels, height, createSeries } = props;
  const { formatNight } = useNightLabels();
  const window = useWindowDimensions();
  const [tappedNight, setTappedNight] = useState<IsoDate | null>(null);

  const valueLabels = bars.map((bar) => bar.valueLabel);
  const tappedIndex = bars.findIndex((bar) => bar.night === tappedNight);
  const selectedIndex = findNearestValueIndex(
    valueLabels,
    tappedIndex === -1 ? bars.length : tappedIndex,
  );
  const selectedBar = bars[selectedIndex];

  const axisScale = Math.min(window.fontScale, MAX_AXIS_FONT_SCALE);
  const longestLabelLength = Math.max(...axisLabels.map((label) => label.length));
  const axisWidth = (longestLabelLength + 1) * AXIS_CHARACTER_WIDTH * axisScale;
  const cardWidth = Math.min(window.width, layout.maxContentWidth) - 2 * layout.gutter;
  const plotWidth = cardWidth - 2 * CARD_PADDING - axisWidth;
  const columnWidth = plotWidth / bars.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const spacing = columnWidth - barWidth;

  const selectBar = ({ nativeEvent }: GestureResponderEvent) => {
    const index = findNearestValueIndex(valueLabels, nativeEvent.locationX / columnWidth - 0.5);
    setTappedNight(bars[index]?.night ?? null);
  };

  return (
    <>
      <View accessible role="figure" aria-label={summary}>
        <BarChart
          {...createSeries(selectedIndex, barWidth * 0.3)}
          width={plotWidth}
          height={height}
          barWidth={barWidth}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          maxValue={axis.step * axis.sectionCount}
          noOfSections={axis.sectionCount}
          yAxisLabelTexts={axisLabels}
          yAxisLabelWidth={axisWidth}
          yAxisThickness={0}
          yAxisTextStyle={{
            color: colors.textSecondary,
            fontFamily: fonts.body,
            // The library's labels have a fixed height, so their scaling is limited.
            fontSize: (12 * axisScale) / window.fontScale,
          }}
          xAxisColor={colors.track}
          xAxisLabelsHeight={0}
          rulesType="solid"
          rulesColor={colors.track}
          disablePress
          disableScroll
        />
        <View style={{ marginLeft: axisWidth }}>
          <NightAxisLabels nights={bars.map((bar) => bar.night)} />
        </View>
        {/* Bars are too narrow to be touch targets, so the whole plot is one. */}
        <View
          testID="chart-plot"
          className="absolute inset-y-0 right-0"
          style={{ width: plotWidth }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={selectBar}
        />
      </View>
      {selectedBar && (
        <View
          accessible
          className="flex-row flex-wrap items-center gap-x-2 rounded-control bg-surfaceInset px-3 py-2"
        >
          <View className="size-2.5 rounded-full bg-primary" />
          <Text variant="caption" tone="secondary" className="grow">
            {formatNight(selectedBar.night)}
          </Text>
          <Text variant="caption" className="font-strong">
            {selectedBar.valueLabel}
          </Text>
        </View>
      )}
    </>
  );
}
