import { screen, waitFor } from '@testing-library/react-native';

import { RECEIPT } from '@/testing/fakes/billing';
import { createProblem } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';

function renderPaywall(options = {}) {
  return renderApp({
    route: ['Paywall'],
    subscription: SUBSCRIPTIONS.none,
    routes: { 'POST /subscription/verify': SUBSCRIPTIONS.active },
    ...options,
  });
}

test("the paywall shows the store's price", async () => {
  await renderPaywall();

  expect(await screen.findByText('€4.99')).toBeVisible();
});

test('Subscribe is disabled without a price', async () => {
  await renderPaywall({
    configure: ({ billing }) => billing.getPrice.mockRejectedValue(new Error('unreachable')),
  });

  expect(await screen.findByText(/has not sent its price/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('a verified purchase returns to the origin', async () => {
  await renderPaywall();

  await pressButton('Subscribe');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});

test('a restored purchase returns to the origin', async () => {
  await renderPaywall({ configure: ({ billing }) => billing.restore.mockResolvedValue(RECEIPT) });

  await pressButton('Restore');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});

test('restoring without a purchase says so', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(await screen.findByText(/no active subscription/)).toBeVisible();
});

test.each([
  ['cancelled', /not been charged/],
  ['pending', /waiting for approval/],
])('a %s purchase is explained', async (status, expected) => {
  await renderPaywall({
    configure: ({ billing }) => billing.purchase.mockResolvedValue({ status }),
  });

  await pressButton('Subscribe');

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a purchase that the store refuses is explained', async () => {
  await renderPaywall({
    configure: ({ billing }) => billing.purchase.mockRejectedValue(new Error('declined')),
  });

  await pressButton('Subscribe');

  expect(await screen.findByText(/store could not complete/)).toBeVisible();
});

test('an unverified purchase stays unfinished', async () => {
  const { services } = await renderPaywall({
    routes: { 'POST /subscription/verify': createProblem(503, 'store_unavailable') },
  });

  await pressButton('Subscribe');

  expect(await screen.findByText(/do not need to pay again/)).toBeVisible();
  expect(services.billing.finishPurchase).not.toHaveBeenCalled();
});

test('a pending purchase completes without a second charge once approved', async () => {
  const { services } = await renderPaywall({
    configure: ({ billing }) => billing.purchase.mockResolvedValue({ status: 'pending' }),
  });
  await pressButton('Subscribe');
  services.billing.currentStatus.mockResolvedValue({ status: 'active', receipt: RECEIPT });

  await pressButton('Check again');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

test("another account's purchase is explained", async () => {
  await renderPaywall({
    routes: { 'POST /subscription/verify': createProblem(409, 'purchase_in_use') },
  });

  await pressButton('Subscribe');

  expect(await screen.findByText(/belongs to another Avens account/)).toBeVisible();
});

test.each(['active', 'grace'])('no purchase starts when the server reports %s', async (status) => {
  const { server, services } = await renderPaywall();
  await screen.findByText('€4.99');
  server.routes['GET /subscription'] = { ...SUBSCRIPTIONS.active, status };

  await pressButton('Subscribe');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
  expect(services.billing.purchase).not.toHaveBeenCalled();
});

test('no purchase starts offline', async () => {
  const { services } = await renderPaywall();
  await setOnline(false);

  await pressButton('Subscribe');

  expect(await screen.findByRole('alert', { name: /Check your connection/ })).toBeVisible();
  expect(services.billing.purchase).not.toHaveBeenCalled();
});

test('an interrupted purchase is completed at launch', async () => {
  const { services } = await renderPaywall({
    route: undefined,
    configure: ({ billing }) =>
      billing.currentStatus.mockResolvedValue({ status: 'active', receipt: RECEIPT }),
  });

  await waitFor(() => expect(services.billing.finishPurchase).toHaveBeenCalledWith(RECEIPT));
});
