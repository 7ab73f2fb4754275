import { screen } from '@testing-library/react-native';

import { suspendApp } from '@/test/appState';
import { advanceTime, launchApp, pressControl, renderApp } from '@/test/renderApp';

const TAP_INTERVAL_MS = 1000;

async function startTimer(minutes: number) {
  const app = await renderApp();
  await pressControl('Timer');
  await pressControl(String(minutes), 'radio');
  await advanceTime(TAP_INTERVAL_MS);
  await pressControl('Start timer');
  return app;
}

test('a 10-minute timer shows 6:00 after the screen was locked for 4 minutes', async () => {
  await startTimer(10);

  await suspendApp(4 * 60_000);

  expect(screen.getByRole('timer')).toHaveTextContent('6:00');
});

test('a timer that ended in the background shows 0:00 and does not chime', async () => {
  const { services } = await startTimer(1);

  await suspendApp(90_000);
  await advanceTime(5000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:00');
  expect(services.cues.playChime).not.toHaveBeenCalled();
});

test('chimes once at zero, also on another screen', async () => {
  const { services } = await startTimer(1);
  await pressControl('Back');
  await suspendApp(58_000);

  await advanceTime(5000);

  expect(services.cues.playChime).toHaveBeenCalledTimes(1);
});

test('only vibrates when muted', async () => {
  const { services } = await startTimer(1);
  await pressControl('Turn sound off');
  await suspendApp(58_000);

  await advanceTime(5000);

  expect(services.cues.vibrate).toHaveBeenCalledTimes(1);
  expect(services.cues.playChime).not.toHaveBeenCalled();
});

test('a paused timer keeps its remaining time', async () => {
  await startTimer(1);
  await advanceTime(TAP_INTERVAL_MS);
  await pressControl('Pause timer');

  await suspendApp(90_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:59');
});

test('keeps running across a restart of the app', async () => {
  const { services } = await startTimer(10);
  screen.unmount();
  jest.setSystemTime(Date.now() + 60_000);

  await launchApp(services);

  expect(await screen.findByRole('button', { name: 'Timer, 9:00 left' })).toBeOnTheScreen();
});

test('a double tap on Done starts no new timer', async () => {
  await startTimer(1);
  await suspendApp(90_000);
  await advanceTime(TAP_INTERVAL_MS);

  await pressControl('Done');
  await pressControl('Start timer');

  expect(screen.queryByRole('timer')).toBeNull();
});
