import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Header } from '@/app/components/ui/Header';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import type { ProductId } from '@/app/services/billing';

import { PerkList } from './PerkList';

const MESSAGE_KEYS = {
  pro_monthly: 'pro',
  pro_yearly: 'pro',
  course: 'course',
  restore: 'restored',
} as const;

export function PurchaseSuccess({ action }: { action: ProductId | 'restore' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const key = MESSAGE_KEYS[action];
  const title = t(`store.success.${key}.title`);
  useAnnouncement(title);
  // `popTo` replaces the Store, and reuses the Course screen if the Store was opened from it.
  const openCourse = () => navigation.dispatch(StackActions.popTo('Course'));
  return (
    <Screen
      header={<Header dismissal="close" />}
      footer={
        action === 'course' ? (
          <Button label={t('store.success.openCourse')} onPress={openCourse} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
    >
      <Intro title={title} message={t(`store.success.${key}.message`)} />
      <PerkList />
    </Screen>
  );
}
