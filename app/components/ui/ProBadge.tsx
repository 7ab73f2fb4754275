import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/app/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function ProBadge() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-surfaceControl px-2.5 py-1">
      <Icon name="lock" size={13} color={colors.primary} />
      <Text variant="overline" tone="primary">
        {t('common.pro')}
      </Text>
    </View>
  );
}
