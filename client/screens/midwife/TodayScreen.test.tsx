import { act, screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem, neverRespond } from '@/testing/fakeServer';
import { createCentre, createSlot } from '@/testing/fixtures/care';
import { createConsultation, createPatient, toTimestamp } from '@/testing/fixtures/midwife';
import { pressButton, setOnline } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const JOINED_EVENT = { type: 'participant_joined', appointmentId: 'appointment-1' } as const;
const AFTER_START = toTimestamp('10:35');

function getStatTile(label: string) {
  let element = screen.getAllByText(label)[0].parent;
  while (!element.props.accessible) element = element.parent;
  return element;
}

test("the counts cover only today's appointments and future open slots", async () => {
  await renderMidwifeApp({
    appointments: [
      createConsultation({ id: 'done', startsAt: toTimestamp('09:00'), status: 'completed' }),
      createConsultation(),
      createConsultation({ id: 'cancelled', status: 'cancelled' }),
      createConsultation({ id: 'tomorrow', startsAt: toTimestamp('09:00', '2027-01-23') }),
    ],
    slots: ['08:00', '14:00', '15:00', '16:00'].map((time) =>
      createSlot({ id: time, startsAt: toTimestamp(time) }),
    ),
  });
  await screen.findByText('Open slots');

  expect(getStatTile('Booked')).toHaveTextContent('2Booked');
  expect(getStatTile('Done')).toHaveTextContent('1Done');
  expect(getStatTile('Open slots')).toHaveTextContent('3Open slots');
});

test('the current appointment shows its reason', async () => {
  await renderMidwifeApp();

  expect(await screen.findByText('“Painful periods”')).toBeVisible();
});

test.each([
  ['risk', 'Risk 72'],
  ['wellness', 'Wellness 72'],
])('a %s result is labelled "%s" with the disclaimer', async (kind, expected) => {
  const patient = createPatient({ latestResult: { ...createPatient().latestResult, kind } });
  await renderMidwifeApp({ appointments: [createConsultation({ patient })] });

  expect(await screen.findByText(expected)).toBeVisible();
  expect(screen.getByText(/not a diagnosis/)).toBeVisible();
});

test('Join call says when it opens', async () => {
  await renderMidwifeApp({ now: toTimestamp('10:00') });

  expect(await screen.findByRole('button', { name: 'Join call' })).toBeDisabled();
  expect(screen.getByText(/You can join from 10:20/)).toBeVisible();
});

test('Join call becomes enabled while the screen is open', async () => {
  await renderMidwifeApp({ now: toTimestamp('10:00') });
  await screen.findByRole('button', { name: 'Join call', disabled: true });

  await setDeviceTime(toTimestamp('10:20:01'));

  expect(screen.getByRole('button', { name: 'Join call' })).toBeEnabled();
});

