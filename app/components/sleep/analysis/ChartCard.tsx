import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  figure: string;
  trailing?: ReactNode;
}

export function ChartCard({ title, figure, trailing, children }: ChartCardProps) {
  return (
    <Card>
      <View>
        <Text role="heading" variant="overline" tone="secondary">
          {title}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="title" tone="primary" className="text-[28px]">
            {figure}
          </Text>
          {trailing}
        </View>
      </View>
      {children}
    </Card>
  );
}
