import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import type { IconName } from '@/app/constants/icons';

interface InfoCardProps extends PropsWithChildren {
  icon: IconName;
  color: string;
  title: string;
  text: string;
}

/** One titled paragraph of an explanatory screen. */
export function InfoCard({ icon, color, title, text, children }: InfoCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon={icon} color={color} size={36} />
        <Text role="heading" variant="label" className="flex-1">
          {title}
        </Text>
      </View>
      <Text tone="secondary">{text}</Text>
      {children}
    </Card>
  );
}
