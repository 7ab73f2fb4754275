import { readFile } from 'node:fs/promises';

import { openCourse, requestCertificate } from './support/courseFlows';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { completeRoutine } from './support/routineFlows';

const STEP_COUNT = 5;

test('acceptance 5: a completed run raises the routine counter once a day', async ({ device }) => {
  await device.launchWithAccount('active-course');
  await expect(device.getControl(/Quizzes 3\/7, Routines 6\/10, 41 days left/)).toBeVisible();

  await completeRoutine(device, STEP_COUNT);
  await expect(device.getText('Routines 7/10')).toBeVisible();

  const secondRunSync = device.page.waitForResponse(
    (response) => response.request().postData()?.includes('routineRun') ?? false,
  );
  await completeRoutine(device, STEP_COUNT);
  expect(await (await secondRunSync).json()).toMatchObject({
    results: [{ status: 'applied' }],
    course: { routinesCompleted: 7 },
  });
  await expect(device.getText('Routines 7/10')).toBeVisible();
});

test('an offline run waits to sync, and counts after reconnecting', async ({ device }) => {
  await device.launchWithAccount('active-course');
  await expect(device.getText('Routines 6/10')).toBeVisible();
  await device.setOffline(true);

  await completeRoutine(device, STEP_COUNT);
  await expect(device.getText('waiting to sync')).toBeVisible();
  await expect(device.getText('Routines 6/10')).toBeVisible();

  await device.setOffline(false);
  await expect(device.getText('Routines 7/10')).toBeVisible();
});

test('acceptance 9: a requested certificate is mailed, and the button changes to Resend', async ({
  device,
}) => {
  const { email } = await device.launchWithAccount('completed-course');
  await openCourse(device);

  await device.pressControl('Request certificate');
  await device.enterText('Your full name', 'Şükrü Łukasz Мария <b>&');
  await device.enterText('Send it to', `other-${email}`);
  await device.pressControl('Send certificate');

  await expect(device.getControl('Resend')).toBeEnabled();
  await expect(device.getControl('Request certificate')).toBeHidden();
  await device.page.goto(`${API_URL}/dev/mailbox?to=other-${email}`);
  await expect(device.page.getByRole('article')).toHaveCount(1);
  await expect(device.page.getByRole('article')).toContainText('Hello Şükrü Łukasz Мария <b>&,');
  await expect(device.getControl('Moonstep-certificate.pdf', 'link')).toBeVisible();
});

test('the requested certificate opens as a PDF', async ({ device }) => {
  await device.launchWithAccount('completed-course');
  await openCourse(device);
  await requestCertificate(device, 'Ada Lovelace');

  const download = device.page.waitForEvent('download');
  await device.pressControl('Open the PDF');

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('acceptance 10: a course with 6 of 10 routines expires, and Request is disabled', async ({
  device,
}) => {
  await device.launchWithAccount('expired-course');

  await openCourse(device);

  await expect(device.getText('Course expired')).toBeVisible();
  await expect(device.getText('Routines 6/10')).toBeVisible();
  await expect(device.getControl('Request certificate')).toBeDisabled();
});