test('an in-centre appointment has no call', async () => {
  const appointments = [createConsultation({ mode: 'centre', centre: createCentre() })];
  await renderMidwifeApp({ appointments });

  expect(await screen.findByText(/In-centre · Lyon/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Join call' })).toBeNull();
});

test('a patient is waiting until she leaves the call', async () => {
  const { emitEvent } = await renderMidwifeApp();
  await emitEvent(JOINED_EVENT);
  await screen.findByText('Video · waiting for you');

  await emitEvent({ ...JOINED_EVENT, type: 'participant_left' });

  expect(screen.queryByText(/waiting for you/)).toBeNull();
});

test('a waiting patient cannot be marked as a no-show', async () => {
  const { emitEvent } = await renderMidwifeApp({ now: AFTER_START });
  await screen.findByRole('button', { name: 'No-show' });

  await emitEvent(JOINED_EVENT);

  await screen.findByText('Video · waiting for you');
  expect(screen.queryByRole('button', { name: 'No-show' })).toBeNull();
});

test('an app left open overnight shows the new day', async () => {
  const appointments = [createConsultation({ startsAt: toTimestamp('09:00', '2027-01-23') })];
  await renderMidwifeApp({ appointments });
  await screen.findByText('No appointments today');

  await setDeviceTime(toTimestamp('07:00', '2027-01-23'));

  expect(await screen.findByText(/Maya, 30/)).toBeVisible();
});

test('a disconnection clears the waiting state', async () => {
  const { emitEvent, getSocket } = await renderMidwifeApp();
  await act(async () => getSocket().acceptConnection());
  await emitEvent(JOINED_EVENT);
  await screen.findByText('Video · waiting for you');

  await act(async () => getSocket().dropConnection());

  expect(screen.queryByText(/waiting for you/)).toBeNull();
});

test('a new booking appears on its event', async () => {
  const { server, emitEvent } = await renderMidwifeApp({ appointments: [] });
  await screen.findByText('No appointments today');
  server.routes['GET /appointments'] = { appointments: [createConsultation()] };

  await emitEvent({ type: 'appointment_changed', appointmentId: 'appointment-1' });

  expect(await screen.findByText(/Maya, 30/)).toBeVisible();
});

test('marking an appointment as done opens its note', async () => {
  const { server } = await renderMidwifeApp({ now: AFTER_START });

  await pressButton('Mark as done');

  expect(await screen.findByLabelText('Note')).toBeVisible();
  expect(server.listRequests('PUT /appointments/:id/outcome')).toMatchObject([
    { body: { status: 'completed' } },
  ]);
});

test('a no-show moves to the finished appointments', async () => {
  await renderMidwifeApp({ now: AFTER_START });

  await pressButton('No-show');

  expect(await screen.findByRole('heading', { name: 'Finished' })).toBeVisible();
});

test('a declined confirmation saves no outcome', async () => {
  const { server, services } = await renderMidwifeApp({ now: AFTER_START });
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Mark as done');

  expect(server.listRequests('PUT /appointments/:id/outcome')).toEqual([]);
});

test('a failed outcome shows the error', async () => {
  const routes = { 'PUT /appointments/:id/outcome': createProblem(500, 'internal_error') };
  await renderMidwifeApp({ now: AFTER_START, routes });

  await pressButton('Mark as done');

  expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeVisible();
});

test.each([
  ['booked', 'Outcome due'],
  ['completed', 'Note due'],
])('an earlier %s appointment stays visible as "%s"', async (status, expected) => {
  const startsAt = toTimestamp('09:00', '2027-01-19');
  await renderMidwifeApp({ appointments: [createConsultation({ status, startsAt })] });

  expect(await screen.findByRole('button', { name: expected })).toHaveTextContent(/Jan 19/);
});

test('a day of twelve appointments expands only the current one', async () => {
  const appointments = Array.from({ length: 12 }, (_, index) => {
    const time = `${String(index + 7).padStart(2, '0')}:30`;
    return createConsultation({ id: time, startsAt: toTimestamp(time), reason: `Reason ${time}` });
  });
  await renderMidwifeApp({ appointments });

  expect(await screen.findAllByText(/Maya, 30/)).toHaveLength(12);
  expect(screen.getByText(/Reason/)).toHaveTextContent('“Reason 10:30”');
});

test('Today shows a skeleton while it loads', async () => {
  await renderMidwifeApp({ routes: { 'GET /appointments': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed day loads on retry', async () => {
  const routes = { 'GET /slots': createProblem(500, 'internal_error') };
  const { server } = await renderMidwifeApp({ routes });
  await screen.findByText('This did not load');
  server.routes['GET /slots'] = { slots: [] };

  await pressButton('Try again');

  expect(await screen.findByText(/Maya, 30/)).toBeVisible();
});

test('a loaded day stays visible offline', async () => {
  await renderMidwifeApp();
  await screen.findByText(/Maya, 30/);

  await setOnline(false);

  expect(screen.getByText("You're offline.")).toBeVisible();
  expect(screen.getByText(/Maya, 30/)).toBeVisible();
});

test('an offline launch has no patient data', async () => {
  const { relaunchApp } = await renderMidwifeApp();
  await screen.findByText(/Maya, 30/);
  await setOnline(false);

  await relaunchApp();

  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeVisible();
  expect(screen.queryByText(/Maya/)).toBeNull();
});
