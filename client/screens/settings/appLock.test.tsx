import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { openEncryptedStorage } from '@/services/storage/encryptedStorage';
import { createAppointment } from '@/testing/fixtures/care';
import { pressButton, renderApp, typeText } from '@/testing/renderApp';

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

async function emitAppStates(...appStates: AppStateStatus[]) {
  for (const appState of appStates)
    await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function setLockSwitch(isEnabled: boolean) {
  const lockSwitch = await screen.findByRole('switch', { name: 'App lock' });
  await act(async () => fireEvent(lockSwitch, 'valueChange', isEnabled));
}

/** Enables the lock, then declines each later prompt. */
async function renderWithLock() {
  const app = await renderApp({ route: ['Settings'] });
  await setLockSwitch(true);
  await screen.findByRole('switch', { checked: true, disabled: false });
  app.services.appLock.authenticate.mockClear().mockResolvedValue(false);
  return { ...app, appLock: app.services.appLock };
}

const queryLockHeading = () => screen.queryByRole('heading', { name: 'Avens is locked' });

test('the lock is off by default', async () => {
  await renderApp({ route: ['Settings'] });

  await emitAppStates('background');

  expect(queryLockHeading()).toBeNull();
});

test('a declined prompt leaves the setting unchanged', async () => {
  await renderWithLock();

  await setLockSwitch(false);

  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test('a device without a passcode explains why the lock is unavailable', async () => {
  await renderApp({
    route: ['Settings'],
    configure: ({ appLock }) => appLock.isAvailable.mockResolvedValue(false),
  });

  expect(await screen.findByText('Set a passcode on your phone first')).toBeVisible();
});

test('a setting that cannot be stored is reported', async () => {
  const { services } = await renderApp({ route: ['Settings'] });
  await screen.findByText('Avens Plus is active');
  services.keyValueStore.multiSet.mockRejectedValueOnce(new Error('Disk full'));

  await setLockSwitch(true);

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be saved/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('a cold start mounts no content before the unlock', async () => {
  const { relaunchApp } = await renderWithLock();

  await relaunchApp();

  expect(queryLockHeading()).toBeVisible();
  expect(screen.queryByText('Personal details', { includeHiddenElements: true })).toBeNull();
});

test('a cold start prompts without a tap', async () => {
  const { relaunchApp, appLock } = await renderWithLock();
  appLock.authenticate.mockResolvedValue(true);

  await relaunchApp();

  expect(await screen.findByText('Personal details')).toBeVisible();
});

test('an unreadable setting keeps the app locked', async () => {
  const { relaunchApp, services } = await renderWithLock();
  services.keyValueStore.entries.set('avens.v1.user-1.isLockEnabled', 'corrupt');

  await relaunchApp();

  expect(queryLockHeading()).toBeVisible();
});

test('the background state hides content from screen readers', async () => {
  await renderWithLock();

  await emitAppStates('background');

  expect(queryLockHeading()).toBeVisible();
  expect(screen.queryByText('Personal details')).toBeNull();
});

test('the inactive state does not lock', async () => {
  await renderWithLock();

  await emitAppStates('inactive', 'active');

  expect(queryLockHeading()).toBeNull();
});

test('a declined biometric prompt does not reopen', async () => {
  const { appLock } = await renderWithLock();

  await emitAppStates('background', 'active', 'inactive', 'active');

  expect(appLock.authenticate).toHaveBeenCalledTimes(1);
});

test('a declined passcode screen that backgrounded the app does not reopen', async () => {
  const { appLock } = await renderWithLock();
  let resolvePrompt: (isAuthenticated: boolean) => void;
  appLock.authenticate.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  await emitAppStates('background', 'active', 'background');

  await act(async () => resolvePrompt(false));
  await emitAppStates('active');

  expect(appLock.authenticate).toHaveBeenCalledTimes(1);
});

test('typed text is preserved across a lock', async () => {
  const { appLock } = await renderWithLock();
  await pressButton(/Personal details/);
  await typeText('Name', 'Maya Rose');
  await emitAppStates('background', 'active');

  appLock.authenticate.mockResolvedValue(true);
  await pressButton('Unlock');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Rose');
});

test('a call continues while the app is locked', async () => {
  const expected = { callChannel: 'channel-1', iceServers: [] };
  const { services, relaunchApp } = await renderApp({
    route: ['Call', { appointmentId: 'appointment-1' }],
    routes: {
      'GET /appointments/:id': createAppointment(),
      'POST /appointments/:id/call': expected,
    },
  });
  const storage = await openEncryptedStorage(services, 'user-1');
  await storage.writeEntries({ isLockEnabled: true });
  await relaunchApp();
  await screen.findByText('Waiting for Claire Martin');

  await emitAppStates('background');

  expect(queryLockHeading()).toBeVisible();
  expect(services.call.getJoinedAccess()).toEqual(expected);
});

test('a disabled lock stays disabled after a relaunch', async () => {
  const { appLock, relaunchApp } = await renderWithLock();
  appLock.authenticate.mockResolvedValueOnce(true);
  await setLockSwitch(false);

  await relaunchApp();

  expect(await screen.findByRole('switch')).not.toBeChecked();
});

test('enabling the lock hides the app in the app switcher', async () => {
  const { appLock } = await renderWithLock();

  expect(appLock.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(true);
});

test('signing out restores the app switcher preview', async () => {
  const { appLock } = await renderWithLock();

  await pressButton('Sign out');

  await screen.findByText('Send me a code');
  expect(appLock.setHiddenInAppSwitcher).toHaveBeenLastCalledWith(false);
});

test('she can sign out when the device cannot show its prompt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { appLock } = await renderWithLock();
  appLock.authenticate.mockRejectedValue(new Error('Prompt unavailable'));
  await emitAppStates('background', 'active');

  await pressButton('Sign out');

  expect(await screen.findByText('Send me a code')).toBeVisible();
});
