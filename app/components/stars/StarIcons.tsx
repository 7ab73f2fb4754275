import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { colors } from '@/app/constants/theme';

/** Decorative: the enclosing control's name must state `count`. */
export function StarIcons({ count }: { count: number }) {
  return (
    <View className="max-w-[60px] flex-row flex-wrap justify-end">
      {Array.from({ length: count }, (_, index) => (
        <Icon key={index} name="star" size={20} color={colors.primary} />
      ))}
    </View>
  );
}
