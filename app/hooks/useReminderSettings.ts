import { type Setting, useSetting } from '@/app/context/SettingsContext';

/** By child id. A child has no entry until the parent has answered the prompt. */
const BEDTIME_REMINDERS: Setting<Partial<Record<string, boolean>>> = {
  key: 'bedtimeReminders',
  defaultValue: {},
};
const COURSE_REMINDERS: Setting<boolean> = { key: 'courseReminders', defaultValue: true };

export function useBedtimeReminderSettings() {
  const [isEnabledByChildId, setIsEnabledByChildId] = useSetting(BEDTIME_REMINDERS);
  return {
    isEnabledByChildId,
    setIsEnabled: (childId: string, isEnabled: boolean) =>
      setIsEnabledByChildId({ ...isEnabledByChildId, [childId]: isEnabled }),
  };
}

export function useCourseReminderSetting() {
  return useSetting(COURSE_REMINDERS);
}
