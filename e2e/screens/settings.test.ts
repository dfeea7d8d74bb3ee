import { expect, test } from '@playwright/test';

import { getButton, getText, goBack, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { executeSql } from '../support/database';
import { openSettings } from '../support/settings';
import { createMidwife, createPatient, createSubscriber, setSubscription } from '../support/users';

test('patient settings', async ({ page, context }) => {
  await signIn(page, await createSubscriber());
  await openSettings(page);
  await captureScreen(getText(page, 'Avens Plus is active'), 'settings');
  await context.setOffline(true);
  await getButton(page, /Download my data/).click();
  await captureScreen(getButton(page, 'Delete account'), 'settings-offline');
  await getButton(page, 'Delete account').click();
  await captureScreen(getButton(page, 'Delete my account'), 'settings-delete');
});

test('personal details', async ({ page }) => {
  await signIn(page, await createPatient());
  await openSettings(page);
  await getButton(page, /Personal details/).click();
  await captureScreen(getText(page, 'You sign in with'), 'settings-profile');
});

test('midwife account', async ({ page }) => {
  await signIn(page, await createMidwife());
  await openTab(page, 'Account');
  await captureScreen(getText(page, 'Personal details'), 'settings-midwife');
  await getButton(page, 'Delete account').click();
  await captureScreen(getButton(page, 'Delete my account'), 'settings-midwife-delete');
});

for (const [status, name] of Object.entries({
  none: 'free plan',
  active: 'is active',
  grace: 'needs attention',
  expired: 'has ended',
})) {
  test(`subscription status ${status}`, async ({ page }) => {
    const patient = await createPatient();
    if (status !== 'none') await setSubscription(patient, status);
    await signIn(page, patient);
    await openSettings(page);
    await getButton(page, /Subscription/).click();
    await captureScreen(page.getByRole('heading', { name }), `settings-subscription-${status}`);
  });
}

test('record accesses', async ({ page }) => {
  const patient = await createPatient();
  const midwife = await createMidwife();
  await signIn(page, patient);
  await openSettings(page);
  await getButton(page, 'Who has read my record').click();
  await captureScreen(getText(page, 'No midwife has read it'), 'settings-accesses-empty');
  executeSql(`
    INSERT INTO record_accesses (midwife_id, patient_id, resource, accessed_at) VALUES
      ('${midwife.id}', '${patient.id}', 'summary', now() - interval '50 hours'),
      ('${midwife.id}', '${patient.id}', 'attachment', now())`);
  await goBack(page);
  await getButton(page, 'Who has read my record').click();
  await captureScreen(getText(page, 'Opened an exam report'), 'settings-accesses');
});

test('app lock', async ({ page }) => {
  await signIn(page, await createPatient());
  await openSettings(page);
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { checked: true })).toBeEnabled();
  // Playwright dismisses the unlock prompt, which has no listener.
  await page.reload();
  await captureScreen(getText(page, 'Avens is locked'), 'settings-locked');
});
