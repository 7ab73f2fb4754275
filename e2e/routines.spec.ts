import { expect, test } from './support/fixtures';
import { createFirstRoutine } from './support/routineFlows';

test('acceptance 2: a Basic routine has catalog steps, and a custom step opens the Store', async ({
  device,
}) => {
  await device.launchWithAccount('basic');
  await createFirstRoutine(device, ['bath', 'brushTeeth', 'story']);
  await device.pressControl('All routines');
  await expect(device.getText('3 steps · 22 min')).toBeVisible();

  await device.pressControl('Edit');
  await device.pressControl('Add a step');
  await device.pressControl(/^Your own step/);

  await expect(device.getControl('Moonstep Pro', 'heading')).toBeVisible();
});

test('acceptance 3: a step dragged to the top stays there after saving', async ({
  device,
  page,
}) => {
  await device.launchWithAccount('basic');
  await createFirstRoutine(device, ['bath', 'pyjamas', 'story']);
  await device.pressControl('Edit routine');
  const handles = page.getByTestId('drag-handle');
  const titles = page.getByTestId('step-title');
  await expect(titles).toHaveText(['Bath', 'Pyjamas', 'Story']);
  const target = await handles.first().boundingBox();
  if (!target) throw new Error('The first drag handle has no bounding box.');

  await handles.last().hover();
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + target.width / 2, target.y + 5, { steps: 30 });
  await page.waitForTimeout(300);
  await page.mouse.up();
  await expect(titles).toHaveText(['Story', 'Bath', 'Pyjamas']);
  await device.pressControl('Save routine');
  await device.pressControl('Edit routine');

  await expect(titles).toHaveText(['Story', 'Bath', 'Pyjamas']);
});

test('acceptance 4: a 1-minute timer ends with the chime and an empty disc', async ({
  device,
  page,
}) => {
  const playedUrls: string[] = [];
  await page.exposeFunction('reportPlayback', (url: string) => playedUrls.push(url));
  await page.addInitScript(`{
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => reportPlayback(this.src));
    };
  }`);
  await page.clock.install();
  await device.launchWithAccount('basic');
  await device.pressControl('Timer');
  await device.pressControl('1', 'radio');
  await device.pressControl('Start timer');
  await expect(device.getControl('Pause timer')).toBeVisible();

  await page.clock.fastForward('01:00');

  await expect(page.getByRole('timer')).toHaveText('0:00');
  await expect.poll(() => playedUrls).toEqual([expect.stringMatching(/chime.*\.wav/)]);
  const getArcLength = () =>
    page.getByTestId('timer-arc').evaluate((arc) => {
      const { strokeDasharray, strokeDashoffset } = getComputedStyle(arc);
      return parseFloat(strokeDasharray) - parseFloat(strokeDashoffset);
    });
  await expect.poll(getArcLength).toBeCloseTo(0);
});

test('a double tap on Done advances one step', async ({ device }) => {
  await device.launchWithAccount('pro');
  await createFirstRoutine(device, ['bath', 'pyjamas', 'story']);
  await device.pressControl('Start');

  await device.getControl('Done').dblclick();

  await expect(device.getText('Step 2 of 3')).toBeVisible();
});

test('a run continues at its step after a restart of the app', async ({ device, page }) => {
  await device.launchWithAccount('pro');
  await createFirstRoutine(device, ['bath', 'pyjamas', 'story']);
  await device.pressControl('Start');
  await device.pressControl('Done');
  // Home stays mounted below play mode, and shows the run as it is stored.
  await expect(page.getByText('1 of 3 done')).toBeAttached();

  await device.launchApp();
  await device.pressControl('Continue');

  await expect(device.getControl('Pyjamas', 'heading')).toBeVisible();
});
