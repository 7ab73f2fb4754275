import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/app/constants/theme';

const MIN_DISC_SIZE = 140;
const CARD_PADDING = 28;

/** Returns the largest disc that fits a card, when the rest of the screen takes `reservedHeight`. */
export function useDiscSize(reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxWidth = Math.min(width, layout.maxContentWidth) - 2 * (layout.gutter + CARD_PADDING);
  const maxHeight = height - insets.top - insets.bottom - reservedHeight;
  return Math.max(MIN_DISC_SIZE, Math.min(maxWidth, maxHeight));
}
