import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createAttempt, createBadge, createQuizList } from '@/testing/fixtures/quiz';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const ATTEMPT_ROUTE = 'POST /quizzes/:id/attempts';

const renderQuiz = (attemptResponse: unknown = createAttempt(), quizId = 'quiz-1') =>
  renderApp({
    subscription: SUBSCRIPTIONS.none,
    tab: ['Learn', { section: 'quizzes' }],
    route: ['Quiz', { quizId }],
    routes: { 'GET /quizzes': createQuizList(), [ATTEMPT_ROUTE]: attemptResponse },
  });

async function completeQuiz() {
  await pressControl('radio', 'On the first day of a period');
  await pressButton('Next question');
  await pressControl('radio', 'No');
  await pressButton('See my result');
}

test('a correct answer is confirmed in words', async () => {
  await renderQuiz();

  await pressControl('radio', 'On the first day of a period');

  expect(screen.getByText('Correct')).toBeVisible();
});

test('an incorrect answer reveals the correct one', async () => {
  await renderQuiz();

  await pressControl('radio', 'At ovulation');

  expect(screen.getByText('Not quite')).toBeVisible();
  expect(screen.getByText('On the first day of a period')).toBeVisible();
});

test('the explanation appears only after an answer', async () => {
  await renderQuiz();
  await screen.findByText('When does a cycle start?');
  expect(screen.queryByText('Day 1 is the first day of bleeding.')).toBeNull();

  await pressControl('radio', 'At ovulation');

  expect(screen.getByText('Day 1 is the first day of bleeding.')).toBeVisible();
});

test('an answer cannot be changed', async () => {
  await renderQuiz();

  await pressControl('radio', 'At ovulation');

  expect(screen.queryByRole('radio')).toBeNull();
});

test('the review label comes from reviewedAt', async () => {
  await renderQuiz();

  await pressControl('radio', 'At ovulation');

  expect(screen.getByText('Reviewed November 2026')).toBeVisible();
});

test('the answers are submitted in question order', async () => {
  const { server } = await renderQuiz();

  await completeQuiz();

  expect(server.listRequests(ATTEMPT_ROUTE)).toMatchObject([
    { id: 'quiz-1', body: { answerIndexes: [1, 0] } },
  ]);
});

test.each([
  [20, '20 points added'],
  [0, 'No new points'],
])('a result with pointsEarned %i reads "%s"', async (pointsEarned, expected) => {
  await renderQuiz(createAttempt({ pointsEarned }));

  await completeQuiz();

  expect(await screen.findByText(expected)).toBeVisible();
});

test('the result names a new badge', async () => {
  await renderQuiz(
    createAttempt({ newBadges: [createBadge({ earnedAt: '2027-01-09T10:00:00Z' })] }),
  );

  await completeQuiz();

  expect(await screen.findByRole('heading', { name: 'New badge' })).toBeVisible();
  expect(screen.getByText('Full marks')).toBeVisible();
});

test('the Learn tab shows the new total after an attempt', async () => {
  const { server } = await renderQuiz();
  await screen.findByText('When does a cycle start?');
  server.routes['GET /quizzes'] = createQuizList({ quizPoints: 20 });

  await completeQuiz();
  await pressButton('Done');

  expect(await screen.findByText('20')).toBeVisible();
});

test('a skeleton shows while the attempt is graded', async () => {
  await renderQuiz(neverRespond);

  await completeQuiz();

  expect(screen.getByRole('progressbar')).toBeVisible();
});

test('a retry repeats the failed request', async () => {
  const { server } = await renderQuiz(createProblem(503, 'service_unavailable'));
  await completeQuiz();

  await pressButton('Send my answers again');

  const [firstRequest, secondRequest] = server.listRequests(ATTEMPT_ROUTE);
  expect(secondRequest.body).toEqual({ id: firstRequest.body.id, answerIndexes: [1, 0] });
});

test('answers given offline can be sent after reconnecting', async () => {
  await renderQuiz();
  await screen.findByText('When does a cycle start?');
  await setOnline(false);
  await completeQuiz();
  await screen.findByText(/You're offline/);

  await setOnline(true);
  await pressButton('Send my answers again');

  expect(await screen.findByText('2 of 2')).toBeVisible();
});

test('playing again uses a new attempt id', async () => {
  const { server } = await renderQuiz();
  await completeQuiz();

  await pressButton('Play again');
  await completeQuiz();

  const [firstRequest, secondRequest] = server.listRequests(ATTEMPT_ROUTE);
  expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
});

test('declining to leave keeps the attempt open', async () => {
  const { services } = await renderQuiz();
  services.dialogs.confirmAction.mockResolvedValue(false);
  await pressControl('radio', 'At ovulation');

  await pressButton('Close');

  expect(services.dialogs.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Leave this quiz?' }),
  );
  expect(screen.getByText('Not quite')).toBeVisible();
});

test('leaving a result needs no confirmation', async () => {
  const { services } = await renderQuiz();
  await completeQuiz();

  await pressButton('Done');

  expect(services.dialogs.confirmAction).not.toHaveBeenCalled();
});

test('a withdrawn quiz is reported as not found', async () => {
  await renderQuiz(createAttempt(), 'quiz-2');

  expect(await screen.findByRole('heading', { name: 'Not found' })).toBeVisible();
});
