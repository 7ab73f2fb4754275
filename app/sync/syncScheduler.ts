import { getBackoffDelayMs } from './backoff';

/** Runs `runSync` on request, never concurrently, and retries it with backoff. */
export class SyncScheduler {
  private isRunning = false;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private latestAttempt = Promise.resolve();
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
    if (!this.isRunning && !this.isStopped) this.latestAttempt = this.runAttempt();
  };

  /** Resolves when the attempt in progress, if any, has succeeded or failed. */
  waitForAttempt(): Promise<void> {
    return this.latestAttempt;
  }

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
