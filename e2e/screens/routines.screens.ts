import { CATALOG_KEYS } from '@/app/constants/stepCatalog';
import { captureScreen } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';
import { addCatalogSteps, createFirstRoutine, draftFirstRoutine } from '@/e2e/support/routineFlows';

const LONGEST_TITLE = 'Say good night to all the cuddly animals';
const LONGEST_NAME = 'Weekend at Grandma and Grandpa’s cottage';

test('first routine and checklist', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await device.getControl(t('routines.empty.create')).waitFor();
  await captureScreen(device, 'home-empty');

  await device.pressControl(t('routines.empty.create'));
  await device.pressControl(t('routines.save'));
  await captureScreen(device, 'routine-editor-empty');

  await addCatalogSteps(device, ['bath', 'pyjamas', 'brushTeeth', 'story', 'cuddle']);
  await captureScreen(device, 'routine-editor');

  await device.pressControl(t('routines.addStep'));
  await device.pressControl(t('routines.catalog.toilet'), 'checkbox');
  await captureScreen(device, 'routine-add-step');

  await device.pressControl(t('common.close'));
  await device.pressControl(new RegExp(`^${t('routines.catalog.bath')}`));
  await captureScreen(device, 'routine-edit-step');

  await device.pressControl(t('common.close'));
  await device.pressControl(t('routines.save'));
  await device.getControl(t('routines.start')).waitFor();
  await captureScreen(device, 'home-routine');

  await device.pressControl(t('run.board.button'));
  await captureScreen(device, 'home-board-run');

  await device.pressControl(t('common.cancel'));
  await device.pressControl(t('routines.start'));
  await device.pressControl(t('routines.catalog.bath'), 'checkbox');
  const timerLabel = t('run.stepTimer', { title: t('routines.catalog.brushTeeth') });
  await device.pressControl(new RegExp(`^${timerLabel}`));
  await captureScreen(device, 'checklist-timer');

  await device.pressControl(t('common.close'));
  await captureScreen(device, 'checklist');

  await device.pressControl(t('common.close'));
  await captureScreen(device, 'run-exit');
});

test('play mode', async ({ device, page, t }) => {
  await page.clock.install();
  await device.launchWithAccount('pro-family');
  await device.pressControl(t('routines.start'));
  await device.pressControl(t('common.done'));
  await captureScreen(device, 'play-step');

  await device.pressControl(t('common.done'));
  await page.clock.fastForward('00:38');
  await captureScreen(device, 'play-timer');

  await device.pressControl(t('common.done'));
  await device.pressControl(t('common.done'));
  await device.pressControl(t('common.done'));
  await captureScreen(device, 'celebration-stars');

  await device.pressControl(t('stars.run.skip'));
  await captureScreen(device, 'home-finished');

  await device.pressControl(t('routines.all'));
  await captureScreen(device, 'routine-list');

  await device.pressControl(t('routines.actions', { name: 'Late evening' }));
  await captureScreen(device, 'routine-actions');

  await device.pressControl(t('common.close'));
  await device.pressControl(t('run.history.title'));
  await captureScreen(device, 'run-history');
});

test('longest routine', async ({ device, page, t }) => {
  await page.clock.install();
  await device.launchWithAccount('pro');
  await draftFirstRoutine(device, ['bath']);
  await device.enterText(t('routines.name'), LONGEST_NAME);
  await device.pressControl(t('routines.addStep'));
  await device.pressControl(t('routines.customStep'));
  await device.enterText(t('routines.stepTitle'), LONGEST_TITLE);
  await captureScreen(device, 'routine-custom-step');

  await device.pressControl(t('icons.rabbit'), 'radio');
  await device.pressControl(t('common.done'));
  await addCatalogSteps(device, CATALOG_KEYS);
  await addCatalogSteps(device, CATALOG_KEYS);
  await addCatalogSteps(device, CATALOG_KEYS);
  await captureScreen(device, 'routine-editor-full');

  await device.pressControl(t('routines.save'));
  await device.getControl(t('routines.start')).waitFor();
  await captureScreen(device, 'home-longest-routine');

  await device.pressControl(t('routines.start'));
  await device.pressControl(t('common.done'));
  await captureScreen(device, 'play-longest-title');

  for (let count = 0; count < 5; count += 1) await device.pressControl(t('common.done'));
  await captureScreen(device, 'play-20-steps');

  await page.clock.fastForward('04:00:00');
  await device.getControl(t('run.stale.finished')).waitFor();
  await captureScreen(device, 'run-stale');
});

test('celebration and archive', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await createFirstRoutine(device, ['story']);
  await device.pressControl(t('routines.all'));
  await captureScreen(device, 'routine-list-basic');

  await device.pressControl(t('run.history.title'));
  await captureScreen(device, 'run-history-empty');

  await device.pressControl(t('common.back'));
  await device.pressControl(t('routines.start'));
  await device.pressControl(t('routines.catalog.story'), 'checkbox');
  await captureScreen(device, 'celebration');

  await device.pressControl(t('run.goodNight'));
  await device.pressControl(t('routines.actions', { name: t('routines.defaultName') }));
  await device.pressControl(t('routines.archive'));
  await device.pressControl(t('common.back'));
  await captureScreen(device, 'home-all-archived');
});

test('expired Pro', async ({ device, t }) => {
  await device.launchWithAccount('expired-pro-family');
  await device.pressControl(t('routines.all'));
  await captureScreen(device, 'routine-list-expired');

  await device.pressControl(t('routines.view'));
  await captureScreen(device, 'routine-read-only');
});

test('standalone timer', async ({ device, page, t }) => {
  await page.clock.install();
  await device.launchWithAccount('basic');
  await device.pressControl(t('timer.title'));
  await captureScreen(device, 'timer-setup');

  await device.pressControl(t('timer.start'));
  await page.clock.fastForward('01:30');
  await captureScreen(device, 'timer-running');

  await device.pressControl(t('common.back'));
  await captureScreen(device, 'home-timer');

  await device.pressControl(new RegExp(`^${t('timer.title')}`));
  await page.clock.fastForward('04:00');
  await captureScreen(device, 'timer-finished');
});
