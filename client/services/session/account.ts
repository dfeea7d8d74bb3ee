import type { QueryClient } from '@tanstack/react-query';

import { createApi } from '@/services/api/createApi';
import type { Api } from '@/services/api/generated';
import {
  createQueryClient,
  persistQueries,
  SUBSCRIPTION_QUERY_KEY,
  USER_QUERY_KEY,
} from '@/services/api/queryClient';
import { loadServerClock, type ServerClock } from '@/services/api/serverClock';
import { createEventSocket, type EventSocket } from '@/services/realtime/eventSocket';
import { type EncryptedStorage, openEncryptedStorage } from '@/services/storage/encryptedStorage';
import { createSyncEngine, type SyncEngine } from '@/services/sync/syncEngine';
import type { Services } from '@/services/types';

import type { Credentials } from './credentials';

/** Everything that belongs to one signed-in user. Nothing in it outlives her session. */
export interface Account {
  userId: string;
  api: Api;
  clock: ServerClock;
  events: EventSocket;
  queryClient: QueryClient;
  storage: EncryptedStorage;
  sync: SyncEngine;
  close(): Promise<void>;
}

export async function openAccount(
  services: Services,
  { userId, token }: Credentials,
  onSessionRefused: () => void,
): Promise<Account> {
  const [storage, clock] = await Promise.all([
    openEncryptedStorage(services, userId),
    loadServerClock(services.keyValueStore),
  ]);
  const queryClient = createQueryClient();
  const stopPersistence = persistQueries(queryClient, storage);

  let isClosed = false;
  const api = createApi(services, {
    token,
    clock,
    async onError({ status }) {
      // A late response must not end the session that replaced this one.
      if (isClosed) return;
      if (status === 401) onSessionRefused();
      // Awaited, so that whoever handles the error sees the current subscription.
      if (status === 402) await queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
      if (status === 403)
        void queryClient.invalidateQueries({ queryKey: USER_QUERY_KEY }, { cancelRefetch: false });
    },
  });
  const sync = createSyncEngine(api, storage, clock);

  return {
    userId,
    api,
    clock,
    queryClient,
    storage,
    sync,
    events: createEventSocket({
      apiUrl: services.config.apiUrl,
      token,
      createWebSocket: services.createWebSocket,
    }),
    async close() {
      isClosed = true;
      stopPersistence();
      await sync.stop();
      await storage.close();
    },
  };
}
