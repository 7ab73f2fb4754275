import type { Session } from '@/app/api/sessionStore';
import { deleteAccount, signIn } from '@/e2e/support/accountFlows';
import { createAccount, createTestEmail, postJson, TEST_PASSWORD } from '@/e2e/support/accounts';
import { captureScreen } from '@/e2e/support/captureScreen';
import { API_URL } from '@/e2e/support/environment';
import { test } from '@/e2e/support/fixtures';

test('welcome, legal pages and sign-up', async ({ device, t }) => {
  await device.launchApp();
  await device.getText(t('auth.tagline')).waitFor();
  await captureScreen(device, 'welcome');

  for (const page of ['privacy', 'terms'] as const) {
    await device.pressControl(t(`legal.${page}.link`), 'link');
    await captureScreen(device, page);
    await device.pressControl(t('common.back'));
  }

  await device.pressControl(t('auth.createAccount'));
  await device.pressControl(t('auth.signUp.submit'));
  await captureScreen(device, 'sign-up-errors');
});

test('sign-in and password reset', async ({ device, t }) => {
  await device.launchApp();
  await signIn(device, createTestEmail());
  await device.getText(t('errors.invalid_credentials')).waitFor();
  await captureScreen(device, 'sign-in-refused');

  await device.pressControl(t('auth.forgotPassword'));
  await captureScreen(device, 'password-reset');

  await device.pressControl(t('auth.reset.submit'));
  await device.enterText(t('auth.code.label'), '123456');
  await device.enterText(t('auth.newPassword'), 'silver-pillow-77');
  await device.pressControl(t('auth.savePassword'));
  await device.getText(t('errors.invalid_code')).waitFor();
  await captureScreen(device, 'password-code-refused');
});

test('onboarding of an Apple account', async ({ device, t }) => {
  await device.launchApp();
  await device.pressControl(t('auth.continueWithApple'));
  await device.enterText(t('children.name'), 'Mia');
  await captureScreen(device, 'onboarding-name');

  await device.pressControl(t('children.onboarding.next'));
  await device.pickValue(t('children.birthDate'), `${new Date().getFullYear() - 4}-05-01`);
  await captureScreen(device, 'onboarding-birth-date');

  await device.pressControl(t('children.onboarding.next'));
  await captureScreen(device, 'onboarding-bedtime');

  await device.pressControl(t('children.onboarding.submit'));
  await device.openTab('Profile');
  await device.pressControl(t('profile.partner.link'));
  await captureScreen(device, 'partner-access');
});

test('first pull without a connection, and an expired session', async ({ device, t }) => {
  const session = await createAccount('basic');
  await device.page.route(`${API_URL}/sync`, (route) => route.abort());
  await device.launchApp(session);
  await device.getText(t('sync.firstPullFailed.title')).waitFor();
  await captureScreen(device, 'first-pull-failed');

  const tokens = await postJson<Session>('/auth/signin', {
    email: session.email,
    password: TEST_PASSWORD,
  });
  await device.page.request.post(`${API_URL}/auth/password/change`, {
    headers: { Authorization: `Bearer ${tokens.access}` },
    data: { currentPassword: TEST_PASSWORD, password: 'silver-pillow-77' },
  });
  await device.page.unrouteAll();
  await device.getText(t('auth.expired.title')).waitFor();
  await captureScreen(device, 'welcome-session-expired');
});

test('children', async ({ device, t }) => {
  await device.launchWithAccount('pro-family');
  await device.pressControl(t('children.switcherLabel', { name: 'Mia' }));
  await captureScreen(device, 'child-switcher');

  await device.pressControl(t('children.add'));
  await device.pressControl(t('common.save'));
  await captureScreen(device, 'child-form-errors');

  await device.pressControl(t('common.close'));
  await device.openTab('Profile');
  await device.pressControl(/^Mia.*·/);
  await captureScreen(device, 'child-form');

  await device.pressControl(t('children.delete.button'));
  await captureScreen(device, 'child-delete');

  await device.pressControl(t('common.cancel'));
  await device.setOffline(true);
  await device.enterText(t('children.name'), 'Maximiliane-Charlotte Wiesberg');
  await device.pressControl(t('common.save'));
  await captureScreen(device, 'profile-longest-name');

  await device.pressControl(t('auth.signOut'));
  await captureScreen(device, 'sign-out-queued');
});

test('profile', async ({ device, t }) => {
  await device.launchWithAccount('pro-family');
  await device.openTab('Profile');
  await captureScreen(device, 'profile');

  await device.pressControl(new RegExp(`^${t('profile.language.title')}`));
  await captureScreen(device, 'language');
  await device.pressControl(t('common.close'));

  await device.pressControl(t('profile.password.change'));
  await captureScreen(device, 'password-change');
  await device.pressControl(t('common.back'));

  await device.getControl(t('profile.deleteAccount.link')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'profile-end');

  await device.pressControl(t('profile.deleteAccount.link'));
  await captureScreen(device, 'delete-account');
  await device.pressControl(t('common.cancel'));

  await deleteAccount(device);
  await device.getText(t('auth.deleted.title')).waitFor();
  await captureScreen(device, 'welcome-account-deleted');
});
