import type { Locator } from '@playwright/test';

import type { Device } from './device';

/** Starts on any tab of a Pro account without a plan. The plan has a task of 2 and a reward of 5. */
export async function startSuggestedPlan(device: Device): Promise<void> {
  await device.openTab('Stars');
  await device.pressControl(device.t('stars.empty.start'));
}

export function getBalance(device: Device, count: number): Locator {
  return device.getControl(device.t('stars.balance', { name: 'Mia', count }), 'img');
}

export async function awardTask(device: Device, title: string, count: number): Promise<void> {
  await device.pressControl(device.t('stars.award', { title, count }));
}

export async function openReward(device: Device, title: string): Promise<void> {
  await device.pressControl(new RegExp(`^${title}, `));
}

/** Starts in the history, and confirms the undo of the oldest event named `title`. */
export async function undoEvent(device: Device, title: string): Promise<void> {
  await device.pressControl(device.t('stars.history.undoLabel', { title }));
  await device.pressControl(device.t('stars.history.undoAction'));
}
