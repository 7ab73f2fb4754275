import * as ExpoNotifications from 'expo-notifications';

import { createNativeNotifications } from '@/app/services/nativeNotifications';
import type { LocalNotification, NotificationTarget } from '@/app/services/notifications';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'outdated' }]),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);

beforeEach(() => jest.clearAllMocks());

function buildNotification(overrides: Partial<LocalNotification> = {}): LocalNotification {
  return {
    id: 'timer',
    channel: 'timer',
    title: 'Time is up',
    body: 'Your timer has finished.',
    trigger: { type: 'once', atMs: Date.now() + 60_000 },
    target: { screen: 'Timer' },
    ...overrides,
  };
}

function buildDelivery(target: NotificationTarget) {
  const content = { data: { target } } as Partial<ExpoNotifications.NotificationContent>;
  return { request: { content } } as ExpoNotifications.Notification;
}

async function getScheduledRequest(overrides: Partial<LocalNotification>) {
  await createNativeNotifications().replaceSchedule([buildNotification(overrides)]);
  return library.scheduleNotificationAsync.mock.lastCall?.[0];
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the response %j reads as %s', async (response, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(
    response as ExpoNotifications.NotificationPermissionsStatus,
  );

  expect(await createNativeNotifications().getPermission()).toBe(expectedPermission);
});

test('a daily trigger carries its clock time and its channel', async () => {
  const trigger = { type: 'daily', time: '23:45' } as const;

  const request = await getScheduledRequest({ channel: 'bedtime', trigger });

  expect(request?.trigger).toEqual({ type: 'daily', channelId: 'bedtime', hour: 23, minute: 45 });
});

test('a date is rounded up to a whole second', async () => {
  const request = await getScheduledRequest({ trigger: { type: 'once', atMs: Date.now() + 5200 } });

  expect(request?.trigger).toMatchObject({ date: Date.now() + 6000 });
});

test('a date that has passed is not scheduled', async () => {
  expect(
    await getScheduledRequest({ trigger: { type: 'once', atMs: Date.now() } }),
  ).toBeUndefined();
});

test('a muted timer has no sound', async () => {
  expect((await getScheduledRequest({ channel: 'mutedTimer' }))?.content.sound).toBe(false);
});

test('a notification that is no longer in the schedule is cancelled', async () => {
  await createNativeNotifications().replaceSchedule([buildNotification()]);

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['outdated']]);
});

test.each<[NotificationTarget, boolean]>([
  [{ screen: 'Timer' }, false],
  [{ screen: 'Run', childId: 'mia' }, false],
  [{ screen: 'Home', childId: 'mia' }, true],
])('in the foreground, the sound for %j is %s', async (target, shouldPlaySound) => {
  createNativeNotifications();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification(buildDelivery(target));

  expect(behavior).toMatchObject({ shouldPlaySound });
});

test('the tap that launched the app is reported and cleared', () => {
  const notification = buildDelivery({ screen: 'Course' });
  library.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: '' });
  const listener = jest.fn();

  createNativeNotifications().addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ screen: 'Course' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});
