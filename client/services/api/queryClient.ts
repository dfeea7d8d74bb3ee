import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';

import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import type { User } from './generated';

export const USER_QUERY_KEY = ['user'];
export const SUBSCRIPTION_QUERY_KEY = ['subscription'];

const ENTRY_PREFIX = 'query.';
const USER_ENTRY_NAME = ENTRY_PREFIX + hashKey(USER_QUERY_KEY);

interface PersistedQuery {
  queryKey: QueryKey;
  data: unknown;
}

export function createQueryClient(): QueryClient {
  // Offline requests fail at once instead of pausing, and the user decides when to retry.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: 30_000,
        gcTime: Infinity,
      },
      // Not 0: a pending mutation without an observer is polled at this interval.
      mutations: { networkMode: 'always', gcTime: 250 },
    },
  });
}

/**
 * Restores the stored queries as stale, then stores each result that changes, one entry per query.
 * A midwife's device stores only her own profile. A query opts out with `meta.isTransient`.
 * Returns the function that stops it.
 */
export function persistQueries(queryClient: QueryClient, storage: EncryptedStorage): () => void {
  for (const { queryKey, data } of storage.readEntries<PersistedQuery>(ENTRY_PREFIX)) {
    queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
  }

  // Includes the writes in progress, which `storage` does not list yet.
  const patientEntryNames = new Set(
    storage.listNames().filter((name) => name.startsWith(ENTRY_PREFIX) && name !== USER_ENTRY_NAME),
  );

  function writeEntry(name: string, value: PersistedQuery | undefined): void {
    storage
      .writeEntries({ [name]: value })
      .catch((error: unknown) => console.warn('Failed to persist a query', error));
  }

  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { queryKey, queryHash, meta, state } = event.query;
    const name = ENTRY_PREFIX + queryHash;
    // A reset discards an outdated result, which must not return at the next launch.
    if (event.action.type === 'setState' && state.data === undefined) {
      if (patientEntryNames.delete(name)) writeEntry(name, undefined);
    }
    if (event.action.type !== 'success') return;
    const isPatient = queryClient.getQueryData<User>(USER_QUERY_KEY)?.role === 'patient';
    if (name !== USER_ENTRY_NAME) {
      if (!isPatient || meta?.isTransient) return;
      patientEntryNames.add(name);
    } else if (!isPatient) {
      // A new midwife's appointments can arrive before the profile that reports her role.
      for (const patientEntryName of patientEntryNames) writeEntry(patientEntryName, undefined);
      patientEntryNames.clear();
    }
    if (storage.readEntry<PersistedQuery>(name)?.data !== state.data) {
      writeEntry(name, { queryKey, data: state.data });
    }
  });
}
