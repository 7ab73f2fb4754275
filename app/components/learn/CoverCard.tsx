import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { IconName } from '@/app/constants/icons';

import { TopicArtwork } from './TopicArtwork';

interface CoverCardProps extends PropsWithChildren {
  icon: IconName;
  color: string;
  overline?: string;
  title: string;
  lead: string;
}

/** The opening card of a topic or an article: artwork, title and lead text. */
export function CoverCard({ icon, color, overline, title, lead, children }: CoverCardProps) {
  return (
    <Card className="gap-0 p-0">
      <TopicArtwork icon={icon} color={color} iconSize={60} className="h-[104px]" />
      <View className="gap-2 p-[18px]">
        {overline ? (
          <Text variant="overline" tone="secondary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" className="text-[26px] leading-[32px]">
          {title}
        </Text>
        <Text tone="secondary">{lead}</Text>
        {children}
      </View>
    </Card>
  );
}
