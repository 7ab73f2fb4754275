import { expect, type Page } from '@playwright/test';

import type { Session } from '@/app/api/sessionStore';
import type { Schemas } from '@/app/api/types';
import type { TopicId } from '@/app/constants/topics';

import { TEST_PASSWORD } from './accounts';
import type { Device } from './device';
import { API_URL } from './environment';

/** Presses the card whose text contains `text`. Its accessible name is the card's whole text. */
export async function pressCard(device: Device, text: string): Promise<void> {
  await device.getText(text).click();
}

export async function openTopic(device: Device, topicId: TopicId): Promise<void> {
  await device.openTab('Learn');
  await pressCard(device, device.t(`learn.topics.${topicId}.title`));
}

/** Returns the quiz that ships with the topic, in the device's language. */
export async function fetchQuiz(device: Device, session: Session, topicId: TopicId) {
  const response = await fetch(`${API_URL}/quizzes`, {
    headers: { Authorization: `Bearer ${session.access}` },
  });
  const { quizzes } = (await response.json()) as Schemas['QuizList'];
  const expectedTitle = device.t(`learn.topics.${topicId}.title`);
  const quiz = quizzes.find(({ title }) => title === expectedTitle);
  if (!quiz) throw new Error(`No quiz has the title "${expectedTitle}".`);
  return quiz;
}

export async function chooseOption(
  device: Device,
  { options, correctIndex }: Schemas['Question'],
  isCorrect: boolean,
): Promise<void> {
  const optionIndex = isCorrect ? correctIndex : (correctIndex + 1) % options.length;
  await device.pressControl(options[optionIndex] ?? '', 'radio');
}

/** Answers `questions`, which end with the quiz's last one, and opens the result. */
export async function finishQuiz(
  device: Device,
  questions: Schemas['Question'][],
  isCorrect: boolean,
): Promise<void> {
  for (const question of questions) {
    await chooseOption(device, question, isCorrect);
    const isLast = question === questions.at(-1);
    await device.pressControl(device.t(isLast ? 'quiz.showResult' : 'quiz.next'));
  }
}

export async function signInAsEditor(page: Page): Promise<void> {
  await page.goto(`${API_URL}/admin/`);
  await page.getByLabel('Email').fill('editor@moonstep.test');
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Log in' }).click();
  await expect(page.getByRole('link', { name: 'Articles' })).toBeVisible();
}

/** Leaves `page` on the article's form. */
export async function publishArticle(page: Page, slug: string, body: string): Promise<void> {
  await page.goto(`${API_URL}/admin/content/article/add/`);
  await page.getByLabel('Slug').fill(slug);
  await page.getByLabel('Topic:').selectOption('keeping-it-up');
  for (const language of ['English', 'German']) {
    await page.getByLabel(`Title (${language})`).fill(slug);
    await page.getByLabel(`Summary (${language})`).fill('From the back office');
    await page.getByLabel(`Body (${language})`).fill(body);
  }
  await page.getByRole('button', { name: 'Save and publish' }).click();
  await expect(page.getByText(`“${slug}” is published.`)).toBeVisible();
}
