import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem } from '@/testing/fakeServer';
import { createReferral } from '@/testing/fixtures/care';
import { createConsultation, toTimestamp } from '@/testing/fixtures/midwife';
import { pressButton, setOnline } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const NO_SHOW = createConsultation({
  status: 'no_show',
  startsAt: toTimestamp('09:00'),
  patient: { id: 'user-1', displayName: 'Maya' },
});

const renderConsultation: typeof renderMidwifeApp = (options) =>
  renderMidwifeApp({ route: ['Consultation', { appointmentId: 'appointment-1' }], ...options });

test('an outcome is not offered before the start', async () => {
  await renderConsultation();

  expect(await screen.findByText('You can record the outcome once it starts')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Mark as done' })).toBeNull();
});

test.each(['10:35', '11:35'])('an outcome is offered once at %s', async (time) => {
  await renderConsultation({ now: toTimestamp(time) });

  expect(await screen.findAllByRole('button', { name: 'Mark as done' })).toHaveLength(1);
});

test('a note is offered once the join window opens', async () => {
  await renderConsultation({ now: toTimestamp('10:00') });
  await screen.findByText('Health summary');
  expect(screen.queryByText('Write note')).toBeNull();

  await setDeviceTime(toTimestamp('10:21'));

  expect(screen.getByRole('button', { name: 'Write note' })).toBeVisible();
});

test('Join call disappears when the join window closes', async () => {
  await renderConsultation();
  await screen.findByRole('button', { name: 'Join call' });

  await setDeviceTime(toTimestamp('11:31'));

  expect(screen.queryByRole('button', { name: 'Join call' })).toBeNull();
});

test('a midwife can cancel within 24 hours of the start', async () => {
  await renderConsultation();

  await pressButton('Cancel appointment');

  expect(await screen.findByText('You cancelled this appointment.')).toBeVisible();
});

test('a declined confirmation keeps the appointment', async () => {
  const { server, services } = await renderConsultation();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Cancel appointment');

  expect(server.listRequests('POST /appointments/:id/cancel')).toEqual([]);
});

test('a failed cancellation shows the error', async () => {
  const routes = { 'POST /appointments/:id/cancel': createProblem(500, 'internal_error') };
  await renderConsultation({ routes });

  await pressButton('Cancel appointment');

  expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeVisible();
});

test('a no-show can be corrected to done', async () => {
  const { server } = await renderConsultation({ appointments: [NO_SHOW] });

  await pressButton('Mark as done');

  expect(server.listRequests('PUT /appointments/:id/outcome')).toMatchObject([
    { body: { status: 'completed' } },
  ]);
});

test('the summary is not offered once access has ended', async () => {
  await renderConsultation({ appointments: [NO_SHOW] });
  await screen.findByText('Summary closed');

  expect(screen.queryByText('Health summary')).toBeNull();
});

test.each(['booked', 'completed'] as const)(
  'a %s consultation asks for no note once access has ended',
  async (status) => {
    await renderConsultation({ appointments: [{ ...NO_SHOW, status }] });
    await screen.findByText('Summary closed');

    expect(screen.queryByText(/Write note|Note due/)).toBeNull();
  },
);

test('a completed consultation shows what was shared', async () => {
  const appointment = createConsultation({
    status: 'completed',
    note: 'We discussed your pain.',
    referral: createReferral(),
    plannedExamTypes: ['mri'],
  });
  await renderConsultation({ appointments: [appointment] });

  expect(await screen.findByText('We discussed your pain.')).toBeVisible();
  expect(screen.getByText('Radiologist, pelvic imaging')).toBeVisible();
  expect(screen.getByText('MRI')).toBeVisible();
});

test('a listed consultation opens offline', async () => {
  await renderMidwifeApp();
  await screen.findByText(/Maya, 30/);
  await setOnline(false);

  await pressButton(/Maya, 30/);

  expect(await screen.findByText('Born 1997')).toBeVisible();
});

test('an unknown consultation is not found', async () => {
  await renderConsultation({ appointments: [] });

  expect(await screen.findByText('Not found')).toBeVisible();
});
