import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { AccessLevel } from '@/app/domain/entitlement';
import { buildArticle, seedContent } from '@/test/content';
import { buildChild } from '@/test/records';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

async function openLearnTab(): Promise<void> {
  fireEvent.press(await screen.findByText('Learn'));
  await advanceTime();
}

async function openTopic(accessLevel: AccessLevel, article = buildArticle()) {
  await renderApp({ accessLevel, seedDatabase: (db) => seedContent(db, { articles: [article] }) });
  await openLearnTab();
  await pressControl(/^Bedtime routines/);
}

async function answerQuestions(options: string[]): Promise<void> {
  for (const option of options) {
    await pressControl(option, 'radio');
    await pressControl(/Next question|See result/);
  }
}

test('asks for a connection before the first download', async () => {
  await renderApp({ accessLevel: 'pro' });

  await openLearnTab();

  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
});

test('keeps cached articles readable after Pro has ended', async () => {
  await openTopic('expired');

  await pressControl(/^A calm evening/);

  expect(await screen.findByText('Dim the lights.')).toBeOnTheScreen();
});

test('locks quizzes after Pro has ended', async () => {
  await openTopic('expired');

  await pressControl(/Quiz: Routines/);

  expect(screen.queryByText('What comes last?')).toBeNull();
});

test('marks an opened article as read', async () => {
  await openTopic('pro');

  await pressControl(/^A calm evening/);
  await pressControl('Back');

  expect(await screen.findByText('Read · 2 min')).toBeOnTheScreen();
});

test('opens only web links', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openTopic('pro', buildArticle({ bodyMd: '[Call](tel:1) [Web](https://example.com)' }));
  await pressControl(/^A calm evening/);

  fireEvent.press(await screen.findByText('Call'));
  fireEvent.press(screen.getByText('Web'));

  expect(openURL.mock.calls).toEqual([['https://example.com']]);
});

test('explains a wrong answer', async () => {
  await openTopic('pro');
  await pressControl(/Quiz: Routines/);

  await pressControl('Race', 'radio');

  expect(screen.getByText('A story is calm.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Correct answer: Story' })).toBeOnTheScreen();
});

test('a retry starts at the first question', async () => {
  await openTopic('pro');
  await pressControl(/Quiz: Routines/);
  await answerQuestions(['Story', 'Story', 'Race', 'Race', 'Race']);

  await pressControl('Try again');

  expect(await screen.findByText('Question 1 of 5')).toBeOnTheScreen();
});

test('an attempt survives the withdrawal of its quiz', async () => {
  let releaseDownload = () => {};
  const download = new Promise<void>((resolve) => (releaseDownload = resolve));
  await renderApp({
    accessLevel: 'pro',
    seedDatabase: seedContent,
    services: {
      httpAdapter: async (config) => {
        await download;
        const data = { articles: [], withdrawnIds: [], version: 2, quizzes: [] };
        return { status: 200, statusText: '', headers: {}, config, data };
      },
    },
  });
  await openLearnTab();
  await pressControl(/^Bedtime routines/);
  await pressControl(/Quiz: Routines/);

  releaseDownload();
  await answerQuestions(['Story', 'Story', 'Story', 'Race', 'Race']);

  expect(await screen.findByText('3 of 5 correct')).toBeOnTheScreen();
});

test('Home offers the safe-sleep guidance for an infant, in Basic and offline', async () => {
  await renderApp({ records: { child: [buildChild({ birthDate: '2026-09-01' })] } });

  await pressControl(/Safe sleep for babies/);

  expect(await screen.findByText('On the back')).toBeOnTheScreen();
});
