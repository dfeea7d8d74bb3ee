import fc from 'fast-check';

import { createTreatment } from '@/testing/fixtures/tracking';
import { createDayServer, createSyncDevice, failOffline } from '@/testing/syncDevice';

const date = '2027-01-09';
const ACCEPTED = { status: 'accepted' };
const createRejection = (code) => ({ status: 'rejected', code });
const createResponse = (...results) => ({ data: { results } });

beforeEach(() => jest.useFakeTimers());

/** As the real server does without a subscription, accepts only the changes that clear. */
async function createLapsedDevice() {
  const server = createDayServer();
  const device = await createSyncDevice(server);
  const isClearOnly = ({ pain, flow, note }) => (pain ?? flow ?? note ?? null) === null;
  device.api.saveCycleDays.mockImplementation(async ({ body: { changes } }) => {
    await server.saveCycleDays({ body: { changes: changes.filter(isClearOnly) } });
    return createResponse(
      ...changes.map((change) =>
        isClearOnly(change) ? ACCEPTED : createRejection('subscription_required'),
      ),
    );
  });
  const renewSubscription = () => device.api.saveCycleDays.mockImplementation(server.saveCycleDays);
  return { device, renewSubscription };
}

async function saveAndSync(device, change) {
  await device.saveDays(change);
  await device.engine.syncAll();
}

test('a rejected change does not hide a later accepted edit of one of its fields', async () => {
  const { device } = await createLapsedDevice();
  await saveAndSync(device, { date, pain: 6, flow: 'light' });

  await saveAndSync(device, { date, pain: null });

  expect(device.getDays()[date]).toMatchObject({ pain: null, flow: 'light' });
});

test('a rejected change leaves the queue once accepted edits cover all its fields', async () => {
  const { device } = await createLapsedDevice();
  await saveAndSync(device, { date, pain: 6, flow: 'light' });

  await saveAndSync(device, { date, pain: null });
  await saveAndSync(device, { date, flow: null });

  expect(device.getStatus().pendingCount).toBe(0);
});

test('a rejected change from a fast clock does not undo a later edit on renewal', async () => {
  const { device, renewSubscription } = await createLapsedDevice();
  await saveAndSync(device, { date, pain: 6, flow: 'light' });
  jest.setSystemTime(Date.now() - 3_600_000);
  await saveAndSync(device, { date, pain: null });
  renewSubscription();

  await device.engine.syncAll();

  expect(device.getDays()[date]).toEqual({ date, pain: null, flow: 'light' });
});

test('each field shows its latest edit, whichever changes are rejected', async () => {
  const fields = fc.record(
    {
      pain: fc.constantFrom(6, null),
      flow: fc.constantFrom('light', null),
      note: fc.constantFrom('a', null),
    },
    { requiredKeys: [] },
  );
  const step = fc.oneof(fields, fc.constantFrom('sync', 'restart'));
  const property = fc.asyncProperty(fields, fc.array(step), async (firstFields, laterSteps) => {
    const { device } = await createLapsedDevice();
    const expected = { date };
    for (const step of [firstFields, ...laterSteps, 'sync']) {
      if (step === 'sync') await device.engine.syncAll();
      else if (step === 'restart') await device.restartApp();
      else {
        await device.saveDays({ date, ...step });
        Object.assign(expected, step);
      }
    }

    expect(device.getDays()[date]).toMatchObject(expected);
  });

  await fc.assert(property, { seed: 2027, numRuns: 200 });
});

test('a rejected treatment edit does not hide the removal of its reminder', async () => {
  const { api, engine } = await createSyncDevice();
  const { treatments } = engine.collections;
  const treatment = createTreatment({ reminderTime: null });
  api.listTreatments = async () => ({ data: { treatments: [treatment], syncVersion: 1 } });
  api.saveTreatments = async ({ body: { changes } }) =>
    createResponse(
      ...changes.map(({ dose }) => (dose ? createRejection('subscription_required') : ACCEPTED)),
    );
  await engine.saveChanges(treatments, [{ id: treatment.id, dose: '4 mg', reminderTime: '09:00' }]);
  await engine.saveChanges(treatments, [{ id: treatment.id, reminderTime: null }]);

  await engine.syncAll();

  const actual = treatments.store.getState().items.get(treatment.id);
  expect(actual).toMatchObject({ dose: '4 mg', reminderTime: null });
});

test('a new treatment keeps every field when it is stopped before its upload', async () => {
  const { api, engine } = await createSyncDevice();
  const { treatments } = engine.collections;
  const treatment = createTreatment();
  api.saveTreatments = jest.fn(failOffline);
  await engine.saveChanges(treatments, [treatment]);
  await engine.saveChanges(treatments, [{ id: treatment.id, active: false }]);

  await engine.syncAll();

  const [{ body }] = api.saveTreatments.mock.lastCall;
  expect(body.changes).toMatchObject([treatment, { active: false }]);
});

test('a repeated rejection is not written to storage again', async () => {
  const { device } = await createLapsedDevice();
  await saveAndSync(device, { date, pain: 6 });
  await device.engine.syncAll();
  device.services.keyValueStore.multiSet.mockClear();

  await device.engine.syncAll();

  expect(device.services.keyValueStore.multiSet).not.toHaveBeenCalled();
});
