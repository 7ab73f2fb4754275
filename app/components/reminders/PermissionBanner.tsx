import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { useServices } from '@/app/context/ServicesContext';
import { useNotificationPermission } from '@/app/hooks/useNotificationPermission';

/** Explains how to allow notifications. Renders nothing while they are allowed. */
export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  return (
    <Banner
      icon="bell-off"
      title={t('reminders.permission.title')}
      message={t(`reminders.permission.${permission}.message`)}
      action={{
        label: t(`reminders.permission.${permission}.action`),
        onPress: () =>
          permission === 'denied' ? notifications.openSettings() : requestPermission(),
      }}
    />
  );
}
