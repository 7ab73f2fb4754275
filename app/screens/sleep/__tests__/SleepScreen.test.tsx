import { screen } from '@testing-library/react-native';

import type { AccessLevel } from '@/app/domain/entitlement';
import type { SleepEntry } from '@/app/domain/records';
import { buildChild, buildSleepEntry } from '@/test/records';
import { pressControl, renderApp } from '@/test/renderApp';
import { buildLatencyDiary } from '@/test/sleepHistories';
import { openSleepTab } from '@/test/sleepTab';

const THREE_NIGHTS = buildLatencyDiary([20, 20, 20]);

async function openAnalysis(entries: SleepEntry[], accessLevel: AccessLevel = 'pro') {
  await renderApp({ accessLevel, records: { sleepEntry: entries } });
  await openSleepTab();
  await pressControl('Analysis', 'tab');
}

function renderPlan(accessLevel: AccessLevel) {
  const child = buildChild({
    targetBedtime: '20:15',
    planGoalBedtime: '19:30',
    planStepStartedOn: '2027-01-07',
  });
  return renderApp({ accessLevel, records: { child: [child], sleepEntry: THREE_NIGHTS } });
}

test('the analysis is locked in the Basic tier', async () => {
  await openAnalysis(THREE_NIGHTS, 'basic');

  expect(await screen.findByText('See what helps your child sleep')).toBeOnTheScreen();
});

test('the analysis stays readable after Pro has ended', async () => {
  await openAnalysis(THREE_NIGHTS, 'expired');

  expect(await screen.findByLabelText(/^Total sleep: 10 h 40 min/)).toBeOnTheScreen();
});

test('the chart of wakings renders when every night has 0', async () => {
  await openAnalysis(THREE_NIGHTS.map((entry) => ({ ...entry, wakings: 0 })));

  const summary = 'Night wakings: 0 on average over 3 nights, from 0 to 0.';
  expect(await screen.findByLabelText(summary)).toBeOnTheScreen();
});

test('old nights pass the threshold, and the empty range says so', async () => {
  const nights = ['2025-03-01', '2025-03-02', '2025-03-03'];

  await openAnalysis(nights.map((night) => buildSleepEntry({ night })));

  expect(await screen.findByText('No nights in the last 7 days')).toBeOnTheScreen();
});

test('Home shows no recommendation in the Basic tier', async () => {
  await renderApp({ records: { sleepEntry: buildLatencyDiary([60, 60, 60, 60, 60]) } });
  await screen.findByText('Last night');

  expect(screen.queryByText('Read more')).toBeNull();
});

test('accepting a step of the plan moves the bedtime on Home', async () => {
  await renderPlan('pro');

  await pressControl('Move bedtime to 20:00');

  expect(await screen.findByText('Mia’s bedtime is 20:00')).toBeOnTheScreen();
});

test('a plan can be stopped after Pro has ended, which restores the bedtime', async () => {
  await renderPlan('expired');

  await pressControl('Stop the plan');
  await pressControl('Go back to 19:30');

  expect(await screen.findByText('Mia’s bedtime is 19:30')).toBeOnTheScreen();
});
