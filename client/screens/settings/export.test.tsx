import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { pressButton, renderApp, setOnline } from '@/testing/renderApp';

test('the data download shares the response as a JSON file', async () => {
  const expected = { user: { displayName: 'Maya' } };
  const { services } = await renderApp({
    route: ['Settings'],
    routes: { 'GET /export-data': expected },
  });

  await pressButton(/Download my data/);

  const [[file]] = services.files.shareText.mock.calls;
  expect(file.fileName).toMatch(/^avens-data-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(file.text)).toEqual(expected);
});

test('a pending download cannot be started twice', async () => {
  await renderApp({ route: ['Settings'], routes: { 'GET /export-data': neverRespond } });

  await pressButton(/Download my data/);

  expect(screen.getByText('Preparing your file')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Download my data/ })).toBeNull();
});

test('an offline download is reported', async () => {
  await renderApp({ route: ['Settings'] });
  await setOnline(false);

  await pressButton(/Download my data/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
});

test('a lapsed subscriber can export her diary offline', async () => {
  const { services } = await renderApp({
    route: ['Settings'],
    subscription: SUBSCRIPTIONS.expired,
    cycleDays: [{ date: '2026-11-05', pain: 6 }],
  });
  await setOnline(false);

  await pressButton(/Export my diary/);

  expect(services.files.shareText).toHaveBeenCalledWith(
    expect.objectContaining({
      mediaType: 'text/csv',
      text: expect.stringMatching(/2026-11-05.*6/),
    }),
  );
});

test('a partly downloaded diary is not exported', async () => {
  const { services } = await renderApp({
    route: ['Settings'],
    cycleDays: [{ date: '2026-11-05', pain: 6 }],
    routes: { 'GET /treatment-logs': createProblem(503, 'service_unavailable') },
  });

  await pressButton(/Export my diary/);

  expect(await screen.findByRole('alert')).toHaveTextContent(/unavailable/);
  expect(services.files.shareText).not.toHaveBeenCalled();
});

test('an empty diary says that there is nothing to export', async () => {
  await renderApp({ route: ['Settings'] });

  expect(await screen.findByText('Nothing logged yet')).toBeVisible();
});
