import { useTranslation } from 'react-i18next';

import { ProTeaser } from '@/app/components/store/ProTeaser';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';

export function StarsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text role="heading" variant="title">
        {t('common.tabs.Stars')}
      </Text>
      <ProTeaser icon="star" title={t('stars.locked.title')} message={t('stars.locked.message')} />
    </Screen>
  );
}
