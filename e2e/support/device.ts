import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

import type { Session } from '@/app/api/sessionStore';
import type { TabRoutes } from '@/app/constants/routes';

import { createAccount } from './accounts';
import { API_PORT, PREVIEW_URL } from './environment';

/** One browser context, which has its own storage, as one phone. */
export class Device {
  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {}

  /** Starts or restarts the app. With `session`, it starts signed in. */
  async launchApp(session?: Session): Promise<void> {
    if (session) {
      await this.page.goto(`${PREVIEW_URL}/metadata.json`);
      await this.page.evaluate(
        (value) => localStorage.setItem('secureStore.session', value),
        JSON.stringify(session),
      );
    }
    await this.page.goto(`${PREVIEW_URL}/?apiPort=${API_PORT}`);
  }

  async launchWithAccount(template: string): Promise<Session> {
    const session = await createAccount(template);
    await this.launchApp(session);
    return session;
  }

  /** The bundle stays available offline, as it does on a phone. */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context();
    // A page from `route.fulfill` counts as public, and needs this to call a loopback server.
    await context.grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
    await context.route(`${PREVIEW_URL}/**`, (route) => {
      const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
      return route.fulfill({
        path: path.join('dev/dist', pathname === '/' ? 'index.html' : pathname),
      });
    });
    await context.setOffline(isOffline);
  }

  /** Screens below the top one stay in the DOM, so locators are limited to visible elements. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  /** An open sheet comes last in the DOM, so its control wins over one with the same name. */
  getControl(name: string | RegExp, role: Parameters<Page['getByRole']>[0] = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressControl(...query: Parameters<Device['getControl']>): Promise<void> {
    await this.getControl(...query).click();
  }

  async enterText(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Opens the picker of the row `label`, and confirms `value` (`HH:MM` or `YYYY-MM-DD`). */
  async pickValue(label: string, value: string): Promise<void> {
    await this.pressControl(new RegExp(`^${label}`));
    await this.page.getByRole('dialog').last().locator('input').fill(value);
    await this.pressControl(this.t('common.done'));
  }

  async openTab(name: keyof TabRoutes): Promise<void> {
    await this.pressControl(new RegExp(this.t(`common.tabs.${name}`)), 'tab');
  }
}
