import { screen } from '@testing-library/react-native';

import type { Exam } from '@/services/api/generated';
import { setDeviceTime } from '@/testing/clock';
import { createDays } from '@/testing/cycleDays';
import { createProblem, neverRespond, type Routes } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createAppointment, createExam, createReferral } from '@/testing/fixtures/care';
import { createResult } from '@/testing/fixtures/screening';
import { createTreatment } from '@/testing/fixtures/tracking';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const attachment = { fileName: 'scan.pdf', mediaType: 'application/pdf', sizeBytes: 2048 };

const renderSummary = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ route: ['HealthSummary'], ...options });

async function openExams(exams: Exam[], routes?: Routes) {
  const app = await renderSummary({ routes: { 'GET /exams': { exams }, ...routes } });
  await pressControl('tab', 'Exams');
  return app;
}

beforeEach(() => setDeviceTime('2027-01-21T12:00:00Z'));

test('the overview lists the core symptoms', async () => {
  await renderSummary({ results: [createResult()] });

  expect(await screen.findByLabelText('Core symptoms reported')).toHaveTextContent(/Period pain/);
});

test('a result without core symptoms does not reassure', async () => {
  await renderSummary({ results: [createResult({ band: 'low', answerDetails: [] })] });

  expect(await screen.findByText(/does not rule out endometriosis/)).toBeVisible();
});

test('a score expands to its answers', async () => {
  await renderSummary({ results: [createResult()] });

  await pressButton(/Show answers/);

  expect(screen.getByText('Question 1?')).toBeVisible();
});

test('a stopped treatment is not current', async () => {
  await renderSummary({ treatments: [createTreatment({ active: false })] });

  expect(await screen.findByText('No current treatments')).toBeVisible();
});

test('the diary is readable after a lapse', async () => {
  await renderSummary({
    subscription: SUBSCRIPTIONS.expired,
    cycleDays: createDays('2026-11-10', 3, { pain: 4 }),
  });

  await pressControl('tab', 'Diary');

  expect(screen.getByRole('img', { name: 'Chart of daily pain' })).toBeVisible();
});

test.each([
  ['Overview', 'No scores yet'],
  ['Diary', 'No diary entries yet'],
  ['Exams', 'No exams yet'],
])('%s of an empty record says "%s"', async (section, expected) => {
  await renderSummary({ subscription: SUBSCRIPTIONS.none });

  await pressControl('tab', section);

  expect(screen.getByText(expected)).toBeVisible();
});

test('an exam shows its result note', async () => {
  await openExams([createExam({ resultNote: 'Small cyst on the left ovary.' })]);

  expect(screen.getByText('Small cyst on the left ovary.')).toBeVisible();
});

test.each([
  ['with', [createExam({ referral: createReferral() })]],
  ['without', []],
])('a referral %s an exam shows once', async (_, exams) => {
  const appointments = [createAppointment({ status: 'completed', referral: createReferral() })];

  await openExams(exams, { 'GET /appointments': { appointments } });

  expect(screen.getAllByText('Radiologist, pelvic imaging')).toHaveLength(1);
});

test('an attached report opens', async () => {
  const { services } = await openExams([createExam({ attachment })], {
    'GET /exams/:id/attachment': {},
  });

  await pressButton('Attached report');

  expect(services.files.openBytes).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'scan.pdf' }),
  );
});

test('a report that fails to download shows an error', async () => {
  await openExams([createExam({ attachment })], {
    'GET /exams/:id/attachment': createProblem(500, 'internal_error'),
  });

  await pressButton('Attached report');

  expect(await screen.findByRole('alert', { name: /try again/i })).toBeVisible();
});

test('a skeleton shows while the summary loads', async () => {
  await renderSummary({ routes: { 'GET /exams': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed summary offers a retry', async () => {
  await renderSummary({ routes: { 'GET /exams': createProblem(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('the summary is readable after an offline launch', async () => {
  const { relaunchApp } = await renderSummary({ results: [createResult()] });
  await screen.findByText('Core symptoms reported');
  await setOnline(false);

  await relaunchApp();

  expect(await screen.findByText('Core symptoms reported')).toBeVisible();
});
