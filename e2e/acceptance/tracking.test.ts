import { expect, type Page, test } from '@playwright/test';

import { listDates } from '@/lib/date/listDates';
import { getMonthStart } from '@/lib/date/month';
import { createPeriodDays } from '@/testing/cycleDays';

import { getButton, getText, openTab, signIn } from '../support/app';
import { getRelativeDate, saveCycleDays, saveTreatment } from '../support/tracking';
import { createSubscriber, type TestUser } from '../support/users';

const formatUtcDate = (date: string, options: Intl.DateTimeFormatOptions) =>
  new Date(date).toLocaleDateString('en-GB', { ...options, timeZone: 'UTC' });

async function fetchCycleDays({ api }: TestUser) {
  return (await api.listCycleDays({ query: { sinceVersion: 0 } })).data.cycleDays;
}

/** Returns a function that reads how many taps the page has received since. */
async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('cycles of 28 and 30 days predict the next period 29 days after the last start', async ({
  page,
}) => {
  const subscriber = await createSubscriber();
  await saveCycleDays(subscriber, createPeriodDays([28, 30], getRelativeDate(-10)));
  await signIn(page, subscriber);

  await openTab(page, 'Calendar');

  const expected = formatUtcDate(getRelativeDate(-10 + 29), { day: 'numeric', month: 'long' });
  await expect(getText(page, `Next period around ${expected}`)).toBeVisible();
});

test('pain logged offline appears on a second device after reconnecting', async ({
  page,
  context,
  browser,
}) => {
  const subscriber = await createSubscriber();
  const secondPage = await (await browser.newContext()).newPage();
  await signIn(secondPage, subscriber);
  await signIn(page, subscriber);
  await getButton(page, 'Log today').click();

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Pain 6' }).click();
  await expect(getText(page, 'Saved offline')).toBeVisible();
  expect(await fetchCycleDays(subscriber)).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => fetchCycleDays(subscriber)).toHaveLength(1);
  await secondPage.reload();
  await openTab(secondPage, 'Calendar');
  await expect(getButton(secondPage, /today, pain 6$/)).toBeVisible();
  await secondPage.context().close();
});

test('a full day is logged from Home in 7 taps', async ({ page }) => {
  const subscriber = await createSubscriber();
  await saveTreatment(subscriber);
  await signIn(page, subscriber);
  const readTapCount = await startTapCounter(page);

  await getButton(page, 'Log today').click();
  for (const name of ['Flow: Medium', 'Pain 7']) await page.getByRole('radio', { name }).click();
  for (const name of ['Fatigue', 'Bloating', 'Dienogest'])
    await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();

  expect(await readTapCount()).toBe(7);
  await expect
    .poll(() => fetchCycleDays(subscriber))
    .toMatchObject([
      { date: getRelativeDate(0), flow: 'medium', pain: 7, symptoms: ['fatigue', 'bloating'] },
    ]);
  await expect
    .poll(async () => (await subscriber.api.listTreatmentLogs({ query: { sinceVersion: 0 } })).data)
    .toMatchObject({ treatmentLogs: [{ taken: true }] });
});

test('a five-day period of last month is logged from Home in 9 taps', async ({ page }) => {
  const subscriber = await createSubscriber();
  const dates = listDates(getMonthStart(getRelativeDate(0), -1), 5);
  await signIn(page, subscriber);
  const readTapCount = await startTapCounter(page);

  await openTab(page, 'Calendar');
  await getButton(page, 'Edit period days').click();
  await getButton(page, 'Previous month').click();
  for (const dayIndex of dates.keys()) await page.getByRole('checkbox').nth(dayIndex).click();
  await getButton(page, 'Done').click();

  expect(await readTapCount()).toBe(9);
  await expect
    .poll(() => fetchCycleDays(subscriber))
    .toMatchObject(dates.map((date) => ({ date, flow: 'medium' })));
});

test('a treatment that is added, taken and deleted offline syncs without a refusal', async ({
  page,
  context,
}) => {
  const subscriber = await createSubscriber();
  page.on('dialog', (dialog) => dialog.accept());
  await signIn(page, subscriber);
  await getButton(page, 'Log today').click();
  await context.setOffline(true);
  await getButton(page, 'Add a treatment').click();
  await page.getByLabel('Name').fill('Naproxen');
  await getButton(page, 'Save').click();
  await page.getByRole('checkbox', { name: 'Naproxen' }).click();
  await getButton(page, 'Done').click();
  await openTab(page, 'Calendar');
  await openTab(page, 'Treatments');

  await getButton(page, /Naproxen/).click();
  await getButton(page, 'Delete treatment').click();
  await context.setOffline(false);

  await expect
    .poll(async () => (await subscriber.api.listTreatmentLogs({ query: { sinceVersion: 0 } })).data)
    .toMatchObject({ treatmentLogs: [{ taken: false }] });
  await expect(getText(page, 'No treatments yet')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('swiping right shows the previous month', async ({ page }) => {
  await signIn(page, await createSubscriber());
  await openTab(page, 'Calendar');
  const { y } = await getButton(page, /, today/).boundingBox();

  await page.mouse.move(80, y + 10);
  await page.mouse.down();
  await page.mouse.move(300, y + 10, { steps: 10 });
  await page.mouse.up();

  const expected = formatUtcDate(getMonthStart(getRelativeDate(0), -1), {
    month: 'long',
    year: 'numeric',
  });
  await expect(getText(page, expected)).toBeVisible();
});
