import type { NotificationTarget } from '@/app/services/notifications';
import type { FakeNotificationState } from '@/dev/browser/notifications';

import type { Device } from './device';
import { PREVIEW_URL } from './environment';

export async function setNotificationState(
  { page }: Device,
  state: Partial<FakeNotificationState>,
): Promise<void> {
  await page.evaluate((entries) => {
    for (const [key, value] of entries) {
      localStorage.setItem(`notifications.${key}`, JSON.stringify(value));
    }
  }, Object.entries(state));
}

export function getSchedule({ page }: Device): Promise<FakeNotificationState['schedule']> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('notifications.schedule') ?? '[]'));
}

export async function tapNotification(device: Device, tap?: NotificationTarget): Promise<void> {
  await setNotificationState(device, { tap });
  await device.page.evaluate(() => window.dispatchEvent(new Event('notificationtap')));
}

/** Quits the app, and starts it by a tap on a notification. */
export async function launchByNotification(
  device: Device,
  tap?: NotificationTarget,
): Promise<void> {
  await device.page.goto(`${PREVIEW_URL}/metadata.json`);
  await setNotificationState(device, { tap });
  await device.launchApp();
}
