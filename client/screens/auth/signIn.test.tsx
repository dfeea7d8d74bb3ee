import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem } from '@/testing/fakeServer';
import { createUser } from '@/testing/fixtures/account';
import { pressButton, renderApp, setOnline, typeText } from '@/testing/renderApp';

const SESSION = { token: 'token-2', user: createUser() };

function renderWelcome(routes = {}) {
  return renderApp({
    isSignedIn: false,
    routes: { 'POST /auth/code': {}, 'POST /auth/verify': SESSION, ...routes },
  });
}

async function requestCode() {
  await typeText('Email address', 'maya@example.com');
  await pressButton('Send me a code');
}

test('a correct code opens Home', async () => {
  await renderWelcome();
  await requestCode();

  await typeText('Six-digit code', '004217');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});

test('a pasted code is reduced to its digits', async () => {
  const { server } = await renderWelcome();
  await requestCode();

  await typeText('Six-digit code', 'Your Avens code is 004 217.');

  expect(server.listRequests('POST /auth/verify')[0].body.code).toBe('004217');
});

test('a wrong code shows an inline error', async () => {
  await renderWelcome({ 'POST /auth/verify': createProblem(422, 'invalid_code') });
  await requestCode();

  await typeText('Six-digit code', '999999');

  expect(await screen.findByRole('alert', { name: /That code is not right/ })).toBeVisible();
});

test('a new code can be requested after a minute', async () => {
  await renderWelcome();
  await requestCode();
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await setDeviceTime(Date.now() + 60_000);
  await pressButton('Send a new code');

  expect(await screen.findByText('A new code is on its way.')).toBeVisible();
});

test('a mistyped address can be edited', async () => {
  await renderWelcome();
  await requestCode();

  await pressButton('Change email address');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('maya@example.com');
});

test('an earlier code can be entered while requests are rate limited', async () => {
  await renderWelcome({ 'POST /auth/code': createProblem(429, 'rate_limited') });
  await requestCode();

  await pressButton('Enter my code');
  await typeText('Six-digit code', '004217');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});

test('an empty address is explained', async () => {
  await renderWelcome();

  await pressButton('Send me a code');

  expect(await screen.findByRole('alert', { name: /Enter an email address/ })).toBeVisible();
});

test('requesting a code offline says so', async () => {
  await renderWelcome();
  await setOnline(false);

  await requestCode();

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeVisible();
});

test("Apple sign-in uses the server's nonce", async () => {
  const { services } = await renderWelcome({
    'POST /auth/apple/nonce': { nonce: 'nonce-7' },
    'POST /auth/apple': SESSION,
  });

  await pressButton(/Apple/);

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
  expect(services.appleSignIn.signIn).toHaveBeenCalledWith('nonce-7');
});

test('cancelling Apple sign-in shows no error', async () => {
  const { services } = await renderWelcome({ 'POST /auth/apple/nonce': { nonce: 'nonce-7' } });
  services.appleSignIn.signIn.mockResolvedValue(null);

  await pressButton(/Apple/);

  expect(await screen.findByRole('button', { name: /Apple/ })).toBeVisible();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused session returns to Welcome with an explanation', async () => {
  await renderApp({ routes: { 'GET /me': createProblem(401, 'invalid_session') } });

  expect(await screen.findByRole('alert', { name: /You were signed out/ })).toBeVisible();
});

test('a failed key read can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await renderApp({
    configure: ({ secureStore }) => secureStore.getItem.mockRejectedValueOnce(new Error('locked')),
  });

  await pressButton('Try again');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});
