import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '@/app/components/reminders/PermissionBanner';
import { ReminderSection } from '@/app/components/reminders/ReminderSection';
import { Button } from '@/app/components/ui/Button';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { SwitchRow } from '@/app/components/ui/SwitchRow';
import { colors } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useServices } from '@/app/context/ServicesContext';
import { BEDTIME_LEAD_MINUTES, getBedtimeReminderTime } from '@/app/domain/reminders';
import { useCourse } from '@/app/hooks/useCourse';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNotificationPermission } from '@/app/hooks/useNotificationPermission';
import {
  useBedtimeReminderSettings,
  useCourseReminderSetting,
} from '@/app/hooks/useReminderSettings';

export function RemindersScreen() {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { allChildren } = useSelectedChild();
  const { openExactAlarmSettings } = useServices().notifications;
  const { requestPermission } = useNotificationPermission();
  const { isEnabledByChildId, setIsEnabled } = useBedtimeReminderSettings();
  const [areCourseRemindersEnabled, setAreCourseRemindersEnabled] = useCourseReminderSetting();
  const isCourseActive = useCourse()?.status === 'active';

  return (
    <Screen header={<Header title={t('reminders.title')} />}>
      <PermissionBanner />
      <ReminderSection
        icon="weather-night"
        color={colors.accent2}
        title={t('reminders.bedtime.title')}
        message={t('reminders.bedtime.message', { minutes: BEDTIME_LEAD_MINUTES })}
      >
        {allChildren.map((child) => (
          <SwitchRow
            key={child.id}
            title={child.name}
            subtitle={t('reminders.bedtime.time', {
              time: formatClockTime(getBedtimeReminderTime(child)),
            })}
            value={isEnabledByChildId[child.id] ?? false}
            onChange={(isEnabled) => {
              setIsEnabled(child.id, isEnabled);
              if (isEnabled) requestPermission();
            }}
          />
        ))}
      </ReminderSection>
      {isCourseActive && (
        <ReminderSection
          icon="school"
          color={colors.accent1}
          title={t('reminders.course.title')}
          message={t('reminders.course.message')}
        >
          <SwitchRow
            title={t('reminders.course.switch')}
            value={areCourseRemindersEnabled}
            onChange={(isEnabled) => {
              setAreCourseRemindersEnabled(isEnabled);
              if (isEnabled) requestPermission();
            }}
          />
        </ReminderSection>
      )}
      <ReminderSection
        icon="timer-sand"
        color={colors.accent5}
        title={t('reminders.timer.title')}
        message={t('reminders.timer.message')}
      />
      {openExactAlarmSettings && (
        <ReminderSection
          icon="alarm"
          color={colors.accent3}
          title={t('reminders.exactAlarms.title')}
          message={t('reminders.exactAlarms.message')}
        >
          <Button
            variant="secondary"
            size="compact"
            label={t('reminders.exactAlarms.action')}
            onPress={openExactAlarmSettings}
          />
        </ReminderSection>
      )}
    </Screen>
  );
}
