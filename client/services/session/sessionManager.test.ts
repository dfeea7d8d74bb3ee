import { waitFor } from '@testing-library/react-native';

import { createDefaultRoutes } from '@/testing/defaultRoutes';
import { createFakeServices } from '@/testing/fakes/services';
import { createFakeServer, createProblem } from '@/testing/fakeServer';
import { createUser } from '@/testing/fixtures/account';

import { createSessionManager } from './sessionManager';

function createManager() {
  const server = createFakeServer({
    ...createDefaultRoutes({}),
    'PUT /cycle-days': createProblem(401, 'invalid_session'),
  });
  return createSessionManager(createFakeServices(server.adapter));
}

async function signIn(manager, user) {
  await manager.startSession({ token: 'token', user });
  return manager.store.getState().account;
}

async function createManagerWithRefusedQueue() {
  const manager = createManager();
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
