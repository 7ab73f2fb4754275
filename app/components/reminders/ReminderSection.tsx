import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import type { IconName } from '@/app/constants/icons';

interface ReminderSectionProps extends PropsWithChildren {
  icon: IconName;
  color: string;
  title: string;
  message: string;
}

/** A card that explains one kind of reminder. `children` are its controls. */
export function ReminderSection({ icon, color, title, message, children }: ReminderSectionProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} color={color} />
        <View className="flex-1">
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
