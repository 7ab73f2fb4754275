import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`. Only the original changes Node's time zone.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Calls the synchronous `callback` with the device's time zone set to `timeZone`. */
export function runInTimeZone<T>(timeZone: string, callback: () => T): T {
  const originalTimeZone = environment.TZ;
  environment.TZ = timeZone;
  try {
    return callback();
  } finally {
    environment.TZ = originalTimeZone;
  }
}
