import { fireEvent, screen } from '@testing-library/react-native';

import { createProblem, neverRespond } from '@/testing/fakeServer';
import { createUser, SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createResult } from '@/testing/fixtures/screening';
import { pressButton, renderApp, setOnline, typeText } from '@/testing/renderApp';

const renderExport = (options = {}) =>
  renderApp({
    route: ['ExportPdf'],
    results: [createResult()],
    cycleDays: [{ date: '2026-03-01', note: 'A private thought' }],
    ...options,
  });

async function sharePdf(services) {
  await pressButton('Share PDF');
  return services.pdf.sharePdf.mock.lastCall[0];
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

test('shows a skeleton while the record loads', async () => {
  await renderExport({ routes: { 'GET /exams': neverRespond } });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed load can be retried', async () => {
  const { server } = await renderExport({
    routes: { 'GET /exams': createProblem(503, 'service_unavailable') },
  });
  await screen.findByText('This did not load');
  server.routes['GET /exams'] = { exams: [] };

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Share PDF' })).toBeVisible();
});

test.each(['active', 'expired', 'none'])('exports with subscription %s', async (status) => {
  const { services } = await renderExport({ subscription: SUBSCRIPTIONS[status] });

  expect((await sharePdf(services)).html).toContain('<b>65</b>');
});

test('exports after an offline launch', async () => {
  const { services, relaunchApp } = await renderExport();
  await screen.findByRole('button', { name: 'Share PDF' });
  await setOnline(false);
  await relaunchApp();

  expect((await sharePdf(services)).html).toContain('<b>65</b>');
});

test.each([
  ['FR', 'A4'],
  ['US', 'Letter'],
])('country %s prints on %s', async (country, expected) => {
  const { services } = await renderExport({ user: createUser({ country }) });

  expect((await sharePdf(services)).paperSize).toBe(expected);
});

test('day notes are excluded by default', async () => {
  const { services } = await renderExport();

  expect((await sharePdf(services)).html).not.toContain('A private thought');
});

test('day notes can be included', async () => {
  const { services } = await renderExport();

  await setSwitch('Private day notes', true);

  expect((await sharePdf(services)).html).toContain('A private thought');
});

test('her questions are printed', async () => {
  const { services } = await renderExport();

  await typeText('Questions for your doctor', 'Do I need an MRI?');

  expect((await sharePdf(services)).html).toContain('Do I need an MRI?');
});

test('the button is busy until the PDF is shared', async () => {
  const { services } = await renderExport();
  let resolveShare;
  services.pdf.sharePdf.mockReturnValue(new Promise((resolve) => (resolveShare = resolve)));

  await pressButton('Share PDF');

  expect(await screen.findByRole('button', { name: 'Share PDF', busy: true })).toBeDisabled();
  resolveShare();
  expect(await screen.findByRole('button', { name: 'Share PDF', busy: false })).toBeEnabled();
});

test('a failed export keeps her questions', async () => {
  const { services } = await renderExport();
  services.pdf.sharePdf.mockRejectedValue(new Error('Print failed'));
  await typeText('Questions for your doctor', 'Why?');

  await pressButton('Share PDF');

  expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeVisible();
  expect(screen.getByLabelText('Questions for your doctor')).toHaveDisplayValue('Why?');
});
