import { completeOnboarding, signIn, signUp } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { completeRoutine, createFirstRoutine } from './support/routineFlows';
import { logLastNight } from './support/sleepFlows';

test('acceptance 1: a new account starts without routines or sleep data', async ({ device }) => {
  await device.launchApp();
  await signUp(device);

  await completeOnboarding(device);

  await expect(device.getControl('Create your first routine')).toBeVisible();
  await device.openTab('Sleep');
  await expect(device.getText('No nights yet')).toBeVisible();
});

test('the first evening of a new account appears on a second device', async ({
  device,
  secondDevice,
}) => {
  await device.launchApp();
  const email = await signUp(device);
  await completeOnboarding(device);
  await createFirstRoutine(device, ['brushTeeth', 'story']);
  await completeRoutine(device, 2);
  await logLastNight(device);

  await secondDevice.launchApp();
  await signIn(secondDevice, email);

  await expect(secondDevice.getText('2 steps · 12 min')).toBeVisible();
  await expect(secondDevice.getText('10 h 05 min')).toBeVisible();
});

test('the developer panel signs in to the Pro family', async ({ device }) => {
  await device.launchApp();

  await device.pressControl('Developer panel');
  await device.pressControl('Pro family with 90 days of history');

  await expect(device.getText('School night')).toBeVisible();
});
