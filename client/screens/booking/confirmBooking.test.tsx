import { screen } from '@testing-library/react-native';

import { AppError } from '@/lib/errors/AppError';
import { confirmTime, renderBooking, SLOTS } from '@/testing/bookingFixture';
import { setDeviceTime } from '@/testing/clock';
import { createProblem, type FakeRequest, neverRespond } from '@/testing/fakeServer';
import { createAppointment } from '@/testing/fixtures/care';
import { pressButton, pressControl, typeText } from '@/testing/renderApp';

const BOOK_ROUTE = 'POST /appointments';
const REASON_LABEL = 'What would you like to discuss?';
const rejectWithTimeout = () => Promise.reject(new AppError('timeout'));

beforeEach(() => setDeviceTime('2027-01-20T09:00:00Z'));

test('a confirmed booking opens its appointment without a discard prompt', async () => {
  const { services } = await renderBooking();
  await typeText(REASON_LABEL, ' Pain at work ');

  await confirmTime(/^10:30/);

  expect(await screen.findByText('Booked')).toBeVisible();
  expect(screen.getByText('Pain at work')).toBeVisible();
  expect(services.dialogs.confirmAction).not.toHaveBeenCalled();
});

test('the booking that reaches the limit still opens its appointment', async () => {
  const appointments = [createAppointment({ startsAt: '2027-01-28T10:00:00Z' })];
  await renderBooking({
    'GET /appointments': () => ({ appointments }),
    [BOOK_ROUTE]: ({ body }: FakeRequest) => {
      appointments.unshift(createAppointment(body));
      return appointments[0];
    },
  });

  await confirmTime(/^10:30/);

  expect(await screen.findByText('Friday, January 22')).toBeVisible();
});

test('she chooses between midwives who share a time', async () => {
  const { server } = await renderBooking();
  await pressControl('radio', /^2:00/);

  await pressControl('radio', 'Amina Diallo');
  await pressButton('Confirm booking');

  expect(server.listRequests(BOOK_ROUTE)[0].body.slotId).toBe('slot-3');
});

describe('a slot that someone else takes', () => {
  test('is removed from the grid after the refusal', async () => {
    const { server } = await renderBooking({ [BOOK_ROUTE]: createProblem(409, 'slot_taken') });
    await pressControl('radio', /^10:30/);
    server.routes['GET /slots'] = { slots: SLOTS.slice(1) };

    await pressButton('Confirm booking');

    expect(await screen.findByText(/^Slot just taken/)).toBeVisible();
    expect(screen.queryByRole('radio', { name: /^10:30/ })).toBeNull();
  });

  test('leaves the reason in place', async () => {
    await renderBooking({ [BOOK_ROUTE]: createProblem(409, 'slot_taken') });
    await typeText(REASON_LABEL, 'Pain at work');

    await confirmTime(/^10:30/);

    await screen.findByText(/^Slot just taken/);
    expect(screen.getByLabelText(REASON_LABEL)).toHaveDisplayValue('Pain at work');
  });

  test.each([
    ['other slots remain', SLOTS],
    ['it was the last one', SLOTS.slice(0, 1)],
  ])('is reported by a live update when %s', async (_, slots) => {
    const { emitEvent } = await renderBooking({ 'GET /slots': { slots } });
    await pressControl('radio', /^10:30/);

    await emitEvent({ type: 'slot_taken', slotId: 'slot-1' });

    expect(await screen.findByText(/^Slot just taken/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  });
});

test('her own hold is not reported as taken', async () => {
  const { emitEvent } = await renderBooking({ [BOOK_ROUTE]: neverRespond });
  await confirmTime(/^10:30/);

  await emitEvent({ type: 'slot_taken', slotId: 'slot-1' });

  await screen.findByRole('radio', { name: 'Friday, January 22, 1 free' });
  expect(screen.queryByText(/^Slot just taken/)).toBeNull();
});

describe('after a timeout', () => {
  test('a retry reuses the appointment id, even once the slot has left the grid', async () => {
    const { server } = await renderBooking({ [BOOK_ROUTE]: rejectWithTimeout });
    await pressControl('radio', /^10:30/);
    server.routes['GET /slots'] = { slots: SLOTS.slice(1) };
    await pressButton('Confirm booking');

    await pressButton('Confirm booking');

    const [first, second] = server.listRequests(BOOK_ROUTE);
    expect(second.body).toEqual(first.body);
  });

  test('another slot gets another appointment id', async () => {
    const { server } = await renderBooking({ [BOOK_ROUTE]: rejectWithTimeout });
    await confirmTime(/^10:30/);

    await confirmTime(/^2:00/);

    const [first, second] = server.listRequests(BOOK_ROUTE);
    expect(second.body.id).not.toBe(first.body.id);
  });

  test('a booking that the server made is found', async () => {
    const { server, saveAppointment } = await renderBooking();
    server.routes[BOOK_ROUTE] = (request: FakeRequest) => {
      saveAppointment(request);
      return rejectWithTimeout();
    };

    await confirmTime(/^10:30/);

    expect(await screen.findByText('Booked')).toBeVisible();
  });
});

describe('rescheduling', () => {
  const appointment = createAppointment({ slotId: 'slot-0', startsAt: '2027-01-28T16:00:00Z' });

  test('shows the appointment at its new time', async () => {
    await renderBooking({}, appointment);

    await confirmTime(/^10:30/);

    expect(await screen.findByText(/^10:30\sAM to 11:00\sAM$/)).toBeVisible();
  });

  test('keeps the old time when the new one is taken', async () => {
    await renderBooking(
      { 'POST /appointments/:id/reschedule': createProblem(409, 'slot_taken') },
      appointment,
    );

    await confirmTime(/^10:30/);

    await screen.findByText(/^Slot just taken/);
    expect(screen.getByText(/January 28.*stays booked/)).toBeVisible();
  });

  test('is allowed with two future appointments', async () => {
    const appointments = [appointment, createAppointment({ id: 'appointment-2' })];
    await renderBooking({ 'GET /appointments': { appointments } }, appointment);

    expect(await screen.findByRole('button', { name: 'Confirm new time' })).toBeVisible();
  });

  test('stops when the deadline passes', async () => {
    await renderBooking({}, appointment);
    await screen.findByText(/stays booked/);

    await setDeviceTime('2027-01-27T16:01:00Z');

    expect(screen.getByText('Too late to change')).toBeVisible();
  });

  test('is refused for a cancelled appointment', async () => {
    await renderBooking({}, { ...appointment, status: 'cancelled' });

    expect(await screen.findByText('This appointment is no longer booked.')).toBeVisible();
  });
});
