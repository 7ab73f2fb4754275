import { View } from 'react-native';

import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { ProBadge } from './ProBadge';
import { RowLabel } from './RowLabel';

interface LinkCardProps {
  icon: IconName;
  color?: string;
  title: string;
  subtitle?: string;
  /** Dims the card and marks it as Pro. `onPress` should then open the Store. */
  isLocked?: boolean;
  onPress: () => void;
}

export function LinkCard({ icon, color, title, subtitle, isLocked, onPress }: LinkCardProps) {
  return (
    <Card onPress={onPress} className="flex-row items-center py-3.5">
      <View className={isLocked ? 'opacity-50' : ''}>
        <IconDisc icon={icon} color={color} />
      </View>
      <RowLabel title={title} subtitle={subtitle} tone={isLocked ? 'secondary' : 'default'} />
      {isLocked ? <ProBadge /> : <Icon name="chevron-right" color={colors.primary} />}
    </Card>
  );
}
