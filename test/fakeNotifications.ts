import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTarget,
} from '@/app/services/notifications';

export class FakeNotifications implements Notifications {
  schedule: LocalNotification[] = [];
  /** What the parent answers in the permission dialog. */
  dialogAnswer: NotificationPermission = 'granted';
  dialogCount = 0;
  openSettings = jest.fn(async () => undefined);
  openExactAlarmSettings: Notifications['openExactAlarmSettings'] = null;
  private tapListener: ((target: NotificationTarget) => void) | null = null;

  constructor(public permission: NotificationPermission = 'askable') {}

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'askable') {
      this.dialogCount += 1;
      this.permission = this.dialogAnswer;
    }
    return this.permission;
  }

  async setChannelNames() {}

  async replaceSchedule(notifications: LocalNotification[]) {
    this.schedule = notifications;
  }

  async clearAll() {
    this.schedule = [];
  }

  addTapListener(listener: (target: NotificationTarget) => void) {
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  tapNotification(target: NotificationTarget): void {
    this.tapListener?.(target);
  }
}
