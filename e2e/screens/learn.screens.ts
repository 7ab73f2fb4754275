import { captureScreen } from '@/e2e/support/captureScreen';
import { API_URL } from '@/e2e/support/environment';
import { expect, test } from '@/e2e/support/fixtures';
import {
  chooseOption,
  fetchQuiz,
  finishQuiz,
  openTopic,
  pressCard,
} from '@/e2e/support/learnFlows';

test('locked Learn and safe sleep', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await device.openTab('Learn');
  await expect(device.getText(t('learn.missing.locked.title'))).toBeVisible();
  await captureScreen(device, 'learn-locked');

  await pressCard(device, t('safeSleep.title'));
  await captureScreen(device, 'safe-sleep');
  await device.getText(t('safeSleep.emergency.message')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'safe-sleep-end');
});

test('first download, search and expiry', async ({ device, t }) => {
  const { page } = device;
  const articlesUrl = `${API_URL}/articles*`;
  let failDownload = () => {};
  const failure = new Promise<void>((resolve) => (failDownload = resolve));
  await page.route(articlesUrl, (route) => failure.then(() => route.abort()));
  await device.launchWithAccount('pro');
  await device.openTab('Learn');
  await expect(device.getText(t('learn.missing.downloading.title'))).toBeVisible();
  await captureScreen(device, 'learn-downloading');

  failDownload();
  await expect(device.getText(t('learn.missing.failed.message'))).toBeVisible();
  await captureScreen(device, 'learn-offline');

  await page.unroute(articlesUrl);
  await device.pressControl(t('common.retry'));
  await device.pressControl(t('learn.search.title'));
  await device.enterText(t('learn.search.label'), 'melatonin');
  await captureScreen(device, 'learn-search');
  await device.enterText(t('learn.search.label'), 'xylophone');
  await captureScreen(device, 'learn-search-empty');

  await device.setOffline(true);
  await page.clock.setSystemTime(Date.now() + 400 * 24 * 60 * 60 * 1000);
  await device.launchApp();
  await device.openTab('Learn');
  await expect(device.getText(t('learn.expired'))).toBeVisible();
  await captureScreen(device, 'learn-expired');
});

test('topic, reader and quiz', async ({ device, t }) => {
  const session = await device.launchWithAccount('pro');
  const { title, questions } = await fetchQuiz(device, session, 'falling-asleep');
  await openTopic(device, 'falling-asleep');
  await device.page
    .getByText(t('learn.readingTime', { minutes: 3 }))
    .first()
    .click();
  await expect(device.getText(t('learn.readNext'))).toBeVisible();
  await captureScreen(device, 'article');
  await device.getText('3.').scrollIntoViewIfNeeded();
  await captureScreen(device, 'article-list');
  await device.getText(t('learn.readNext')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'article-end');
  await device.pressControl(t('common.back'));
  await captureScreen(device, 'learn-topic');

  await pressCard(device, t('quiz.cardTitle', { title }));
  await captureScreen(device, 'quiz-question');
  for (const question of questions.slice(0, 1)) await chooseOption(device, question, false);
  await captureScreen(device, 'quiz-explanation');
  await device.pressControl(t('common.close'));
  await captureScreen(device, 'quiz-leave');
  await device.pressControl(t('quiz.leave.cancel'));
  await device.pressControl(t('quiz.next'));
  await finishQuiz(device, questions.slice(1), false);
  await captureScreen(device, 'quiz-failed');
  await device.pressControl(t('common.retry'));
  await finishQuiz(device, questions, true);
  await captureScreen(device, 'quiz-passed');

  await device.pressControl(t('common.done'));
  await device.pressControl(t('common.back'));
  await captureScreen(device, 'learn');
});
