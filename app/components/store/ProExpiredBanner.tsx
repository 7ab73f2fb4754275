import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { useEntitlement } from '@/app/hooks/useEntitlement';

/** Explains a read-only screen after Pro has ended. Renders nothing otherwise. */
export const ProExpiredBanner = memo(function ProExpiredBanner({ message }: { message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accessLevel } = useEntitlement();
  if (accessLevel !== 'expired') return null;
  return (
    <Banner
      icon="lock-clock"
      title={t('common.proExpired')}
      message={message}
      action={{ label: t('common.renewPro'), onPress: () => navigation.navigate('Store') }}
    />
  );
});
