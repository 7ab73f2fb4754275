import { signUp } from '@/e2e/support/accountFlows';
import { captureScreen } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';

test('welcome and sign-up', async ({ device, t }) => {
  await device.launchApp();
  await device.getText(t('auth.tagline')).waitFor();
  await captureScreen(device, 'welcome');

  await device.pressControl(t('auth.createAccount'));
  await device.pressControl(t('auth.signUp.submit'));
  await captureScreen(device, 'sign-up-errors');
});

test('onboarding', async ({ device, t }) => {
  await device.launchApp();
  await signUp(device);
  await device.getText(t('children.onboarding.name.title')).waitFor();
  await captureScreen(device, 'onboarding');
});
