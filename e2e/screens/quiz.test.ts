import { test } from '@playwright/test';

import { getButton, getText, signIn } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { chooseCorrectAnswers, getEndometriosisQuestions, openQuizzes } from '../support/quiz';
import { createPatient } from '../support/users';

test('quiz attempt', async ({ page, context }) => {
  const patient = await createPatient();
  const [firstQuestion, secondQuestion, ...remainingQuestions] =
    await getEndometriosisQuestions(patient);
  await signIn(page, patient);
  await openQuizzes(page);
  await captureScreen(getText(page, '0 of 3 badges'), 'quiz-list-new');
  await getButton(page, /^Endometriosis/).click();
  await captureScreen(getText(page, '1 of 10'), 'quiz-question');
  await page
    .getByRole('radio')
    .nth(firstQuestion.correctIndex === 0 ? 1 : 0)
    .click();
  await captureScreen(getText(page, 'Not quite'), 'quiz-incorrect');
  await getButton(page, 'Next question').click();
  await page.getByRole('radio').nth(secondQuestion.correctIndex).click();
  await captureScreen(getText(page, /^Correct$/), 'quiz-correct');
  await getButton(page, 'Next question').click();
  await context.setOffline(true);
  await chooseCorrectAnswers(page, remainingQuestions);
  await captureScreen(getText(page, 'Your answers are still here'), 'quiz-offline');
  await context.setOffline(false);
  await getButton(page, 'Send my answers again').click();
  await captureScreen(getText(page, 'answered correctly'), 'quiz-result');
  await getButton(page, 'Done').click();
  await captureScreen(getText(page, '1 of 3 badges'), 'quiz-list');
  await captureScreen(getText(page, 'Not yet').last(), 'quiz-badges');
});

test('unreleased quizzes', async ({ page }) => {
  await page.route('**/quizzes', (route) =>
    route.fulfill({ json: { quizzes: [], badges: [], quizPoints: 0 } }),
  );
  await signIn(page, await createPatient());
  await openQuizzes(page);
  await captureScreen(getText(page, 'on their way'), 'quiz-empty');
});

test('a screen that fails to render', async ({ page }) => {
  await page.route('**/quizzes', (route) => route.fulfill({ json: { quizzes: null } }));
  await signIn(page, await createPatient());
  await openQuizzes(page);
  await captureScreen(getButton(page, 'Reopen Avens'), 'error-boundary');
});
