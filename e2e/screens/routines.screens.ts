import { captureScreen } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';
import { draftFirstRoutine } from '@/e2e/support/routineFlows';

test('first routine', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await device.getControl(t('routines.empty.create')).waitFor();
  await captureScreen(device, 'home-empty');

  await draftFirstRoutine(device, ['bath', 'pyjamas', 'brushTeeth', 'story', 'cuddle']);
  await captureScreen(device, 'routine-editor');

  await device.pressControl(t('routines.addStep'));
  await captureScreen(device, 'routine-add-step');

  await device.pressControl(t('common.close'));
  await device.pressControl(t('routines.save'));
  await captureScreen(device, 'home-routine');

  await device.pressControl(t('routines.start'));
  await captureScreen(device, 'checklist');
});
