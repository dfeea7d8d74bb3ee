import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createAdviceItem, createQuestionnaire } from '@/testing/fixtures/screening';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const COMPLETE_DRAFT = {
  id: 'draft-1',
  kind: 'risk',
  versionId: 'risk-1',
  answers: { q1: 'no', q2: 'no', q3: 'no' },
};

const renderQuestionnaire = (options = {}) =>
  renderApp({ route: ['Questionnaire', { kind: 'risk' }], ...options });

async function resumeDraft(draft = COMPLETE_DRAFT, routes = {}) {
  const app = await renderApp({ drafts: [draft], routes });
  await pressButton('Continue the questionnaire');
  return app;
}

async function answerFirstQuestion() {
  await pressButton('Start');
  await pressControl('radio', 'Yes');
  await screen.findByText('Question 2?');
}

test('Back shows the previous answer', async () => {
  await renderQuestionnaire();
  await answerFirstQuestion();

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('an offline answer survives a relaunch', async () => {
  const { relaunchApp } = await renderQuestionnaire();
  await screen.findByText('Start');
  await setOnline(false);
  await answerFirstQuestion();

  await relaunchApp();

  expect(await screen.findByText('Question 2?')).toBeVisible();
});

test('an offline answer uploads on reconnect', async () => {
  const { server } = await renderQuestionnaire();
  await screen.findByText('Start');
  await setOnline(false);
  await answerFirstQuestion();

  await setOnline(true);

  await waitFor(() =>
    expect(server.listRequests('PUT /submissions/:id')[0].body.answers).toEqual({ q1: 'yes' }),
  );
});

test('an answer that cannot be stored is reported instead of advancing', async () => {
  const { services } = await renderQuestionnaire();
  await pressButton('Start');
  services.keyValueStore.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await pressControl('radio', 'Yes');

  expect(await screen.findByRole('alert', { name: /Free up some space/ })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
});

test('a draft continues on the version it started on', async () => {
  const firstVersion = createQuestionnaire('risk');
  const secondVersion = {
    ...firstVersion,
    id: 'risk-2',
    questions: firstVersion.questions.slice(0, 2),
  };

  await resumeDraft(
    { ...COMPLETE_DRAFT, answers: { q1: 'no' } },
    {
      'GET /questionnaires/:kind': ({ query }) => (query.versionId ? firstVersion : secondVersion),
    },
  );

  expect(await screen.findByText('2 of 3')).toBeVisible();
});

test('a draft that arrives during the intro resumes at its first unanswered question', async () => {
  const { server } = await renderQuestionnaire();
  await screen.findByText('Start');
  await setOnline(false);
  server.routes['GET /submissions'] = ({ query }) => ({
    submissions: query.status === 'draft' ? [{ ...COMPLETE_DRAFT, answers: { q1: 'no' } }] : [],
  });
  await setOnline(true);

  await pressButton('Continue');

  expect(await screen.findByText('Question 2?')).toBeVisible();
});

test('an answer changed in the review is submitted', async () => {
  const { server } = await resumeDraft();

  await pressButton('Question 1?');
  await pressControl('radio', 'Yes');
  await pressButton('See my result');

  expect(await screen.findByRole('img', { name: '65 out of 100' })).toBeVisible();
  expect(server.listRequests('POST /submissions/:id/submit')[0].body.answers).toEqual({
    q1: 'yes',
    q2: 'no',
    q3: 'no',
  });
});

test('an answer to a question outside the version is not submitted', async () => {
  const { server } = await resumeDraft({
    ...COMPLETE_DRAFT,
    answers: { ...COMPLETE_DRAFT.answers, q4: 'yes' },
  });

  await pressButton('See my result');

  await screen.findByRole('img', { name: '65 out of 100' });
  const actual = server.listRequests('POST /submissions/:id/submit')[0].body.answers;
  expect(actual).toEqual(COMPLETE_DRAFT.answers);
});

test('a new result replaces the cached advice', async () => {
  const { server } = await renderApp({ tab: ['Learn'], drafts: [COMPLETE_DRAFT] });
  await screen.findByText('Advice that fits you');
  server.routes['GET /advice'] = { kind: 'risk', band: 'high', items: [createAdviceItem()] };

  await pressControl('tab', 'Home');
  await pressButton('Continue the questionnaire');
  await pressButton('See my result');
  await pressButton('See your advice');

  expect(await screen.findByText('Ask about an ultrasound')).toBeVisible();
});

test('a retake starts from the intro', async () => {
  await resumeDraft();
  await pressButton('See my result');

  await pressButton('Take it again');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

test('submitting offline says so', async () => {
  await resumeDraft();
  await screen.findByText('Check your answers');
  await setOnline(false);

  await pressButton('See my result');

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeVisible();
});

test('submitting after the subscription lapses opens the paywall', async () => {
  const { server } = await resumeDraft();
  server.routes['POST /submissions/:id/submit'] = createProblem(402, 'subscription_required');
  server.routes['GET /subscription'] = SUBSCRIPTIONS.expired;

  await pressButton('See my result');

  expect(await screen.findByText(/Your subscription has ended/)).toBeVisible();
});

test('an unpublished questionnaire is explained', async () => {
  await renderQuestionnaire({
    routes: { 'GET /questionnaires/:kind': createProblem(404, 'content_unavailable') },
  });

  expect(await screen.findByText('Not ready yet')).toBeVisible();
});
