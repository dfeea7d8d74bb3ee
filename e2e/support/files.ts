import { readFile } from 'node:fs/promises';

import type { Locator } from '@playwright/test';

/** Presses `control`, and answers the file picker that it opens. */
export async function pickFile(control: Locator, name: string, mimeType: string, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles({ name, mimeType, buffer });
}

/** Presses `control`, and returns the file that the browser's stand-ins download for it. */
export async function downloadFile(control: Locator): Promise<Buffer> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return readFile(await download.path());
}
