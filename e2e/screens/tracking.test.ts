import { test } from '@playwright/test';

import { listDates } from '@/lib/date/listDates';
import { createDays, createPeriodDays } from '@/testing/cycleDays';

import { getButton, getText, openTab, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getRelativeDate, saveCycleDays, saveDoses, saveTreatment } from '../support/tracking';
import { createPatient, createSubscriber, setSubscription } from '../support/users';

async function createTrackingUser(daysSincePeriod = 8, cycleLengths = [28, 30]) {
  const subscriber = await createSubscriber();
  const startDate = getRelativeDate(-daysSincePeriod);
  await saveCycleDays(subscriber, [
    ...createPeriodDays(cycleLengths, startDate),
    ...createDays(startDate, 4, { pain: 7, symptoms: ['fatigue', 'bloating'] }),
  ]);
  const treatment = await saveTreatment(subscriber, {
    name: 'Ibuprofen',
    dose: '400 mg',
    schedule: 'as_needed',
  });
  await saveDoses(subscriber, treatment, listDates(startDate, 3));
  return subscriber;
}

test('month and day log', async ({ page, context }) => {
  await signIn(page, await createTrackingUser());
  await captureScreen(getText(page, 'Next period in about'), 'today-expected');
  await getButton(page, 'Log today').click();
  await captureScreen(getButton(page, 'Done'), 'day-log-empty');
  await page.getByRole('radio', { name: 'Flow: Medium' }).click();
  await page.getByRole('radio', { name: 'Pain 9' }).click();
  for (const name of ['Fatigue', 'Bloating', 'Ibuprofen', 'Pelvis'])
    await page.getByRole('checkbox', { name }).click();
  await captureScreen(page.getByRole('heading', { name: 'Flow' }), 'day-log');
  await page.getByRole('radio', { name: 'Flow: Medium' }).click();
  await getButton(page, 'More symptoms').click();
  await captureScreen(getText(page, 'Dizziness'), 'day-log-symptoms');
  await page
    .getByRole('textbox', { name: 'Note' })
    .fill('Woke at four. A hot water bottle helped.');
  await captureScreen(getButton(page, 'Clear this day'), 'day-log-note');
  await getButton(page, 'Done').click();
  await openTab(page, 'Calendar');
  await captureScreen(getButton(page, 'Edit period days'), 'calendar-month');
  await context.setOffline(true);
  await getButton(page, 'Edit period days').click();
  await getButton(page, 'Previous month').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(getButton(page, 'Done'), 'calendar-edit-offline');
});

for (const [name, daysSincePeriod, cycleLengths, text] of [
  ['on-period', 4, [28, 30], 'of your period'],
  ['overdue', 33, [28, 30], 'Period expected'],
  ['long-cycles', 55, [50, 62, 48], 'Log more periods'],
  ['no-recent-period', 120, [28, 30], 'No recent period'],
] as const) {
  test(`cycle state ${name}`, async ({ page }) => {
    await signIn(page, await createTrackingUser(daysSincePeriod, [...cycleLengths]));
    await captureScreen(getText(page, text), `today-${name}`);
    await openTab(page, 'Calendar');
    await captureScreen(getButton(page, /^Today/), `calendar-${name}`);
  });
}

test('empty tracking', async ({ page }) => {
  await signIn(page, await createSubscriber());
  await captureScreen(getText(page, 'How do you feel?'), 'today-empty');
  await openTab(page, 'Calendar');
  await captureScreen(getText(page, 'Import your history'), 'calendar-empty');
  await openTab(page, 'Trends');
  await captureScreen(getText(page, 'No trends yet'), 'calendar-trends-empty');
  await openTab(page, 'Treatments');
  await captureScreen(getText(page, 'No treatments yet'), 'treatments-empty');
  await getButton(page, 'Add a treatment').click();
  await getButton(page, 'Save').click();
  await captureScreen(getText(page, 'Enter the name'), 'treatment-form-error');
});

test('treatments', async ({ page }) => {
  const subscriber = await createTrackingUser();
  await saveDoses(subscriber, await saveTreatment(subscriber, { reminderTime: '08:00' }), [
    getRelativeDate(0),
  ]);
  await saveTreatment(subscriber, {
    name: 'Pelvic floor physiotherapy with breathing exercises at home',
    dose: '',
    schedule: 'weekly',
    weekday: 3,
    reminderTime: '18:30',
  });
  await saveTreatment(subscriber, {
    name: 'Naproxen',
    dose: '500 mg',
    active: false,
    endDate: getRelativeDate(-20),
  });
  await page.addInitScript(() => localStorage.setItem('dev.reminders.permission', 'denied'));
  await signIn(page, subscriber);
  await openTab(page, 'Calendar');
  await openTab(page, 'Treatments');
  await captureScreen(getButton(page, 'Open settings'), 'treatments');
  await getButton(page, /Pelvic floor/).click();
  await captureScreen(getText(page, 'Day of the week'), 'treatment-form-weekly');
  await captureScreen(getButton(page, 'Delete treatment'), 'treatment-form-reminder');
  await getButton(page, 'Close').click();
  await captureScreen(getButton(page, /Naproxen/), 'treatments-stopped');
  await getButton(page, /Naproxen/).click();
  await captureScreen(getButton(page, 'Start again'), 'treatment-form-stopped');
  await getButton(page, 'Start again').click();
  await captureScreen(getText(page, 'Remind me'), 'treatment-form-restart');
});

test('day log left open overnight', async ({ page }) => {
  await signIn(page, await createSubscriber());
  await openTab(page, 'Calendar');
  await getButton(page, /, today/).click();
  await getButton(page, 'Done').waitFor();
  await page.clock.setFixedTime(`${getRelativeDate(1)}T12:00:00Z`);
  await captureScreen(getButton(page, 'Switch to today'), 'day-log-next-day');
});

test('locked tracking', async ({ page }) => {
  await signIn(page, await createPatient());
  await captureScreen(getText(page, 'Track your cycle'), 'today-locked');
  await openTab(page, 'Calendar');
  await captureScreen(getButton(page, 'See Avens Plus'), 'calendar-locked');
});

test('expired tracking', async ({ page }) => {
  const user = await createTrackingUser();
  await setSubscription(user, 'expired');
  await signIn(page, user);
  await openTab(page, 'Calendar');
  await captureScreen(getButton(page, 'Renew to keep logging'), 'calendar-expired');
  await getButton(page, /, today/).click();
  await captureScreen(getButton(page, 'Done'), 'day-log-expired');
});

test('tracking that has not loaded', async ({ page }) => {
  await page.route('**/cycle-days*', () => undefined);
  await signIn(page, await createSubscriber());
  await openTab(page, 'Calendar');
  await captureScreen(page.getByRole('progressbar').last(), 'calendar-loading');
  await page.route('**/cycle-days*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await captureScreen(getText(page, 'Cycle not loaded yet'), 'today-error');
  await openTab(page, 'Calendar');
  await captureScreen(getText(page, 'This did not load'), 'calendar-error');
});
