import { Mutex } from 'async-mutex';
import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { toMinutesOfDay } from '@/app/domain/time';

import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from './notifications';

const { AndroidImportance, PermissionStatus, SchedulableTriggerInputTypes } = ExpoNotifications;

const MS_PER_SECOND = 1000;
const ANDROID_12_API_LEVEL = 31;

/** The config plugin copies this file from assets/ into the native projects. */
const CHIME_FILE_NAME = 'chime.wav';

const CHANNELS: Record<
  NotificationChannel,
  Omit<ExpoNotifications.NotificationChannelInput, 'name'>
> = {
  bedtime: { importance: AndroidImportance.HIGH },
  timer: { importance: AndroidImportance.HIGH, enableVibrate: true, sound: CHIME_FILE_NAME },
  mutedTimer: { importance: AndroidImportance.HIGH, enableVibrate: false, sound: null },
  course: { importance: AndroidImportance.DEFAULT },
};

/** iOS takes the sound from each notification. `true` selects the system's sound. */
const SOUNDS: Record<NotificationChannel, boolean | string> = {
  bedtime: true,
  timer: CHIME_FILE_NAME,
  mutedTimer: false,
  course: true,
};

const scheduleMutex = new Mutex();

/** Android reports the status `denied` before it has asked, so `canAskAgain` decides. */
function toPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === PermissionStatus.GRANTED) return 'granted';
  // On Android, `granted` stays true when notifications are switched off in the settings.
  return response.canAskAgain && !response.granted ? 'askable' : 'denied';
}

function toTriggerInput({
  trigger,
  channel: channelId,
}: LocalNotification): ExpoNotifications.SchedulableNotificationTriggerInput {
  if (trigger.type === 'once') {
    // iOS truncates to seconds, which would deliver a timer's notification before zero.
    const date = Math.ceil(trigger.atMs / MS_PER_SECOND) * MS_PER_SECOND;
    return { type: SchedulableTriggerInputTypes.DATE, channelId, date };
  }
  const minutes = toMinutesOfDay(trigger.time);
  const time = { hour: Math.floor(minutes / 60), minute: minutes % 60 };
  return { type: SchedulableTriggerInputTypes.DAILY, channelId, ...time };
}

/** A request replaces the scheduled one with the same identifier. */
async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, channel, title, body, trigger, target } = notification;
  // iOS throws for a date that has passed when the call reaches it.
  if (trigger.type === 'once' && trigger.atMs < Date.now() + MS_PER_SECOND) return;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: SOUNDS[channel], data: { target } },
    trigger: toTriggerInput(notification),
  });
}

async function replaceSchedule(notifications: LocalNotification[]): Promise<void> {
  const ids = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!ids.has(identifier)) await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const notification of notifications) await scheduleNotification(notification);
}

async function clearAll(): Promise<void> {
  ExpoNotifications.clearLastNotificationResponse();
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
}

function getTarget({ request }: ExpoNotifications.Notification): NotificationTarget {
  return request.content.data?.target as NotificationTarget;
}

function addTapListener(listener: (target: NotificationTarget) => void): () => void {
  const handleResponse = (response: ExpoNotifications.NotificationResponse) => {
    ExpoNotifications.clearLastNotificationResponse();
    listener(getTarget(response.notification));
  };
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Runs only in the foreground, where the app itself chimes at a timer's zero. */
async function getForegroundBehavior(
  notification: ExpoNotifications.Notification,
): Promise<ExpoNotifications.NotificationBehavior> {
  const isShown = !['Timer', 'Run'].includes(getTarget(notification).screen);
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

export function createNativeNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  const needsExactAlarms = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

  return {
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await ExpoNotifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    openExactAlarmSettings: needsExactAlarms
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : null,
    setChannelNames: (names) =>
      scheduleMutex.runExclusive(async () => {
        if (Platform.OS !== 'android') return;
        for (const channel of Object.keys(CHANNELS) as NotificationChannel[]) {
          const options = { ...CHANNELS[channel], name: names[channel] };
          await ExpoNotifications.setNotificationChannelAsync(channel, options);
        }
      }),
    replaceSchedule: (notifications) =>
      scheduleMutex.runExclusive(() => replaceSchedule(notifications)),
    clearAll: () => scheduleMutex.runExclusive(clearAll),
    addTapListener,
  };
}
