import { useNotificationTaps } from '@/app/hooks/useNotificationTaps';
import { useReminderSchedule } from '@/app/hooks/useReminderSchedule';

/** Comes after the stack among the container's children, so that a launch tap can navigate. */
export function NotificationEffects() {
  useReminderSchedule();
  useNotificationTaps();
  return null;
}
