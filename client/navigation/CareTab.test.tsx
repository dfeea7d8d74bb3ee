import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem, neverRespond, type Routes } from '@/testing/fakeServer';
import { createAppointment, createExam, createReferral } from '@/testing/fixtures/care';
import { createResult } from '@/testing/fixtures/screening';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';

const renderCareTab = (routes: Routes = {}) =>
  renderApp({ tab: ['Care'], results: [createResult()], routes });

const renderWithAppointment = (overrides = {}) =>
  renderCareTab({ 'GET /appointments': { appointments: [createAppointment(overrides)] } });

beforeEach(() => setDeviceTime('2027-01-20T09:00:00Z'));

test('booking is locked until a score exists', async () => {
  await renderApp({ tab: ['Care'] });

  expect(await screen.findByRole('button', { name: 'Take the wellness test' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Book a consultation' })).toBeNull();
});

test('an exam can be added without a score', async () => {
  await renderApp({ tab: ['Care'] });

  await pressButton('Add an exam');

  expect(await screen.findByRole('button', { name: 'Save exam' })).toBeEnabled();
});

test('a score unlocks booking', async () => {
  await renderCareTab();

  expect(await screen.findByRole('button', { name: 'Book a consultation' })).toBeEnabled();
});

test('the next appointment offers the call once its window opens', async () => {
  await renderWithAppointment();
  await screen.findByText(/You can join from 10:20/);

  await setDeviceTime('2027-01-22T10:25:00Z');

  expect(screen.getByText('Starts in 5 min')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Join call' })).toBeEnabled();
});

test("a midwife's cancellation offers rebooking", async () => {
  await renderWithAppointment({ status: 'cancelled', cancelledBy: 'midwife' });

  expect(await screen.findByRole('button', { name: 'Book a new time' })).toBeVisible();
});

test('the latest consultation leads to its note', async () => {
  const note = 'Keep a pain diary.';
  await renderWithAppointment({ status: 'completed', startsAt: '2027-01-19T10:00:00Z', note });

  await pressButton(/^Yesterday/);

  expect(await screen.findByText(note)).toBeVisible();
});

test('a referral without an exam is listed', async () => {
  await renderWithAppointment({ status: 'completed', referral: createReferral() });

  expect(await screen.findByText('Radiologist, pelvic imaging')).toBeVisible();
});

test('a referral with an exam is shown once', async () => {
  const referral = createReferral();
  await renderCareTab({
    'GET /appointments': { appointments: [createAppointment({ status: 'completed', referral })] },
    'GET /exams': { exams: [createExam({ referral })] },
  });

  expect(await screen.findAllByText(referral.specialty)).toHaveLength(1);
});

test('the tab shows a skeleton while it loads', async () => {
  await renderCareTab({ 'GET /appointments': neverRespond });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed tab loads on retry', async () => {
  const { server } = await renderCareTab({ 'GET /exams': createProblem(500, 'internal_error') });
  await screen.findByText('This did not load');
  server.routes['GET /exams'] = { exams: [] };

  await pressButton('Try again');

  expect(await screen.findByText('No exams yet')).toBeVisible();
});

test('the next appointment is readable after an offline launch', async () => {
  const { relaunchApp } = await renderWithAppointment();
  await screen.findByText('In 2 days');
  await setOnline(false);

  await relaunchApp();

  expect(await screen.findByText('Video with Claire Martin, midwife')).toBeVisible();
});
