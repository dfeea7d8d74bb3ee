import { test } from '@playwright/test';

import { buildSummaryHtml } from '@/lib/pdf/buildSummaryHtml';
import { createPeriodDays } from '@/testing/cycleDays';
import { createPdfInput, createTenYearRecord } from '@/testing/fixtures/pdf';

import { getButton, getText, signIn, signInAsSeededMember } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getRelativeDate } from '../support/tracking';
import {
  chooseFile,
  downloadSummaryHtml,
  openExportScreen,
  openImportScreen,
  printPdf,
} from '../support/transfer';
import { createPatient, createSubscriber } from '../support/users';

const DIARY_CSV = [
  'Date,Period,Pain,Weight',
  ...createPeriodDays([28, 30, 27, 29, 31, 28], getRelativeDate(-10)).map(
    ({ date }) => `${date},yes,6,61`,
  ),
  `${getRelativeDate(20)},yes,,`,
  'last Tuesday,yes,4,',
].join('\n');

test('import', async ({ page, context }) => {
  await signIn(page, await createSubscriber());
  await openImportScreen(page);
  await captureScreen(getButton(page, 'Choose a file'), 'import-sources');
  await chooseFile(page, 'ClueDataDownload.zip', 'PK\u0003\u0004');
  await captureScreen(getText(page, "We can't import this file"), 'import-failure');
  await chooseFile(page, 'My period diary.csv', DIARY_CSV);
  await captureScreen(getText(page, 'Ready to add'), 'import-preview');
  await captureScreen(getButton(page, 'Choose another file'), 'import-preview-skipped');
  await context.setOffline(true);
  await getButton(page, 'Add to my diary').click();
  await captureScreen(getText(page, 'Days synced'), 'import-offline');
  await context.setOffline(false);
  await captureScreen(getText(page, 'Everything is synced'), 'import-done');
});

test('import while it is saved', async ({ page }) => {
  await signIn(page, await createSubscriber());
  await openImportScreen(page);
  await chooseFile(page, 'My period diary.csv', DIARY_CSV);
  // Every write is encrypted first, so this keeps the save pending.
  await page.evaluate(() => {
    crypto.subtle.encrypt = () => new Promise(() => undefined);
  });
  await getButton(page, 'Add to my diary').click();
  await captureScreen(getText(page, 'Adding your history'), 'import-saving');
});

test('import of ambiguous dates with nothing new', async ({ page }) => {
  const subscriber = await createSubscriber();
  await subscriber.api.saveCycleDays({
    body: { changes: [{ date: '2026-06-05', pain: 4, updatedAt: new Date().toISOString() }] },
  });
  await signIn(page, subscriber);
  await openImportScreen(page);
  await chooseFile(page, 'diary.csv', 'Date,Pain\n05/06/2026,7');
  await captureScreen(page.getByRole('radio', { name: /^Month first/ }), 'import-date-order');
  await page.getByRole('radio', { name: /^Day first/ }).click();
  await getButton(page, 'Continue').click();
  await captureScreen(getText(page, 'Nothing new to add'), 'import-nothing-new');
});

test('import without a subscription', async ({ page }) => {
  await signIn(page, await createPatient());
  await openImportScreen(page);
  await captureScreen(getButton(page, 'Import with Avens Plus'), 'import-locked');
});

test('PDF export', async ({ page }) => {
  await signInAsSeededMember(page);
  await openExportScreen(page);
  await captureScreen(getButton(page, 'Share PDF'), 'export-pdf');
  await captureScreen(getText(page, 'Every note in your diary'), 'export-pdf-sections');
});

test('sample PDFs', async ({ page }) => {
  test.skip(test.info().project.name !== 'screenshots', 'Only saves files');
  await signInAsSeededMember(page);
  await openExportScreen(page);
  await page
    .getByLabel('Questions for your doctor')
    .fill(
      'Could this be endometriosis even if my ultrasound is normal?\nWhat else can I try for the pain?',
    );
  const samples = {
    empty: buildSummaryHtml(createPdfInput()),
    typical: await downloadSummaryHtml(page),
    'ten-years': buildSummaryHtml(createPdfInput({ record: createTenYearRecord() })),
  };
  for (const [name, html] of Object.entries(samples)) {
    await printPdf(page, html, { path: `screenshots/pdf/${name}.pdf` });
  }
});
