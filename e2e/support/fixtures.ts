import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { getMessages } from '@/app/i18n/resources';

import { Device } from './device';

interface Fixtures {
  /** Translates like the app does in the project's locale. */
  t: TFunction;
  /** Fails the test if the app throws an uncaught error. */
  pageErrors: Error[];
  device: Device;
  secondDevice: Device;
}

function createDevice(page: Page, t: TFunction, pageErrors: Error[]): Device {
  page.on('pageerror', (error) => pageErrors.push(error));
  return new Device(page, t);
}

export const test = base.extend<Fixtures>({
  t: async ({ locale }, provide) => {
    const lng = locale?.startsWith('de') ? 'de' : 'en';
    const resources = { [lng]: { translation: getMessages(lng) } };
    await provide(
      await createInstance().init({ lng, resources, interpolation: { escapeValue: false } }),
    );
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  pageErrors: async ({}, provide) => {
    const errors: Error[] = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },
  device: ({ page, t, pageErrors }, provide) => provide(createDevice(page, t, pageErrors)),
  secondDevice: async ({ browser, t, pageErrors }, provide) => {
    const context = await browser.newContext();
    await provide(createDevice(await context.newPage(), t, pageErrors));
    await context.close();
  },
});

export { expect };
