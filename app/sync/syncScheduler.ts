const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff; the jitter keeps devices from retrying together after an outage. */
export function getBackoffDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `runSync` on request, never concurrently, and retries it with backoff. */
export class SyncScheduler {
  private isRunning = false;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly runSync: () => Promise<void>) {}

  readonly hasFailed = (): boolean => this.failureCount > 0;

  /** `listener` runs after every attempt. Returns the function that removes it. */
  readonly addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Syncs now, or directly after the sync in progress. */
  readonly requestSync = (): void => {
    this.isRequested = true;
    if (!this.isRunning && !this.isStopped) void this.runAttempt();
  };

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
  }

  private async runAttempt(): Promise<void> {
    clearTimeout(this.retryTimeout);
    this.isRunning = true;
    this.isRequested = false;
    try {
      await this.runSync();
      this.failureCount = 0;
    } catch {
      this.failureCount += 1;
    }
    this.isRunning = false;
    if (this.isStopped) return;

    this.listeners.forEach((listener) => listener());
    if (this.isRequested) {
      this.requestSync();
    } else if (this.hasFailed()) {
      this.retryTimeout = setTimeout(this.requestSync, getBackoffDelayMs(this.failureCount));
    }
  }
}
