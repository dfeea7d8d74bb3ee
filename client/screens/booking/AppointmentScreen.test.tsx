import { screen } from '@testing-library/react-native';

import type { Appointment } from '@/services/api/generated';
import { setDeviceTime } from '@/testing/clock';
import { createAppointment, createCentre, createReferral } from '@/testing/fixtures/care';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';

const CANCEL_ROUTE = 'POST /appointments/:id/cancel';

function renderAppointment(overrides: Partial<Appointment> = {}) {
  const appointment = createAppointment(overrides);
  return renderApp({
    route: ['Appointment', { appointmentId: appointment.id }],
    routes: {
      'GET /appointments': { appointments: [appointment] },
      [CANCEL_ROUTE]: () =>
        Object.assign(appointment, { status: 'cancelled', cancelledBy: 'patient' }),
    },
  });
}

const findButton = (name: string) => screen.findByRole('button', { name });

beforeEach(() => setDeviceTime('2027-01-20T09:00:00Z'));

test('a confirmed cancellation shows the new status', async () => {
  await renderAppointment();

  await pressButton('Cancel appointment');

  expect(await screen.findByText('Cancelled')).toBeVisible();
});

test('a declined confirmation cancels nothing', async () => {
  const { server, services } = await renderAppointment();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Cancel appointment');

  expect(server.listRequests(CANCEL_ROUTE)).toEqual([]);
});

test('cancelling offline fails visibly', async () => {
  await renderAppointment();
  await findButton('Cancel appointment');
  await setOnline(false);

  await pressButton('Cancel appointment');

  expect(await screen.findByText(/^You're offline\. Check/)).toBeVisible();
  expect(screen.getByText('Booked')).toBeVisible();
});

test.each(['Cancel appointment', 'Reschedule'])(
  '%s is disabled, with the reason, once the deadline passes',
  async (name) => {
    await renderAppointment();
    expect(await findButton(name)).toBeEnabled();

    await setDeviceTime('2027-01-21T10:30:01Z');

    expect(await findButton(name)).toBeDisabled();
    expect(screen.getByText(/cannot be changed in the last 24 hours/)).toBeVisible();
  },
);

test.each([
  ['2027-01-22T10:19:00Z', true, /^You can join from 10:20/],
  ['2027-01-22T10:20:01Z', false, /^You can join now/],
  ['2027-01-22T11:30:01Z', true, /^The call closed at 11:30/],
])('at %s, Join call is disabled: %s', async (time, disabled, expectedReason) => {
  await renderAppointment();
  await findButton('Join call');

  await setDeviceTime(time);

  expect(screen.getByRole('button', { name: 'Join call', disabled })).toBeVisible();
  expect(screen.getByText(expectedReason)).toBeVisible();
});

test('an in-centre appointment has an address in place of a call', async () => {
  await renderAppointment({ mode: 'centre', centre: createCentre() });

  expect(await screen.findByText('12 rue des Lilas, Lyon')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Join call' })).toBeNull();
});

test('an upcoming in-centre appointment shows its centre on a map', async () => {
  await renderAppointment({ mode: 'centre', centre: createCentre() });

  expect(await screen.findByLabelText('Map of the centres')).toBeVisible();
});

test('a booked appointment offers reminders', async () => {
  await renderAppointment();

  expect(await findButton('Turn on reminders')).toBeVisible();
});

test.each<[string, Partial<Appointment>, string | RegExp]>([
  ['the note', { note: 'Keep a pain diary.' }, 'Keep a pain diary.'],
  ['that a note is awaited', {}, /note will appear here/],
  ['the referral', { referral: createReferral() }, 'Radiologist, pelvic imaging'],
  ['the follow-up plan', { plannedExamTypes: ['ultrasound', 'mri'] }, 'Ultrasound · MRI'],
  ['that no imaging is needed', { needsNoImaging: true }, /no imaging is needed/],
])('a completed appointment shows %s', async (_, overrides, expected) => {
  await renderAppointment({ status: 'completed', ...overrides });

  expect(await screen.findByText(expected)).toBeVisible();
});

test.each<[string, Partial<Appointment>]>([
  ['Your midwife had to cancel.', { status: 'cancelled', cancelledBy: 'midwife' }],
  ['This appointment was missed.', { status: 'no_show' }],
  ['Ended', { status: 'booked', startsAt: '2027-01-19T10:00:00Z' }],
])('"%s" comes with rebooking', async (expected, overrides) => {
  await renderAppointment(overrides);

  expect(await screen.findByText(expected)).toBeVisible();
  expect(await findButton('Book a new time')).toBeEnabled();
});

test('a past appointment without an outcome says so', async () => {
  await renderAppointment({ startsAt: '2027-01-19T10:00:00Z' });

  expect(await screen.findByText(/has not updated the appointment yet/)).toBeVisible();
});

test('an unknown appointment is not found', async () => {
  await renderApp({ route: ['Appointment', { appointmentId: 'unknown' }] });

  expect(await screen.findByText('Not found')).toBeVisible();
});

describe('the list', () => {
  test('puts upcoming appointments before past ones', async () => {
    const appointments = [
      createAppointment({ id: 'past', status: 'completed', startsAt: '2027-01-04T09:00:00Z' }),
      createAppointment(),
    ];
    await renderApp({
      route: ['AppointmentList'],
      routes: { 'GET /appointments': { appointments } },
    });

    const texts = await screen.findAllByText(/^(Upcoming|Booked|Past and cancelled|Done)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Upcoming',
      'Booked',
      'Past and cancelled',
      'Done',
    ]);
  });

  test('has an empty state', async () => {
    await renderApp({ route: ['AppointmentList'] });

    expect(await screen.findByText('No appointments yet')).toBeVisible();
  });
});
