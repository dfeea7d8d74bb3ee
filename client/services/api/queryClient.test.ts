import { openEncryptedStorage } from '@/services/storage/encryptedStorage';
import { createFakeStorageServices } from '@/testing/fakes/storage';
import { createUser } from '@/testing/fixtures/account';

import { createQueryClient, persistQueries, USER_QUERY_KEY } from './queryClient';

const queryKey = ['advice'];

async function openQueryClient(services) {
  const storage = await openEncryptedStorage(services, 'user-1');
  const queryClient = createQueryClient();
  persistQueries(queryClient, storage);
  return { queryClient, storage };
}

async function createClientWithAdvice() {
  const services = createFakeStorageServices();
  const { queryClient, storage } = await openQueryClient(services);
  queryClient.setQueryData(USER_QUERY_KEY, createUser());
  queryClient.setQueryData(queryKey, { items: [] });
  async function reopenQueryClient() {
    await storage.close();
    return (await openQueryClient(services)).queryClient;
  }
  return { queryClient, reopenQueryClient };
}

test("a patient's query is restored", async () => {
  const { reopenQueryClient } = await createClientWithAdvice();

  expect((await reopenQueryClient()).getQueryData(queryKey)).toEqual({ items: [] });
});

test('a query that was reset is not restored', async () => {
  const { queryClient, reopenQueryClient } = await createClientWithAdvice();

  await queryClient.resetQueries({ queryKey });

  expect((await reopenQueryClient()).getQueryData(queryKey)).toBeUndefined();
});
