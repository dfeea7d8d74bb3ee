import { screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '@/testing/fakeServer';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

async function signOutFromTabs() {
  await pressControl('tab', 'Record');
  await pressButton('Settings');
  await pressButton('Sign out');
}

async function renderWithQueuedAnswer() {
  const app = await renderApp({
    route: ['Questionnaire', { kind: 'wellness' }],
    routes: { 'PUT /submissions/:id': createProblem(503, 'service_unavailable') },
  });
  await pressButton('Start');
  await pressControl('radio', 'Yes');
  await pressButton('Close');
  return app;
}

test('signing out erases everything stored for her', async () => {
  const { services } = await renderApp();

  await signOutFromTabs();

  await screen.findByText('Send me a code');
  expect([
    ...services.keyValueStore.entries.keys(),
    ...services.secureStore.entries.keys(),
  ]).toEqual(['avens.installed']);
  expect(services.reminders.cancelAll).toHaveBeenCalled();
  expect(services.files.deleteCachedFiles).toHaveBeenCalled();
});

test('signing out revokes the session', async () => {
  const { server } = await renderApp();

  await signOutFromTabs();

  await waitFor(() =>
    expect(server.listRequests('DELETE /auth/session')).toMatchObject([{ token: 'token-1' }]),
  );
});

test('signing out uploads the queue first', async () => {
  const { server, services } = await renderWithQueuedAnswer();
  server.routes['PUT /submissions/:id'] = {};

  await signOutFromTabs();

  await screen.findByText('Send me a code');
  expect(services.dialogs.confirmAction).not.toHaveBeenCalled();
});

test('declining to discard the queue keeps her signed in', async () => {
  const { services } = await renderWithQueuedAnswer();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await signOutFromTabs();

  expect(services.dialogs.confirmAction).toHaveBeenCalledWith(
    expect.objectContaining({ title: 'Sign out and lose 1 change?' }),
  );
  expect(await screen.findByRole('button', { name: 'Sign out', disabled: false })).toBeVisible();
});
