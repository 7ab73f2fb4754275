import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';

const PERKS = [
  { key: 'play', icon: 'play', color: colors.accent1 },
  { key: 'analysis', icon: 'chart-bar', color: colors.accent2 },
  { key: 'stars', icon: 'star', color: colors.primary },
  { key: 'articles', icon: 'book-open-variant', color: colors.accent3 },
] as const;

export function PerkList() {
  const { t } = useTranslation();
  return (
    <Card className="gap-2.5 py-4">
      {PERKS.map(({ key, icon, color }) => (
        <View key={key} className="flex-row items-center gap-3">
          <IconDisc icon={icon} color={color} size={30} />
          <Text variant="label" className="flex-1 text-[16px]">
            {t(`store.perks.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
