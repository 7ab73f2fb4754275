import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the installed Chromium; Playwright downloads no browser. */
export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-quic'],
};
