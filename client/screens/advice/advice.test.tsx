import { act, screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createUser, SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createAdviceItem, createResult } from '@/testing/fixtures/screening';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

function renderAdvice(items = [createAdviceItem()], tabName = 'Learn') {
  return renderApp({
    tab: [tabName],
    results: [createResult()],
    routes: {
      'GET /advice': { kind: 'risk', band: 'high', items },
      'POST /advice/opened': createUser({ adviceOpenedAt: '2027-01-06T12:00:00Z' }),
    },
  });
}

test.each([
  [[], 'Because your score is high'],
  [['Heavy bleeding'], 'From your answer on heavy bleeding'],
])('advice with triggers %j gives its reason', async (triggerTopics, expected) => {
  await renderAdvice([createAdviceItem({ triggerTopics })]);

  expect(await screen.findByText(expected)).toBeVisible();
});

test('only a reviewed item is labelled validated', async () => {
  await renderAdvice([
    createAdviceItem(),
    createAdviceItem({ id: 'advice-2', reviewedAt: undefined }),
  ]);

  expect(await screen.findAllByText('Committee-validated')).toHaveLength(1);
});

test("Learn more opens the item's page", async () => {
  const { services } = await renderAdvice();

  await pressButton(/^Learn more/);

  expect(services.links.openPage).toHaveBeenCalledWith('https://example.com/ultrasound');
});

test('opening the advice completes its step', async () => {
  await renderAdvice();
  await screen.findByText('Ask about an ultrasound');

  await pressControl('tab', 'Home');

  expect(await screen.findByText('2 of 5 done')).toBeVisible();
});

test('a slower profile response does not reopen the advice step', async () => {
  const { server } = await renderAdvice([createAdviceItem()], 'Home');
  await screen.findByText('1 of 5 done');
  let sendProfile = () => undefined;
  server.routes['GET /me'] = () =>
    new Promise((resolve) => (sendProfile = () => resolve(createUser())));
  await setDeviceTime(Date.now() + 60_000);
  await pressControl('tab', 'Learn');
  await screen.findByText('Ask about an ultrasound');
  await pressControl('tab', 'Home');
  await screen.findByText('2 of 5 done');

  await act(async () => sendProfile());

  expect(screen.getByText('2 of 5 done')).toBeVisible();
});

test('advice without a result offers the wellness test', async () => {
  await renderApp({ tab: ['Learn'] });

  expect(await screen.findByRole('button', { name: 'Take the wellness test' })).toBeVisible();
});

test('a result without reviewed advice is explained', async () => {
  await renderAdvice([]);

  expect(await screen.findByText('Your advice is being reviewed')).toBeVisible();
});

test("urgent care dials her country's number offline without a subscription", async () => {
  await setOnline(false);
  const { services } = await renderApp({
    user: createUser({ country: 'AU' }),
    subscription: SUBSCRIPTIONS.none,
  });

  await pressButton('When to get help now');
  await pressButton('Call 000');

  expect(services.links.dialNumber).toHaveBeenCalledWith('000');
});

test('urgent care shows no number for an unlisted country', async () => {
  await renderApp({ user: createUser({ country: 'PE' }), route: ['UrgentCare'] });

  expect(await screen.findByText(/call your local emergency number/)).toBeVisible();
});
