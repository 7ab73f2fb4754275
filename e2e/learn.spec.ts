import { randomUUID } from 'node:crypto';

import { createAccount, postJson } from './support/accounts';
import { API_URL, TIME_ZONE } from './support/environment';
import { expect, test } from './support/fixtures';
import {
  fetchQuiz,
  finishQuiz,
  openTopic,
  pressCard,
  publishArticle,
  signInAsEditor,
} from './support/learnFlows';

const createSlug = () => `article-${randomUUID().slice(0, 8)}`;

test('an article published in the admin is readable in the app, and again offline', async ({
  device,
  secondDevice: { page: adminPage },
}) => {
  const slug = createSlug();
  await signInAsEditor(adminPage);
  await publishArticle(adminPage, slug, '## Tonight\n\nDim the lights.');

  await device.launchWithAccount('pro');
  await openTopic(device, 'keeping-it-up');
  await pressCard(device, slug);
  await expect(device.getText('Dim the lights.')).toBeVisible();

  await device.setOffline(true);
  await device.launchApp();
  await openTopic(device, 'keeping-it-up');
  await pressCard(device, slug);
  await expect(device.getText('Dim the lights.')).toBeVisible();
});

test('an article withdrawn while it is open gives way to a notice', async ({
  device,
  secondDevice: { page: adminPage },
}) => {
  const slug = createSlug();
  await signInAsEditor(adminPage);
  await publishArticle(adminPage, slug, 'Soon gone.');
  await device.launchWithAccount('pro');
  await openTopic(device, 'keeping-it-up');
  await pressCard(device, slug);

  await adminPage.getByRole('button', { name: 'Withdraw' }).click();
  await expect(adminPage.getByText(`“${slug}” is withdrawn.`)).toBeVisible();
  // The first sync of the next day refreshes the cache, and reconnecting starts that sync.
  await device.setOffline(true);
  await device.page.clock.setSystemTime(Date.now() + 25 * 60 * 60 * 1000);
  await device.setOffline(false);

  await expect(device.getText('No longer available')).toBeVisible();
});

test('the cache is filled before Learn is opened', async ({ device }) => {
  const download = device.page.waitForResponse(
    (response) => response.url() === `${API_URL}/quizzes` && response.request().method() === 'GET',
  );
  await device.launchWithAccount('pro');
  await (await download).finished();
  await device.setOffline(true);

  await device.openTab('Learn');
  await device.pressControl('Search articles');
  await device.enterText('What are you looking for?', 'night terror');

  await expect(device.getText('Night terrors')).toBeVisible();
});

test('a quiz passed offline counts for the course after reconnecting', async ({ device, t }) => {
  const session = await createAccount('basic');
  const receipt = JSON.stringify({
    transactionId: randomUUID(),
    purchasedAt: new Date(Date.now() - 60_000).toISOString(),
  });
  const purchase = { store: 'dev', productId: 'course', receipt, timeZone: TIME_ZONE };
  await postJson('/purchases', purchase, session);
  const quiz = await fetchQuiz(device, session, 'falling-asleep');
  await device.launchApp(session);
  await openTopic(device, 'falling-asleep');
  await device.setOffline(true);

  await pressCard(device, 'Quiz: Falling asleep');
  await finishQuiz(device, quiz.questions, true);
  await expect(device.getText(t('quiz.result.creditPending'))).toBeVisible();
  await device.setOffline(false);

  await expect(device.getText(t('quiz.result.credited'))).toBeVisible();
});
