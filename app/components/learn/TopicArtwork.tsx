import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Icon } from '@/app/components/ui/Icon';
import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

interface TopicArtworkProps {
  icon: IconName;
  color: string;
  iconSize?: number;
  /** Sets the size. */
  className: string;
}

/** A decorative panel: an icon above paper clouds. */
export function TopicArtwork({ icon, color, iconSize = 56, className }: TopicArtworkProps) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${className}`}
      style={{ backgroundColor: color }}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <G fill={colors.textPrimary} opacity={0.4}>
            <Circle cx="6%" cy="108%" r="28%" />
            <Circle cx="36%" cy="114%" r="22%" />
            <Circle cx="92%" cy="110%" r="32%" />
          </G>
        </Svg>
      </View>
      <Icon name={icon} size={iconSize} color={colors.onPrimary} />
    </View>
  );
}
