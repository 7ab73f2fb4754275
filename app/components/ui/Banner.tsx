import { View } from 'react-native';

import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, action }: BannerProps) {
  return (
    <Card className="p-4">
      <View className="flex-row gap-3">
        <Icon name={icon} color={colors.primary} />
        <View className="flex-1 justify-center gap-0.5">
          {title ? <Text variant="label">{title}</Text> : null}
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="secondary" size="compact" {...action} />}
    </Card>
  );
}
