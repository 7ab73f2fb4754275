import { expect, test } from './support/fixtures';
import { buildRecentNights, getDateDaysAgo, launchWithDiary } from './support/sleepDiaries';
import { draftLastNight, getDiaryRows, logLastNight, openAnalysis } from './support/sleepFlows';

test('acceptance 6: a wake time before the onset is refused', async ({ device }) => {
  await device.launchWithAccount('basic');
  await draftLastNight(device, '20:10');

  await device.pressControl('Save night');

  await expect(device.getText('Waking up can’t be before falling asleep.')).toBeVisible();
});

test('acceptance 6: a valid night shows its total sleep and onset', async ({ device }) => {
  await device.launchWithAccount('basic');

  await logLastNight(device);

  await expect(device.getText(/^Asleep in 25 min/)).toBeVisible();
  await expect(device.getText('10 h 05 min')).toBeVisible();
});

test('acceptance 7: the analysis asks for 3 nights when 2 are logged', async ({ device }) => {
  await launchWithDiary(device, { nights: buildRecentNights([20, 20]) });

  await openAnalysis(device);

  await expect(device.getText('Log 3 nights to see trends')).toBeVisible();
});

test('the third night reveals the charts', async ({ device }) => {
  await launchWithDiary(device, { nights: buildRecentNights([30, 30]) });
  await openAnalysis(device);

  await device.pressControl('Add night');
  await device.pickValue('Choose another night', getDateDaysAgo(3));
  await device.pressControl('Asleep in 30 min', 'radio');
  await device.pressControl('Good', 'radio');
  await device.pressControl('Save night');

  await expect(
    device.getControl(/^Total sleep: 10 h 30 min on average over 3 nights/, 'figure'),
  ).toBeVisible();
});

test('a usual morning takes four taps from Home', async ({ device }) => {
  await device.launchWithAccount('basic');

  await device.getText('How was last night?').click();
  await device.pressControl('Asleep in 15 min', 'radio');
  await device.pressControl('Great', 'radio');
  await device.pressControl('Save night');

  await expect(device.getText('Asleep in 15 min · slept through')).toBeVisible();
});

test('a tap on a bar shows the value of its night', async ({ device }) => {
  await launchWithDiary(device, { nights: buildRecentNights([5, 20, 20, 20, 20, 20, 20]) });
  await openAnalysis(device);

  await device.page
    .getByTestId('chart-plot')
    .first()
    .click({ position: { x: 10, y: 60 } });

  await expect(device.getText('10 h 55 min')).toBeVisible();
});

test('scrolling the diary loads its oldest page', async ({ device }) => {
  const oldestNight = { daysAgo: 101, latencyMinutes: 20, overrides: { note: 'First night' } };
  const nights = [oldestNight, ...buildRecentNights(Array<number>(100).fill(20))];
  await launchWithDiary(device, { nights });
  await device.openTab('Sleep');
  await getDiaryRows(device).first().hover();

  await expect(async () => {
    await device.page.mouse.wheel(0, 4000);
    await expect(device.getText('First night')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a deleted night leaves the diary', async ({ device }) => {
  await launchWithDiary(device, { nights: buildRecentNights([20]) });
  await device.openTab('Sleep');
  await getDiaryRows(device).click();

  await device.pressControl('Delete night');
  await device.pressControl('Delete');

  await expect(device.getText('No nights yet')).toBeVisible();
});

test('starting the bedtime plan moves the bedtime on Home', async ({ device }) => {
  await launchWithDiary(device, { nights: buildRecentNights([60, 60, 60, 60, 60]) });

  await device.pressControl('See the plan');
  await device.pressControl('No, rarely or never');
  await device.pressControl('Start at 20:15');

  await expect(device.getText('Mia’s bedtime is 20:15')).toBeVisible();
});

test('a recommendation opens its article', async ({ device }) => {
  await launchWithDiary(device, { nights: buildRecentNights([60, 60, 60, 60, 60]) });

  await device.pressControl(/^Read more/, 'link');

  await expect(device.getControl(/^Bedtime fading/, 'heading')).toBeVisible();
});
