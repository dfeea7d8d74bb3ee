import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';

export async function openSettings(page: Page) {
  await openTab(page, 'Record');
  await getButton(page, 'Settings').click();
}
