import { test } from '@playwright/test';

import { getButton, getText, requestCode, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createEmail, createPatient } from '../support/users';

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await captureScreen(getButton(page, /Apple/), 'auth-welcome');
  await requestCode(page, 'maya');
  await captureScreen(page.getByRole('alert'), 'auth-welcome-error');
  await requestCode(page, createEmail());
  await page.getByLabel('Six-digit code').fill('123');
  await captureScreen(getText(page, 'Check your email'), 'auth-code');
  await page.getByLabel('Six-digit code').fill('999999');
  await captureScreen(page.getByRole('alert'), 'auth-code-error');
  await getButton(page, 'Change email address').click();
  await page.route('**/auth/code', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await getButton(page, 'Send me a code').click();
  await captureScreen(getButton(page, 'Enter my code'), 'auth-welcome-rate-limited');
});

test('profile setup', async ({ page }) => {
  await signIn(page, { email: createEmail() });
  await captureScreen(getText(page, 'About you'), 'auth-profile');
  await getButton(page, /^Country/).click();
  await page.getByLabel('Search countries').fill('zz');
  await captureScreen(getText(page, 'No country found'), 'auth-country-empty');
  await page.getByLabel('Search countries').fill('fr');
  await captureScreen(page.getByLabel('Search countries'), 'auth-country');
  await page.getByRole('radio', { name: 'France' }).click();
  await page.getByLabel('Birth year').fill('2020');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
  await captureScreen(page.getByRole('alert'), 'auth-profile-error');
  await getButton(page, 'Read the privacy notice').click();
  await captureScreen(getText(page, 'What we store'), 'auth-privacy');
});

test('unreadable storage', async ({ page }) => {
  const patient = await createPatient();
  await signIn(page, patient);
  await getText(page, 'Your journey').waitFor();
  await page.evaluate((id) => localStorage.removeItem(`avens.encryptionKey.${id}`), patient.id);
  await page.reload();
  await captureScreen(getText(page, 'could not open your data'), 'auth-storage-error');
});
