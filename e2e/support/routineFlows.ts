import type { CatalogKey } from '@/app/constants/stepCatalog';

import type { Device } from './device';

/** Starts and ends in the editor. `catalogKeys` must be distinct. */
export async function addCatalogSteps(device: Device, catalogKeys: CatalogKey[]): Promise<void> {
  const { t } = device;
  await device.pressControl(t('routines.addStep'));
  for (const catalogKey of catalogKeys) {
    await device.pressControl(t(`routines.catalog.${catalogKey}`), 'checkbox');
  }
  await device.pressControl(t('routines.addSheet.add', { count: catalogKeys.length }));
}

/** Starts on a Home without routines, and ends in the editor with the steps added. */
export async function draftFirstRoutine(device: Device, catalogKeys: CatalogKey[]): Promise<void> {
  await device.pressControl(device.t('routines.empty.create'));
  await addCatalogSteps(device, catalogKeys);
}

export async function createFirstRoutine(device: Device, catalogKeys: CatalogKey[]): Promise<void> {
  await draftFirstRoutine(device, catalogKeys);
  await device.pressControl(device.t('routines.save'));
}

/** Starts on Home, and ends on the celebration. Works in play mode and in the checklist. */
async function completeSteps(device: Device, stepCount: number): Promise<void> {
  const { t, page } = device;
  await device.pressControl(t('routines.start'));
  const uncheckedStep = page.getByRole('checkbox', { checked: false }).first();
  const nextControl = device.getControl(t('common.done')).or(uncheckedStep);
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    await nextControl.click();
  }
}

/** Starts on Home, completes tonight's routine of `stepCount` steps, and returns to Home. */
export async function completeRoutine(device: Device, stepCount: number): Promise<void> {
  const { t } = device;
  await completeSteps(device, stepCount);
  await device
    .getControl(t('run.goodNight'))
    .or(device.getControl(t('stars.run.skip')))
    .click();
}
