import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createFirstRoutine } from './support/routineFlows';
import {
  awardTask,
  getBalance,
  openReward,
  startSuggestedPlan,
  undoEvent,
} from './support/starFlows';

const ROUTINE_TASK = 'Finished my routine';
const BED_TASK = 'Stayed in my bed';
const REWARD = 'An extra story';

/** Starts on Home of a Pro account, and ends on the Stars tab with awards of 2 and 3. */
async function earnFiveStars(device: Device): Promise<void> {
  await device.openTab('Stars');
  await device.pressControl(`${BED_TASK}, 3 stars`, 'checkbox');
  await device.pressControl('Start the plan');
  await awardTask(device, ROUTINE_TASK, 2);
  await awardTask(device, BED_TASK, 3);
  await expect(getBalance(device, 5)).toBeVisible();
}

async function redeemReward(device: Device): Promise<void> {
  await openReward(device, REWARD);
  await device.pressControl('Redeem');
}

/** Reconnects, and resolves when the server has answered the queued ops. */
async function reconnectDevice(device: Device): Promise<void> {
  const response = device.page.waitForResponse(
    (candidate) =>
      candidate.url().endsWith('/sync') && candidate.request().postDataJSON()?.ops.length > 0,
  );
  await device.setOffline(false);
  await response;
}

/** Ends with both devices offline on the Stars tab, each with a balance of 5. */
async function prepareOfflineDevices(device: Device, secondDevice: Device): Promise<void> {
  const session = await device.launchWithAccount('pro');
  await earnFiveStars(device);
  await expect(async () => {
    await secondDevice.launchApp(session);
    await secondDevice.openTab('Stars');
    await expect(getBalance(secondDevice, 5)).toBeVisible({ timeout: 5000 });
  }).toPass();
  await device.setOffline(true);
  await secondDevice.setOffline(true);
}

test('acceptance 8: a reward of 5 is refused at 4 stars, and leaves 1 after 2 more', async ({
  device,
}) => {
  await device.launchWithAccount('pro');
  await startSuggestedPlan(device);
  await awardTask(device, ROUTINE_TASK, 2);
  await expect(getBalance(device, 2)).toBeVisible();
  await awardTask(device, ROUTINE_TASK, 2);
  await expect(getBalance(device, 4)).toBeVisible();

  await openReward(device, REWARD);
  await expect(device.getText('Not enough stars')).toBeVisible();
  await device.pressControl('Keep collecting');
  await awardTask(device, ROUTINE_TASK, 2);
  await redeemReward(device);

  await expect(getBalance(device, 1)).toBeVisible();
});

test('a finished routine awards the stars of the plan’s only task', async ({ device }) => {
  await device.launchWithAccount('pro');
  await createFirstRoutine(device, ['pyjamas']);
  await startSuggestedPlan(device);
  await device.openTab('Home');
  await device.pressControl(device.t('routines.start'));
  await device.pressControl('Done');

  await device.pressControl('Give 2 stars');

  await device.openTab('Stars');
  await expect(getBalance(device, 2)).toBeVisible();
});

test('the undo of an award that was spent is refused', async ({ device }) => {
  await device.launchWithAccount('pro');
  await earnFiveStars(device);
  await redeemReward(device);
  await device.pressControl('Star history');

  await undoEvent(device, BED_TASK);

  await expect(device.getText('Not enough stars')).toBeVisible();
});

test('a deleted task keeps its stars and its history', async ({ device }) => {
  await device.launchWithAccount('pro');
  await earnFiveStars(device);
  await device.pressControl('Edit the star plan');
  await device.pressControl(`${BED_TASK}, 3 stars`);

  await device.pressControl('Delete task');
  await device.pressControl('Delete');

  await expect(device.getControl('Add a task')).toBeVisible();
  await device.pressControl('Back');
  await expect(getBalance(device, 5)).toBeVisible();
  await device.pressControl('Star history');
  await expect(device.getText(BED_TASK)).toBeVisible();
});

test('an award that two offline devices undo is undone once', async ({ device, secondDevice }) => {
  await prepareOfflineDevices(device, secondDevice);
  for (const offlineDevice of [device, secondDevice]) {
    await offlineDevice.pressControl('Star history');
    await undoEvent(offlineDevice, ROUTINE_TASK);
    await offlineDevice.pressControl('Back');
  }
  // This award shows when the first device's changes have reached the second.
  await awardTask(device, BED_TASK, 3);
  await expect(getBalance(device, 6)).toBeVisible();

  await reconnectDevice(device);
  await reconnectDevice(secondDevice);

  await expect(getBalance(secondDevice, 6)).toBeVisible();
});

test('of two offline redemptions of the same stars, the second is rejected with its reason', async ({
  device,
  secondDevice,
}) => {
  await prepareOfflineDevices(device, secondDevice);
  for (const offlineDevice of [device, secondDevice]) {
    await redeemReward(offlineDevice);
    await expect(getBalance(offlineDevice, 0)).toBeVisible();
  }

  await reconnectDevice(device);
  await reconnectDevice(secondDevice);

  await expect(secondDevice.getText(/already spent on another device/)).toBeVisible();
  await expect(getBalance(secondDevice, 0)).toBeVisible();
  await secondDevice.pressControl('Star history');
  await expect(secondDevice.page.getByText(/^Redeemed/)).toHaveCount(1);
});
