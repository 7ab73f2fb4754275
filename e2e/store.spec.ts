import { openStore, selectPlan } from './support/courseFlows';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

test('buying the course starts its 90 days', async ({ device }) => {
  await device.launchWithAccount('basic');
  await openStore(device);

  await selectPlan(device, 'course');
  await device.pressControl('Continue');
  await device.pressControl('Buy for €79.00');
  await device.pressControl('Go to the course');

  await expect(device.getControl('90 days left', 'heading')).toBeVisible();
  await expect(device.getText('Routines 0/10')).toBeVisible();
});

test('a purchase that the server did not confirm is granted after a restart', async ({
  device,
}) => {
  await device.launchWithAccount('basic');
  await openStore(device);
  await device.page.route(`${API_URL}/purchases`, (route) => route.abort());
  await selectPlan(device, 'course');
  await device.pressControl('Continue');
  await device.pressControl('Buy for €79.00');
  await expect(device.getText('Connect to continue')).toBeVisible();

  await device.page.goto('about:blank');
  await device.page.unrouteAll();
  await device.launchApp();

  await expect(device.getText('90 days left')).toBeVisible();
});
