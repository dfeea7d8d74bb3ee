import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import type { User } from '@/services/api/generated';
import { setDeviceTime } from '@/testing/clock';
import { createProblem, neverRespond, type Routes } from '@/testing/fakeServer';
import { createUser } from '@/testing/fixtures/account';
import { createAppointment } from '@/testing/fixtures/care';
import { pressButton, renderApp } from '@/testing/renderApp';

const APPOINTMENT_ROUTE = 'GET /appointments/:id';
const JOIN_ROUTE = 'POST /appointments/:id/call';
const ACCESS = { callChannel: 'channel-1', iceServers: [] };

function renderCall(routes: Routes = {}, user?: User) {
  return renderApp({
    user,
    route: ['Call', { appointmentId: 'appointment-1' }],
    routes: { [APPOINTMENT_ROUTE]: createAppointment(), [JOIN_ROUTE]: ACCESS, ...routes },
  });
}

async function joinCall() {
  const app = await renderCall();
  await screen.findByText('Waiting for Claire Martin');
  return { ...app, call: app.services.call };
}

beforeEach(() => setDeviceTime('2027-01-22T10:25:00Z'));

test('she waits on the issued channel with her own video', async () => {
  const { call } = await joinCall();

  expect(call.getJoinedAccess()).toEqual(ACCESS);
  expect(screen.getByTestId('local-video')).toBeVisible();
});

test('a midwife waits for her patient', async () => {
  const appointment = createAppointment({ patient: { id: 'user-2', displayName: 'Inès' } });
  await renderCall({ [APPOINTMENT_ROUTE]: appointment }, createUser({ role: 'midwife' }));

  expect(await screen.findByText('Waiting for Inès')).toBeVisible();
});

test('a wait past the start says how long the call stays open', async () => {
  await joinCall();

  await setDeviceTime('2027-01-22T10:35:00Z');

  expect(screen.getByText(/stays open until 11:30/)).toBeVisible();
});

describe('once the join window closes', () => {
  const AFTER_JOIN_WINDOW = '2027-01-22T11:31:00Z';

  test('a waiting call releases the camera', async () => {
    const { call } = await joinCall();

    await setDeviceTime(AFTER_JOIN_WINDOW);

    expect(call.getState().localStream).toBeNull();
  });

  test('a connected call continues', async () => {
    const { call } = await joinCall();
    await act(async () => call.connectRemote());

    await setDeviceTime(AFTER_JOIN_WINDOW);

    expect(call.getState().status).toBe('connected');
  });

  test('an ended call cannot be rejoined', async () => {
    await joinCall();
    await pressButton('Hang up');

    await setDeviceTime(AFTER_JOIN_WINDOW);

    expect(screen.queryByRole('button', { name: 'Rejoin call' })).toBeNull();
  });
});

test('a connected call shows the remote video', async () => {
  const { call } = await joinCall();

  await act(async () => call.connectRemote());

  expect(screen.getByTestId('remote-video')).toBeVisible();
});

test.each([
  ['starting', 'Getting ready'],
  ['connecting', 'Connecting'],
  ['reconnecting', 'Reconnecting'],
] as const)('status %s shows "%s"', async (status, expected) => {
  const { call } = await joinCall();

  await act(async () => call.setStatus(status));

  expect(screen.getByText(expected)).toBeVisible();
});

test.each([
  ['remoteLeft', 'Claire Martin has left the call.'],
  ['refused', 'The call has closed, or you joined it on another device.'],
  ['mediaUnavailable', 'Your camera did not start'],
] as const)('end reason %s shows "%s"', async (reason, expected) => {
  const { call } = await joinCall();

  await act(async () => call.endCall(reason));

  expect(screen.getByText(expected)).toBeVisible();
});

test('a refused permission links to the system settings', async () => {
  const { call, services } = await joinCall();
  await act(async () => call.endCall('permissionDenied'));

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('Mute mutes the microphone', async () => {
  const { call } = await joinCall();

  await pressButton('Mute');

  expect(call.getState().isMuted).toBe(true);
  expect(screen.getByRole('button', { name: 'Unmute' })).toBeVisible();
});

test('Switch camera selects the rear camera', async () => {
  const { call } = await joinCall();

  await pressButton('Switch camera');

  expect(call.getState().isFrontCamera).toBe(false);
});

test('a failed camera switch is explained', async () => {
  const { call } = await joinCall();
  jest.spyOn(call, 'switchCamera').mockRejectedValue(new Error('no rear camera'));

  await pressButton('Switch camera');

  expect(await screen.findByText('The other camera could not be opened.')).toBeVisible();
});

test('she can rejoin after hanging up', async () => {
  await joinCall();
  await pressButton('Hang up');

  await pressButton('Rejoin call');

  expect(await screen.findByText('Waiting for Claire Martin')).toBeVisible();
});

test('declining the prompt of the back action keeps the call', async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { call, services } = await joinCall();
  await act(async () => call.connectRemote());
  services.dialogs.confirmAction.mockResolvedValue(false);
  const [, handleBackPress] = addBackListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(call.getState().status).toBe('connected');
});

test('unmounting the screen leaves the call', async () => {
  const { call } = await joinCall();

  screen.unmount();

  expect(call.getState().endReason).toBe('left');
});

test('a cancellation leaves the call', async () => {
  const { call, server, services } = await joinCall();
  server.routes[APPOINTMENT_ROUTE] = createAppointment({ status: 'cancelled' });

  await act(async () =>
    services.webSockets.getLatestSocket().emitEvent({ type: 'appointment_changed' }),
  );

  expect(await screen.findByText('This appointment was cancelled')).toBeVisible();
  expect(call.getState().endReason).toBe('left');
});

test('access that arrives after she hung up does not open the camera', async () => {
  let grantAccess: (access: typeof ACCESS) => void;
  const { services } = await renderCall({
    [JOIN_ROUTE]: () => new Promise((resolve) => (grantAccess = resolve)),
  });
  await pressButton('Hang up');

  await act(async () => grantAccess(ACCESS));

  expect(services.call.getJoinedAccess()).toBeNull();
});

test('a call outside its window says when it opens', async () => {
  await renderCall({ [JOIN_ROUTE]: createProblem(409, 'call_not_open') });

  expect(await screen.findByText(/open from 10 minutes before/)).toBeVisible();
});

test('the screen can be closed while the appointment loads', async () => {
  await renderCall({ [APPOINTMENT_ROUTE]: neverRespond });

  await pressButton('Close');

  expect(await screen.findByText('Your journey')).toBeVisible();
});
