import { expect, test } from './support/fixtures';
import { draftLastNight, logLastNight } from './support/sleepFlows';

test('acceptance 6: a wake time before the onset is refused', async ({ device }) => {
  await device.launchWithAccount('basic');
  await draftLastNight(device, '20:10');

  await device.pressControl('Save night');

  await expect(device.getText('Waking up can’t be before falling asleep.')).toBeVisible();
});

test('acceptance 6: a valid night shows its total sleep and onset', async ({ device }) => {
  await device.launchWithAccount('basic');

  await logLastNight(device);

  await expect(device.getText(/^Asleep in 25 min/)).toBeVisible();
  await expect(device.getText('10 h 05 min')).toBeVisible();
});
