import { randomUUID } from 'node:crypto';

import { expect, type Page, test } from '@playwright/test';

import { buildSummaryHtml } from '@/lib/pdf/buildSummaryHtml';
import { createPdfInput, createTenYearRecord } from '@/testing/fixtures/pdf';

import { getButton, goBack, signIn } from '../support/app';
import { getRelativeDate } from '../support/tracking';
import {
  chooseFile,
  downloadSummaryHtml,
  extractPageTexts,
  openExportScreen,
  openImportScreen,
  printPdf,
} from '../support/transfer';
import {
  createPatient,
  createSubscriber,
  HIGH_RISK_ANSWERS,
  submitQuestionnaire,
} from '../support/users';

/** WebKit prints a CSS pixel at 0.8 points, and Chromium at 0.75. */
const PRINT_SCALES = { Android: 1, iOS: 0.8 / 0.75 };

async function exportPageTexts(page: Page): Promise<string[]> {
  return extractPageTexts(await printPdf(page, await downloadSummaryHtml(page)));
}

test('the exported PDF lists the score and the exam', async ({ page }) => {
  const subscriber = await createSubscriber();
  await submitQuestionnaire(subscriber, 'risk', HIGH_RISK_ANSWERS);
  await subscriber.api.saveExam({
    path: { id: randomUUID() },
    body: { type: 'ultrasound', status: 'done', date: '2026-06-12', resultNote: 'Cyst of 3 cm' },
  });
  await signIn(page, subscriber);
  await openExportScreen(page);

  const [firstPage, secondPage] = await exportPageTexts(page);

  expect(firstPage).toMatch(/65 ?\/ 100 High/);
  expect(secondPage).toContain('12 Jun 2026 Ultrasound Done Cyst of 3 cm');
});

test('a note containing markup prints as typed', async ({ page }) => {
  const note = '<script>alert("pain")</script> heat & rest &amp; <b>tea</b>';
  const subscriber = await createSubscriber();
  await subscriber.api.saveCycleDays({
    body: { changes: [{ date: getRelativeDate(-2), note, updatedAt: new Date().toISOString() }] },
  });
  await signIn(page, subscriber);
  await openExportScreen(page);

  await page.getByRole('switch', { name: 'Private day notes' }).click();

  expect((await exportPageTexts(page)).join()).toContain(note);
});

test('the PDF includes logs that are not uploaded yet', async ({ page, context }) => {
  const subscriber = await createSubscriber();
  const rows = [2, 3, 4].map((dayCount) => `${getRelativeDate(-dayCount)},6`);
  await signIn(page, subscriber);
  await openImportScreen(page);
  await chooseFile(page, 'diary.csv', ['Date,Pain', ...rows].join('\n'));
  await context.setOffline(true);
  await getButton(page, 'Add to my diary').click();
  await getButton(page, 'See my calendar').click();
  await openExportScreen(page);

  const [firstPage] = await exportPageTexts(page);

  expect(firstPage).toContain('Pain peaked at 6 out of 10');
  const { data } = await subscriber.api.listCycleDays({ query: { sinceVersion: 0 } });
  expect(data.cycleDays).toEqual([]);
});

test('declining the discard prompt keeps her questions', async ({ page }) => {
  await signIn(page, await createPatient());
  await openExportScreen(page);
  await page.getByLabel('Questions for your doctor').fill('Do I need an MRI?');
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await goBack(page);
  await dismissal;

  await expect(page.getByLabel('Questions for your doctor')).toHaveValue('Do I need an MRI?');
});

/** The most content that each layout of page 1 can receive. */
const FULLEST_PAGES = [
  { format: 'A4', country: 'GB', coreSymptomCount: 7 },
  { format: 'A4', country: 'GB', coreSymptomCount: 25 },
  { format: 'Letter', country: 'US', coreSymptomCount: 25 },
];

for (const { format, country, coreSymptomCount } of FULLEST_PAGES) {
  for (const [platform, scale] of Object.entries(PRINT_SCALES)) {
    test(`page 1 with ${coreSymptomCount} symptoms fits ${format} at ${platform} scale`, async ({
      page,
    }) => {
      const html = buildSummaryHtml(
        createPdfInput({
          patient: { displayName: 'W'.repeat(60), birthYear: 1980, country },
          record: createTenYearRecord(coreSymptomCount),
          questions: 'Why?\n'.repeat(5),
        }),
      );

      const [firstPage] = extractPageTexts(await printPdf(page, html, { format, scale }));

      expect(firstPage).toMatch(/Why\?.*Details follow from page 2/);
    });
  }
}
