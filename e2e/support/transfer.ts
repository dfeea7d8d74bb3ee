import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { downloadFile, pickFile } from './files';
import { openSettings } from './settings';

export async function openImportScreen(page: Page) {
  await openSettings(page);
  await getButton(page, /Import/).click();
}

export async function chooseFile(page: Page, name: string, content: string) {
  await pickFile(
    getButton(page, /^Choose (a|another) file$/),
    name,
    'text/plain',
    Buffer.from(content),
  );
}

export async function openExportScreen(page: Page) {
  await openTab(page, 'Record');
  await getButton(page, 'Export PDF').click();
}

/** The browser's stand-in for the PDF service downloads the HTML that a phone would print. */
export async function downloadSummaryHtml(page: Page): Promise<string> {
  return String(await downloadFile(getButton(page, 'Share PDF')));
}

export async function printPdf(page: Page, html: string, options?: Parameters<Page['pdf']>[0]) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const pdf = await printPage.pdf({ format: 'A4', ...options });
  await printPage.close();
  return pdf;
}

/** One string per page, in document order, with each run of white space reduced to a space. */
export function extractPageTexts(pdf: Buffer): string[] {
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf, encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' '));
}
