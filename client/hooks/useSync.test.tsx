import { screen, waitFor } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createProblem } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { pressButton, pressControl, renderApp } from '@/testing/renderApp';

const date = '2027-03-18';

beforeEach(() => setDeviceTime(`${date}T12:00:00Z`));

test("a subscriber's first launch syncs once", async () => {
  const { server } = await renderApp({ tab: ['Calendar'] });

  await screen.findByRole('button', { name: 'Edit period days' });

  expect(server.listRequests('GET /cycle-days')).toHaveLength(1);
});

test('a renewal uploads the change that waited for it', async () => {
  const { server } = await renderApp({ route: ['DayLog', { date }] });
  const saveDays = server.routes['PUT /cycle-days'];
  server.routes['PUT /cycle-days'] = createProblem(402, 'subscription_required');
  server.routes['GET /subscription'] = SUBSCRIPTIONS.expired;
  await pressControl('radio', /Pain 6/);
  await waitFor(() => expect(server.listRequests('PUT /cycle-days')).toHaveLength(1));
  server.routes['PUT /cycle-days'] = saveDays;
  server.routes['GET /subscription'] = SUBSCRIPTIONS.active;

  await pressControl('radio', /Pain 7/);
  await pressButton('Subscribe');

  await waitFor(() => expect(server.listRequests('PUT /cycle-days')).toHaveLength(2));
});
