import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '@/app/services/notifications';

/** The state of the fake system, in localStorage under `notifications.<key>` as JSON. */
export interface FakeNotificationState {
  permission: NotificationPermission;
  /** What the parent answers in the permission dialog. */
  dialogAnswer: NotificationPermission;
  schedule: LocalNotification[];
  /** A tap that the app has not handled. A `notificationtap` event on `window` announces it. */
  tap: NotificationTarget | null;
}

const INITIAL_STATE: FakeNotificationState = {
  permission: 'askable',
  dialogAnswer: 'granted',
  schedule: [],
  tap: null,
};

function getValue<Key extends keyof FakeNotificationState>(key: Key): FakeNotificationState[Key] {
  return JSON.parse(localStorage.getItem(`notifications.${key}`) ?? 'null') ?? INITIAL_STATE[key];
}

function setValue<Key extends keyof FakeNotificationState>(
  key: Key,
  value: FakeNotificationState[Key],
): void {
  localStorage.setItem(`notifications.${key}`, JSON.stringify(value));
}

/** Records the schedule and delivers nothing. */
export const browserNotifications: Notifications = {
  getPermission: async () => getValue('permission'),

  async requestPermission() {
    if (getValue('permission') === 'askable') setValue('permission', getValue('dialogAnswer'));
    return getValue('permission');
  },

  /** Acts as a parent who allows notifications in the settings and returns to the app. */
  async openSettings() {
    setValue('permission', 'granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },

  openExactAlarmSettings: null,
  setChannelNames: async () => undefined,
  replaceSchedule: async (notifications) => setValue('schedule', notifications),

  async clearAll() {
    setValue('schedule', []);
    setValue('tap', null);
  },

  addTapListener(listener) {
    const reportTap = () => {
      const target = getValue('tap');
      setValue('tap', null);
      if (target) listener(target);
    };
    reportTap();
    window.addEventListener('notificationtap', reportTap);
    return () => window.removeEventListener('notificationtap', reportTap);
  },
};
