import { screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { createCentre, createSlot } from '@/testing/fixtures/care';
import { toTimestamp } from '@/testing/fixtures/midwife';
import { pressButton, pressControl } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const SLOTS = [
  createSlot({ id: 'booked', startsAt: toTimestamp('10:30'), status: 'booked' }),
  createSlot({ id: 'today', startsAt: toTimestamp('11:00') }),
  createSlot({ id: 'monday', startsAt: toTimestamp('11:30', '2027-01-25') }),
];

const renderSchedule: typeof renderMidwifeApp = (options) =>
  renderMidwifeApp({ tab: ['Schedule'], slots: SLOTS, ...options });

test('the schedule opens on today', async () => {
  await renderSchedule();

  const name = 'Friday, January 22, 1 booked, 1 open';
  expect(await screen.findByRole('radio', { name })).toBeChecked();
  expect(screen.getByText(/Maya, 30/)).toBeVisible();
});

test('choosing a day lists only its slots', async () => {
  await renderSchedule();

  await pressControl('radio', /January 25/);

  expect(await screen.findByText(/· Open/)).toHaveTextContent(/11:30/);
});

test('the next week opens on its first day', async () => {
  await renderSchedule();

  await pressButton('Next week');

  expect(await screen.findByText('Nothing on this day')).toBeVisible();
  expect(screen.getByRole('radio', { name: /January 29/ })).toBeChecked();
});

test("a slot names its centre's time zone when that differs from the device's", async () => {
  await renderSchedule({
    slots: [createSlot({ startsAt: toTimestamp('11:00'), mode: 'centre', centreId: 'centre-1' })],
    routes: { 'GET /centres': { centres: [createCentre({ timeZone: 'Asia/Kathmandu' })] } },
  });

  expect(await screen.findByText(/In-centre · Lyon · .*Kathmandu time/)).toBeVisible();
});

test('a deleted slot leaves the schedule', async () => {
  await renderSchedule();

  await pressButton(/Delete the 11:00/);

  expect(await screen.findByText('1 booked, 0 open')).toBeVisible();
});

test('a declined confirmation keeps the slot', async () => {
  const { server, services } = await renderSchedule();
  services.dialogs.confirmAction.mockResolvedValue(false);

  await pressButton(/Delete the 11:00/);

  expect(server.listRequests('DELETE /slots/:id')).toEqual([]);
});

test('deleting a slot that was just booked says so', async () => {
  await renderSchedule({ routes: { 'DELETE /slots/:id': createProblem(409, 'slot_not_open') } });

  await pressButton(/Delete the 11:00/);

  expect(await screen.findByText('Someone has just booked this slot.')).toBeVisible();
});

test('the schedule shows a skeleton while it loads', async () => {
  await renderSchedule({ routes: { 'GET /slots': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed schedule offers a retry', async () => {
  await renderSchedule({ routes: { 'GET /slots': createProblem(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});
