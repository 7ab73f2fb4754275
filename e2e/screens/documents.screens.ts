import { buildCustomSteps, USUAL_TITLES } from '@/e2e/support/boardSteps';
import { captureScreen } from '@/e2e/support/captureScreen';
import {
  chooseFile,
  launchWithFamily,
  openBoard,
  openImport,
  openSleepData,
} from '@/e2e/support/documentFlows';
import { test } from '@/e2e/support/fixtures';
import { printSharedDocument } from '@/e2e/support/printedDocument';
import {
  BABY_BUDDY_CSV,
  buildLongTrackerCsv,
  buildTrackerCsv,
  HUCKLEBERRY_CSV,
} from '@/test/sleepCsvFixtures';

test('board and report of a Pro family', async ({ device, t }) => {
  await device.launchWithAccount('pro-family');
  await openBoard(device);
  await captureScreen(device, 'board');

  await device.pressControl(t('common.back'));
  await device.pressControl(t('common.back'));
  await openSleepData(device);
  await captureScreen(device, 'sleep-data');

  await device.pressControl(t('documents.nightCount', { count: 30 }), 'radio');
  await printSharedDocument(device, 'report');
});

test('full board and empty diary', async ({ device, t }) => {
  const routine = { name: 'School night', steps: buildCustomSteps(20, USUAL_TITLES) };
  await launchWithFamily(device, { childName: 'Maximiliane-Charlotte Victoria', routine });
  await openBoard(device);
  await captureScreen(device, 'board-20-steps');

  await device.pressControl(t('common.back'));
  await device.pressControl(t('common.back'));
  await openSleepData(device);
  await captureScreen(device, 'sleep-data-empty');
});

test('import', async ({ device, t }) => {
  const captureWhenShown = async (text: string, name: string) => {
    await device.getText(text).waitFor();
    await captureScreen(device, name);
  };
  await device.launchWithAccount('basic');
  await openImport(device);
  await captureScreen(device, 'import');

  await chooseFile(device, 'Type,Start,Notes');
  await captureWhenShown(t('sleepImport.errorTitle'), 'import-error');

  await chooseFile(device, BABY_BUDDY_CSV);
  await captureWhenShown(t('sleepImport.questions.child.title'), 'import-child');
  await device.pressControl('Mia Berg');

  await chooseFile(device, buildTrackerCsv([['02/11/26 19:30', '03/11/26 06:30']]));
  await captureWhenShown(t('sleepImport.questions.dateOrder.title'), 'import-date-order');
  await device.getText(t('sleepImport.questions.dateOrder.monthFirst')).click();
  await captureWhenShown(t('sleepImport.preview.empty.title'), 'import-nothing-new');

  await chooseFile(device, buildLongTrackerCsv(400));
  await captureWhenShown(t('documents.nightCount', { count: 400 }), 'import-preview-long');

  await chooseFile(device, HUCKLEBERRY_CSV);
  await captureWhenShown(t('documents.nightCount', { count: 2 }), 'import-preview');

  await device.pressControl(t('sleepImport.preview.confirm', { count: 2 }));
  await captureWhenShown(t('sleepImport.done.openDiary'), 'import-done');

  await device.pressControl(t('common.back'));
  await captureScreen(device, 'sleep-data-basic');
});
