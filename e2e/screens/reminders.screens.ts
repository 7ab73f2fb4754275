import { captureScreen } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';
import { setNotificationState } from '@/e2e/support/notificationFlows';

test('reminders', async ({ device, t }) => {
  await device.launchWithAccount('pro-family');
  await setNotificationState(device, { dialogAnswer: 'denied' });
  await device.getControl(t('reminders.prompt.accept')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'reminder-prompt');

  await device.pressControl(t('reminders.prompt.accept'));
  await device.getControl(t('reminders.permission.denied.action')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'reminder-denied');

  await device.openTab('Profile');
  await device.pressControl(new RegExp(`^${t('reminders.title')}`));
  await captureScreen(device, 'reminders-denied');

  await device.pressControl(t('reminders.permission.denied.action'));
  await captureScreen(device, 'reminders');
});
