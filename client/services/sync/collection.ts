import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Api } from '@/services/api/generated';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { buildPartitionEntries } from './partitions';
import { loadReplica } from './replica';
import type { PendingChange, Resource, Stamped } from './types';
import { uploadBatch } from './uploadBatch';

const UPLOAD_BATCH_SIZE = 250;
const CHANGES_PER_ENTRY = 25;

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
  syncChanges(api: Api): Promise<void>;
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
  const entryPrefix = `${resource.name}.queue.`;
  const store = createStore(() => buildState(storage.readEntries<Queue>(entryPrefix).flat()));
  const getQueue = () => store.getState().queue;
  let lastSequence = getQueue().at(-1)?.sequence ?? 0;

  function buildState(unsortedQueue: Queue): CollectionState<Item, Change> {
    const queue = [...unsortedQueue].sort((a, b) => a.sequence - b.sequence);
    const items = new Map(replica.getItems());
    for (const { change } of queue) {
      const key = resource.getKey(change);
      items.set(key, resource.applyChange(items.get(key), change));
    }
    return { items, queue, hasPulled: replica.hasPulled() };
  }

  function replaceInMemory(removed: Queue, added: Queue): void {
    const removedSequences = new Set(removed.map(({ sequence }) => sequence));
    store.setState(
      buildState([
        ...getQueue().filter(({ sequence }) => !removedSequences.has(sequence)),
        ...added,
      ]),
    );
  }

  async function replaceChanges(removed: Queue, added: Queue): Promise<void> {
    replaceInMemory(removed, added);
    const getEntryName = ({ sequence }: PendingChange<Change>) =>
      entryPrefix + Math.floor(sequence / CHANGES_PER_ENTRY);
    try {
      await storage.writeEntries(
        buildPartitionEntries(getQueue(), [...removed, ...added], getEntryName),
      );
    } catch (error) {
      replaceInMemory(added, removed);
      throw error;
    }
  }

  function findSupersededChanges(changes: Change[]): Queue {
    const fieldsByKey = new Map(
      changes.map((change) => [resource.getKey(change), resource.listFields(change)]),
    );
    return getQueue().filter(({ change }) => {
      const laterFields = fieldsByKey.get(resource.getKey(change));
      return (
        laterFields && resource.listFields(change).every((field) => laterFields.includes(field))
      );
    });
  }

  async function syncBatch(api: Api, batch: Queue): Promise<void> {
    const results = await uploadBatch(
      api,
      resource,
      batch.map(({ change }) => change),
    );
    // Pull before dequeuing: until then only the queue holds these values on the device.
    await replica.pullChanges(api);
    const rejected = batch.flatMap((pending, index) => {
      const rejection = results[index]?.code;
      return rejection && getQueue().includes(pending) ? [{ ...pending, rejection }] : [];
    });
    await replaceChanges(batch, rejected);
  }

  return {
    store,
    enqueueChanges: (changes) =>
      replaceChanges(
        findSupersededChanges(changes),
        changes.map((change) => ({ sequence: ++lastSequence, change })),
      ),
    async syncChanges(api) {
      const queue = getQueue();
      for (let index = 0; index < queue.length; index += UPLOAD_BATCH_SIZE) {
        await syncBatch(api, queue.slice(index, index + UPLOAD_BATCH_SIZE));
      }
      if (queue.length === 0 && (await replica.pullChanges(api)))
        store.setState(buildState(getQueue()));
    },
    countPendingItems: () => new Set(getQueue().map(({ change }) => resource.getKey(change))).size,
    discardRejectedChanges: () =>
      replaceChanges(
        getQueue().filter(({ rejection }) => rejection && rejection !== 'subscription_required'),
        [],
      ),
    async removeItem(key) {
      await replica.removeItem(key);
      await replaceChanges(
        getQueue().filter(({ change }) => resource.getKey(change) === key),
        [],
      );
    },
  };
}
