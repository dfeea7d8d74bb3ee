import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { pressButton, renderApp } from '@/testing/renderApp';

const UNCONFIRMED_SUBSCRIPTION = { ...SUBSCRIPTIONS.active, entitledUntil: '2020-01-01T00:00:00Z' };

const renderStatus = (response: unknown) =>
  renderApp({ route: ['SubscriptionStatus'], routes: { 'GET /subscription': response } });

test.each([
  ['You are on the free plan', SUBSCRIPTIONS.none],
  ['Avens Plus is active', SUBSCRIPTIONS.active],
  ['Payment needs attention', { ...SUBSCRIPTIONS.active, status: 'grace' }],
  ['Avens Plus has ended', SUBSCRIPTIONS.expired],
  ['Renewal not confirmed', UNCONFIRMED_SUBSCRIPTION],
])('the status reads "%s"', async (expected, subscription) => {
  await renderStatus(subscription);

  expect(await screen.findByRole('heading', { name: expected })).toBeVisible();
});

test.each([
  ['Get Avens Plus', SUBSCRIPTIONS.none],
  ['Renew Avens Plus', SUBSCRIPTIONS.expired],
])('"%s" opens the paywall', async (label, subscription) => {
  await renderStatus(subscription);

  await pressButton(label);

  expect(await screen.findByRole('button', { name: 'Restore' })).toBeVisible();
});

test('checking again confirms a renewal', async () => {
  const { server } = await renderStatus(UNCONFIRMED_SUBSCRIPTION);
  server.routes['GET /subscription'] = SUBSCRIPTIONS.active;

  await pressButton('Check again');

  expect(await screen.findByText('Avens Plus is active')).toBeVisible();
});

test('the manage link opens the store', async () => {
  const { services } = await renderStatus({ ...SUBSCRIPTIONS.active, platform: Platform.OS });

  await pressButton(/Manage subscription/);

  expect(services.billing.openSubscriptionSettings).toHaveBeenCalled();
});

test("a purchase from the other platform's store has no manage link", async () => {
  await renderStatus({
    ...SUBSCRIPTIONS.active,
    platform: Platform.select({ ios: 'android', android: 'ios' }),
  });

  expect(await screen.findByText(/Billed by/)).toBeVisible();
  expect(screen.queryByText('Manage subscription')).toBeNull();
});

test('a skeleton shows while the status loads', async () => {
  await renderStatus(neverRespond);

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderStatus(createProblem(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
