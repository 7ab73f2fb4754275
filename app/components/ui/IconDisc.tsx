import { memo } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  color?: string;
  size?: number;
}

export const IconDisc = memo(function IconDisc({
  icon,
  color = colors.primary,
  size = 44,
}: IconDiscProps) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      <Icon name={icon} size={Math.round(size * 0.58)} color={colors.onPrimary} />
    </View>
  );
});
