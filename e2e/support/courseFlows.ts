import type { ProductId, PurchaseResult } from '@/app/services/billing';

import type { Device } from './device';

/** Starts on Home with the course card, and ends on the Course screen. */
export async function openCourse(device: Device): Promise<void> {
  await device.pressControl(new RegExp(`^${device.t('course.title')}: `));
}

/** Starts on the Course screen of a completed course, and ends there. */
export async function requestCertificate(device: Device, name: string): Promise<void> {
  const { t } = device;
  await device.pressControl(t('course.certificate.request'));
  await device.enterText(t('course.form.name'), name);
  await device.pressControl(t('course.form.submit'));
}

/** Starts on any tab of a Basic account. */
export async function openStore(device: Device): Promise<void> {
  await device.openTab('Stars');
  await device.pressControl(device.t('common.seePro'));
}

export async function selectPlan(device: Device, productId: ProductId): Promise<void> {
  await device.pressControl(new RegExp(device.t(`store.plans.${productId}.title`)), 'radio');
}

/** Sets the result of the fake store's purchases through the developer panel. */
export async function setPurchaseOutcome(
  device: Device,
  outcome: PurchaseResult['status'],
): Promise<void> {
  await device.pressControl('Developer panel');
  await device.pressControl(outcome, 'radio');
  await device.pressControl(device.t('common.close'));
}
