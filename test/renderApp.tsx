import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { saveSession } from '@/app/api/sessionStore';
import { getDatabaseFileName } from '@/app/context/openAccount';
import { saveAccountState } from '@/app/db/accountStateRepository';
import { Database, type Executor } from '@/app/db/database';
import { ENTITY_NAMES, storeRecords } from '@/app/db/recordStore';
import { updateSyncState } from '@/app/db/syncStateRepository';
import type { AccessLevel, Entitlement } from '@/app/domain/entitlement';
import type { EntityName, RecordsByEntity } from '@/app/domain/records';
import type { Services } from '@/app/services/services';

import { buildSession } from './fakeHttp';
import { createFakeServices } from './fakeServices';
import { buildChild } from './records';

const ENTITLEMENTS: Record<AccessLevel, Entitlement> = {
  basic: { tier: 'basic', source: 'none', expiresAt: null },
  pro: { tier: 'pro', source: 'subscription', expiresAt: '2100-01-01T00:00:00.000Z' },
  expired: { tier: 'basic', source: 'none', expiresAt: '2027-01-01T00:00:00.000Z' },
};

interface AppOptions {
  accessLevel?: AccessLevel;
  /** Synced records. `child` defaults to one child. */
  records?: { [E in EntityName]?: RecordsByEntity[E][] };
  /** Writes further rows before the app starts. */
  seedDatabase?: (db: Executor) => Promise<unknown>;
  services?: Partial<Services>;
}

/** Lets pending reads, writes and renders finish, and advances the clock by `durationMs`. */
export function advanceTime(durationMs = 50): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp(services: Services): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
}

/** Starts the whole app, signed in and offline, on real SQLite. */
export async function renderApp(options: AppOptions = {}) {
  const services = { ...createFakeServices(), ...options.services };
  const records = { child: [buildChild()], ...options.records };
  const session = buildSession();
  await saveSession(services.secureStore, session);

  const database = await Database.open(services.sqlite, getDatabaseFileName(session));
  await database.write(async (db) => {
    for (const entity of ENTITY_NAMES) await storeRecords(db, entity, records[entity] ?? []);
    await saveAccountState(db, { entitlement: ENTITLEMENTS[options.accessLevel ?? 'basic'] });
    await updateSyncState(db, { hasCompletedFirstPull: true });
    await options.seedDatabase?.(db);
  });

  await launchApp(services);
  return { services, database };
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Opens the picker of the row named `name`, and confirms `value` (`HH:MM` or `YYYY-MM-DD`). */
export async function pickValue(name: string | RegExp, value: string): Promise<void> {
  await pressControl(name);
  fireEvent.changeText(screen.getByTestId('picker'), value);
  await pressControl('Done');
}
