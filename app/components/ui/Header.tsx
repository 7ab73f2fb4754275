import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** `close` is for a screen that interrupts, such as a form or the Store. */
  dismissal?: 'back' | 'close';
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function Header({ title, dismissal = 'back', trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={navigation.goBack}
      />
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant="label" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : null}
      </View>
      <View className="min-w-11 flex-row gap-2">{trailing}</View>
    </View>
  );
}
