import { act, fireEvent, screen } from '@testing-library/react-native';

import { saveActiveRun } from '@/app/db/activeRunRepository';
import type { Executor } from '@/app/db/database';
import { createRun } from '@/app/domain/runs';
import type { NotificationPermission } from '@/app/services/notifications';
import { FakeNotifications } from '@/test/fakeNotifications';
import { buildChild, buildRoutine, buildStarTask } from '@/test/records';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/renderApp';

const SIBLING = buildChild({ id: 'f0000000-0000-4000-8000-000000000000', name: 'Noah' });
const ROUTINE = buildRoutine();

async function renderHome(
  permission: NotificationPermission,
  seedDatabase?: (db: Executor) => Promise<void>,
): Promise<FakeNotifications> {
  const notifications = new FakeNotifications(permission);
  await renderApp({
    accessLevel: 'pro',
    records: { child: [buildChild(), SIBLING], routine: [ROUTINE], starTask: [buildStarTask()] },
    services: { notifications },
    seedDatabase,
  });
  await screen.findByText('A nudge at 19:00?');
  await advanceTime();
  return notifications;
}

const startRun = (db: Executor) => saveActiveRun(db, createRun('run', ROUTINE, new Date(), 'play'));

test('a launch does not ask for the permission', async () => {
  const notifications = await renderHome('askable');

  expect(notifications.dialogCount).toBe(0);
});

test('a declined prompt schedules nothing and goes away', async () => {
  const notifications = await renderHome('granted');

  await pressControl('No thanks');

  expect(notifications.schedule).toEqual([]);
  expect(screen.queryByText('A nudge at 19:00?')).toBeNull();
});

test('the banner for a denied permission opens the system settings', async () => {
  const notifications = await renderHome('denied');
  await pressControl('Remind me');

  await pressControl('Open settings');

  expect(notifications.openSettings).toHaveBeenCalled();
});

test('a failure of the system to schedule is shown', async () => {
  const notifications = await renderHome('granted');
  jest.spyOn(notifications, 'replaceSchedule').mockRejectedValue(new Error('No alarm service.'));

  await pressControl('Remind me');

  expect(await screen.findByText(/reminders could not be set/)).toBeOnTheScreen();
});

test('the first running timer asks for the permission, and is then scheduled', async () => {
  const notifications = await renderHome('askable', startRun);
  await advanceTime();

  expect(notifications.dialogCount).toBe(1);
  expect(notifications.schedule).toMatchObject([{ channel: 'timer', target: { screen: 'Run' } }]);
});

test('an unmount without a sign-out keeps the schedule', async () => {
  const notifications = await renderHome('granted');
  await pressControl('Remind me');
  await advanceTime();

  screen.unmount();

  expect(notifications.schedule).toHaveLength(1);
});

test('a tap does not switch the child under a form with unsaved changes', async () => {
  const notifications = await renderHome('granted');
  fireEvent.press(await screen.findByText('Stars'));
  await advanceTime();
  await pressControl('Edit the star plan');
  await pressControl('Stayed in bed, 2 stars');
  await enterText('Title', 'Slept through');

  act(() => notifications.tapNotification({ screen: 'Home', childId: SIBLING.id }));
  await pressControl('Keep editing');

  expect(screen.getByRole('button', { name: 'Delete task' })).toBeOnTheScreen();
});
