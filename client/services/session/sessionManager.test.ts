import { waitFor } from '@testing-library/react-native';

import { createDefaultRoutes } from '@/testing/defaultRoutes';
import { createFakeServices } from '@/testing/fakes/services';
import { createFakeServer, createProblem } from '@/testing/fakeServer';
import { createUser } from '@/testing/fixtures/account';

import { createSessionManager } from './sessionManager';

function createServices() {
  const server = createFakeServer({
    ...createDefaultRoutes({}),
    'PUT /cycle-days': createProblem(401, 'invalid_session'),
  });
  return createFakeServices(server.adapter);
}

const createManager = (services = createServices()) => createSessionManager(services);

function listEntryNames({ keyValueStore }) {
  const keyPrefix = `avens.v1.${createUser().id}.`;
  return [...keyValueStore.entries.keys()]
    .filter((key) => key.startsWith(keyPrefix))
    .map((key) => key.slice(keyPrefix.length));
}

async function signIn(manager, user) {
  await manager.startSession({ token: 'token', user });
  return manager.store.getState().account;
}

async function createManagerWithRefusedQueue(services?) {
  const manager = createManager(services);
  const { sync } = await signIn(manager, createUser());
  await sync.saveChanges(sync.collections.cycleDays, [{ date: '2027-01-09', pain: 6 }]);
  await waitFor(() => expect(manager.store.getState().status).toBe('signedOut'));
  return manager;
}

test('a 401 keeps the queue for her next sign-in', async () => {
  const { sync } = await signIn(await createManagerWithRefusedQueue(), createUser());

  expect(sync.status.getState().pendingCount).toBe(1);
});

test('another account does not inherit the queue', async () => {
  const { sync } = await signIn(
    await createManagerWithRefusedQueue(),
    createUser({ id: 'user-2' }),
  );

  expect(sync.status.getState().pendingCount).toBe(0);
});

test("a midwife's device persists only her profile", async () => {
  const { queryClient, storage } = await signIn(createManager(), createUser({ role: 'midwife' }));

  queryClient.setQueryData(['appointments'], [{ reason: 'Pelvic pain' }]);
  await storage.close();

  expect(storage.readEntries('').map(({ queryKey }) => queryKey)).toEqual([['user']]);
});

test('becoming a midwife removes the queries persisted before the role was known', async () => {
  const { queryClient, storage } = await signIn(createManager(), createUser());
  queryClient.setQueryData(['appointments'], [{ reason: 'Pelvic pain' }]);

  queryClient.setQueryData(['user'], createUser({ role: 'midwife' }));
  await storage.close();

  expect(storage.readEntries('').map(({ queryKey }) => queryKey)).toEqual([['user']]);
});

test('a 401 removes what was downloaded', async () => {
  const services = createServices();

  await createManagerWithRefusedQueue(services);

  expect(listEntryNames(services)).toEqual(['cycleDays.queue.0']);
});

test('a 401 keeps the app lock enabled', async () => {
  const manager = createManager();
  const { api, storage } = await signIn(manager, createUser());
  await storage.writeEntries({ isLockEnabled: true });
  await expect(api.saveCycleDays({ body: { changes: [] } })).rejects.toMatchObject({ status: 401 });

  const nextAccount = await signIn(manager, createUser());

  expect(nextAccount.storage.readEntry('isLockEnabled')).toBe(true);
});

test('closing an account stores the changes that were already shown', async () => {
  const manager = createManager();
  const { sync } = await signIn(manager, createUser());
  const saves = ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) =>
    sync.saveChanges(sync.collections.cycleDays, [{ date, pain: 6 }]),
  );
  await Promise.allSettled([manager.closeAccount(), ...saves]);

  const nextAccount = await signIn(manager, createUser());

  expect(nextAccount.sync.status.getState().pendingCount).toBe(3);
});

test('a sign-out confirmed after a 401 erases the queue', async () => {
  const services = createServices();
  const manager = await createManagerWithRefusedQueue(services);

  await manager.eraseSession();

  expect(listEntryNames(services)).toEqual([]);
});

test('the next launch finishes a sign-out that was killed', async () => {
  const services = createServices();
  const manager = createManager(services);
  await signIn(manager, createUser());
  services.keyValueStore.multiRemove.mockReturnValueOnce(new Promise(() => undefined));
  void manager.eraseSession();
  await waitFor(() => expect(services.keyValueStore.multiRemove).toHaveBeenCalled());

  await createManager(services).restoreSession();

  expect([...listEntryNames(services), ...services.secureStore.entries.keys()]).toEqual([]);
});

test('a failed erasure still cancels the reminders', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createServices();
  const manager = createManager(services);
  await signIn(manager, createUser());
  services.keyValueStore.multiRemove.mockRejectedValue(new Error('disk full'));

  await manager.eraseSession();

  expect(services.reminders.cancelAll).toHaveBeenCalled();
});

test("a late 401 of the previous account does not end the next account's session", async () => {
  const manager = createManager();
  const { api } = await signIn(manager, createUser());
  await manager.eraseSession();
  await signIn(manager, createUser({ id: 'user-2' }));

  await expect(api.saveCycleDays({ body: { changes: [] } })).rejects.toMatchObject({ status: 401 });
  await manager.restoreSession();

  expect(manager.store.getState().status).toBe('signedIn');
});

test('a reinstall starts signed out although the keychain kept the token', async () => {
  const services = createServices();
  const { close } = await signIn(createManager(services), createUser());
  await close();
  services.keyValueStore.entries.clear();
  const manager = createManager(services);

  await manager.restoreSession();

  expect(manager.store.getState().status).toBe('signedOut');
});

test('a transient query is not persisted', async () => {
  const { queryClient, storage } = await signIn(createManager(), createUser());

  await queryClient.fetchQuery({
    queryKey: ['price'],
    queryFn: () => '€4.99',
    meta: { isTransient: true },
  });
  await storage.close();

  expect(storage.readEntries('').map(({ queryKey }) => queryKey)).toEqual([['user']]);
});
