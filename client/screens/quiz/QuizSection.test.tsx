import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { createBadge, createQuiz, createQuizList } from '@/testing/fixtures/quiz';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const renderQuizzes = (response: unknown) =>
  renderApp({ tab: ['Learn', { section: 'quizzes' }], routes: { 'GET /quizzes': response } });

test('the Quizzes segment lists the topics', async () => {
  await renderApp({ tab: ['Learn'], routes: { 'GET /quizzes': createQuizList() } });

  await pressControl('tab', 'Quizzes');

  expect(await screen.findByRole('button', { name: 'Your cycle, Not tried yet' })).toBeVisible();
});

test('a best score of zero counts as tried', async () => {
  await renderQuizzes(createQuizList({ quizzes: [createQuiz({ bestCorrect: 0 })] }));

  expect(await screen.findByRole('button', { name: 'Your cycle, Best 0 of 2' })).toBeVisible();
});

test('the points card counts only earned badges', async () => {
  const badges = [createBadge(), createBadge({ id: 'badge-2', earnedAt: '2027-01-02T10:00:00Z' })];

  await renderQuizzes(createQuizList({ badges }));

  expect(await screen.findByText('points · 1 of 2 badges')).toBeVisible();
});

test.each([
  ['attempt_count', 1, 'Finish your first quiz'],
  ['attempt_count', 5, 'Finish 5 quizzes'],
  ['topic_count', 4, 'Try 4 topics'],
  ['best_percent', 100, 'Score 100% on a quiz'],
  ['best_percent', 80, 'Score at least 80% on a quiz'],
])('a badge for %s of %i reads "%s"', async (metric, minimum, expected) => {
  await renderQuizzes(createQuizList({ badges: [createBadge({ rule: { metric, minimum } })] }));

  expect(await screen.findByText(expected)).toBeVisible();
});

test('an empty state shows when no quiz is released', async () => {
  await renderQuizzes(createQuizList({ quizzes: [] }));

  expect(await screen.findByRole('heading', { name: 'Quizzes are on their way' })).toBeVisible();
});

test('a skeleton shows while the quizzes load', async () => {
  await renderQuizzes(neverRespond);

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

test('a failed load can be retried', async () => {
  const { server } = await renderQuizzes(createProblem(500, 'internal_error'));
  server.routes['GET /quizzes'] = createQuizList();

  await pressButton('Try again');

  expect(await screen.findByText('Your cycle')).toBeVisible();
});

test('the topics are listed after an offline relaunch', async () => {
  const { relaunchApp } = await renderQuizzes(createQuizList());
  await screen.findByText('Your cycle');

  await setOnline(false);
  await relaunchApp();

  expect(await screen.findByText('Your cycle')).toBeVisible();
});
