import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';

const HINTS = [
  ['export', 'file-delimited'],
  ['preview', 'eye-check'],
  ['keep', 'shield-check'],
] as const;

export function ImportIntro({ childName }: { childName: string }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="tray-arrow-down"
        title={t('sleepImport.intro.title', { name: childName })}
        message={t('sleepImport.intro.message')}
      />
      <Card>
        {HINTS.map(([key, icon]) => (
          <View key={key} className="flex-row items-center gap-3">
            <Icon name={icon} color={colors.primary} />
            <Text className="flex-1">{t(`sleepImport.intro.hints.${key}`)}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
