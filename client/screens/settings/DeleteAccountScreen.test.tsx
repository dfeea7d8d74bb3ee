import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { pressButton, renderApp } from '@/testing/renderApp';

const renderDeletion = (response: unknown = {}) =>
  renderApp({ route: ['DeleteAccount'], routes: { 'DELETE /me': response } });

test('the screen says that the subscription must be cancelled separately', async () => {
  await renderDeletion();

  expect(await screen.findByRole('alert')).toHaveTextContent(/cancel separately/);
});

test('declining the confirmation sends no request', async () => {
  const { server, services } = await renderDeletion();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton('Delete my account');

  expect(server.listRequests('DELETE /me')).toEqual([]);
});

test('deletion erases everything stored on the device', async () => {
  const { services } = await renderDeletion();

  await pressButton('Delete my account');

  await screen.findByText('Send me a code');
  expect([
    ...services.keyValueStore.entries.keys(),
    ...services.secureStore.entries.keys(),
  ]).toEqual(['avens.installed']);
});

test('a failed request keeps her signed in', async () => {
  await renderDeletion(createProblem(503, 'service_unavailable'));

  await pressButton('Delete my account');

  expect(await screen.findByText(/unavailable right now/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('a pending request cannot be sent twice', async () => {
  await renderDeletion(neverRespond);

  await pressButton('Delete my account');

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
