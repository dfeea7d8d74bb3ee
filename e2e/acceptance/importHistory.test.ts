import { expect, test } from '@playwright/test';

import { createPeriodDays } from '@/testing/cycleDays';

import { getButton, getText, signIn } from '../support/app';
import { getRelativeDate } from '../support/tracking';
import { chooseFile, openImportScreen } from '../support/transfer';
import { createSubscriber } from '../support/users';

test('importing a file shows a prediction in the calendar', async ({ page }) => {
  const measurements = createPeriodDays([28, 30], getRelativeDate(-10)).map(({ date }) => ({
    id: date,
    type: 'period',
    date,
    value: { option: 'medium' },
  }));
  await signIn(page, await createSubscriber());
  await openImportScreen(page);

  await chooseFile(page, 'measurements.json', JSON.stringify(measurements));
  await getButton(page, 'Add to my diary').click();
  await getButton(page, 'See my calendar').click();

  const expectedDate = new Date(getRelativeDate(29 - 10)).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  await expect(getText(page, new RegExp(`Next period.* ${expectedDate}`))).toBeVisible();
});

test('an import never overwrites an entry made on another device', async ({ page, context }) => {
  const subscriber = await createSubscriber();
  const date = getRelativeDate(-5);
  await signIn(page, subscriber);
  await openImportScreen(page);
  await context.setOffline(true);
  await subscriber.api.saveCycleDays({
    body: { changes: [{ date, pain: 9, updatedAt: new Date().toISOString() }] },
  });

  await chooseFile(page, 'diary.csv', `Date,Flow,Pain\n${date},heavy,2`);
  await getButton(page, 'Add to my diary').click();
  await expect(getText(page, '0 of 1')).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Everything is synced')).toBeVisible();

  const { data } = await subscriber.api.listCycleDays({ query: { sinceVersion: 0 } });
  expect(data.cycleDays).toMatchObject([{ date, flow: 'heavy', pain: 9 }]);
});
