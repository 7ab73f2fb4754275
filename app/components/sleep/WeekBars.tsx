import { View } from 'react-native';

import { colors } from '@/app/constants/theme';

const MAX_BAR_HEIGHT = 42;
const MIN_BAR_HEIGHT = 14;
const GAP_HEIGHT = 4;

/** A night this much shorter than the longest one has the lowest bar. */
const VISIBLE_RANGE_MINUTES = 180;

function getBarHeight(minutes: number, maxMinutes: number): number {
  const shortfall = Math.min(1, (maxMinutes - minutes) / VISIBLE_RANGE_MINUTES);
  return MAX_BAR_HEIGHT - shortfall * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
}

/** A decorative sparkline. `totals` are minutes of sleep, oldest first, and null for a gap. */
export function WeekBars({ totals }: { totals: (number | null)[] }) {
  const maxMinutes = Math.max(...totals.map((minutes) => minutes ?? 0));
  return (
    <View aria-hidden className="flex-row items-end gap-1" style={{ height: MAX_BAR_HEIGHT }}>
      {totals.map((minutes, index) => {
        const color = index === totals.length - 1 ? colors.primary : colors.backgroundLayer3;
        const style =
          minutes === null
            ? { height: GAP_HEIGHT, backgroundColor: colors.track }
            : { height: getBarHeight(minutes, maxMinutes), backgroundColor: color };
        return <View key={index} className="w-[10px] rounded-full" style={style} />;
      })}
    </View>
  );
}
