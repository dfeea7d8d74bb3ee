import { screen } from '@testing-library/react-native';

import { createProblem } from '@/testing/fakeServer';
import { createUser } from '@/testing/fixtures/account';
import { pressButton, pressControl, renderApp, typeText } from '@/testing/renderApp';

function renderSetup(saveResponse: unknown = createUser()) {
  return renderApp({
    user: createUser({ consentAt: undefined }),
    routes: { 'PUT /me': saveResponse },
  });
}

async function submitProfile(birthYear: string) {
  await typeText('Birth year', birthYear);
  await pressControl('checkbox', /I agree/);
  await pressButton('Continue');
}

test('Continue stays disabled without consent', async () => {
  await renderSetup();

  await typeText('Birth year', '1997');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.getByText('Avens needs your consent to continue.')).toBeVisible();
});

test('a saved profile opens Home', async () => {
  await renderSetup();

  await submitProfile('1997');

  expect(await screen.findByText('Hello, Maya')).toBeVisible();
});

test('a two-digit birth year is explained', async () => {
  await renderSetup();

  await submitProfile('97');

  expect(await screen.findByRole('alert', { name: /Check your birth year/ })).toBeVisible();
});

test('a failed save keeps the input', async () => {
  await renderSetup(createProblem(503, 'service_unavailable'));

  await submitProfile('1997');

  expect(await screen.findByRole('alert', { name: /unavailable/ })).toBeVisible();
  expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1997');
});

test('a country is found by its local name without accents', async () => {
  await renderSetup();
  await pressButton(/^Country/);

  await typeText('Search countries', ' espana');
  await pressControl('radio', 'Spain');

  expect(screen.getByRole('button', { name: 'Country: Spain' })).toBeVisible();
});

test('an edited name appears on Home', async () => {
  await renderApp({
    route: ['EditProfile'],
    routes: { 'PUT /me': ({ body }) => createUser(body) },
  });

  await typeText('Name', 'Léa');
  await pressButton('Save');

  expect(await screen.findByText('Hello, Léa')).toBeVisible();
});

test('a failed edit stays on the form', async () => {
  await renderApp({
    route: ['EditProfile'],
    routes: { 'PUT /me': createProblem(503, 'service_unavailable') },
  });
  await typeText('Name', 'Léa');

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: /unavailable/ })).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Léa');
});
