import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createAppointment } from '@/testing/fixtures/care';
import { createResult } from '@/testing/fixtures/screening';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';

const results = [createResult({ kind: 'wellness' })];

test('a locked step says what unlocks it', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'After your consultation' })).toBeDisabled();
});

test('a free user who opens the risk questionnaire sees the paywall', async () => {
  await renderApp({ results, subscription: SUBSCRIPTIONS.none });

  await pressButton('With Avens Plus');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('the main action of a free user with a result is booking', async () => {
  await renderApp({ results, subscription: SUBSCRIPTIONS.none });

  expect(await screen.findByRole('button', { name: 'Book a consultation' })).toBeVisible();
});

test('an active status past its allowance leads to the paywall', async () => {
  await renderApp({
    results,
    subscription: { status: 'active', entitledUntil: '2026-01-01T00:00:00Z' },
  });

  await pressButton('With Avens Plus');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('an appointment that is about to start leads to its call', async () => {
  await setDeviceTime('2027-01-22T10:25:00Z');
  await renderApp({ routes: { 'GET /appointments': { appointments: [createAppointment()] } } });

  await pressButton(/Video with Claire Martin/);

  expect(await screen.findByRole('button', { name: 'Join call' })).toBeEnabled();
});

test('the journey shows a skeleton while it loads', async () => {
  await renderApp({ routes: { 'GET /exams': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed journey loads on retry', async () => {
  const { server } = await renderApp({
    routes: { 'GET /exams': createProblem(500, 'internal_error') },
  });
  await screen.findByText('This did not load');
  server.routes['GET /exams'] = { exams: [] };

  await pressButton('Try again');

  expect(await screen.findByText('0 of 5 done')).toBeVisible();
});

test('the journey is readable after an offline launch', async () => {
  const { relaunchApp } = await renderApp({ results });
  await screen.findByText('1 of 5 done');
  await setOnline(false);

  await relaunchApp();

  expect(await screen.findByText('1 of 5 done')).toBeVisible();
  expect(screen.getByText("You're offline.")).toBeVisible();
});
