import { screen } from '@testing-library/react-native';

import { setDeviceTime } from '@/testing/clock';
import { createDays, createPeriodDays } from '@/testing/cycleDays';
import { createProblem, neverRespond } from '@/testing/fakeServer';
import { SUBSCRIPTIONS } from '@/testing/fixtures/account';
import { createTreatment, createTreatmentLog } from '@/testing/fixtures/tracking';
import { pressButton, pressControl, renderApp, setOnline } from '@/testing/renderApp';
import { expectUploads } from '@/testing/uploads';

const cycleDays = createPeriodDays([28, 30], '2027-03-01');
const renderCalendar = (options = {}) => renderApp({ tab: ['Calendar'], ...options });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

beforeEach(() => setDeviceTime('2027-03-18T12:00:00Z'));

describe('states', () => {
  test('a skeleton shows until the first pull', async () => {
    await renderCalendar({ routes: { 'GET /cycle-days': neverRespond } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('a failed first pull loads on retry', async () => {
    const { server } = await renderCalendar({
      routes: { 'GET /cycle-days': createProblem(500, 'internal_error') },
    });
    await screen.findByText('This did not load');
    server.routes['GET /cycle-days'] = { cycleDays, syncVersion: 1 };

    await pressButton('Try again');

    expect(await screen.findByText('March 2027')).toBeVisible();
  });

  test('the locked calendar leads to the paywall', async () => {
    await renderCalendar({ subscription: SUBSCRIPTIONS.none });

    await pressButton('See Avens Plus');

    expect(await findButton('Subscribe')).toBeVisible();
  });

  test('an expired subscriber can read her calendar', async () => {
    await renderCalendar({ cycleDays, subscription: SUBSCRIPTIONS.expired });

    expect(await findButton('Monday, March 1, flow medium')).toBeEnabled();
  });

  test('a renewal that could not be checked is not called ended', async () => {
    await renderCalendar({
      subscription: { ...SUBSCRIPTIONS.active, entitledUntil: '2027-03-17T00:00:00Z' },
    });

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Renewal not confirmed/);
  });

  test('the empty calendar offers an import', async () => {
    await renderCalendar();

    expect(await findButton(/Import your history/)).toBeVisible();
  });

  test('empty trends lead to the day log', async () => {
    await renderCalendar();
    await pressControl('tab', 'Trends');

    await pressButton('Log today');

    expect(await screen.findByRole('heading', { name: 'Thursday, March 18' })).toBeVisible();
  });

  test('trends show the report once days are logged', async () => {
    await renderApp({
      tab: ['Calendar', { section: 'trends' }],
      cycleDays: createDays('2027-03-01', 14, { pain: 4 }),
    });

    expect(await screen.findByText('Pain, last 90 days')).toBeVisible();
  });
});

describe('month', () => {
  test.each([
    ['Next period around March 30', cycleDays],
    ['Likely between Mar 27 and Apr 2', cycleDays],
    ['Log more periods', createPeriodDays([28], '2027-03-01')],
    [/21 to 45 days/, createPeriodDays([50, 62, 48], '2027-03-01')],
    ['Period expected 3 days ago', createPeriodDays([28, 30], '2027-02-14')],
    ['No recent period', createPeriodDays([28, 30], '2026-11-01')],
  ])('the forecast says %s', async (expected, loggedDays) => {
    await renderCalendar({ cycleDays: loggedDays });

    expect(await screen.findByText(expected)).toBeVisible();
  });

  test('a day announces what was logged', async () => {
    await renderCalendar({
      cycleDays: [{ date: '2027-03-18', flow: 'light', pain: 0, symptoms: ['nausea'] }],
      treatments: [createTreatment()],
      treatmentLogs: [createTreatmentLog()],
    });

    expect(
      await findButton('Thursday, March 18, today, flow light, pain 0, 1 symptom, dose taken'),
    ).toBeEnabled();
  });

  test('a future day cannot be opened', async () => {
    await renderCalendar({ cycleDays });

    expect(await findButton('Tuesday, March 30, predicted period')).toBeDisabled();
  });

  test('"Back to today" returns to the current month', async () => {
    await renderCalendar();
    await pressButton('Previous month');
    await screen.findByText('February 2027');

    await pressButton('Back to today');

    expect(screen.getByText('March 2027')).toBeVisible();
  });
});

describe('editing period days', () => {
  test.each([
    ['an empty day is marked', /March 10/, { date: '2027-03-10', flow: 'medium' }],
    ['a period day is cleared', /March 5/, { date: '2027-03-05', flow: null }],
  ])('%s with one tap', async (_name, label, expected) => {
    const { server } = await renderCalendar({ cycleDays });
    await pressButton('Edit period days');

    await pressControl('checkbox', label);

    await expectUploads(server, '/cycle-days', [expected]);
  });

  test('a second tap restores the flow that the first one cleared', async () => {
    await renderCalendar({ cycleDays: [{ date: '2027-03-05', flow: 'heavy' }] });
    await pressButton('Edit period days');

    await pressControl('checkbox', /March 5, flow heavy/);
    await pressControl('checkbox', /March 5$/);

    expect(await screen.findByRole('checkbox', { name: /March 5, flow heavy/ })).toBeChecked();
  });

  test('offline changes are counted', async () => {
    await renderCalendar();
    await pressButton('Edit period days');
    await setOnline(false);

    await pressControl('checkbox', /March 10/);
    await pressControl('checkbox', /March 11/);

    expect(await screen.findByText(/2 changes are saved on this phone/)).toBeVisible();
  });

  test('an expired subscriber is led to the paywall', async () => {
    await renderCalendar({ subscription: SUBSCRIPTIONS.expired });

    await pressButton('Edit period days');

    expect(await findButton('Subscribe')).toBeVisible();
  });
});
