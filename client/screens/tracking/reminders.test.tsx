import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { neverRespond } from '@/testing/fakeServer';
import { createAppointment } from '@/testing/fixtures/care';
import { createTreatment } from '@/testing/fixtures/tracking';
import { renderApp } from '@/testing/renderApp';

const treatment = createTreatment({ reminderTime: '08:00' });
const dailyReminder = { id: treatment.id, schedule: { type: 'daily', time: '08:00' } };

const enterForeground = () => act(async () => focusManager.onFocus());

beforeEach(() => setDeviceTime('2027-03-18T12:00:00Z'));

test('launch schedules a reminder for each treatment that is due one', async () => {
  const { services } = await renderApp({
    treatments: [
      treatment,
      { ...treatment, id: 'weekly', schedule: 'weekly', weekday: 0 },
      { ...treatment, id: 'stopped', active: false },
      { ...treatment, id: 'as-needed', schedule: 'as_needed' },
      { ...treatment, id: 'no-reminder', reminderTime: null },
    ],
  });

  const expected = [
    dailyReminder,
    { id: 'weekly', schedule: { type: 'weekly', time: '08:00', weekday: 0 } },
  ];
  await waitFor(() => expect(services.reminders.scheduled.treatment).toEqual(expected));
});

test('foreground restores a reminder that the system dropped', async () => {
  const { services } = await renderApp({ treatments: [treatment] });
  await services.reminders.cancelAll();

  await enterForeground();

  expect(services.reminders.scheduled.treatment).toEqual([dailyReminder]);
});

test('a treatment stopped on another device loses its reminder after sync', async () => {
  const { server, services } = await renderApp({ treatments: [treatment] });
  await waitFor(() => expect(services.reminders.scheduled.treatment).toHaveLength(1));
  server.routes['GET /treatments'] = {
    treatments: [{ ...treatment, active: false }],
    syncVersion: 2,
  };

  await enterForeground();

  await waitFor(() => expect(services.reminders.scheduled.treatment).toEqual([]));
});

test('only a booked appointment has a reminder, an hour before it', async () => {
  const appointments = [
    createAppointment({ id: 'booked', startsAt: '2027-03-20T10:00:00Z' }),
    createAppointment({ id: 'cancelled', status: 'cancelled' }),
  ];
  const { services } = await renderApp({ routes: { 'GET /appointments': { appointments } } });

  const expected = [{ id: 'booked', schedule: { type: 'once', at: '2027-03-20T09:00:00.000Z' } }];
  await waitFor(() => expect(services.reminders.scheduled.appointment).toEqual(expected));
});

test('appointment reminders stay while appointments have not loaded', async () => {
  const expected = [{ id: 'booked', schedule: { type: 'once', at: '2027-03-20T09:00:00Z' } }];

  const { services } = await renderApp({
    routes: { 'GET /appointments': neverRespond },
    configure: ({ reminders }) => (reminders.scheduled.appointment = expected),
  });

  expect(services.reminders.scheduled.appointment).toEqual(expected);
});

test("a treatment reminder that launches the app opens today's log", async () => {
  await renderApp({
    cycleDays: [{ date: '2027-03-18', pain: 6 }],
    configure: ({ reminders }) => reminders.tapReminder({ group: 'treatment', id: treatment.id }),
  });

  expect(await screen.findByText('6 · Hard to concentrate')).toBeVisible();
});

test('a tapped appointment reminder opens that appointment', async () => {
  const appointment = createAppointment({ reason: 'Pain between periods' });
  const { services } = await renderApp({
    routes: {
      'GET /appointments': { appointments: [appointment] },
      'GET /appointments/:id': appointment,
    },
  });

  await act(async () =>
    services.reminders.tapReminder({ group: 'appointment', id: appointment.id }),
  );

  expect(await screen.findByText('Pain between periods')).toBeVisible();
});
