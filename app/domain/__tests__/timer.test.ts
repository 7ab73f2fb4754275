import { MS_PER_MINUTE } from '../time';
import { formatCountdown, getRemainingMs, startTimer, togglePause } from '../timer';

test('a 10-minute timer has 6 minutes left after 4 minutes', () => {
  expect(getRemainingMs(startTimer(10, 0), 4 * MS_PER_MINUTE)).toBe(6 * MS_PER_MINUTE);
});

test('the remaining time stops at zero', () => {
  expect(getRemainingMs(startTimer(1, 0), 90_000)).toBe(0);
});

test('a clock that is set back adds no time beyond the duration', () => {
  expect(getRemainingMs(startTimer(1, 0), -30_000)).toBe(MS_PER_MINUTE);
});

test('time spent paused is not counted', () => {
  const paused = togglePause(startTimer(1, 0), 20_000);

  const resumed = togglePause(paused, 500_000);

  expect(getRemainingMs(resumed, 510_000)).toBe(30_000);
});

test.each([
  [0, '0:00'],
  [82, '1:22'],
  [3600, '60:00'],
])('%i seconds read as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
