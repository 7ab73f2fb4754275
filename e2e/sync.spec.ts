import { signIn } from './support/accountFlows';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addCatalogSteps, createFirstRoutine } from './support/routineFlows';
import { logLastNight } from './support/sleepFlows';

test('acceptance 11: offline changes survive a restart and reach a second device', async ({
  device,
  secondDevice,
  t,
}) => {
  const { email } = await device.launchWithAccount('basic');
  await createFirstRoutine(device, ['bath', 'story']);
  await secondDevice.launchApp();
  await signIn(secondDevice, email);
  await expect(secondDevice.getText(/^2 steps/)).toBeVisible();

  await device.setOffline(true);
  await logLastNight(device);
  await device.pressControl(t('routines.editTitle'));
  await addCatalogSteps(device, ['cuddle']);
  await device.pressControl(t('routines.save'));
  await expect(device.getControl(t('routines.save'))).toBeHidden();
  await device.launchApp();
  await expect(device.getText(/^3 steps/)).toBeVisible();
  await expect(device.getText('10 h 05 min')).toBeVisible();
  await expect(device.getText('Saved on this phone')).toBeVisible();

  await device.setOffline(false);

  await expect(device.getText('Synced')).toBeVisible();
  await expect(secondDevice.getText('10 h 05 min')).toBeVisible();
  await expect(secondDevice.getText(/^3 steps/)).toBeVisible();
});

test('an open device returns to Welcome when its account is deleted elsewhere', async ({
  device,
  t,
}) => {
  const { access } = await device.launchWithAccount('basic');
  await expect(device.getText('Synced')).toBeVisible();

  await fetch(`${API_URL}/account`, {
    method: 'DELETE',
    headers: { Authorization: `Bearer ${access}` },
  });

  await expect(device.getControl(t('auth.createAccount'))).toBeVisible();
});
