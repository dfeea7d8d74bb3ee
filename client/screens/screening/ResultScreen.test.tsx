import { screen } from '@testing-library/react-native';

import { createResult } from '@/testing/fixtures/screening';
import { pressButton, renderApp } from '@/testing/renderApp';

async function renderResult(overrides = {}) {
  await renderApp({
    results: [createResult(overrides)],
    route: ['Result', { submissionId: 'result-1' }],
  });
  await screen.findByRole('img', { name: /out of 100/ });
}

test.each([
  'January 5, 2027 · Questionnaire version 1',
  'This is a screening aid, not a diagnosis.',
  '39 of 42',
])('a result shows "%s"', async (expected) => {
  await renderResult();

  expect(screen.getByText(expected)).toBeVisible();
});

test.each(['wellness', 'risk'])('a low %s result does not reassure', async (kind) => {
  await renderResult({ kind, band: 'low' });

  expect(screen.getByText(/does not rule out endometriosis/)).toBeVisible();
});

test.each(['moderate', 'high'])('a %s wellness result does not assume periods', async (band) => {
  await renderResult({ kind: 'wellness', band });

  expect(screen.getByText(/^Your symptoms are/)).toBeVisible();
});

test('a flagged answer advises a professional in the low band', async () => {
  await renderResult({ band: 'low' });

  expect(screen.getByText('Worth seeing a professional')).toBeVisible();
});

test.each([
  ['low', 0],
  ['moderate', 1],
  ['high', 1],
])('a %s wellness result offers the questionnaire %i times', async (band, expected) => {
  await renderResult({ kind: 'wellness', band });

  expect(screen.queryAllByRole('button', { name: 'Get your risk score' })).toHaveLength(expected);
});

test('a result opens its answers', async () => {
  await renderResult();

  await pressButton('Your answers');

  expect(await screen.findByText('Question 1?')).toBeVisible();
});

test('the history labels a wellness result as such', async () => {
  await renderApp({ results: [createResult({ kind: 'wellness' })], route: ['ResultHistory'] });

  expect(await screen.findByText('Wellness result 65')).toBeVisible();
});

test('an empty history offers the wellness test', async () => {
  await renderApp({ route: ['ResultHistory'] });

  expect(await screen.findByRole('button', { name: 'Take the wellness test' })).toBeVisible();
});
