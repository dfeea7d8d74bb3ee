import { test } from '@playwright/test';

import {
  answerQuestions,
  getButton,
  getText,
  goBack,
  openTab,
  signIn,
  signInAsSeededMember,
} from '../support/app';
import { captureScreen } from '../support/captureScreen';
import {
  buildAnswers,
  createPatient,
  createSubscriber,
  HIGH_RISK_ANSWERS,
  submitQuestionnaire,
} from '../support/users';

test('wellness test', async ({ page, context }) => {
  const patient = await createPatient();
  const { labels } = await buildAnswers(patient, 'wellness', {
    period_pain: 'severe',
    missed_activities: 'most',
    painkillers: 'partly',
  });
  await signIn(page, patient);
  await captureScreen(getText(page, 'Your journey'), 'home-new');
  await getButton(page, 'Start the test').click();
  await captureScreen(getButton(page, 'Start'), 'screening-intro');
  await getButton(page, 'Start').click();
  await answerQuestions(page, labels);
  await getButton(page, /keep you from work/).click();
  await captureScreen(getText(page, '5 of 8'), 'screening-question');
  await page.getByRole('radio', { checked: true }).click();
  await context.setOffline(true);
  await getButton(page, 'See my result').click();
  await captureScreen(page.getByRole('alert'), 'screening-review-offline');
  await context.setOffline(false);
  await getButton(page, 'See my result').click();
  await captureScreen(getText(page, 'out of 100'), 'screening-result-wellness');
  await getButton(page, 'Close').click();
  await captureScreen(getText(page, '1 of 5 done'), 'home-free');
});

test('high risk score', async ({ page, context }) => {
  const subscriber = await createSubscriber({ displayName: 'Maximiliana-Alexandra de la Tour' });
  await submitQuestionnaire(subscriber, 'wellness');
  await submitQuestionnaire(subscriber, 'risk', HIGH_RISK_ANSWERS);
  await signIn(page, subscriber);
  await captureScreen(getText(page, '2 of 5 done'), 'home-long-name');
  await getButton(page, /Risk score/).click();
  await captureScreen(getText(page, 'out of 100'), 'screening-result-high');
  await captureScreen(getButton(page, 'Take it again'), 'screening-result-sections');
  await getButton(page, 'Your answers').click();
  await captureScreen(getText(page, 'Risk score 65'), 'screening-answers');
  await goBack(page);
  await getButton(page, 'See your advice').click();
  await captureScreen(getText(page, 'not a diagnosis'), 'advice');
  await context.setOffline(true);
  await openTab(page, 'Home');
  await captureScreen(page.getByRole('alert'), 'home-offline');
  await getButton(page, 'When to get help now').click();
  await captureScreen(getButton(page, 'Call 15'), 'advice-urgent-care');
  await captureScreen(getText(page, 'not an emergency service'), 'advice-urgent-care-end');
});

test('low risk score', async ({ page }) => {
  const subscriber = await createSubscriber();
  await submitQuestionnaire(subscriber, 'risk', { bowel_pain: 'most' });
  await signIn(page, subscriber);
  await getButton(page, /Risk score/).click();
  await captureScreen(getText(page, 'out of 100'), 'screening-result-low');
});

test('paywall', async ({ page }) => {
  const setBilling = (controls: object) =>
    page.evaluate((values) => Object.assign(globalThis.avensDev.billing, values), controls);
  await signIn(page, await createPatient());
  await setBilling({ isStoreReachable: false });
  await getButton(page, /Risk score/).click();
  await captureScreen(page.getByRole('alert'), 'paywall-no-price');
  await setBilling({ isStoreReachable: true });
  await getButton(page, 'Try again').click();
  await captureScreen(getText(page, '€4.99'), 'paywall');
  for (const [purchaseOutcome, message] of Object.entries({
    cancelled: 'cancelled',
    refused: 'could not complete',
    pending: 'approval',
  })) {
    await setBilling({ purchaseOutcome });
    await getButton(page, 'Subscribe').click();
    await captureScreen(getText(page, message), `paywall-${purchaseOutcome}`);
  }
  await page.route('**/subscription/verify', (route) => route.abort());
  await setBilling({ status: 'active' });
  await getButton(page, 'Check again').click();
  await captureScreen(getText(page, 'could not confirm'), 'paywall-unverified');
});

test('loading, failed and empty', async ({ page }) => {
  await page.route('**/exams', () => undefined);
  await page.route('**/advice', (route) => route.abort());
  await signIn(page, await createPatient());
  await captureScreen(page.getByRole('progressbar').last(), 'home-loading');
  await page.route('**/exams', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await page.reload();
  await captureScreen(getText(page, 'This did not load'), 'home-error');
  await openTab(page, 'Learn');
  await captureScreen(getText(page, "You're offline"), 'advice-offline');
  await page.unroute('**/advice');
  await getButton(page, 'Try again').click();
  await captureScreen(getText(page, 'Advice that fits you'), 'advice-empty');
});

test('score history', async ({ page }) => {
  await signInAsSeededMember(page);
  await openTab(page, 'Record');
  await getText(page, 'All scores').click();
  await captureScreen(getText(page, /^Wellness result/), 'screening-history');
});
