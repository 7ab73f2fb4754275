import type { ReminderTrigger } from '@/app/domain/reminders';

/** `askable` means that the system would show its dialog. After `denied`, only its settings help. */
export type NotificationPermission = 'granted' | 'askable' | 'denied';

/** Android's notification channels. A channel's sound is fixed, so muting needs its own. */
export type NotificationChannel = 'bedtime' | 'timer' | 'mutedTimer' | 'course';

export type ChannelNames = Record<NotificationChannel, string>;

/** What a tap on a notification opens. */
export type NotificationTarget =
  { screen: 'Home' | 'Run'; childId: string } | { screen: 'Timer' | 'Course' };

export interface LocalNotification {
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  trigger: ReminderTrigger;
  target: NotificationTarget;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  /** Null where the system delivers on time without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Creates or renames the channels. Android shows its permission dialog only once one exists. */
  setChannelNames(names: ChannelNames): Promise<void>;
  /** Makes `notifications` the only scheduled ones. Calls take effect in their order. */
  replaceSchedule(notifications: LocalNotification[]): Promise<void>;
  /** Cancels the scheduled notifications, removes the delivered ones and drops an unhandled tap. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the remover. */
  addTapListener(listener: (target: NotificationTarget) => void): () => void;
}
