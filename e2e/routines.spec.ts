import { expect, test } from './support/fixtures';
import { createFirstRoutine } from './support/routineFlows';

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
