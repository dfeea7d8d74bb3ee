import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/services/api/generated';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { loadChangeQueue } from './changeQueue';
import { applyUploadResults, dropSupersededChanges } from './pendingChanges';
import { loadReplica } from './replica';
import type { PendingChange, Resource, Stamped } from './types';
import { uploadBatch } from './uploadBatch';

const UPLOAD_BATCH_SIZE = 250;

export interface CollectionState<Item, Change> {
  /** The server's records with the pending changes applied, so a pull never hides a change. */
  items: ReadonlyMap<string, Item>;
  queue: PendingChange<Change>[];
  /** False until the first download, when an empty `items` means "unknown". */
  hasPulled: boolean;
}

/** The offline-first records of one resource. */
export interface Collection<Item, Change> {
  store: StoreApi<CollectionState<Item, Change>>;
  /** Shows the changes at once and resolves when they are on disk. A failed write undoes them. */
  enqueueChanges(changes: Stamped<Change>[]): Promise<void>;
  /** Uploads the queue, then downloads what changed. */
  syncChanges(api: Api, options: { retriesRejected: boolean }): Promise<void>;
  waitForWrites(): Promise<void>;
  countPendingItems(): number;
  discardRejectedChanges(): Promise<void>;
  /** Forgets a record that the server no longer has, with its queued changes. */
  removeItem(key: string): Promise<void>;
}

export function loadCollection<Item, Change>(
  resource: Resource<Item, Change>,
  storage: EncryptedStorage,
): Collection<Item, Change> {
  type Queue = PendingChange<Change>[];

  const replica = loadReplica(resource, storage);
  const storedQueue = loadChangeQueue<Change>(resource.name, storage);
  const changesBeingStored = new Set<Queue>();
  const store = createStore(buildState);
  let lastSequence = storedQueue.getChanges().at(-1)?.sequence ?? 0;

  function buildState(): CollectionState<Item, Change> {
    const queue = [storedQueue.getChanges(), ...changesBeingStored].flat();
    const items = new Map(replica.getItems());
    for (const { change } of queue) {
      const key = resource.getKey(change);
      const item = resource.applyChange(items.get(key), change);
      if (item) items.set(key, item);
    }
    return { items, queue, hasPulled: replica.hasPulled() };
  }

  async function updateQueue(update: (queue: Queue) => Queue): Promise<void> {
    await storedQueue.updateChanges(update);
    store.setState(buildState());
  }

  async function syncBatch(api: Api, batch: Queue): Promise<void> {
    const changes = batch.map(({ change }) => change);
    const results = await uploadBatch(api, resource, changes);
    // Pull before dequeuing: until then only the queue holds these values on the device.
    await replica.pullChanges(api);
    await updateQueue((queue) => applyUploadResults(resource, queue, batch, results));
  }

  return {
    store,
    async enqueueChanges(changes) {
      const added = changes.map((change) => ({ sequence: ++lastSequence, change }));
      changesBeingStored.add(added);
      store.setState(buildState());
      try {
        await storedQueue.updateChanges((queue) => [
          ...dropSupersededChanges(resource, queue, changes),
          ...added,
        ]);
      } finally {
        changesBeingStored.delete(added);
        store.setState(buildState());
      }
    },
    async syncChanges(api, { retriesRejected }) {
      await storedQueue.waitForUpdates();
      const queue = storedQueue
        .getChanges()
        .filter(({ rejection }) => retriesRejected || !rejection);
      for (let index = 0; index < queue.length; index += UPLOAD_BATCH_SIZE) {
        await syncBatch(api, queue.slice(index, index + UPLOAD_BATCH_SIZE));
      }
      if (queue.length === 0 && (await replica.pullChanges(api))) store.setState(buildState());
    },
    waitForWrites: storedQueue.waitForUpdates,
    countPendingItems: () =>
      new Set(store.getState().queue.map(({ change }) => resource.getKey(change))).size,
    discardRejectedChanges: () =>
      updateQueue((queue) =>
        queue.filter(({ rejection }) => !rejection || rejection === 'subscription_required'),
      ),
    async removeItem(key) {
      await replica.removeItem(key);
      await updateQueue((queue) => queue.filter(({ change }) => resource.getKey(change) !== key));
    },
  };
}
