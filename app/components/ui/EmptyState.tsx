import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

import { Card } from './Card';
import { IconDisc } from './IconDisc';
import { Mascot } from './Mascot';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  /** Replaces the mascot. */
  icon?: IconName;
  title: string;
  message: string;
}

/** A card for an empty, locked or failed state. `children` are the buttons for the next step. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  // On a short phone, a smaller picture keeps the button in view.
  const pictureSize = useWindowDimensions().height < 700 ? 72 : 136;
  return (
    <Card className="py-6">
      <View className="items-center gap-2">
        {icon ? (
          <View
            className="mb-1 rounded-full bg-surfaceInset"
            style={{ padding: pictureSize * 0.12 }}
          >
            <IconDisc icon={icon} color={colors.accent2} size={pictureSize * 0.6} />
          </View>
        ) : (
          <Mascot size={pictureSize} />
        )}
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="mb-1 text-center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
