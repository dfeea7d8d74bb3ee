import { expect, test } from '@playwright/test';

import { getButton, getText, signIn } from '../support/app';
import { chooseCorrectAnswers, getEndometriosisQuestions, openQuizzes } from '../support/quiz';
import { createPatient } from '../support/users';

test('a quiz scored 100% twice is rewarded once', async ({ page }) => {
  const patient = await createPatient();
  const questions = await getEndometriosisQuestions(patient);
  await signIn(page, patient);
  await openQuizzes(page);
  await getButton(page, /^Endometriosis/).click();

  await chooseCorrectAnswers(page, questions);
  await expect(getText(page, '100 points added')).toBeVisible();
  await expect(getText(page, 'Full marks')).toBeVisible();

  await getButton(page, 'Play again').click();
  await chooseCorrectAnswers(page, questions);
  await expect(getText(page, 'No new points')).toBeVisible();
  await expect(getText(page, 'Full marks')).toBeHidden();

  await getButton(page, 'Done').click();
  await expect(getText(page, /^100$/)).toBeVisible();
  await expect(getText(page, '2 of 3 badges')).toBeVisible();
});
