import { useTranslation } from 'react-i18next';

import { ProTeaser } from '@/app/components/store/ProTeaser';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';

export function LearnScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Text role="heading" variant="title">
        {t('common.tabs.Learn')}
      </Text>
      <ProTeaser
        icon="book-open-variant"
        title={t('learn.locked.title')}
        message={t('learn.locked.message')}
      />
    </Screen>
  );
}
