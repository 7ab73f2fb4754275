import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useShowToast } from '@/app/context/ToastContext';
import type { Child } from '@/app/domain/records';
import { BEDTIME_LEAD_MINUTES, getBedtimeReminderTime } from '@/app/domain/reminders';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNotificationPermission } from '@/app/hooks/useNotificationPermission';
import { useBedtimeReminderSettings } from '@/app/hooks/useReminderSettings';

import { PermissionBanner } from './PermissionBanner';

/** Offers the child's bedtime reminder once. Afterwards it shows only a missing permission. */
export function ReminderPrompt({ child }: { child: Child }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { formatClockTime } = useFormatters();
  const { requestPermission, isRequesting } = useNotificationPermission();
  const { isEnabledByChildId, setIsEnabled } = useBedtimeReminderSettings();
  const isEnabled = isEnabledByChildId[child.id];
  if (isEnabled !== undefined) return isEnabled ? <PermissionBanner /> : null;

  const time = formatClockTime(getBedtimeReminderTime(child));
  const enableReminder = () =>
    requestPermission(undefined, {
      onSuccess: (permission) => {
        setIsEnabled(child.id, true);
        if (permission !== 'granted') return;
        showToast({ message: t('reminders.prompt.enabled', { time }), tone: 'success' });
      },
    });

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon="bell" color={colors.accent3} />
        <View className="flex-1">
          <Text variant="label">{t('reminders.prompt.title', { time })}</Text>
          <Text variant="caption" tone="secondary">
            {t('reminders.prompt.message', { name: child.name, minutes: BEDTIME_LEAD_MINUTES })}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          className="grow"
          label={t('reminders.prompt.accept')}
          isLoading={isRequesting}
          onPress={enableReminder}
        />
        <Button
          variant="plain"
          size="compact"
          className="grow"
          label={t('reminders.prompt.decline')}
          onPress={() => setIsEnabled(child.id, false)}
        />
      </View>
    </Card>
  );
}
