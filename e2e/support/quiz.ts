import type { Page } from '@playwright/test';

import type { QuizQuestion } from '@/services/api/generated';

import { getButton, openTab } from './app';
import type { TestUser } from './users';

export async function openQuizzes(page: Page) {
  await openTab(page, 'Learn');
  await openTab(page, 'Quizzes');
}

export async function getEndometriosisQuestions({ api }: TestUser): Promise<QuizQuestion[]> {
  const { data } = await api.listQuizzes();
  return data.quizzes.find(({ topic }) => topic === 'endometriosis').questions;
}

export async function chooseCorrectAnswers(page: Page, questions: QuizQuestion[]) {
  for (const { options, correctIndex } of questions) {
    await page.getByRole('radio', { name: options[correctIndex], exact: true }).click();
    await getButton(page, /Next question|See my result/).click();
  }
}
