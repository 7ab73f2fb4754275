import { View } from 'react-native';

import { colors } from '@/app/constants/theme';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

/** An inline error, announced to screen readers. Renders nothing without a `message`. */
export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" className="flex-row gap-1.5 px-1">
      <Icon name="alert-circle" size={19} color={colors.danger} />
      <Text variant="caption" tone="danger" className="flex-1 font-strong">
        {message}
      </Text>
    </View>
  );
}
