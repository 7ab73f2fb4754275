import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';

interface StarCountProps {
  text: string | number;
  color?: string;
}

/** A number followed by a star. */
export function StarCount({ text, color = colors.primary }: StarCountProps) {
  return (
    <View className="flex-row items-center gap-0.5">
      <Text variant="label" className="font-heavy text-[16px]" style={{ color }}>
        {text}
      </Text>
      <Icon name="star" size={18} color={color} />
    </View>
  );
}
