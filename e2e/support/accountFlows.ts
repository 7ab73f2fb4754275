import { expect } from '@playwright/test';

import { createTestEmail, TEST_PASSWORD } from './accounts';
import type { Device } from './device';
import { API_URL } from './environment';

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

/** Waits for the reset e-mail in the dev server's mailbox, and returns its code. */
async function readResetCode(email: string): Promise<string> {
  const fetchCode = async () => {
    const response = await fetch(`${API_URL}/dev/mailbox?to=${encodeURIComponent(email)}`);
    return /^\d{6}$/m.exec(await response.text())?.[0] ?? '';
  };
  await expect.poll(fetchCode).not.toBe('');
  return fetchCode();
}

/** Starts on PasswordReset, with `email` entered. */
export async function resetPassword(
  device: Device,
  email: string,
  password: string,
): Promise<void> {
  const { t } = device;
  await device.pressControl(t('auth.reset.submit'));
  await device.enterText(t('auth.code.label'), await readResetCode(email));
  await device.enterText(t('auth.newPassword'), password);
  await device.pressControl(t('auth.savePassword'));
  await device.getText(t('auth.passwordSaved')).waitFor();
}

/** Starts on the Profile tab. */
export async function deleteAccount(device: Device): Promise<void> {
  const { t } = device;
  await device.pressControl(t('profile.deleteAccount.link'));
  await device.pressControl(new RegExp(t('profile.deleteAccount.acknowledge')), 'checkbox');
  await device.pressControl(t('profile.deleteAccount.confirm'));
}
