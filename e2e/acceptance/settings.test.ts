import { expect, test } from '@playwright/test';

import { getButton, getText, signIn, signUp } from '../support/app';
import { downloadFile } from '../support/files';
import { openSettings } from '../support/settings';
import { createSubscriber } from '../support/users';

async function createSubscriberWithNote(note: string) {
  const subscriber = await createSubscriber();
  await subscriber.api.saveCycleDays({
    body: { changes: [{ date: '2025-03-04', pain: 6, note, updatedAt: new Date().toISOString() }] },
  });
  return subscriber;
}

test('signing in after deletion gives an empty account', async ({ page }) => {
  const subscriber = await createSubscriberWithNote('Cramps at night');
  await signIn(page, subscriber);
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();

  await signUp(page, subscriber.email);
  await openSettings(page);

  await expect(getText(page, 'You are on the free plan')).toBeVisible();
  await expect(getText(page, 'Nothing logged yet')).toBeVisible();
});

test('the data download is JSON that contains her diary', async ({ page }) => {
  await signIn(page, await createSubscriberWithNote('Cramps at night'));
  await openSettings(page);

  const actual = JSON.parse(String(await downloadFile(getButton(page, /Download my data/))));

  expect(Object.values(actual).flat()).toContainEqual(
    expect.objectContaining({ date: '2025-03-04', pain: 6, note: 'Cramps at night' }),
  );
});

test('the CSV export escapes a note that starts like a formula', async ({ page }) => {
  await signIn(page, await createSubscriberWithNote('=1+1'));
  await openSettings(page);

  const actual = String(await downloadFile(getButton(page, /Export my diary/)));

  expect(actual).toMatch(/2025-03-04.*6.*'=1\+1/);
});
