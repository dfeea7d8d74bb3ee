import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const renderAccesses = (response: unknown) =>
  renderApp({ route: ['RecordAccesses'], routes: { 'GET /record-accesses': response } });

test.each([
  ['summary', /Read your health summary\s+Jan 5, 2027/],
  ['attachment', /Opened an exam report\s+Jan 5, 2027/],
])('an access to the %s is listed under its midwife', async (resource, expected) => {
  await renderAccesses({
    accesses: [
      {
        id: 'access-1',
        midwifeName: 'Claire Martin',
        resource,
        accessedAt: '2027-01-05T10:00:00Z',
      },
    ],
  });

  expect(await screen.findByText('Claire Martin')).toBeVisible();
  expect(screen.getByText(expected)).toBeVisible();
});

test('an empty log says that no midwife has read the record', async () => {
  await renderAccesses({ accesses: [] });

  expect(await screen.findByRole('heading', { name: 'No midwife has read it' })).toBeVisible();
});

test('a cached log is marked as offline', async () => {
  const { relaunchApp } = await renderAccesses({ accesses: [] });
  await screen.findByText('No midwife has read it');

  await setOnline(false);
  await relaunchApp();

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});

test('a skeleton shows while the log loads', async () => {
  await renderAccesses(neverRespond);

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

test('a failed load offers a retry', async () => {
  await renderAccesses(createProblem(500, 'internal_error'));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
