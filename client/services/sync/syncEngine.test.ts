import { AppError } from '@/lib/errors/AppError';
import { createDayServer, createSyncDevice, failOffline } from '@/testing/syncDevice';

const date = '2027-01-09';

beforeEach(() => jest.useFakeTimers());

async function createOfflineDevice(server?) {
  const device = await createSyncDevice(server);
  device.api.saveCycleDays.mockImplementation(failOffline);
  return device;
}

async function createDeviceWithRejectedChange(code, server?) {
  const device = await createSyncDevice(server);
  device.api.saveCycleDays.mockResolvedValue({ data: { results: [{ status: 'rejected', code }] } });
  await device.saveDays({ date, pain: 6 });
  await device.engine.syncAll();
  return device;
}

test('several changes to one day count as one pending record', async () => {
  const device = await createOfflineDevice();

  await device.saveDays({ date, pain: 6 });
  await device.saveDays({ date, flow: 'light' });

  expect(device.getStatus().pendingCount).toBe(1);
});

test('a failed upload is retried at doubling intervals', async () => {
  const device = await createOfflineDevice();
  await device.saveDays({ date, pain: 6 });

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000);

  expect(device.api.saveCycleDays).toHaveBeenCalledTimes(4);
});

test('a change that cannot be stored is undone', async () => {
  const device = await createOfflineDevice();
  await device.saveDays({ date, pain: 2 });
  device.services.keyValueStore.multiSet.mockRejectedValueOnce(new Error('disk full'));

  await expect(device.saveDays({ date, pain: 6 })).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(device.getDays()[date].pain).toBe(2);
});

test('overlapping changes that cannot be stored are all undone', async () => {
  const device = await createOfflineDevice();
  await device.saveDays({ date, pain: 2 });
  device.services.keyValueStore.multiSet.mockRejectedValue(new Error('disk full'));

  await Promise.allSettled([
    device.saveDays({ date, pain: 6 }),
    device.saveDays({ date, pain: 7 }),
  ]);

  expect(device.getDays()[date].pain).toBe(2);
});

test('one invalid change does not block its batch', async () => {
  const server = createDayServer();
  const device = await createSyncDevice(server);
  device.api.saveCycleDays.mockImplementation(async (request) => {
    if (request.body.changes.some(({ pain }) => pain > 10))
      throw new AppError('invalid_request', { status: 400 });
    return server.saveCycleDays(request);
  });

  await device.saveDays(
    { date: '2027-01-07', pain: 1 },
    { date: '2027-01-08', pain: 11 },
    { date, pain: 3 },
  );
  await device.engine.syncAll();

  expect(device.getStatus()).toMatchObject({ pendingCount: 1, rejection: 'invalid_request' });
});

test('a pull does not overwrite a change that waits for a subscription', async () => {
  const server = createDayServer();
  await server.saveCycleDays({
    body: { changes: [{ date, pain: 1, updatedAt: '2020-01-01T00:00:00Z' }] },
  });

  const device = await createDeviceWithRejectedChange('subscription_required', server);

  expect(device.getDays()[date].pain).toBe(6);
});

test('a change that waited for a subscription uploads on renewal', async () => {
  const server = createDayServer();
  const device = await createDeviceWithRejectedChange('subscription_required', server);
  device.api.saveCycleDays.mockImplementation(server.saveCycleDays);

  await device.engine.syncAll();

  expect(device.getDays()).toEqual({ [date]: { date, pain: 6 } });
});

test.each([
  ['future_date', 0],
  ['subscription_required', 1],
])('discarding a change rejected with %s leaves %i pending', async (code, expected) => {
  const device = await createDeviceWithRejectedChange(code);

  await device.engine.discardFailedChanges();

  expect(device.getStatus().pendingCount).toBe(expected);
});

test('a corrupt month is downloaded again', async () => {
  const device = await createSyncDevice();
  await device.saveDays({ date, pain: 6 });
  await device.engine.syncAll();
  device.services.keyValueStore.entries.set('avens.v1.user-1.cycleDays.items.2027-01', 'corrupt');
  await device.restartApp();

  await device.engine.syncAll();

  expect(device.getDays()[date].pain).toBe(6);
});

test('a corrupt queue entry is reported', async () => {
  const device = await createOfflineDevice();
  await device.saveDays({ date, pain: 6 });
  device.services.keyValueStore.entries.set('avens.v1.user-1.cycleDays.queue.0', 'corrupt');

  await device.restartApp();

  expect(device.getStatus().hasLostChanges).toBe(true);
});

test('saving a change does not upload a rejected one again', async () => {
  const device = await createDeviceWithRejectedChange('future_date');

  await device.saveDays({ date: '2027-01-08', pain: 1 });
  await jest.advanceTimersByTimeAsync(0);

  const [{ body }] = device.api.saveCycleDays.mock.lastCall;
  expect(body.changes).toMatchObject([{ date: '2027-01-08' }]);
});

test('an edit made after the clock was set back wins over a queued one', async () => {
  const server = createDayServer();
  const device = await createOfflineDevice(server);
  await device.saveDays({ date, pain: 6, flow: 'light' });
  jest.setSystemTime(Date.now() - 3_600_000);
  await device.saveDays({ date, pain: 3 });
  device.api.saveCycleDays.mockImplementation(server.saveCycleDays);

  await device.engine.syncAll();

  expect(device.getDays()[date].pain).toBe(3);
});

test('an edit of a treatment that is not downloaded shows no partial treatment', async () => {
  const { engine } = await createSyncDevice();
  const { treatments } = engine.collections;

  await engine.saveChanges(treatments, [{ id: 'treatment-1', active: false }]);

  expect(treatments.store.getState().items.size).toBe(0);
});

test('a successful sync cancels the retry of a failed one', async () => {
  const device = await createSyncDevice();
  device.api.listCycleDays.mockImplementationOnce(failOffline);
  await device.engine.syncAll();
  await device.engine.syncAll();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(device.api.listCycleDays).toHaveBeenCalledTimes(2);
});

test('a sync uploads a change that is still being stored', async () => {
  const { api, engine } = await createSyncDevice();

  await Promise.all([
    engine.storeChanges(engine.collections.cycleDays, [{ date, note: 'Woke at four' }]),
    engine.syncAll(),
  ]);

  expect(api.saveCycleDays).toHaveBeenCalledTimes(1);
});
