import { captureScreen } from '@/e2e/support/captureScreen';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import { logLastNight } from '@/e2e/support/sleepFlows';

async function captureText(device: Device, text: string, name: string): Promise<void> {
  await expect(device.getText(text)).toBeVisible();
  await device.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(device, name);
}

test('sync status and a rejected change', async ({ device, page, t }) => {
  await device.launchWithAccount('basic');
  await captureText(device, t('sync.status.synced'), 'sync-synced');

  await device.setOffline(true);
  await device.launchApp();
  await captureText(device, t('sync.status.offline'), 'sync-offline');

  await logLastNight(device);
  await captureText(device, t('sync.status.queued'), 'sync-queued');

  // The server rejects the night because its child is unknown.
  await page.route('**/sync', (route) => {
    const unknownChildId = '"childId":"00000000-0000-4000-8000-000000000000"';
    const postData = route
      .request()
      .postData()
      ?.replace(/"childId":"[^"]+"/, unknownChildId);
    return route.continue({ postData });
  });
  await device.setOffline(false);
  await captureText(device, t('sync.rejectedTitle', { count: 1 }), 'sync-rejected');
});
