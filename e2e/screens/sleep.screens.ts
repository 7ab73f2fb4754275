import { captureScreen } from '@/e2e/support/captureScreen';
import type { Device } from '@/e2e/support/device';
import { expect, test } from '@/e2e/support/fixtures';
import { buildRecentNights, getDateDaysAgo, launchWithDiary } from '@/e2e/support/sleepDiaries';
import { draftLastNight, getDiaryRows, logLastNight, openAnalysis } from '@/e2e/support/sleepFlows';

async function captureFromText(device: Device, text: string, name: string): Promise<void> {
  await device.getText(text).evaluate((element) => {
    element.style.scrollMarginTop = '24px';
    element.scrollIntoView();
  });
  await captureScreen(device, name);
}

function getChartTitle({ t }: Device, metric: 'latencyMinutes' | 'wakings'): string {
  return t('analysis.average', { metric: t(`analysis.metrics.${metric}`) });
}

test('first night', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await device.openTab('Sleep');
  await expect(device.getText(t('sleep.empty.title'))).toBeVisible();
  await captureScreen(device, 'sleep-diary-empty');
  await openAnalysis(device);
  await captureScreen(device, 'sleep-analysis-locked');

  await device.openTab('Home');
  await device.getText(t('sleep.prompt.title')).click();
  await device.pressControl(t('sleep.form.save'));
  await captureScreen(device, 'night-form-incomplete');
  await device.pressControl(t('common.close'));
  await draftLastNight(device);
  await captureScreen(device, 'night-form');
});

test('diary', async ({ device, t }) => {
  await device.launchWithAccount('pro-family');
  await logLastNight(device);
  await captureFromText(device, t('sleep.lastNight'), 'sleep-home');
  await device.openTab('Sleep');
  await expect(getDiaryRows(device).first()).toBeVisible();
  await captureScreen(device, 'sleep-diary');

  await getDiaryRows(device).nth(1).click();
  await captureScreen(device, 'night-detail');
  await device.pressControl(t('sleep.detail.delete'));
  await captureScreen(device, 'night-delete');
  await device.pressControl(t('common.cancel'));
  await device.pressControl(t('common.edit'));
  await device.pickValue(t('sleep.form.changeNight'), getDateDaysAgo(1));
  await captureScreen(device, 'night-form-already-logged');
  await device.pressControl(t('sleep.form.save'));
  await captureScreen(device, 'night-replace');
});

test('analysis', async ({ device, t }) => {
  await device.launchWithAccount('pro-family');
  await openAnalysis(device);
  await expect(device.getText(t('analysis.totalsNote'))).toBeVisible();
  await captureScreen(device, 'sleep-analysis');
  await captureFromText(device, getChartTitle(device, 'latencyMinutes'), 'sleep-analysis-pattern');
  await captureFromText(device, t('analysis.evenings.title'), 'sleep-analysis-evenings');

  await device.pressControl(t('analysis.days', { count: 30 }), 'radio');
  await captureFromText(device, getChartTitle(device, 'wakings'), 'sleep-analysis-30');
  await device.pressControl(t('analysis.days', { count: 90 }), 'radio');
  await captureFromText(device, getChartTitle(device, 'latencyMinutes'), 'sleep-analysis-90');
});

test('analysis after Pro has ended', async ({ device, t }) => {
  await device.launchWithAccount('expired-pro-family');
  await openAnalysis(device);
  await expect(device.getText(t('analysis.expired'))).toBeVisible();
  await captureScreen(device, 'sleep-analysis-expired');
});

test('imported night with the longest note', async ({ device, t }) => {
  const note = 'Woke from a dream and wanted another story. '.repeat(12).slice(0, 500).trim();
  const overrides = { bedtime: null, bedtimeUtcOffset: null, quality: null, wakings: 20, note };
  await launchWithDiary(device, { nights: [{ daysAgo: 400, latencyMinutes: 0, overrides }] });
  await openAnalysis(device);
  await expect(device.getControl(t('sleep.addNight'))).toBeVisible();
  await captureScreen(device, 'sleep-analysis-threshold');

  await device.pressControl(t('sleep.views.diary'), 'tab');
  await getDiaryRows(device).click();
  await captureScreen(device, 'night-detail-imported');
  await device.pressControl(t('common.edit'));
  await captureScreen(device, 'night-form-imported');
});

test('range without nights', async ({ device, t }) => {
  const nights = [20, 21, 22].map((daysAgo) => ({ daysAgo, latencyMinutes: 20 }));
  await launchWithDiary(device, { nights });
  await openAnalysis(device);
  await expect(device.getText(t('analysis.emptyRange.message'))).toBeVisible();
  await captureScreen(device, 'sleep-analysis-empty-range');
});

test('bedtime plan offer', async ({ device, t }) => {
  await launchWithDiary(device, { nights: buildRecentNights([50, 65, 60, 45, 70]) });
  await captureFromText(device, t('recommendations.titles.planOffer'), 'plan-offer');
  await device.pressControl(t('recommendations.actions.open'));
  await captureScreen(device, 'plan-nap-question');
  await device.pressControl(t('recommendations.naps.yes'));
  await captureScreen(device, 'plan-nap-advice');
  await device.pressControl(t('recommendations.naps.proceed'));
  await captureScreen(device, 'plan-rules');

  const bedtime = '20:15';
  await device.pressControl(t('recommendations.actions.start', { bedtime }));
  const runningTitle = t('recommendations.titles.planRunning', { bedtime });
  await captureFromText(device, runningTitle, 'plan-running');
});

for (const { kind, name, daysAgo, latencies } of [
  { kind: 'planStepReady', name: 'plan-step', daysAgo: 3, latencies: [20, 15, 25] },
  { kind: 'planStalled', name: 'plan-stalled', daysAgo: 14, latencies: [50, 45, 55] },
] as const) {
  test(`bedtime plan in the state ${kind}`, async ({ device, t }) => {
    const child = { planGoalBedtime: '19:00', planStepStartedOn: getDateDaysAgo(daysAgo) };
    await launchWithDiary(device, { child, nights: buildRecentNights([...latencies]) });
    await captureFromText(device, t(`recommendations.titles.${kind}`), name);
  });
}
