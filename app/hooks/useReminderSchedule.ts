import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useServices } from '@/app/context/ServicesContext';
import { type Setting, useSetting } from '@/app/context/SettingsContext';
import { useShowToast } from '@/app/context/ToastContext';
import { listActiveRuns } from '@/app/db/activeRunRepository';
import { activeRuns as activeRunsTable } from '@/app/db/schema/activeRuns';
import { deriveReminders, type Reminder } from '@/app/domain/reminders';
import type { LocalNotification } from '@/app/services/notifications';

import { useCourse } from './useCourse';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useNotificationPermission } from './useNotificationPermission';
import { useNow } from './useNow';
import { useReminderFormatter } from './useReminderFormatter';
import { useBedtimeReminderSettings, useCourseReminderSetting } from './useReminderSettings';
import { useStandaloneTimer } from './useStandaloneTimer';

const HAS_ASKED_FOR_TIMER: Setting<boolean> = { key: 'hasAskedForTimer', defaultValue: false };

/** Returns undefined until every source is read, so that a launch cancels nothing. */
function useReminders(): Reminder[] | undefined {
  const now = useNow();
  const { allChildren } = useSelectedChild();
  const { isEnabledByChildId } = useBedtimeReminderSettings();
  const [standaloneTimer] = useStandaloneTimer();
  const [areCourseRemindersEnabled] = useCourseReminderSetting();
  const course = useCourse();
  const activeRuns = useDatabaseQuery({
    key: ['allActiveRuns'],
    tables: [activeRunsTable],
    read: listActiveRuns,
  });
  if (!activeRuns || course === undefined) return undefined;

  const children = allChildren.filter((child) => isEnabledByChildId[child.id]);
  const courseDeadline =
    areCourseRemindersEnabled && course?.status === 'active' ? course.deadline : null;
  return deriveReminders({ children, activeRuns, standaloneTimer, courseDeadline }, now);
}

/** Asks for the permission when the first timer on this device starts. */
function useTimerPermissionRequest(reminders: Reminder[]): void {
  const { permission, requestPermission } = useNotificationPermission();
  const [hasAsked, setHasAsked] = useSetting(HAS_ASKED_FOR_TIMER);
  const isTimerRunning = reminders.some(({ kind }) => kind === 'timer' || kind === 'stepTimer');

  useEffect(() => {
    if (!isTimerRunning || permission !== 'askable' || hasAsked) return;
    setHasAsked(true);
    requestPermission();
  }, [isTimerRunning, permission, hasAsked, setHasAsked, requestPermission]);
}

/** Keeps the system's schedule equal to the derived reminders. Nothing else schedules one. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showToast = useShowToast();
  const { permission } = useNotificationPermission();
  const formatReminder = useReminderFormatter();
  const reminders = useReminders();
  useTimerPermissionRequest(reminders ?? []);

  const { mutate: replaceSchedule } = useMutation({
    mutationFn: (schedule: LocalNotification[]) => notifications.replaceSchedule(schedule),
    onError: () => showToast({ message: t('reminders.scheduleFailed'), tone: 'error' }),
  });

  useEffect(() => {
    void notifications.setChannelNames(t('reminders.channels', { returnObjects: true }));
  }, [notifications, t]);

  // As a string, the schedule runs the effect only when its content changes.
  const scheduleJson =
    reminders &&
    permission &&
    JSON.stringify(permission === 'granted' ? reminders.map(formatReminder) : []);

  useEffect(() => {
    if (scheduleJson) replaceSchedule(JSON.parse(scheduleJson));
  }, [scheduleJson, replaceSchedule]);
}

/**
 * Clears all notifications once `shouldClear`. An unmount of `useReminderSchedule` cannot do that,
 * because Android also unmounts the app when it destroys the activity.
 */
export function useReminderCleanup(shouldClear: boolean): void {
  const { notifications } = useServices();
  useEffect(() => {
    if (shouldClear) void notifications.clearAll();
  }, [shouldClear, notifications]);
}
