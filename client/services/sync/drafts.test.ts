import { AppError } from '@/lib/errors/AppError';
import { createSyncDevice } from '@/testing/syncDevice';

const createDraft = (kind, answers) => ({ id: kind, kind, versionId: `${kind}-1`, answers });

beforeEach(() => jest.useFakeTimers());

async function createDeviceWithPulledDraft() {
  const device = await createSyncDevice();
  const setServerDrafts = (...submissions) =>
    (device.api.listSubmissions = async () => ({ data: { submissions } }));
  setServerDrafts(createDraft('risk', { q1: 'yes' }));
  await device.engine.syncAll();
  return { device, setServerDrafts };
}

const getDrafts = ({ engine }) => [...engine.collections.drafts.store.getState().items.values()];

test('an unchanged draft is not written to storage again', async () => {
  const { device, setServerDrafts } = await createDeviceWithPulledDraft();
  setServerDrafts(createDraft('risk', { q1: 'yes' }));
  device.services.keyValueStore.multiSet.mockClear();

  await device.engine.syncAll();

  expect(device.services.keyValueStore.multiSet).not.toHaveBeenCalled();
});

test('an answer from another device is stored', async () => {
  const { device, setServerDrafts } = await createDeviceWithPulledDraft();
  const expected = createDraft('risk', { q1: 'no' });
  setServerDrafts(expected);

  await device.engine.syncAll();
  await device.restartApp();

  expect(getDrafts(device)).toEqual([expected]);
});

test('a draft submitted on another device is removed', async () => {
  const { device, setServerDrafts } = await createDeviceWithPulledDraft();
  setServerDrafts();

  await device.engine.syncAll();
  await device.restartApp();

  expect(getDrafts(device)).toEqual([]);
});

test('a risk answer that needs a subscription does not block a wellness answer', async () => {
  const { api, engine } = await createSyncDevice();
  const { drafts } = engine.collections;
  api.saveDraft = async ({ path }) => {
    if (path.id === 'risk') throw new AppError('subscription_required', { status: 402 });
  };
  await engine.saveChanges(drafts, [
    createDraft('risk', { q1: 'yes' }),
    createDraft('wellness', { q1: 'yes' }),
  ]);

  await engine.syncAll();

  expect(drafts.store.getState().queue).toMatchObject([
    { change: { kind: 'risk' }, rejection: 'subscription_required' },
  ]);
});
