import { type Page, test } from '@playwright/test';

import { getButton, getText, openTab, signIn, signInAsSeededMember } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { buildCycle, saveDiary } from '../support/diary';
import { getRelativeDate, saveTreatment } from '../support/tracking';
import {
  createPatient,
  createSubscriber,
  setSubscription,
  submitQuestionnaire,
} from '../support/users';

const getCard = (page: Page, name: string) => page.getByRole('region', { name });

const expandCard = (page: Page, name: string) =>
  getCard(page, name).getByRole('button', { expanded: false }).click();

async function openTrends(page: Page) {
  await openTab(page, 'Calendar');
  await openTab(page, 'Trends');
}

test('trends, record and summary of the seeded member', async ({ page }) => {
  await signInAsSeededMember(page);
  await openTrends(page);
  await captureScreen(getText(page, 'Pain on period days'), 'trends');
  await page.getByRole('img', { name: 'Chart of daily pain' }).click();
  await captureScreen(getCard(page, 'Pain, last 90 days'), 'trends-selected-day');
  await captureScreen(getCard(page, 'Most frequent symptoms'), 'trends-symptoms');
  await captureScreen(getCard(page, 'Pain by cycle day'), 'trends-heat-map');
  await captureScreen(page.getByRole('region').last(), 'trends-collapsed');
  await expandCard(page, 'Symptoms on and off periods');
  await captureScreen(getCard(page, 'Symptoms on and off periods'), 'trends-symptom-shares');
  await expandCard(page, 'Cycle history');
  await captureScreen(getCard(page, 'Cycle history'), 'trends-cycle-history');
  await expandCard(page, 'Ibuprofen');
  await expandCard(page, 'Magnesium');
  await captureScreen(page.getByRole('region').last(), 'trends-treatments');

  await openTab(page, 'Record');
  await captureScreen(getButton(page, /Latest risk score/), 'record');
  await getButton(page, /Health summary/).click();
  await captureScreen(page.getByRole('tab', { name: 'Overview' }), 'summary');
  await captureScreen(getButton(page, /Show answers/).first(), 'summary-figures');
  await getButton(page, /Show answers/)
    .first()
    .click();
  await captureScreen(getText(page, /\?$/).first(), 'summary-answers');
  await openTab(page, 'Diary');
  await captureScreen(getText(page, 'Pain on period days'), 'summary-diary');
  await openTab(page, 'Exams');
  await captureScreen(getText(page, 'Ultrasound').first(), 'summary-exams');
});

test('trends with sparse data', async ({ page }) => {
  const subscriber = await createSubscriber();
  await saveDiary(subscriber, buildCycle(28).slice(0, 2));
  await saveTreatment(subscriber, {
    name: 'Ethinylestradiol and norelgestromin patch',
    dose: '1 patch',
    schedule: 'weekly',
    weekday: 1,
    startDate: getRelativeDate(-1),
  });
  await signIn(page, subscriber);
  await openTrends(page);
  await captureScreen(getText(page, 'Pain on period days'), 'trends-sparse');
  await expandCard(page, 'Ethinylestradiol');
  await captureScreen(page.getByRole('region').last(), 'trends-sparse-insights');
});

test('trends without periods', async ({ page }) => {
  const subscriber = await createSubscriber();
  const days = [19, 12, 31, 16].flatMap(buildCycle);
  await saveDiary(
    subscriber,
    days.map((day, index) => (index % 9 > 6 ? null : { ...day, flow: undefined })),
  );
  await signIn(page, subscriber);
  await openTrends(page);
  await captureScreen(getText(page, 'Average pain'), 'trends-no-periods');
  await captureScreen(getCard(page, 'No periods logged'), 'trends-no-periods-insights');
});

test('long cycles after a lapse', async ({ page, context }) => {
  const subscriber = await createSubscriber({ displayName: 'Maximiliana-Alexandra de la Tour' });
  await submitQuestionnaire(subscriber, 'wellness', {
    period_pain: 'severe',
    missed_activities: 'most',
  });
  await saveDiary(subscriber, [50, 62, 48, 20].flatMap(buildCycle));
  await setSubscription(subscriber, 'expired');
  await signIn(page, subscriber);
  await openTrends(page);
  await captureScreen(getCard(page, 'Pain by cycle day'), 'trends-long-cycles');
  await expandCard(page, 'Cycle history');
  await captureScreen(getCard(page, 'Cycle history'), 'trends-long-cycles-history');
  await context.setOffline(true);
  await openTab(page, 'Record');
  await captureScreen(getText(page, '48–62'), 'record-lapsed-offline');
});

test('trends of a diary that stopped months ago', async ({ page }) => {
  const subscriber = await createSubscriber();
  await saveDiary(subscriber, [...[28, 30, 29].flatMap(buildCycle), ...Array(120).fill(null)]);
  await signIn(page, subscriber);
  await openTrends(page);
  await captureScreen(getText(page, 'have not been logged since'), 'trends-earlier-range');
});

test('record of a new free user', async ({ page }) => {
  await signIn(page, await createPatient());
  await openTab(page, 'Record');
  await captureScreen(getButton(page, /No scores yet/), 'record-new');
  await getButton(page, /Health summary/).click();
  await captureScreen(getText(page, 'No current treatments'), 'summary-empty');
  await openTab(page, 'Diary');
  await captureScreen(getText(page, 'No diary entries yet'), 'summary-empty-diary');
  await openTab(page, 'Exams');
  await captureScreen(getText(page, 'No exams yet'), 'summary-empty-exams');
});

test('record while loading and after a failure', async ({ page }) => {
  await page.route('**/exams', () => undefined);
  await signIn(page, await createPatient());
  await openTab(page, 'Record');
  await captureScreen(getButton(page, 'Export PDF'), 'record-loading');
  await page.route('**/exams', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await openTab(page, 'Record');
  await captureScreen(getText(page, 'This did not load'), 'record-error');
});
