import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createPeriodDays } from '@/testing/cycleDays';
import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createAppointment, createExam } from '@/testing/fixtures/care';
import { createResult } from '@/testing/fixtures/screening';
import { createTreatment } from '@/testing/fixtures/tracking';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';

const results = [createResult()];

const renderRecord = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ tab: ['Record'], ...options });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

beforeEach(() => setDeviceTime('2027-01-21T12:00:00Z'));

test('personal details open the profile form', async () => {
  await renderRecord();

  await pressButton('Born 1997 · France');

  expect(await screen.findByDisplayValue('Maya')).toBeVisible();
});

test('a new free user is led to the wellness test', async () => {
  await renderRecord({ subscription: SUBSCRIPTIONS.none });

  await pressButton('No scores yet');

  expect(await findButton('Start')).toBeVisible();
});

test('a score comes with the disclaimer', async () => {
  await renderRecord({ results });

  expect(await screen.findByText(/not a diagnosis/)).toBeVisible();
});

test('a wellness result is not called a risk score', async () => {
  await renderRecord({ results: [createResult({ kind: 'wellness' })] });

  expect(await findButton('Latest wellness result')).toHaveTextContent(/High impact/);
});

test('the latest score opens after a lapse', async () => {
  await renderRecord({ results, subscription: SUBSCRIPTIONS.expired });

  await pressButton('Latest risk score');

  expect(await screen.findByText('What shaped your score')).toBeVisible();
});

test('past scores open from the latest one', async () => {
  await renderRecord({ results: [...results, createResult({ id: 'result-0', score: 41 })] });

  await pressButton('All scores');

  expect(await findButton('Risk score 41')).toBeVisible();
});

test('cycles of 28 and 30 days show a length of 29', async () => {
  await renderRecord({ cycleDays: createPeriodDays([28, 30], '2027-01-10') });

  expect(await screen.findByText('29')).toBeVisible();
});

test('one period shows its date in place of cycle figures', async () => {
  await renderRecord({ cycleDays: createPeriodDays([], '2027-01-10') });

  expect(await findButton('Cycles')).toHaveTextContent(/Last period started/);
});

test('the appointments row names the next one', async () => {
  const appointments = [createAppointment({ startsAt: '2027-01-22T12:00:00Z' })];
  await renderRecord({ routes: { 'GET /appointments': { appointments } } });

  expect(await findButton('Appointments')).toHaveTextContent(/Next: Tomorrow/);
});

test('the exams row counts each status', async () => {
  const exams = [createExam({ id: 'exam-2', status: 'reviewed' }), createExam()];
  await renderRecord({ routes: { 'GET /exams': { exams } } });

  expect(await findButton('Exams')).toHaveTextContent(/1 planned, 1 reviewed/);
});

test('the treatments row opens that section of the calendar', async () => {
  await renderRecord({
    treatments: [createTreatment({ name: 'Ibuprofen', schedule: 'as_needed' })],
  });

  await pressButton('Ibuprofen, as needed');

  expect(await screen.findByRole('tab', { name: 'Treatments' })).toBeSelected();
});

test('a skeleton shows while the record loads', async () => {
  await renderRecord({ routes: { 'GET /exams': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed record loads on retry', async () => {
  const { server } = await renderRecord({
    results,
    routes: { 'GET /exams': createProblem(500, 'internal_error') },
  });
  await screen.findByText('This did not load');
  server.routes['GET /exams'] = { exams: [] };

  await pressButton('Try again');

  expect(await findButton('Latest risk score')).toBeVisible();
});

test('the record is readable after an offline launch', async () => {
  const { relaunchApp } = await renderRecord({ results });
  await findButton('Latest risk score');
  await setOnline(false);

  await relaunchApp();

  expect(await findButton('Latest risk score')).toBeVisible();
});
