import { expect, test } from '@playwright/test';

import { getButton, getText, openTab, signIn } from '../support/app';
import { createPatient } from '../support/users';

test('pressing the selected tab scrolls it to the top', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, await createPatient());
  await getButton(page, /Your advice/).scrollIntoViewIfNeeded();
  await expect(getText(page, 'Hello, Maya')).not.toBeInViewport();

  await openTab(page, 'Home');

  await expect(getText(page, 'Hello, Maya')).toBeInViewport();
});
