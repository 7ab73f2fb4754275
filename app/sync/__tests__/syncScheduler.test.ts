import { getBackoffDelayMs } from '../backoff';
import { SyncScheduler } from '../syncScheduler';

function createFailingSync() {
  return jest.fn<Promise<void>, []>().mockRejectedValue(new Error('Offline.'));
}

test('requests during a sync lead to one further sync after it', async () => {
  const runSync = jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, 100)));
  const scheduler = new SyncScheduler(runSync);

  for (let index = 0; index < 3; index += 1) scheduler.requestSync();
  expect(runSync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);

  expect(runSync).toHaveBeenCalledTimes(2);
});

test('a failed sync is retried until it succeeds', async () => {
  const runSync = jest.fn(async () => undefined).mockRejectedValueOnce(new Error('Offline.'));
  const scheduler = new SyncScheduler(runSync);

  scheduler.requestSync();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(runSync).toHaveBeenCalledTimes(2);
  expect(scheduler.hasFailed()).toBe(false);
});

test('a request does not wait for the backoff', async () => {
  const runSync = createFailingSync();
  const scheduler = new SyncScheduler(runSync);
  scheduler.requestSync();
  await scheduler.waitForAttempt();

  scheduler.requestSync();

  expect(runSync).toHaveBeenCalledTimes(2);
  scheduler.stop();
});

test('a stopped scheduler does not retry', async () => {
  const runSync = createFailingSync();
  const scheduler = new SyncScheduler(runSync);
  scheduler.requestSync();

  scheduler.stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(runSync).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 1000],
  [2, 2000],
  [3, 4000],
  [2000, 60_000],
])('the delay after %d failures is from half of %d ms to all of it', (failureCount, maxDelayMs) => {
  const delays = Array.from({ length: 50 }, () => getBackoffDelayMs(failureCount));

  expect(Math.min(...delays)).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(Math.max(...delays)).toBeLessThanOrEqual(maxDelayMs);
  expect(new Set(delays).size).toBeGreaterThan(1);
});
