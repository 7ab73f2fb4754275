import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { loadSession, saveSession } from '@/app/api/sessionStore';
import type { Executor } from '@/app/db/database';
import { saveRecords } from '@/app/db/localWrites';
import type { Sqlite } from '@/app/services/sqlite';
import { buildSession, buildToken, createFakeAdapter } from '@/test/fakeHttp';
import { createFakeServices } from '@/test/fakeServices';
import { createMemorySqlite } from '@/test/memorySqlite';
import { openTab } from '@/test/openTab';
import { buildChild } from '@/test/records';
import { advanceTime, enterText, launchApp, pressControl, renderApp } from '@/test/renderApp';

const ACCOUNT_SETTING_KEY = 'setting.selectedChildId';

const queueRename = (db: Executor) =>
  saveRecords(db, 'child', [buildChild({ name: 'Mila' })], new Date());

/** Starts the app against a server that answers 401 with `code` until `userId` signs in. */
async function renderRefusedApp(code: string, userId = 'user-1') {
  const files = new Map();
  let isSignedIn = false;
  const httpAdapter = createFakeAdapter(({ url }) => {
    if (url !== '/auth/signin')
      return isSignedIn ? null : { status: 401, body: { code, message: '' } };
    isSignedIn = true;
    return { body: { access: buildToken(), refresh: buildToken({ user_id: userId, jti: 'new' }) } };
  });
  await AsyncStorage.setItem(ACCOUNT_SETTING_KEY, '"child-1"');
  const sqlite = createMemorySqlite(files);
  const { services } = await renderApp({
    services: { httpAdapter, sqlite },
    seedDatabase: queueRename,
  });
  await screen.findByRole('button', { name: 'Create an account' });
  await advanceTime();
  return { files, services };
}

async function signInAgain(): Promise<void> {
  await pressControl('Sign in');
  await enterText('Password', 'quiet-lantern-42');
  await pressControl('Sign in');
}

async function openSignOut(): Promise<void> {
  await openTab('Profile');
  await pressControl('Sign out');
}

describe('an expired session', () => {
  test('is explained on Welcome, also after a restart', async () => {
    const { services } = await renderRefusedApp('session_expired');

    screen.unmount();
    await launchApp(services);

    expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  });

  test('keeps queued changes for the next sign-in', async () => {
    await renderRefusedApp('session_expired');

    await signInAgain();

    expect(await screen.findByRole('button', { name: 'Mila, switch child' })).toBeOnTheScreen();
  });

  test('shows no records to another account', async () => {
    await renderRefusedApp('session_expired', 'user-2');

    await signInAgain();

    expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  });

  test('leaves no settings to another account', async () => {
    await renderRefusedApp('session_expired', 'user-2');

    await signInAgain();

    expect(await AsyncStorage.getItem(ACCOUNT_SETTING_KEY)).toBeNull();
  });
});

describe('a deleted account', () => {
  test('loses its database', async () => {
    const { files } = await renderRefusedApp('account_deleted');

    expect(files.size).toBe(0);
  });

  test('loses its settings', async () => {
    await renderRefusedApp('account_deleted');

    expect(await AsyncStorage.getItem(ACCOUNT_SETTING_KEY)).toBeNull();
  });

  test('loses its cached documents', async () => {
    const { services } = await renderRefusedApp('account_deleted');

    expect(services.fileCache.deleteDocuments).toHaveBeenCalled();
  });
});

describe('signing out', () => {
  test('warns about queued changes', async () => {
    await renderApp({ seedDatabase: queueRename });

    await openSignOut();

    expect(await screen.findByText('1 change isn’t synced yet')).toBeOnTheScreen();
  });

  test('removes the tokens and the database, also offline', async () => {
    const files = new Map();
    const sqlite = createMemorySqlite(files);
    const { services } = await renderApp({ services: { sqlite }, seedDatabase: queueRename });

    await openSignOut();
    await pressControl('Sign out anyway');
    await advanceTime();

    expect([await loadSession(services.secureStore), files.size]).toEqual([null, 0]);
  });

  test('revokes the refresh token', async () => {
    const handleRequest = jest.fn(() => null);
    await renderApp({
      services: { httpAdapter: createFakeAdapter(handleRequest) },
      seedDatabase: queueRename,
    });

    await openSignOut();
    await pressControl('Sign out anyway');

    const body = { refresh: buildSession().refresh };
    expect(handleRequest).toHaveBeenCalledWith(
      expect.objectContaining({ url: '/auth/signout', body }),
    );
  });
});

test('a session that survives a reinstall waits for the first pull', async () => {
  const services = createFakeServices();
  await saveSession(services.secureStore, buildSession());

  await launchApp(services);

  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
});

test('an unreadable secure store leads to Welcome', async () => {
  const services = createFakeServices();
  services.secureStore.getItem = () => Promise.reject(new Error('Decryption failed.'));

  await launchApp(services);

  expect(await screen.findByRole('button', { name: 'Create an account' })).toBeOnTheScreen();
});

test('a restart after a crash opens the database only after it has closed', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const memorySqlite = createMemorySqlite();
  const events: string[] = [];
  let hasCrashed = false;
  const sqlite: Sqlite = {
    ...memorySqlite,
    async openConnection(fileName) {
      const connection = await memorySqlite.openConnection(fileName);
      events.push('open');
      return {
        execute(statement, parameters) {
          if (hasCrashed || !statement.includes('from "children"'))
            return connection.execute(statement, parameters);
          hasCrashed = true;
          return Promise.reject(new Error('The read failed.'));
        },
        close: () =>
          new Promise((resolve) => setTimeout(resolve, 30_000)).then(
            () => void events.push('close'),
          ),
      };
    },
  };
  const services = { ...createFakeServices(), sqlite };
  await saveSession(services.secureStore, buildSession());
  await launchApp(services);

  await pressControl('Restart Moonstep');
  await advanceTime(30_000);

  expect(events).toEqual(['open', 'close', 'open']);
});
