import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createDays } from '@/testing/cycleDays';
import { neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createTreatment, createTreatmentLog } from '@/testing/fixtures/tracking';
import { pressButton, pressControl, renderApp, setOnline, typeText } from '@/testing/renderApp';
import { expectUploads } from '@/testing/uploads';

const date = '2027-03-18';
const treatments = [createTreatment()];
const renderDayLog = (options = {}) => renderApp({ route: ['DayLog', { date }], ...options });

beforeEach(() => setDeviceTime('2027-03-18T12:00:00Z'));

test.each([
  ['radio', 'Flow: Heavy', { flow: 'heavy' }],
  ['radio', 'Pain 0: No pain', { pain: 0 }],
  ['checkbox', 'Fatigue', { symptoms: ['fatigue'] }],
  ['checkbox', 'Pelvis', { painLocations: ['pelvis'] }],
  ['radio', 'Missed plans', { activityImpact: 'missed' }],
])('the %s "%s" uploads only its field', async (role, name, expected) => {
  const { server } = await renderDayLog({ cycleDays: [{ date, note: 'Slept badly' }] });

  await pressControl(role, name);

  await expectUploads(server, '/cycle-days', [{ date, ...expected }]);
});

test('pressing the selected pain level clears it', async () => {
  const { server } = await renderDayLog({ cycleDays: [{ date, pain: 6 }] });
  await screen.findByText('6 · Hard to concentrate');

  await pressControl('radio', /Pain 6/);

  await expectUploads(server, '/cycle-days', [{ date, pain: null }]);
});

test('a change is saved without waiting for the network', async () => {
  await renderDayLog({ routes: { 'PUT /cycle-days': neverRespond } });

  await pressControl('radio', /Pain 6/);

  expect(await screen.findByText('Day log · Saved')).toBeVisible();
});

test('"Saved" waits for the disk write', async () => {
  const { services } = await renderDayLog();
  services.keyValueStore.multiSet.mockImplementation(neverRespond);

  await pressControl('radio', /Pain 6/);

  expect(screen.queryByText(/Saved/)).toBeNull();
});

test('a failed disk write is reported', async () => {
  const { services } = await renderDayLog();
  services.keyValueStore.multiSet.mockRejectedValue(new Error('Disk full'));

  await pressControl('radio', /Pain 6/);

  expect(await screen.findByText(/could not be saved on your phone/)).toBeVisible();
});

test('a dose is stored with its current text', async () => {
  const { server } = await renderDayLog({ treatments });

  await pressControl('checkbox', 'Dienogest 2 mg');

  await expectUploads(server, '/treatment-logs', [createTreatmentLog()]);
});

test('her most used symptom comes first', async () => {
  await renderDayLog({ cycleDays: createDays('2027-03-01', 3, { symptoms: ['dizziness'] }) });
  await screen.findByText('Dizziness');

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Dizziness');
});

test('"More" reveals the other symptoms', async () => {
  await renderDayLog();

  await pressButton('More symptoms');

  expect(screen.getByRole('checkbox', { name: 'Pain during sex' })).toBeVisible();
});

test.each([
  [8, 0],
  [9, 1],
])('pain %i shows %i urgent-care links', async (pain, expected) => {
  await renderDayLog();

  await pressControl('radio', new RegExp(`Pain ${pain}`));

  expect(screen.queryAllByRole('button', { name: 'See when to get help' })).toHaveLength(expected);
});

test('a log left open overnight offers the new day', async () => {
  await renderDayLog();
  await screen.findByRole('heading', { name: 'Thursday, March 18' });
  await setDeviceTime('2027-03-19T12:00:00Z');

  await pressButton('Switch to today');

  expect(screen.getByRole('heading', { name: 'Friday, March 19' })).toBeVisible();
});

describe('note', () => {
  test('it is on disk before the sheet closes', async () => {
    const { services, relaunchApp } = await renderDayLog();
    await setOnline(false);
    await typeText('Note', 'Woke at four');
    // A killed process writes nothing on unmount.
    services.keyValueStore.multiSet.mockResolvedValue(undefined);

    await relaunchApp();

    expect(await screen.findByDisplayValue('Woke at four')).toBeVisible();
  });

  test('it is uploaded once, when the sheet closes', async () => {
    const { server } = await renderDayLog();
    await typeText('Note', 'Woke');
    await typeText('Note', 'Woke at four');

    await pressButton('Done');

    await expectUploads(server, '/cycle-days', [{ date, note: 'Woke at four' }]);
  });

  test('it can be saved again after a failed write', async () => {
    const { server, services } = await renderDayLog();
    services.keyValueStore.multiSet.mockRejectedValueOnce(new Error('Disk full'));
    await typeText('Note', 'Woke at four');

    await pressButton('Save note again');
    await pressButton('Done');

    await expectUploads(server, '/cycle-days', [{ date, note: 'Woke at four' }]);
  });
});

describe('with an expired subscription', () => {
  const renderExpiredDayLog = () =>
    renderDayLog({
      subscription: SUBSCRIPTIONS.expired,
      cycleDays: [{ date, pain: 0, symptoms: ['nausea', 'fatigue'] }],
      treatments,
      treatmentLogs: [createTreatmentLog()],
    });

  test('a new value leads to the paywall', async () => {
    await renderExpiredDayLog();

    await pressControl('radio', 'Flow: None');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });

  test('typing a note leads to the paywall', async () => {
    await renderExpiredDayLog();

    await typeText('Note', 'W');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });

  test('the day can be cleared', async () => {
    const { server } = await renderExpiredDayLog();

    await pressButton('Clear this day');

    await expectUploads(server, '/cycle-days', [{ date, pain: null, symptoms: [] }]);
  });

  test('a dose can be un-taken', async () => {
    const { server } = await renderExpiredDayLog();
    await screen.findByRole('checkbox', { name: 'Dienogest 2 mg', checked: true });

    await pressControl('checkbox', 'Dienogest 2 mg');

    await expectUploads(server, '/treatment-logs', [createTreatmentLog({ taken: false })]);
  });
});
