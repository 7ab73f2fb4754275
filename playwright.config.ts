import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './e2e/support/chromium';
import {
  API_PORT,
  API_URL,
  getTestDatabaseUrl,
  PREVIEW_PORT,
  PREVIEW_URL,
  TIME_ZONE,
} from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screens-en', testMatch: '*.screens.ts', use: { reducedMotion: 'reduce' } },
    {
      name: 'screens-de',
      testMatch: '*.screens.ts',
      use: { reducedMotion: 'reduce', locale: 'de-DE', viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      command: 'npm run dev:server',
      url: `${API_URL}/health`,
      env: { API_PORT, DATABASE_URL: getTestDatabaseUrl() },
      timeout: 120_000,
    },
    {
      command: `serve dev/dist --no-clipboard --no-compression --no-request-logging --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: '1' },
    },
  ],
});
