import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { IsoDate } from '@/app/domain/records';
import { useFormatters } from '@/app/hooks/useFormatters';

const DAYS_PER_WEEK = 7;

/** Labels each night of a week by its weekday, and a longer range by three dates. */
export function NightAxisLabels({ nights }: { nights: IsoDate[] }) {
  const { formatDateWith } = useFormatters();
  const isWeek = nights.length <= DAYS_PER_WEEK;
  const dateIndexes = [0, Math.floor(nights.length / 2), nights.length - 1];
  const labels = isWeek
    ? nights.map((night) => formatDateWith(night, { weekday: 'short' }).slice(0, 2))
    : nights
        .filter((_, index) => dateIndexes.includes(index))
        .map((night) => formatDateWith(night, { day: 'numeric', month: 'short' }));
  return (
    <View className="flex-row justify-between">
      {labels.map((label) => (
        <Text
          key={label}
          tone="secondary"
          maxFontSizeMultiplier={1.3}
          className={`text-[12px] leading-[17px] ${isWeek ? 'flex-1 text-center' : ''}`}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}
