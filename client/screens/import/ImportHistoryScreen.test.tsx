import { screen } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/lib/import/decodeHistoryFile';
import { createDays } from '@/testing/cycleDays';
import { createPickedDocument } from '@/testing/fakes/files';
import { neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';

const DIARY_CSV = 'Date,Flow,Pain\n2024-03-01,heavy,7\n2024-03-02,light,3';
const AMBIGUOUS_CSV = 'Date,Pain\n03/04/2024,5';

const createFile = (content: string | Uint8Array) =>
  createPickedDocument('diary.csv', 'text/csv', content);

async function chooseFile(file = createFile(DIARY_CSV), options = {}) {
  const app = await renderApp({ route: ['ImportHistory'], ...options });
  app.services.files.pickDocument.mockResolvedValueOnce(file);
  await pressButton('Choose a file');
  return app;
}

const listUploadedChanges = (server) =>
  server.listRequests('PUT /cycle-days').flatMap(({ body }) => body.changes);

test('choosing a source shows its instructions', async () => {
  await renderApp({ route: ['ImportHistory'] });

  await pressControl('radio', 'Spreadsheet');

  expect(screen.getByText(/one row per day/)).toBeVisible();
});

test.each(['none', 'expired'])('subscription %s leads to the paywall', async (status) => {
  await renderApp({ route: ['ImportHistory'], subscription: SUBSCRIPTIONS[status] });

  await pressButton('Import with Avens Plus');

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
});

test('cancelling the picker keeps the preview', async () => {
  await chooseFile();

  await pressButton('Choose another file');

  expect(screen.getByText('Ready to add')).toBeVisible();
});

test('the preview shows the date range', async () => {
  await chooseFile();

  expect(await screen.findByText(/^From (1 March|March 1,) 2024$/)).toBeVisible();
  expect(screen.getByText(/^to (2 March|March 2,) 2024$/)).toBeVisible();
});

test('the preview writes nothing', async () => {
  const { server } = await chooseFile();

  await screen.findByText('Ready to add');

  expect(listUploadedChanges(server)).toEqual([]);
});

test('the preview says what is skipped', async () => {
  await chooseFile(createFile(`${DIARY_CSV}\n2099-01-05,light,1`));

  expect(await screen.findByText('1 day in the future')).toBeVisible();
  expect(screen.getByText(/^(5 Jan|Jan 5,) 2099$/)).toBeVisible();
});

test('the preview says when a flow is assumed', async () => {
  await chooseFile(createFile('Date,Period\n2024-03-01,yes'));

  expect(await screen.findByRole('alert', { name: /added as medium/ })).toBeVisible();
});

test('a repeated import has nothing to add', async () => {
  const cycleDays = createDays('2024-03-01', 2, { flow: 'medium', pain: 1 });

  await chooseFile(createFile(DIARY_CSV), { cycleDays });

  expect(await screen.findByText('Nothing new to add')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Add to my diary' })).toBeNull();
});

test('the import uploads only empty fields, stamped with the epoch', async () => {
  const cycleDays = [{ date: '2024-03-01', pain: 2 }];
  const { server } = await chooseFile(createFile(DIARY_CSV), { cycleDays });

  await pressButton('Add to my diary');
  await screen.findByText('Everything is synced to your account.');

  const updatedAt = '1970-01-01T00:00:00.000Z';
  expect(listUploadedChanges(server)).toEqual([
    { date: '2024-03-01', flow: 'heavy', updatedAt },
    { date: '2024-03-02', flow: 'light', pain: 3, updatedAt },
  ]);
});

test.each([
  [/^Day first: April 3, 2024/, /^From (3 April|April 3,) 2024$/],
  [/^Month first: March 4, 2024/, /^From (4 March|March 4,) 2024$/],
])('the answer %s resolves ambiguous dates', async (answer, expected) => {
  await chooseFile(createFile(AMBIGUOUS_CSV));

  await pressControl('radio', answer);
  await pressButton('Continue');

  expect(await screen.findByText(expected)).toBeVisible();
});

test('progress counts the days that the server has accepted', async () => {
  const rows = createDays('2023-01-01', 300, {}).map(({ date }) => `${date},4`);
  const { server } = await chooseFile(createFile(['Date,Pain', ...rows].join('\n')));
  server.routes['PUT /cycle-days'] = jest
    .fn(neverRespond)
    .mockImplementationOnce(server.routes['PUT /cycle-days']);

  await pressButton('Add to my diary');

  expect(await screen.findByText('250 of 300')).toBeVisible();
});

test('an offline import is saved on the phone', async () => {
  await chooseFile();
  await setOnline(false);

  await pressButton('Add to my diary');

  expect(await screen.findByText('Your history is in')).toBeVisible();
  expect(screen.getByRole('alert', { name: /2 changes are saved on this phone/ })).toBeVisible();
});

test('a failed save returns to the preview with the cause', async () => {
  const { services } = await chooseFile();
  await screen.findByText('Ready to add');
  jest.spyOn(services.keyValueStore, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Add to my diary');

  expect(await screen.findByRole('alert', { name: /Free up some space/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add to my diary' })).toBeVisible();
});

test('the done state leads to the calendar', async () => {
  await chooseFile();
  await pressButton('Add to my diary');

  await pressButton('See my calendar');

  expect(await screen.findByRole('tab', { name: 'Calendar', selected: true })).toBeVisible();
});

test('an oversized file is refused without being read', async () => {
  const readBytes = jest.fn();

  await chooseFile({ ...createFile(''), sizeBytes: MAX_FILE_BYTES + 1, readBytes });

  expect(await screen.findByText(/larger than 20 MB/)).toBeVisible();
  expect(readBytes).not.toHaveBeenCalled();
});

test.each([
  [/This is a ZIP file/, Uint8Array.of(0x50, 0x4b, 0x03, 0x04)],
  [/isn't UTF-8/, Uint8Array.of(0xff, 0xfe, 0x44, 0x00)],
  [/This file is empty/, ''],
  [/don't recognise this file/, 'Shopping list'],
  [/incomplete or damaged/, '{"data": ['],
])('a refused file shows the cause %s', async (expected, content) => {
  await chooseFile(createFile(content));

  expect(await screen.findByText(expected)).toBeVisible();
});

test('a file that cannot be read shows an error', async () => {
  await chooseFile({ ...createFile(''), readBytes: () => Promise.reject(new Error('EIO')) });

  expect(await screen.findByRole('alert', { name: /Something went wrong/ })).toBeVisible();
});
