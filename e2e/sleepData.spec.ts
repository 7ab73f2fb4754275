import { shiftIsoDate, toIsoDate } from '@/app/domain/time';
import { BABY_BUDDY_CSV, buildLongTrackerCsv, HUCKLEBERRY_CSV } from '@/test/sleepCsvFixtures';

import type { Device } from './support/device';
import {
  chooseFile,
  launchWithFamily,
  openImport,
  openSleepData,
  receiveSharedFile,
} from './support/documentFlows';
import { expect, test } from './support/fixtures';
import { A4_SIZE, printSharedDocument } from './support/printedDocument';

const DIARY_EXPORT = /^Sleep diary/;

/** Returns nights that lie within a 30-night report in every time zone. */
function listRecentNights(nightCount: number): string[] {
  const today = toIsoDate(new Date());
  return Array.from({ length: nightCount }, (_, index) => shiftIsoDate(today, -3 - index));
}

async function importFile(device: Device, csvText: string): Promise<void> {
  await chooseFile(device, csvText);
  await device.pressControl(/^Add \d+ nights?$/);
  await device.getText(/^\d+ nights? added$/).waitFor();
}

test('an imported night reaches a second device', async ({ device, secondDevice }) => {
  const session = await device.launchWithAccount('basic');
  await openImport(device);
  await chooseFile(device, BABY_BUDDY_CSV);
  await device.pressControl('Mia Berg');
  await device.pressControl('Add 1 night');

  await device.pressControl('Open the diary');
  await secondDevice.launchApp(session);
  await secondDevice.openTab('Sleep');

  await expect(device.getText(/20:25.*06:30/)).toBeVisible();
  await expect(secondDevice.getText(/20:25.*06:30/)).toBeVisible();
});

test('a second import of a file adds nothing', async ({ device }) => {
  await device.launchWithAccount('basic');
  await openImport(device);
  await importFile(device, HUCKLEBERRY_CSV);
  await device.pressControl('Open the diary');
  await openImport(device);

  await chooseFile(device, HUCKLEBERRY_CSV);

  await expect(device.getText('Nothing new to add')).toBeVisible();
});

test('a file of 10,000 rows imports offline', async ({ device }) => {
  await device.launchWithAccount('basic');
  await openImport(device);
  await device.setOffline(true);

  await importFile(device, buildLongTrackerCsv(1000));

  await expect(device.getText('1000 nights added')).toBeVisible();
});

test('export then import restores the diary in another account', async ({
  device,
  secondDevice,
}) => {
  await device.launchWithAccount('pro-family');
  await openSleepData(device);
  const exported = await receiveSharedFile(device, DIARY_EXPORT);
  await secondDevice.launchWithAccount('basic');
  await openImport(secondDevice);

  await importFile(secondDevice, exported.text);

  await secondDevice.pressControl('Back');
  expect((await receiveSharedFile(secondDevice, DIARY_EXPORT)).text).toBe(exported.text);
});

test('a report of 14 nights is one A4 page', async ({ device }) => {
  await device.launchWithAccount('pro-family');
  await openSleepData(device);

  const report = await printSharedDocument(device, 'report-14-nights');

  expect(report.pageSizes).toEqual([A4_SIZE]);
  await expect(report.page.locator('tbody tr')).toHaveCount(14);
});

test('a report of 30 nights without notes is one A4 page', async ({ device }) => {
  await launchWithFamily(device, { nights: listRecentNights(25).map((night) => ({ night })) });
  await openSleepData(device);
  await device.pressControl('30 nights', 'radio');

  const report = await printSharedDocument(device, 'report-30-nights');

  expect(report.pageSizes).toEqual([A4_SIZE]);
  await expect(report.page.locator('tbody tr')).toHaveCount(30);
});

test('long notes continue as text on further pages of the report', async ({ device }) => {
  const note = `<b>Мария</b> 🌙\n${'Woke up and asked for water. '.repeat(16).trim()}`;
  const imported = { bedtime: null, bedtimeUtcOffset: null, quality: null };
  const nights = listRecentNights(25).map((night) => ({ night, note, ...imported }));
  await launchWithFamily(device, { nights });
  await openSleepData(device);
  await device.pressControl('30 nights', 'radio');

  const report = await printSharedDocument(device, 'report-long-notes');

  expect(report.pageSizes.length).toBeGreaterThan(1);
  await expect(report.page.getByText(note)).toHaveCount(25);
});
