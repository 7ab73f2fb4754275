import { createTestEmail, TEST_PASSWORD } from './accounts';
import type { Device } from './device';

/** Starts on Welcome, and ends on Onboarding. Returns the account's e-mail address. */
export async function signUp(device: Device): Promise<string> {
  const { t } = device;
  const email = createTestEmail();
  await device.pressControl(t('auth.createAccount'));
  await device.enterText(t('auth.email'), email);
  await device.enterText(t('auth.password'), TEST_PASSWORD);
  await device.pressControl(t('auth.signUp.submit'));
  return email;
}

export async function signIn(
  device: Device,
  email: string,
  password = TEST_PASSWORD,
): Promise<void> {
  const { t } = device;
  await device.pressControl(t('auth.haveAccount'));
  await device.enterText(t('auth.email'), email);
  await device.enterText(t('auth.password'), password);
  await device.pressControl(t('auth.signIn.submit'));
}

export async function completeOnboarding(device: Device): Promise<void> {
  const { t } = device;
  await device.enterText(t('children.name'), 'Mia');
  await device.pressControl(t('children.onboarding.next'));
  await device.pickValue(t('children.birthDate'), `${new Date().getFullYear() - 4}-05-01`);
  await device.pressControl(t('children.onboarding.next'));
  await device.pressControl(t('children.onboarding.submit'));
}
