import { completeOnboarding, deleteAccount, resetPassword, signIn } from './support/accountFlows';
import { createAccount, TEST_PASSWORD } from './support/accounts';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'silver-pillow-77';

const getSwitcher = (device: Device, name = 'Mia') => device.getControl(`${name}, switch child`);

async function openChildForm(device: Device, name = 'Mia'): Promise<void> {
  await device.openTab('Profile');
  await device.pressControl(new RegExp(`^${name}.*bed at`));
}

async function renameChild(device: Device, name: string): Promise<void> {
  await openChildForm(device);
  await device.enterText('Child’s name', name);
  await device.pressControl('Save');
}

async function changePassword(device: Device): Promise<void> {
  await device.openTab('Profile');
  await device.pressControl('Change password');
  await device.enterText('Current password', TEST_PASSWORD);
  await device.enterText('New password', NEW_PASSWORD);
  await device.pressControl('Save password');
  await device.getText('Your new password is saved').waitFor();
}

/** Signs both devices in to one account, and returns its e-mail address. */
async function launchBothDevices(device: Device, secondDevice: Device): Promise<string> {
  const { email } = await device.launchWithAccount('basic');
  await secondDevice.launchApp();
  await signIn(secondDevice, email);
  await getSwitcher(secondDevice).waitFor();
  return email;
}

test('a forgotten password is reset with the e-mailed code', async ({ device }) => {
  const { email } = await createAccount('basic');
  await device.launchApp();
  await device.pressControl('I already have an account');
  await device.enterText('E-mail', email);
  await device.pressControl('Forgot your password?');

  await resetPassword(device, email, NEW_PASSWORD);

  await expect(getSwitcher(device)).toBeVisible();
});

test('an offline edit survives a password change on another device', async ({
  device,
  secondDevice,
}) => {
  await launchBothDevices(device, secondDevice);
  await secondDevice.setOffline(true);
  await renameChild(secondDevice, 'Mila');
  await changePassword(device);
  await secondDevice.setOffline(false);
  await secondDevice.getText('Please sign in again').waitFor();

  await secondDevice.pressControl('Sign in');
  await secondDevice.enterText('Password', NEW_PASSWORD);
  await secondDevice.pressControl('Sign in');

  await expect(device.getControl(/^Mila.*bed at/)).toBeVisible();
});

test('a partner signs in to an Apple account with its new password', async ({
  device,
  secondDevice,
}) => {
  await device.launchApp();
  await device.pressControl('Continue with Apple');
  await completeOnboarding(device);
  await device.openTab('Profile');
  const email = await device.getText(/^apple-.*@moonstep\.test$/).innerText();
  await device.pressControl('Set a password');
  await resetPassword(device, email, NEW_PASSWORD);

  await secondDevice.launchApp();
  await signIn(secondDevice, email, NEW_PASSWORD);

  await expect(getSwitcher(secondDevice)).toBeVisible();
});

test('deleting the account clears the other device on its next contact', async ({
  device,
  secondDevice,
}) => {
  await launchBothDevices(device, secondDevice);
  await device.openTab('Profile');
  await deleteAccount(device);
  await device.getText('Your account was deleted').waitFor();

  await secondDevice.launchApp();

  await expect(secondDevice.getText('Your account was deleted')).toBeVisible();
});

test('signing out discards a queued change after the warning', async ({ device }) => {
  const { email } = await device.launchWithAccount('basic');
  await getSwitcher(device).waitFor();
  await device.setOffline(true);
  await renameChild(device, 'Mila');
  await device.pressControl('Sign out');
  await device.pressControl('Sign out anyway');
  await device.getControl('Create an account').waitFor();
  await device.setOffline(false);

  await signIn(device, email);

  await expect(getSwitcher(device)).toBeVisible();
});

test('an open child form keeps a bedtime that another device changed', async ({
  device,
  secondDevice,
}) => {
  await launchBothDevices(device, secondDevice);
  await openChildForm(device);
  await device.enterText('Child’s name', 'Mila');
  await openChildForm(secondDevice);
  await secondDevice.pickValue('Target bedtime', '20:15');
  await secondDevice.pressControl('Save');
  await device.getControl(/^Target bedtime, (20|8):15/).waitFor();

  await device.pressControl('Save');

  await expect(device.getControl(/^Mila.*bed at (20|8):15/)).toBeVisible();
});

test('an open child form closes when another device deletes the child', async ({
  device,
  secondDevice,
}) => {
  const session = await device.launchWithAccount('pro-family');
  await secondDevice.launchApp(session);
  await openChildForm(device);
  await device.enterText('Child’s name', 'Mila');

  await openChildForm(secondDevice);
  await secondDevice.pressControl('Delete this profile');
  await secondDevice.pressControl('Delete');

  await expect(device.getControl('Add a child')).toBeVisible();
});

test('the chosen language applies after a restart', async ({ device }) => {
  await device.launchWithAccount('basic');
  await device.openTab('Profile');
  await device.pressControl(/^Language/);
  await device.pressControl(/Deutsch/, 'radio');

  await device.launchApp();

  await expect(device.getControl('Mia, Kind wechseln')).toBeVisible();
});
