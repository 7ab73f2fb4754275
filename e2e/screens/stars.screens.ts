import { captureScreen } from '@/e2e/support/captureScreen';
import { test } from '@/e2e/support/fixtures';
import { awardTask, getBalance, openReward, undoEvent } from '@/e2e/support/starFlows';

const LONGEST_TITLE = 'Zähne geputzt ohne Erinnerung und Murren';

test('star plan', async ({ device, t }) => {
  const task = t('stars.suggestions.finishedRoutine');
  const reward = t('stars.suggestions.extraStory');
  await device.launchWithAccount('pro');
  await device.openTab('Stars');
  await device.getText(t('stars.empty.title')).waitFor();
  await captureScreen(device, 'stars-empty');

  await device.pressControl(t('stars.empty.start'));
  await device.pressControl(t('stars.history.title'));
  await captureScreen(device, 'stars-history-empty');

  await device.pressControl(t('common.back'));
  await device.pressControl(t('stars.plan.edit'));
  await device.pressControl(t('stars.task.add'));
  await device.enterText(t('stars.plan.titleField'), LONGEST_TITLE);
  await captureScreen(device, 'stars-task-form');

  await device.pressControl(t('common.save'));
  await device.pressControl(t('stars.reward.add'));
  await device.pressControl(t('stars.suggestions.zoo'), 'radio');
  await device.enterText(t('stars.reward.cost'), '101');
  await device.pressControl(t('common.save'));
  await captureScreen(device, 'stars-reward-form-error');

  await device.enterText(t('stars.reward.cost'), '20');
  await device.pressControl(t('common.save'));
  await device.getControl(t('stars.reward.add')).waitFor();
  await captureScreen(device, 'stars-plan');

  await device.pressControl(t('common.back'));
  await awardTask(device, task, 2);
  await getBalance(device, 2).waitFor();
  await openReward(device, reward);
  await captureScreen(device, 'stars-not-enough');

  await device.pressControl(t('stars.redeem.keepCollecting'));
  await awardTask(device, LONGEST_TITLE, 1);
  await awardTask(device, task, 2);
  await getBalance(device, 5).waitFor();
  await captureScreen(device, 'stars-awarded');

  await openReward(device, reward);
  await captureScreen(device, 'stars-redeem');

  await device.pressControl(t('stars.redeem.confirm'));
  await device.pressControl(t('stars.history.title'));
  await undoEvent(device, task);
  await captureScreen(device, 'stars-undo-refused');

  await device.pressControl(t('sync.dismiss'));
  await undoEvent(device, reward);
  await captureScreen(device, 'stars-history');
});

for (const [template, name] of [
  ['basic', 'stars-locked'],
  ['pro-family', 'stars-full'],
  ['expired-pro-family', 'stars-expired'],
] as const) {
  test(name, async ({ device }) => {
    await device.launchWithAccount(template);
    await device.openTab('Stars');
    await captureScreen(device, name);
  });
}
