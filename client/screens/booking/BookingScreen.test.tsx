import { screen } from '@testing-library/react-native';

import { renderBooking } from '@/testing/bookingFixture';
import { setDeviceTime } from '@/testing/clock';
import { createProblem, neverRespond } from '@/testing/fakeServer';
import { createAppointment, createCentre } from '@/testing/fixtures/care';
import { createResult } from '@/testing/fixtures/screening';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

beforeEach(() => setDeviceTime('2027-01-20T09:00:00Z'));

test('booking is locked without a score', async () => {
  await renderApp({ route: ['Booking'] });

  expect(await screen.findByText('Start with a short test')).toBeVisible();
});

test('two future appointments block a third', async () => {
  const appointments = [createAppointment(), createAppointment({ id: 'appointment-2' })];
  await renderBooking({ 'GET /appointments': { appointments } });

  expect(await screen.findByText('You have two appointments')).toBeVisible();
});

test('slots show a skeleton while they load', async () => {
  await renderBooking({ 'GET /slots': neverRespond });
  await screen.findByRole('tab', { name: 'Video' });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('slots that failed to load offer a retry', async () => {
  await renderBooking({ 'GET /slots': createProblem(500, 'internal_error') });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('an empty video list leads to the centres', async () => {
  await renderBooking({ 'GET /slots': { slots: [] } });

  await pressButton('See in-centre times');

  expect(await screen.findByText('Choose a centre')).toBeVisible();
});

test('the form says when it is offline', async () => {
  await renderBooking();
  await pressControl('radio', /^10:30/);

  await setOnline(false);

  expect(screen.getByRole('alert', { name: /You're offline/ })).toBeVisible();
});

test('confirming is disabled until a time is chosen', async () => {
  await renderBooking();

  expect(await screen.findByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  expect(screen.getByText('Choose a time to continue.')).toBeVisible();
});

test('another day shows its own times', async () => {
  await renderBooking();

  await pressControl('radio', 'Monday, January 25, 1 free');

  expect(screen.getByRole('radio', { name: /^9:00/ })).toBeVisible();
  expect(screen.queryByRole('radio', { name: /^10:30/ })).toBeNull();
});

test('a slot under 24 hours away warns that it cannot be cancelled', async () => {
  await renderBooking();
  await pressControl('radio', /^10:30/);
  expect(screen.queryByText(/cannot be cancelled/)).toBeNull();

  await setDeviceTime('2027-01-21T14:30:00Z');

  expect(screen.getByText(/cannot be cancelled/)).toBeVisible();
});

test('a selected time that passes cannot be confirmed', async () => {
  await renderBooking();
  await pressControl('radio', /^10:30/);

  await setDeviceTime('2027-01-22T10:31:00Z');

  expect(screen.getByText('That time has already passed.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
});

describe('in-centre', () => {
  test('only the slots of the chosen centre are requested', async () => {
    const { server } = await renderBooking();
    await pressControl('tab', 'In-centre');

    await pressButton(/Avens Paris/);

    expect(server.listRequests('GET /slots').at(-1).query).toEqual({
      mode: 'centre',
      centreId: 'centre-2',
    });
  });

  test("times are in the centre's named time zone", async () => {
    await renderBooking();
    await pressControl('tab', 'In-centre');

    await pressButton(/Avens Lyon/);

    expect(await screen.findByRole('radio', { name: /^11:30/ })).toBeVisible();
    expect(screen.getByText('Paris time')).toBeVisible();
  });

  test('the nearest centre comes first on request', async () => {
    const { services } = await renderBooking();
    services.location.getCoarsePosition.mockResolvedValue({
      status: 'granted',
      lat: 48.9,
      lng: 2.3,
    });
    await pressControl('tab', 'In-centre');

    await pressButton('Nearest first');

    expect(screen.getAllByText(/^Avens (Lyon|Paris)$/)[0]).toHaveTextContent('Avens Paris');
  });

  test('centres stay listed when location is denied', async () => {
    await renderBooking();
    await pressControl('tab', 'In-centre');

    await pressButton('Nearest first');

    expect(await screen.findByText('Location is off for Avens.')).toBeVisible();
    expect(screen.getByRole('button', { name: /Avens Lyon/ })).toBeEnabled();
  });

  test('a position that cannot be read is explained', async () => {
    const { services } = await renderBooking();
    services.location.getCoarsePosition.mockRejectedValue(new Error('no fix'));
    await pressControl('tab', 'In-centre');

    await pressButton('Nearest first');

    expect(await screen.findByText('We could not find where you are.')).toBeVisible();
  });

  test.each([
    [true, 1],
    [false, 0],
  ])(
    'with maps.isAvailable %s, the centres are listed with %i map',
    async (isAvailable, expected) => {
      await renderApp({
        route: ['Booking'],
        results: [createResult()],
        routes: { 'GET /centres': { centres: [createCentre()] } },
        configure: (services) => Object.assign(services.maps, { isAvailable }),
      });

      await pressControl('tab', 'In-centre');

      await screen.findByRole('button', { name: /Avens Lyon/ });
      expect(screen.queryAllByLabelText('Map of the centres')).toHaveLength(expected);
    },
  );

  test('an empty centre list is explained', async () => {
    await renderBooking({ 'GET /centres': { centres: [] } });

    await pressControl('tab', 'In-centre');

    expect(await screen.findByText('No centres yet')).toBeVisible();
  });
});
