import { captureScreen } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';
import { draftLastNight } from '@/e2e/support/sleepFlows';

test('night form', async ({ device }) => {
  await device.launchWithAccount('basic');
  await draftLastNight(device);
  await captureScreen(device, 'night-form');
});
