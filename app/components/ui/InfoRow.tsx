import { View } from 'react-native';

import type { IconName } from '@/app/constants/icons';

import { IconDisc } from './IconDisc';
import { Text } from './Text';

interface InfoRowProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

export function InfoRow({ icon, color, title, message }: InfoRowProps) {
  return (
    <View className="flex-row gap-3">
      <IconDisc icon={icon} color={color} size={36} />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
