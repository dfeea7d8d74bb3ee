import { createStore, type StoreApi } from 'zustand/vanilla';

import { type AppErrorCode, getErrorCode } from '@/lib/errors/AppError';
import type { Api } from '@/services/api/generated';
import type { ServerClock } from '@/services/api/serverClock';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { isQueueEntry } from './changeQueue';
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

/** `updatedAt` defaults to now. */
type WriteChanges = <Item, Change>(
  collection: Collection<Item, Change>,
  changes: Change[],
  updatedAt?: string,
) => Promise<void>;

export interface SyncEngine {
  collections: ReturnType<typeof loadCollections>;
  status: StoreApi<SyncStatus>;
  /** Resolves once the changes are on disk, where they wait for the next sync. */
  storeChanges: WriteChanges;
  /** Stores the changes, then starts their upload. */
  saveChanges: WriteChanges;
  /**
   * Uploads and downloads everything; only this retries rejected changes.
   * Never rejects: a failure is reported in `status` and retried.
   */
  syncAll(): Promise<void>;
  /** Drops what can never upload. Changes that wait for a subscription stay. */
  discardFailedChanges(): Promise<void>;
  /** Resolves once every change already shown has been written. */
  stop(): Promise<void>;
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
  const corruptQueueNames = storage.corruptNames.filter(isQueueEntry);
  const status = createStore<SyncStatus>(() => ({
    ...summarizeQueues(),
    hasLostChanges: corruptQueueNames.length > 0,
  }));
  for (const { store } of collectionList) store.subscribe(() => status.setState(summarizeQueues()));

  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let latestRun = Promise.resolve();
  let isFullSyncDue = false;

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
  function requestSync(): Promise<void> {
    latestRun = latestRun.then(syncDueCollections);
    return latestRun;
  }

  function syncAll(): Promise<void> {
    isFullSyncDue = true;
    return requestSync();
  }

  async function syncDueCollections(): Promise<void> {
    const isFullSync = isFullSyncDue;
    isFullSyncDue = false;
    const due = collectionList.filter(
      ({ store }) => isFullSync || store.getState().queue.some(({ rejection }) => !rejection),
    );
    if (isStopped || due.length === 0) return;
    try {
      for (const collection of due)
        await collection.syncChanges(api, { retriesRejected: isFullSync });
      if (isFullSync) clearTimeout(retryTimer);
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
      void syncAll();
    }, retryDelayMs);
  }

  const storeChanges: WriteChanges = (
    collection,
    changes,
    updatedAt = getNextTimestamp(collection, clock),
  ) => collection.enqueueChanges(changes.map((change) => ({ ...change, updatedAt })));

  return {
    collections,
    status,
    storeChanges,
    async saveChanges(collection, changes, updatedAt) {
      await storeChanges(collection, changes, updatedAt);
      void requestSync();
    },
    syncAll,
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
    async stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      await Promise.all(collectionList.map((collection) => collection.waitForWrites()));
    },
  };
}

/** Never precedes a change that awaits upload, which would win after the clock is set back. */
function getNextTimestamp<Item, Change>(
  { store }: Collection<Item, Change>,
  clock: ServerClock,
): string {
  return store
    .getState()
    .queue.filter(({ rejection }) => !rejection)
    .reduce(
      (latest, { change }) => (change.updatedAt > latest ? change.updatedAt : latest),
      new Date(clock.getTime()).toISOString(),
    );
}
