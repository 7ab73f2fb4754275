import { createAccount } from '@/e2e/support/accounts';
import { captureScreen } from '@/e2e/support/captureScreen';
import { API_URL } from '@/e2e/support/environment';
import { test } from '@/e2e/support/fixtures';
import { draftLastNight } from '@/e2e/support/sleepFlows';

test('time picker and discard prompt', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await draftLastNight(device);
  await device.pressControl(new RegExp(`^${t('sleep.form.wake')}`));
  await captureScreen(device, 'time-picker');

  await device.pressControl(t('common.done'));
  await device.pressControl(t('common.close'));
  await device.getText(t('common.discard.title')).waitFor();
  await captureScreen(device, 'discard-prompt');
});

test('first pull in progress', async ({ device, t }) => {
  await device.page.route(`${API_URL}/sync`, () => undefined);
  await device.launchApp(await createAccount('basic'));
  await device.getText(t('sync.firstPull.title')).waitFor();
  await captureScreen(device, 'first-pull');
});

test('crash notice', async ({ device, t }) => {
  await device.page.addInitScript(() => localStorage.setItem('setting.selectedChildId', '{'));
  await device.launchApp();
  await device.getText(t('common.crash.title')).waitFor();
  await captureScreen(device, 'crash');
});
