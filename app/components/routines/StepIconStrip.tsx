import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { IconDisc } from '@/app/components/ui/IconDisc';
import { colors, layout } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';

import { getStepAppearance } from './stepAppearance';

const MIN_COLUMN_COUNT = 5;
const MAX_COLUMN_COUNT = 7;
const CARD_PADDING = 18;

function DottedLine({ width }: { width: number }) {
  return (
    <Svg width={width} height={2}>
      <Line
        x1={3}
        x2={width - 1}
        y1={1}
        y2={1}
        stroke={colors.textSecondary}
        strokeOpacity={0.6}
        strokeWidth={2}
        strokeDasharray={[0.1, 4]}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** The steps' icons in order, joined by dots. It is sized for the width of a `Card`. */
export function StepIconStrip({ steps }: { steps: RoutineStep[] }) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const width = Math.min(windowWidth, layout.maxContentWidth) - 2 * (layout.gutter + CARD_PADDING);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(MIN_COLUMN_COUNT, steps.length));
  const discSize = Math.floor((width / columnCount) * 0.77);
  const lineWidth = Math.floor((width - columnCount * discSize) / (columnCount - 1));
  const appearances = steps.map((step) => ({ id: step.id, ...getStepAppearance(step, t) }));

  return (
    <View
      accessible
      role="img"
      aria-label={appearances.map(({ title }) => title).join(', ')}
      className="flex-row flex-wrap gap-y-2"
    >
      {appearances.map(({ id, icon, color }, index) => (
        <View key={id} className="flex-row items-center">
          {index % columnCount > 0 && <DottedLine width={lineWidth} />}
          <IconDisc icon={icon} color={color} size={discSize} />
        </View>
      ))}
    </View>
  );
}
