import { randomUUID } from 'node:crypto';

import type { Session } from '@/app/api/sessionStore';
import type { Schemas } from '@/app/api/types';

import { postJson } from './support/accounts';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import {
  getSchedule,
  launchByNotification,
  setNotificationState,
  tapNotification,
} from './support/notificationFlows';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Sends one op for each of the account's children, as another device would. */
async function changeChildren(session: Session, op: 'upsert' | 'delete', values = {}) {
  const request = { epoch: null, cursor: 0, ops: [] };
  const { changes, epoch, cursor } = await postJson<Schemas['SyncResponse']>(
    '/sync',
    request,
    session,
  );
  const updatedAt = new Date().toISOString();
  const ops = changes
    .filter(({ entity }) => entity === 'child')
    .map(({ entity, recordId, payload }) => ({
      id: randomUUID(),
      entity,
      recordId,
      op,
      payload: { ...(op === 'upsert' && payload), ...values, updatedAt },
      queuedAt: updatedAt,
    }));
  await postJson('/sync', { epoch, cursor, ops }, session);
}

/** Ends on Home of the Pro family, with Mia's reminder scheduled. */
async function enableBedtimeReminder(device: Device): Promise<Session> {
  const session = await device.launchWithAccount('pro-family');
  await device.pressControl('Remind me');
  await expect
    .poll(() => getSchedule(device))
    .toMatchObject([
      { title: 'Nearly bedtime for Mia', trigger: { type: 'daily', time: '19:00' } },
    ]);
  return session;
}

async function switchToSibling(device: Device): Promise<void> {
  await device.pressControl('Mia, switch child');
  await device.pressControl(/^Noah/, 'radio');
  await expect(device.getControl('Noah, switch child')).toBeVisible();
}

async function startTimer(device: Device): Promise<void> {
  await device.launchWithAccount('basic');
  await device.pressControl('Timer');
  await device.pressControl('Start timer');
  await expect.poll(() => getSchedule(device)).toMatchObject([{ channel: 'timer' }]);
}

test('a bedtime that another device changes moves the reminder', async ({ device }) => {
  const session = await enableBedtimeReminder(device);

  await changeChildren(session, 'upsert', { targetBedtime: '00:15' });
  await device.launchApp();

  await expect.poll(() => getSchedule(device)).toMatchObject([{ trigger: { time: '23:45' } }]);
});

test('the Reminders screen switches a reminder off', async ({ device }) => {
  await enableBedtimeReminder(device);
  await device.openTab('Profile');
  await device.pressControl(/^Reminders/);

  await device.pressControl('Mia', 'switch');

  await expect.poll(() => getSchedule(device)).toEqual([]);
});

test('a denied reminder is scheduled after the settings allow it', async ({ device }) => {
  await device.launchWithAccount('pro-family');
  await setNotificationState(device, { dialogAnswer: 'denied' });
  await device.pressControl('Remind me');

  await device.pressControl('Open settings');

  await expect.poll(() => getSchedule(device)).toHaveLength(1);
  await expect(device.getText('Notifications are off')).toBeHidden();
});

for (const [situation, openByTap] of [
  ['in the running app', tapNotification],
  ['from a cold start', launchByNotification],
] as const) {
  test(`a tap opens tonight’s routine of the reminder’s child ${situation}`, async ({ device }) => {
    await enableBedtimeReminder(device);
    await switchToSibling(device);
    await device.openTab('Stars');
    await device.pressControl('Star history');

    await openByTap(device, (await getSchedule(device))[0]?.target);

    await expect(device.getControl('Mia, switch child')).toBeVisible();
    await expect(device.getControl(device.t('routines.start'))).toBeVisible();
  });
}

test('signing out cancels the reminders', async ({ device }) => {
  await enableBedtimeReminder(device);
  await device.openTab('Profile');

  await device.pressControl('Sign out');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => getSchedule(device)).toEqual([]);
});

test('deleting the last child cancels the reminders', async ({ device }) => {
  const session = await enableBedtimeReminder(device);

  await changeChildren(session, 'delete');
  await device.launchApp();

  await expect.poll(() => getSchedule(device)).toEqual([]);
});

test('pausing the timer cancels its notification', async ({ device }) => {
  await startTimer(device);

  await device.pressControl('Pause timer');

  await expect.poll(() => getSchedule(device)).toEqual([]);
});

test('muting the timer silences its notification', async ({ device }) => {
  await startTimer(device);

  await device.pressControl('Turn sound off');

  await expect.poll(() => getSchedule(device)).toMatchObject([{ channel: 'mutedTimer' }]);
});

test('a tap on the timer’s notification opens the timer from a cold start', async ({ device }) => {
  await startTimer(device);

  await launchByNotification(device, (await getSchedule(device))[0]?.target);

  await expect(device.getControl('Stop timer')).toBeVisible();
});

test('a tap on a step timer’s notification opens the run from a cold start', async ({ device }) => {
  await device.launchWithAccount('pro-family');
  await device.pressControl(device.t('routines.start'));
  await expect.poll(() => getSchedule(device)).toHaveLength(1);

  await launchByNotification(device, (await getSchedule(device))[0]?.target);

  await expect(device.getControl('Pause timer')).toBeVisible();
});

test('an active course has reminders 3 weeks and 1 week before its deadline', async ({
  device,
}) => {
  const session = await device.launchWithAccount('basic');
  const purchasedAt = new Date(Date.now() - MS_PER_DAY).toISOString();
  const receipt = JSON.stringify({ transactionId: randomUUID(), purchasedAt });
  const purchase = { store: 'dev', productId: 'course', receipt, timeZone: 'Europe/Berlin' };
  await postJson('/purchases', purchase, session);
  await setNotificationState(device, { permission: 'granted' });

  await device.launchApp();

  await expect
    .poll(() => getSchedule(device))
    .toMatchObject([
      { title: '3 weeks left in your course', target: { screen: 'Course' } },
      { title: 'One week left in your course' },
    ]);
});
