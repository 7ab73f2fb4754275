import type { CatalogKey } from '@/app/constants/stepCatalog';

import type { Device } from './device';

/** Starts on a Home without routines, and ends in the editor with the steps added. */
export async function draftFirstRoutine(device: Device, catalogKeys: CatalogKey[]): Promise<void> {
  const { t } = device;
  await device.pressControl(t('routines.empty.create'));
  for (const catalogKey of catalogKeys) {
    await device.pressControl(t('routines.addStep'));
    await device.pressControl(t(`routines.catalog.${catalogKey}`));
  }
}

export async function createFirstRoutine(device: Device, catalogKeys: CatalogKey[]): Promise<void> {
  await draftFirstRoutine(device, catalogKeys);
  await device.pressControl(device.t('routines.save'));
}

/** Starts on Home, completes tonight's routine of `stepCount` steps, and returns to Home. */
export async function completeRoutine(device: Device, stepCount: number): Promise<void> {
  const { t } = device;
  await device.pressControl(t('routines.start'));
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await device.getControl(t('common.done')).click({ delay: 300 });
  }
  await device.pressControl(t('run.goodNight'));
}
