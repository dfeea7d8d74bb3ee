import { act, screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem, neverRespond, type Routes } from '@/testing/fakeServer';
import { createExam } from '@/testing/fixtures/care';
import { createConsultation, createPatient, toTimestamp } from '@/testing/fixtures/midwife';
import { createResult } from '@/testing/fixtures/screening';
import { createTreatment } from '@/testing/fixtures/tracking';
import { pressButton, pressControl, setOnline } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const SUMMARY_ROUTE = 'GET /patients/:id/summary';
const ATTACHMENT_ROUTE = 'GET /exams/:id/attachment';
const CHANGE_EVENT = { type: 'appointment_changed', appointmentId: 'appointment-1' } as const;
const ATTACHMENT = { fileName: 'scan.pdf', mediaType: 'application/pdf' };
const SUMMARY = {
  patient: createPatient(),
  submissions: [createResult()],
  cycleDays: [],
  treatments: [],
  treatmentLogs: [],
  exams: [createExam({ attachment: { ...ATTACHMENT, sizeBytes: 4 } })],
  appointments: [createConsultation()],
};

const renderSummary = (routes?: Routes) =>
  renderMidwifeApp({
    route: ['PatientSummary', { patientId: 'user-1' }],
    routes: { [SUMMARY_ROUTE]: SUMMARY, ...routes },
  });

test("the summary shows the patient's scores", async () => {
  await renderSummary();

  expect(await screen.findByRole('heading', { name: 'Maya' })).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Scores and answers' })).toBeVisible();
});

test('a treatment that the patient deleted is not shown', async () => {
  const treatments = [createTreatment({ isDeleted: true })];
  await renderSummary({ [SUMMARY_ROUTE]: { ...SUMMARY, treatments } });

  expect(await screen.findByText('No current treatments')).toBeVisible();
});

test('a loaded summary is not refetched automatically', async () => {
  const { server, emitEvent } = await renderSummary();
  await screen.findByText('Read-only');

  await setDeviceTime(toTimestamp('11:00'));
  await emitEvent(CHANGE_EVENT);
  await setOnline(false);
  await setOnline(true);

  expect(server.listRequests(SUMMARY_ROUTE)).toHaveLength(1);
});

test('the summary is dropped when the patient leaves the list', async () => {
  const { server, emitEvent } = await renderSummary();
  await screen.findByText('Read-only');
  server.routes['GET /patients'] = { patients: [] };
  server.routes[SUMMARY_ROUTE] = createProblem(404, 'not_found');

  await emitEvent(CHANGE_EVENT);

  expect(await screen.findByText('This summary is closed')).toBeVisible();
  expect(screen.queryByText('Born 1997')).toBeNull();
});

test('a consultation opens from the summary', async () => {
  await renderSummary();

  await pressButton(/10:30.* · Video/);

  expect(await screen.findByRole('button', { name: 'Write note' })).toBeVisible();
});

test("an exam's report opens in the viewer", async () => {
  const { services } = await renderSummary({ [ATTACHMENT_ROUTE]: {} });
  await pressControl('tab', 'Exams');

  await pressButton('scan.pdf');

  expect(services.files.openBytes).toHaveBeenCalledWith(expect.objectContaining(ATTACHMENT));
});

test('a failed report download shows the error', async () => {
  await renderSummary({ [ATTACHMENT_ROUTE]: createProblem(500, 'internal_error') });
  await pressControl('tab', 'Exams');

  await pressButton('scan.pdf');

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
});

test('the summary shows a skeleton while it loads', async () => {
  await renderSummary({ [SUMMARY_ROUTE]: neverRespond });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed summary offers a retry', async () => {
  await renderSummary({ [SUMMARY_ROUTE]: createProblem(500, 'internal_error') });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

describe('during a call', () => {
  async function openSummaryFromCall() {
    const { services } = await renderMidwifeApp({
      route: ['Call', { appointmentId: 'appointment-1' }],
      routes: {
        [SUMMARY_ROUTE]: SUMMARY,
        'POST /appointments/:id/call': { callChannel: 'channel-1', iceServers: [] },
      },
    });
    await screen.findByText('Waiting for Maya');
    await act(async () => services.call.connectRemote());
    await pressButton('Summary');
    await screen.findByText('Read-only');
    return services.call;
  }

  test('opening the summary keeps the call connected', async () => {
    const call = await openSummaryFromCall();

    expect(call.getState().status).toBe('connected');
  });

  test('the call bar returns to the call', async () => {
    await openSummaryFromCall();

    await pressButton(/Return to the call/);

    expect(await screen.findByRole('button', { name: 'Hang up' })).toBeVisible();
  });

  test('the call bar says when the patient hangs up', async () => {
    const call = await openSummaryFromCall();

    await act(async () => call.endCall('remoteLeft'));

    expect(screen.getByRole('button', { name: /Call ended/ })).toBeVisible();
  });

  test('the summary has no link that could start a second call', async () => {
    await openSummaryFromCall();

    expect(screen.queryByRole('button', { name: /· Video/ })).toBeNull();
  });
});
