import { expect, test } from '@playwright/test';

import { getButton, getText, openTab, signIn } from '../support/app';
import { createSubscriber } from '../support/users';

test('a change that was not uploaded survives a restart', async ({ page, context }) => {
  const subscriber = await createSubscriber();
  await signIn(page, subscriber);
  await getButton(page, 'Log today').click();
  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Pain 6' }).click();
  await expect(getText(page, 'Saved offline')).toBeVisible();

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');

  await openTab(page, 'Calendar');
  await expect(getButton(page, /today, pain 6$/)).toBeVisible();
});
