import type { Locator } from '@playwright/test';

import type { Device } from './device';

/** Starts on Home, and ends in the form with last night filled in. */
export async function draftLastNight(device: Device, wake = '06:30'): Promise<void> {
  const { t } = device;
  await device.getText(t('sleep.prompt.title')).click();
  await device.pickValue(t('sleep.form.bedtime'), '20:00');
  await device.pickValue(t('sleep.form.onset'), '20:25');
  await device.pickValue(t('sleep.form.wake'), wake);
  await device.pressControl(t('sleep.quality.4'), 'radio');
}

/** Logs 10 h 05 min of sleep for last night. Starts and ends on Home. */
export async function logLastNight(device: Device): Promise<void> {
  await draftLastNight(device);
  await device.pressControl(device.t('sleep.form.save'));
}

export async function openAnalysis(device: Device): Promise<void> {
  await device.openTab('Sleep');
  await device.pressControl(device.t('sleep.views.analysis'), 'tab');
}

/** Returns the diary's rendered rows, whose names contain a range of clock times. */
export function getDiaryRows(device: Device): Locator {
  return device.page.getByRole('button', { name: /\d:\d\d.* – / });
}
