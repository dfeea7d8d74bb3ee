import { screen } from '@testing-library/react-native';

import { createUser } from '@/testing/fixtures/account';
import { pressButton, renderApp } from '@/testing/renderApp';

const renderAccount = () =>
  renderApp({
    user: createUser({ role: 'midwife' }),
    tab: ['Account'],
    routes: { 'GET /export-data': {} },
  });

test('a midwife sees no patient-only row', async () => {
  await renderAccount();

  await screen.findByRole('switch', { name: 'App lock' });
  expect(screen.queryByText(/Subscription|Who has read|Import history|diary/)).toBeNull();
});

test('a midwife is told what deletion means for her patients', async () => {
  await renderAccount();

  await pressButton('Delete account');

  expect(await screen.findByText('Patients keep their records')).toBeVisible();
});

test('a midwife calls no patient-only endpoint', async () => {
  const { server } = await renderAccount();

  await pressButton(/Download my data/);
  await pressButton('Delete account');

  const requestedRoutes = Object.keys(server.routes).filter(
    (route) => server.listRequests(route).length > 0,
  );
  expect(['GET /me', 'GET /appointments', 'GET /export-data']).toEqual(
    expect.arrayContaining(requestedRoutes),
  );
});
