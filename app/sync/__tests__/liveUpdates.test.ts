import { ApiClient } from '@/app/api/client';
import { updateSyncState } from '@/app/db/syncStateRepository';
import type { OpenWebSocket, WebSocketHandlers } from '@/app/services/webSocket';
import { emitAppState, emitNetworkType } from '@/test/deviceEvents';
import { openTestDatabase } from '@/test/memorySqlite';

import { startLiveUpdates } from '../liveUpdates';
import { SyncScheduler } from '../syncScheduler';

const SYNC_DURATION_MS = 100;
const FIRST_RETRY_DELAY_MS = 1000;

type FakeSocket = WebSocketHandlers & { url: string; send: jest.Mock; close: jest.Mock };

/** Starts a device whose cursor is 0, and whose syncs move it to 1. */
async function startDevice() {
  jest.clearAllMocks();
  const sockets: FakeSocket[] = [];
  const openWebSocket: OpenWebSocket = (url, handlers) => {
    const socket = { url, ...handlers, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  };
  const database = await openTestDatabase();
  const runSync = jest.fn(async () => {
    await new Promise((resolve) => setTimeout(resolve, SYNC_DURATION_MS));
    await database.write((db) => updateSyncState(db, { cursor: 1 }));
  });
  const scheduler = new SyncScheduler(runSync);
  const sendRequest = jest.fn(async () => ({ ticket: 'ticket-1' }));
  const services = { apiUrl: 'https://api.invalid', openWebSocket };
  const stop = startLiveUpdates(services, new ApiClient(sendRequest), database, scheduler);
  return { sockets, socket: sockets[0] as FakeSocket, scheduler, runSync, sendRequest, stop };
}

test('the ticket is the first message, and not part of the URL', async () => {
  const { socket } = await startDevice();

  socket.onOpen();
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.url).toBe('wss://api.invalid/sync/socket');
  expect(socket.send.mock.calls).toEqual([['ticket-1']]);
});

test.each([
  ['a new revision', '1', 1],
  ['the revision of the cursor', '0', 0],
])('%s (%s) starts %d syncs', async (_, message, expectedCount) => {
  const { socket, runSync } = await startDevice();

  socket.onMessage(message);
  await jest.advanceTimersByTimeAsync(10 * SYNC_DURATION_MS);

  expect(runSync).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['reaches', '1', 1],
  ['misses', '2', 2],
])('a sync in progress that %s revision %s leads to %d syncs', async (_, message, expected) => {
  const { socket, scheduler, runSync } = await startDevice();
  scheduler.requestSync();

  socket.onMessage(message);
  await jest.advanceTimersByTimeAsync(10 * SYNC_DURATION_MS);

  expect(runSync).toHaveBeenCalledTimes(expected);
});

test('a closed socket reconnects after a delay', async () => {
  const { sockets, socket } = await startDevice();

  socket.onClose();
  expect(sockets).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test('the delay grows while connections fail', async () => {
  const { sockets } = await startDevice();
  for (let index = 0; index < 2; index += 1) {
    sockets.at(-1)?.onClose();
    await jest.advanceTimersByTimeAsync(60_000);
  }

  sockets.at(-1)?.onClose();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(3);
});

test('a failed ticket request reconnects', async () => {
  const { sockets, socket, sendRequest } = await startDevice();
  sendRequest.mockRejectedValue(new Error('Offline.'));

  socket.onOpen();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(sockets).toHaveLength(2);
});

test('the socket stays closed in the background', async () => {
  const { sockets, socket } = await startDevice();

  emitAppState('background');
  socket.onClose();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('the foreground reconnects at once', async () => {
  const { sockets } = await startDevice();
  emitAppState('background');

  emitAppState('active');

  expect(sockets).toHaveLength(2);
});

test('a system sheet over the app keeps the connection', async () => {
  const { socket } = await startDevice();

  emitAppState('inactive');
  emitAppState('active');

  expect(socket.close).not.toHaveBeenCalled();
});

test('a change of network reconnects at once', async () => {
  const { sockets } = await startDevice();
  emitNetworkType('wifi');

  emitNetworkType('cellular');

  expect(sockets).toHaveLength(2);
});

test('the cleanup cancels a pending reconnect', async () => {
  const { sockets, socket, stop } = await startDevice();
  socket.onClose();

  stop();
  await jest.advanceTimersByTimeAsync(600_000);

  expect(sockets).toHaveLength(1);
});
