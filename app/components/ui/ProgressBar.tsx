import { View } from 'react-native';

import { colors } from '@/app/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1; a value outside the range is clamped. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside the bar must state the same value. */
export function ProgressBar({ fraction, color = colors.primary }: ProgressBarProps) {
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View className="h-2 overflow-hidden rounded-full bg-track">
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: color }}
      />
    </View>
  );
}
