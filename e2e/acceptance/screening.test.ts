import { expect, test } from '@playwright/test';

import { answerQuestions, getButton, getText, signIn } from '../support/app';
import {
  buildAnswers,
  createEmail,
  createPatient,
  createSubscriber,
  HIGH_RISK_ANSWERS,
  setSubscription,
  submitQuestionnaire,
} from '../support/users';

test('Continue stays disabled when a new user declines consent', async ({ page }) => {
  await signIn(page, { email: createEmail() });

  await page.getByLabel('Name').fill('Maya');
  await page.getByLabel('Birth year').fill('1997');

  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('the risk questionnaire opens the paywall for a free user', async ({ page }) => {
  await signIn(page, await createPatient());

  await getButton(page, /Risk score/).click();

  await expect(getButton(page, 'Subscribe')).toBeVisible();
});

test('subscribing unlocks the risk questionnaire', async ({ page }) => {
  await signIn(page, await createPatient());
  await getButton(page, /Risk score/).click();

  await getButton(page, 'Subscribe').click();
  await getButton(page, /Risk score/).click();

  await expect(getText(page, '25 questions')).toBeVisible();
});

test('raw 52 of 80 scores 65, high', async ({ page }) => {
  const subscriber = await createSubscriber();
  await signIn(page, subscriber);
  await getButton(page, /Risk score/).click();
  await getButton(page, 'Start').click();
  await answerQuestions(page, (await buildAnswers(subscriber, 'risk', HIGH_RISK_ANSWERS)).labels);

  await getButton(page, 'See my result').click();

  await expect(page.getByRole('img', { name: '65 out of 100' })).toBeVisible();
  await expect(getText(page, 'match several signs of endometriosis')).toBeVisible();
});

test('a half-done questionnaire resumes at the first unanswered question', async ({ page }) => {
  const subscriber = await createSubscriber();
  await signIn(page, subscriber);
  await getButton(page, /Risk score/).click();
  await getButton(page, 'Start').click();
  await answerQuestions(page, (await buildAnswers(subscriber, 'risk')).labels.slice(0, 12));
  await expect(getText(page, '13 of 25')).toBeVisible();

  await page.reload();
  await getButton(page, 'Continue the questionnaire').click();

  await expect(getText(page, '13 of 25')).toBeVisible();
});

test('after a lapse a past score is readable but cannot be retaken', async ({ page }) => {
  const subscriber = await createSubscriber();
  await submitQuestionnaire(subscriber, 'risk', HIGH_RISK_ANSWERS);
  await setSubscription(subscriber, 'expired');
  await signIn(page, subscriber);

  await getButton(page, /Risk score/).click();
  await expect(page.getByRole('img', { name: '65 out of 100' })).toBeVisible();

  await getButton(page, 'Take it again').click();
  await expect(getButton(page, 'Subscribe')).toBeVisible();
});
