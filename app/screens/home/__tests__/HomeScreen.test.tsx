import { screen } from '@testing-library/react-native';

import { buildChild, buildRoutine, buildRun, buildSleepEntry } from '@/test/records';
import { pressControl, renderApp } from '@/test/renderApp';

test('says when to start in order to be in bed by the target bedtime', async () => {
  await renderApp({ records: { routine: [buildRoutine()] } });

  expect(await screen.findByText('Start at 19:10 to be in bed by 19:30')).toBeOnTheScreen();
});

test('shows the routine that was started last', async () => {
  const weekend = buildRoutine({ name: 'Weekend', createdAt: '2027-01-09T11:00:00.000Z' });

  await renderApp({
    records: {
      routine: [buildRoutine(), weekend],
      routineRun: [buildRun({ routineId: weekend.id })],
    },
  });

  expect(await screen.findByText('Weekend')).toBeOnTheScreen();
});

test('shows the total sleep of last night', async () => {
  await renderApp({ records: { sleepEntry: [buildSleepEntry()] } });

  expect(await screen.findByText('10 h 05 min')).toBeOnTheScreen();
});

test('follows the child switcher', async () => {
  const sibling = buildChild({ id: 'f0000000-0000-4000-8000-000000000000', name: 'Noah' });
  await renderApp({ records: { child: [buildChild(), sibling] } });

  await pressControl('Mia, switch child');
  await pressControl('Noah', 'radio');

  expect(await screen.findByText('Noah’s bedtime is 19:30')).toBeOnTheScreen();
});
