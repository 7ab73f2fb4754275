import { captureScreen } from '@/e2e/support/captureScreen';
import { openCourse, openStore, selectPlan, setPurchaseOutcome } from '@/e2e/support/courseFlows';
import { API_URL } from '@/e2e/support/environment';
import { expect, test } from '@/e2e/support/fixtures';

test('store', async ({ device, t }) => {
  await device.launchWithAccount('basic');
  await openStore(device);
  await expect(device.getControl(t('store.continue'))).toBeVisible();
  await captureScreen(device, 'store');

  await device.pressControl(t('store.restore'));
  await expect(device.getText(t('store.outcomes.nothingToRestore.title'))).toBeVisible();
  await captureScreen(device, 'store-nothing-to-restore');
  await device.pressControl(t('store.backToPlans'));

  for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
    await setPurchaseOutcome(device, outcome);
    await device.pressControl(t('store.continue'));
    await expect(device.getText(t(`store.outcomes.${outcome}.title`))).toBeVisible();
    await captureScreen(device, `store-${outcome}`);
    await device.pressControl(t('store.backToPlans'));
  }

  await device.setOffline(true);
  await expect(device.getText(t('store.connectToContinue'))).toBeVisible();
  await captureScreen(device, 'store-offline');
  await device.setOffline(false);

  await setPurchaseOutcome(device, 'purchased');
  await selectPlan(device, 'course');
  await device.pressControl(t('store.continue'));
  await captureScreen(device, 'store-course-offer');

  await device.page.route(`${API_URL}/purchases`, (route) => route.abort());
  await device.pressControl(/79/);
  await expect(device.getText(t('store.unconfirmed'))).toBeVisible();
  await captureScreen(device, 'store-unconfirmed');

  await device.page.unroute(`${API_URL}/purchases`);
  await expect(device.getControl(t('store.success.openCourse'))).toBeVisible({ timeout: 70_000 });
  await captureScreen(device, 'store-purchased');
});

test('active course', async ({ device, t }) => {
  await device.launchWithAccount('active-course');
  await device.getText(t('course.title')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'home-course');
  await openCourse(device);
  await captureScreen(device, 'course-active');
  await device.getText(t('course.insurer.submit.message')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'course-insurer');

  await device.pressControl(t('common.back'));
  await device.openTab('Profile');
  await device.pressControl(/Pro/);
  await expect(device.getText(t('store.current.course'))).toBeVisible();
  await captureScreen(device, 'store-with-course');
});

test('completed course', async ({ device, t }) => {
  await device.launchWithAccount('completed-course');
  await openCourse(device);
  await captureScreen(device, 'course-completed');

  await device.pressControl(t('course.certificate.request'));
  await device.enterText(t('course.form.name'), '王芳');
  await device.pressControl(t('course.form.submit'));
  await expect(device.getText(t('validation.unprintable_name'))).toBeVisible();
  await captureScreen(device, 'certificate-form');

  await device.enterText(t('course.form.name'), 'Maximiliane Müller-Lüdenscheidt von Hohenberg');
  await device.pressControl(t('course.form.submit'));
  await device.getControl(t('course.certificate.open')).scrollIntoViewIfNeeded();
  await captureScreen(device, 'course-certificate-sent');
});

test('expired course', async ({ device, t }) => {
  await device.launchWithAccount('expired-course');
  await openCourse(device);
  await expect(device.getText(t('course.heading.expired'))).toBeVisible();
  await captureScreen(device, 'course-expired');
});
