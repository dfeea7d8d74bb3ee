import { screen } from '@testing-library/react-native';

import { renderBooking, SLOTS } from '@/testing/bookingFixture';
import { setDeviceTime } from '@/testing/clock';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const SLOTS_ROUTE = 'GET /slots';

const findFriday = (freeCount: number) =>
  screen.findByRole('radio', { name: `Friday, January 22, ${freeCount} free` });

beforeEach(() => setDeviceTime('2027-01-20T09:00:00Z'));

test('a taken slot leaves the grid without a request', async () => {
  const { server, emitEvent } = await renderBooking();
  await findFriday(2);

  await emitEvent({ type: 'slot_taken', slotId: 'slot-1' });

  await findFriday(1);
  expect(server.listRequests(SLOTS_ROUTE)).toHaveLength(1);
});

test('slots that are removed together leave the grid', async () => {
  const { server, emitEvent } = await renderBooking();
  await findFriday(2);
  server.routes[SLOTS_ROUTE] = { slots: SLOTS.slice(2) };

  await emitEvent({ type: 'slot_taken' });

  expect(await findFriday(1)).toBeVisible();
});

test('consecutive released slots share one request', async () => {
  const { server, services } = await renderBooking({ [SLOTS_ROUTE]: { slots: SLOTS.slice(0, 1) } });
  await findFriday(1);
  server.routes[SLOTS_ROUTE] = { slots: SLOTS };

  for (const { id } of SLOTS.slice(1))
    services.webSockets.getLatestSocket().emitEvent({ type: 'slot_released', slotId: id });

  await findFriday(2);
  expect(server.listRequests(SLOTS_ROUTE)).toHaveLength(2);
});

test("a colleague's slot event causes no request from a midwife", async () => {
  const { server, emitEvent } = await renderMidwifeApp();
  await screen.findByText('Open slots');

  await emitEvent({ type: 'slot_taken', slotId: 'slot-9' });

  expect(server.listRequests(SLOTS_ROUTE)).toHaveLength(1);
});
