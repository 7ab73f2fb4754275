import { useTranslation } from 'react-i18next';

import type { Reminder } from '@/app/domain/reminders';
import type { LocalNotification } from '@/app/services/notifications';

import { useFormatters } from './useFormatters';
import { useIsMuted } from './useSoundSettings';

/** Returns the function that gives a reminder its text, its channel and its tap target. */
export function useReminderFormatter(): (reminder: Reminder) => LocalNotification {
  const { t } = useTranslation();
  const { formatClockTime, formatDate } = useFormatters();
  const [isMuted] = useIsMuted();
  const timerChannel = isMuted ? 'mutedTimer' : 'timer';

  const getContent = (reminder: Reminder): Omit<LocalNotification, 'id' | 'trigger'> => {
    switch (reminder.kind) {
      case 'bedtime': {
        const { id: childId, name, targetBedtime } = reminder.child;
        return {
          channel: 'bedtime',
          title: t('reminders.notification.bedtimeTitle', { name }),
          body: t('reminders.notification.bedtimeBody', { time: formatClockTime(targetBedtime) }),
          target: { screen: 'Home', childId },
        };
      }
      case 'stepTimer':
        return {
          channel: timerChannel,
          title: t('reminders.notification.timerTitle'),
          body: t('reminders.notification.stepTimerBody', { name: reminder.run.routineName }),
          target: { screen: 'Run', childId: reminder.run.childId },
        };
      case 'timer':
        return {
          channel: timerChannel,
          title: t('reminders.notification.timerTitle'),
          body: t('reminders.notification.timerBody'),
          target: { screen: 'Timer' },
        };
      case 'course':
        return {
          channel: 'course',
          title: t('reminders.notification.courseTitle', { count: reminder.weekCount }),
          body: t('reminders.notification.courseBody', { date: formatDate(reminder.deadline) }),
          target: { screen: 'Course' },
        };
    }
  };

  return (reminder) => ({ id: reminder.id, trigger: reminder.trigger, ...getContent(reminder) });
}
