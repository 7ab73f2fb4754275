import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import type { Page } from '@playwright/test';

import { STEP_CATALOG } from '@/app/constants/stepCatalog';

import { buildCustomSteps, USUAL_TITLES } from './support/boardSteps';
import { launchWithFamily, openBoard } from './support/documentFlows';
import { expect, test } from './support/fixtures';
import { A4_SIZE, printSharedDocument } from './support/printedDocument';
import { createFirstRoutine } from './support/routineFlows';

/** Each has the 40 code points that a title may have. */
const LONGEST_TITLES = [
  'W'.repeat(40),
  '🧸'.repeat(40),
  '睡'.repeat(40),
  'WWWWWWWWWWWWW WWWWWWWWWWWWW WWWWWWWWWWWW',
  'Kuscheltiere ins Bett bringen & zudecken',
  'Почистить зубы и пожелать спокойной ночи',
];

/** Returns the text of each heading that extends beyond its row or the header. */
function findOverflowingText(page: Page): Promise<(string | null)[]> {
  return page
    .locator('header > div, .step')
    .evaluateAll((elements) =>
      elements
        .filter(
          (element) =>
            element.scrollHeight > (element.parentElement?.clientHeight ?? 0) ||
            element.scrollWidth > element.clientWidth,
        )
        .map((element) => element.textContent),
    );
}

test('acceptance 12: a 5-step routine is shared as an A4 PDF with its icons in order', async ({
  device,
}) => {
  const catalogKeys = ['bath', 'pyjamas', 'brushTeeth', 'story', 'cuddle'] as const;
  await device.launchWithAccount('pro');
  await createFirstRoutine(device, [...catalogKeys]);
  await device.getControl(device.t('routines.start')).waitFor();
  await openBoard(device);

  const board = await printSharedDocument(device, 'board-5-steps');

  const glyphs = catalogKeys.map((key) => String.fromCodePoint(glyphMap[STEP_CATALOG[key].icon]));
  expect(board.fileName).toMatch(/^moonstep-board-mia-.*\.pdf/);
  expect(board.pageSizes).toEqual([A4_SIZE]);
  expect(board.fontNames.join()).toMatch(/Material/);
  await expect(board.page.locator('.icon')).toHaveText(glyphs);
});

for (const stepCount of [1, 20]) {
  test(`a board of ${stepCount} steps is one A4 page`, async ({ device }) => {
    const steps = buildCustomSteps(stepCount, USUAL_TITLES);
    await launchWithFamily(device, { routine: { name: 'School night', steps } });
    await openBoard(device);

    const board = await printSharedDocument(device, `board-${stepCount}-steps`);

    expect(board.pageSizes).toEqual([A4_SIZE]);
  });
}

for (const stepCount of [3, 6, 20]) {
  test(`the longest titles of ${stepCount} steps fit one A4 page`, async ({ device }) => {
    const routine = { name: 'W'.repeat(40), steps: buildCustomSteps(stepCount, LONGEST_TITLES) };
    await launchWithFamily(device, { childName: 'W'.repeat(30), routine });
    await openBoard(device);

    const board = await printSharedDocument(device, `board-${stepCount}-longest-titles`);

    expect(board.pageSizes).toEqual([A4_SIZE]);
    expect(await findOverflowingText(board.page)).toEqual([]);
  });
}

test('a name prints as typed, with markup as text', async ({ device }) => {
  const childName = 'Şükrü Łukasz Мария 美🌙 <b>&';
  const steps = buildCustomSteps(2, ['</li><img src=x>', 'تصبح على خير']);
  await launchWithFamily(device, { childName, routine: { name: '"Quiet" & calm', steps } });
  await openBoard(device);

  const board = await printSharedDocument(device, 'board-scripts');

  await expect(board.page.getByRole('heading')).toHaveText([
    `Good night, ${childName}!`,
    ...steps.map((step) => step.title),
  ]);
});
