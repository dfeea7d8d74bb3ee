import { screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/testing/fakes/DateTimePicker';
import { createProblem } from '@/testing/fakeServer';
import { createSlot } from '@/testing/fixtures/care';
import { toTimestamp } from '@/testing/fixtures/midwife';
import { pressButton, pressControl, setOnline } from '@/testing/renderApp';
import { renderMidwifeApp } from '@/testing/renderMidwifeApp';

const renderForm: typeof renderMidwifeApp = (options) =>
  renderMidwifeApp({ route: ['PublishSlots'], now: toTimestamp('08:00'), ...options });

async function chooseEndTime(time: string) {
  await pressButton(/^Until/);
  confirmPickerValue(time);
}

test('publishing opens the schedule on the first published day', async () => {
  await renderForm();
  await pressControl('checkbox', /Friday/);

  await pressButton('Publish 24 slots');

  const name = 'Monday, January 25, 0 booked, 6 open';
  expect(await screen.findByRole('radio', { name })).toBeChecked();
});

test("a centre's slots keep its wall-clock time across a DST change", async () => {
  const { server } = await renderForm({ now: toTimestamp('12:00', '2027-03-24') });
  await pressControl('tab', 'In-centre');
  await pressControl('radio', 'Avens Lyon');
  for (const name of [/Tuesday/, /Wednesday/, /Thursday/]) await pressControl('checkbox', name);
  await chooseEndTime('09:30');

  await pressButton('Publish 2 slots');

  expect(server.listRequests('POST /slots')[0].body.slots).toMatchObject([
    { mode: 'centre', centreId: 'centre-1', startsAt: '2027-03-26T08:00:00.000Z' },
    { mode: 'centre', centreId: 'centre-1', startsAt: '2027-03-29T07:00:00.000Z' },
  ]);
});

test('video slots ignore a centre that was chosen earlier', async () => {
  const { server } = await renderForm();
  await pressControl('tab', 'In-centre');
  await pressControl('radio', 'Avens Lyon');
  await pressControl('tab', 'Video');

  await pressButton('Publish 30 slots');

  expect(server.listRequests('POST /slots')[0].body.slots[0]).toEqual({
    id: expect.any(String),
    mode: 'video',
    startsAt: toTimestamp('09:00'),
  });
});

test('past times are skipped', async () => {
  await renderForm({ now: toTimestamp('10:25') });

  expect(await screen.findByRole('button', { name: 'Publish 27 slots' })).toBeEnabled();
  expect(screen.getByText('3 skipped')).toBeVisible();
});

test('existing slots are skipped', async () => {
  await renderForm({ slots: [createSlot({ startsAt: toTimestamp('11:00') })] });

  expect(await screen.findByRole('button', { name: 'Publish 29 slots' })).toBeEnabled();
  expect(screen.getByText('Already in your schedule')).toBeVisible();
});

test('in-centre slots need a centre', async () => {
  await renderForm();

  await pressControl('tab', 'In-centre');

  expect(await screen.findByText('Choose a centre.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('the form says when there is no centre', async () => {
  await renderForm({ routes: { 'GET /centres': { centres: [] } } });

  await pressControl('tab', 'In-centre');

  expect(await screen.findByText(/There are no centres yet/)).toBeVisible();
});

test('hours shorter than a slot show an error', async () => {
  await renderForm();

  await chooseEndTime('09:15');

  expect(screen.getByRole('alert', { name: /End at least 30 minutes/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('nothing can be published until the existing slots load', async () => {
  await renderForm({ routes: { 'GET /slots': createProblem(500, 'internal_error') } });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('an overlap from another device is skipped on the next attempt', async () => {
  const routes = { 'POST /slots': createProblem(409, 'slot_overlap') };
  const { server } = await renderForm({ routes });
  await screen.findByText('30 new slots');
  server.routes['GET /slots'] = { slots: [createSlot({ startsAt: toTimestamp('11:00') })] };

  await pressButton('Publish 30 slots');

  expect(await screen.findByRole('button', { name: 'Publish 29 slots' })).toBeVisible();
});

test('publishing offline keeps the form', async () => {
  await renderForm();
  await pressControl('checkbox', /Friday/);
  await screen.findByText('24 new slots');
  await setOnline(false);

  await pressButton('Publish 24 slots');

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Publish 24 slots' })).toBeEnabled();
});
