import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppErrorCode, getErrorCode } from '@/lib/errors/AppError';
import type { Api } from '@/services/api/generated';
import type { ServerClock } from '@/services/api/serverClock';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { type Collection, loadCollection } from './collection';
import {
  cycleDayResource,
  draftResource,
  treatmentLogResource,
  treatmentResource,
} from './resources';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncStatus {
  /** The number of records with a queued change, rejected ones included. */
  pendingCount: number;
  rejection?: AppErrorCode;
  /** Why the latest run stopped early. */
  failure?: AppErrorCode;
  /** Part of the queue could not be decrypted. */
  hasLostChanges: boolean;
}

export interface SyncEngine {
  collections: ReturnType<typeof loadCollections>;
  status: StoreApi<SyncStatus>;
  /** Resolves once the changes are on disk; the upload follows. `updatedAt` defaults to now. */
  saveChanges<Item, Change>(
    collection: Collection<Item, Change>,
    changes: Change[],
    updatedAt?: string,
  ): Promise<void>;
  /** Uploads and downloads everything. Never rejects: a failure is reported in `status` and retried. */
  syncAll(): Promise<void>;
  /** Drops what can never upload. Changes that wait for a subscription stay. */
  discardFailedChanges(): Promise<void>;
  stop(): void;
}

// In upload order: a dose refers to its treatment.
function loadCollections(storage: EncryptedStorage) {
  return {
    cycleDays: loadCollection(cycleDayResource, storage),
    treatments: loadCollection(treatmentResource, storage),
    treatmentLogs: loadCollection(treatmentLogResource, storage),
    drafts: loadCollection(draftResource, storage),
  };
}

export function createSyncEngine(
  api: Api,
  storage: EncryptedStorage,
  clock: ServerClock,
): SyncEngine {
  const collections = loadCollections(storage);
  const collectionList = Object.values(collections);
  const corruptQueueNames = storage.corruptNames.filter((name) => name.includes('.queue.'));
  const status = createStore<SyncStatus>(() => ({
    ...summarizeQueues(),
    hasLostChanges: corruptQueueNames.length > 0,
  }));
  for (const { store } of collectionList) store.subscribe(() => status.setState(summarizeQueues()));

  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve();
  const dueCollections = new Set<unknown>();

  function summarizeQueues(): Pick<SyncStatus, 'pendingCount' | 'rejection'> {
    return {
      pendingCount: collectionList.reduce(
        (sum, collection) => sum + collection.countPendingItems(),
        0,
      ),
      rejection: collectionList
        .flatMap(({ store }) => store.getState().queue.map(({ rejection }) => rejection))
        .find(Boolean),
    };
  }

  /** Runs never overlap. Requests made during one are served together by the next. */
  function requestSync(requested: unknown[]): Promise<void> {
    for (const collection of requested) dueCollections.add(collection);
    latestRun = latestRun.then(syncDueCollections);
    return latestRun;
  }

  async function syncDueCollections(): Promise<void> {
    const due = collectionList.filter((collection) => dueCollections.has(collection));
    dueCollections.clear();
    if (isStopped || due.length === 0) return;
    try {
      for (const collection of due) await collection.syncChanges(api);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      status.setState({ failure: undefined });
    } catch (error) {
      status.setState({ failure: getErrorCode(error) });
      scheduleRetry();
    }
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (isStopped) return;
    retryTimer = setTimeout(() => {
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      void requestSync(collectionList);
    }, retryDelayMs);
  }

  return {
    collections,
    status,
    async saveChanges(collection, changes, updatedAt = new Date(clock.getTime()).toISOString()) {
      await collection.enqueueChanges(changes.map((change) => ({ ...change, updatedAt })));
      void requestSync(collectionList.filter((candidate) => candidate.countPendingItems() > 0));
    },
    syncAll: () => requestSync(collectionList),
    async discardFailedChanges() {
      await Promise.all(collectionList.map((collection) => collection.discardRejectedChanges()));
      // A new change may have replaced a corrupt entry since the storage was opened.
      const unreadableNames = corruptQueueNames.filter(
        (name) => storage.readEntry(name) === undefined,
      );
      await storage.writeEntries(
        Object.fromEntries(unreadableNames.map((name) => [name, undefined])),
      );
      status.setState({ hasLostChanges: false });
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
