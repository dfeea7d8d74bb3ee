import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createDays, createPeriodDays } from '@/testing/cycleDays';
import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { pressButton, renderApp } from '@/testing/renderApp';

beforeEach(() => setDeviceTime('2027-03-18T12:00:00Z'));

test.each([
  ['Log pain, symptoms or a period.', []],
  ['Every day counts, with or without a period.', createDays('2027-03-01', 3, { pain: 4 })],
  ['Predictions need cycles of 21 to 45 days.', createPeriodDays([50, 62, 48], '2027-03-01')],
  ['Day 5 of your period', createPeriodDays([28, 30], '2027-03-14')],
  ['Log more periods', createPeriodDays([28], '2027-03-01')],
  ['Next period in about 12 days', createPeriodDays([28, 30], '2027-03-01')],
  ['Your period may start today', createPeriodDays([28, 30], '2027-02-17')],
  ['Period expected 3 days ago', createPeriodDays([28, 30], '2027-02-14')],
  ['Your last one started on November 1, 2026.', createPeriodDays([28, 30], '2026-11-01')],
])('the strip says "%s"', async (expected, cycleDays) => {
  await renderApp({ cycleDays });

  expect(await screen.findByText(expected)).toBeVisible();
});

test('the ring announces the cycle day', async () => {
  await renderApp({ cycleDays: createPeriodDays([], '2027-03-01') });

  expect(await screen.findByLabelText('Cycle day 18')).toBeVisible();
});

test('the cycle day advances at midnight', async () => {
  await renderApp({ cycleDays: createPeriodDays([], '2027-03-01') });

  await setDeviceTime('2027-03-19T00:00:01Z');

  expect(await screen.findByLabelText('Cycle day 19')).toBeVisible();
});

test('the strip is a skeleton until the first pull', async () => {
  await renderApp({ routes: { 'GET /cycle-days': neverRespond } });
  await screen.findByText('Your journey');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed first pull is not shown as an empty diary', async () => {
  await renderApp({ routes: { 'GET /cycle-days': createProblem(500, 'internal_error') } });

  expect(await screen.findByText('Cycle not loaded yet')).toBeVisible();
});

test('the locked strip leads to the paywall', async () => {
  await renderApp({ subscription: SUBSCRIPTIONS.none });
  await screen.findByText('Part of Avens Plus');

  await pressButton('Log today');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});
