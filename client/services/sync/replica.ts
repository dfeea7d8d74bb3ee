import type { Api } from '@/services/api/generated';
import type { EncryptedStorage } from '@/services/storage/encryptedStorage';

import { buildPartitionEntries } from './partitions';
import type { Resource } from './types';

/** The device's copy of what the server holds for one resource, without local changes. */
interface Replica<Item> {
  getItems(): ReadonlyMap<string, Item>;
  hasPulled(): boolean;
  /** Resolves to whether anything changed. */
  pullChanges(api: Api): Promise<boolean>;
  removeItem(key: string): Promise<void>;
}

export function loadReplica<Item, Change>(
  resource: Resource<Item, Change>,
  storage: EncryptedStorage,
): Replica<Item> {
  const entryPrefix = `${resource.name}.items.`;
  const versionEntryName = `${resource.name}.syncVersion`;
  const getEntryName = (item: Item) => entryPrefix + resource.getPartition(item);

  let items = new Map(
    storage
      .readEntries<Item[]>(entryPrefix)
      .flat()
      .map((item) => [resource.getKey(item), item]),
  );
  // Forgetting the cursor makes the next pull replace a corrupt partition.
  let syncVersion = storage.corruptNames.some((name) => name.startsWith(entryPrefix))
    ? undefined
    : storage.readEntry<number>(versionEntryName);

  function isStored(item: Item): boolean {
    const storedItem = items.get(resource.getKey(item));
    return storedItem !== undefined && JSON.stringify(storedItem) === JSON.stringify(item);
  }

  async function saveItems(
    removedItems: Item[],
    addedItems: Item[],
    nextVersion: number | undefined,
  ): Promise<void> {
    const nextItems = new Map(items);
    for (const item of removedItems) nextItems.delete(resource.getKey(item));
    for (const item of addedItems) nextItems.set(resource.getKey(item), item);
    await storage.writeEntries(
      buildPartitionEntries(nextItems.values(), [...removedItems, ...addedItems], getEntryName),
    );
    // The cursor is written last, so that an interrupted write is pulled again.
    await storage.writeEntries({ [versionEntryName]: nextVersion });
    items = nextItems;
    syncVersion = nextVersion;
  }

  return {
    getItems: () => items,
    hasPulled: () => syncVersion !== undefined,
    async pullChanges(api) {
      const response = await resource.pullItems(api, syncVersion ?? 0);
      const pulledKeys = new Set(response.items.map(resource.getKey));
      const removedItems = response.isComplete
        ? [...items.values()].filter((item) => !pulledKeys.has(resource.getKey(item)))
        : [];
      const changedItems = response.items.filter((item) => !isStored(item));
      const hasChanged =
        response.syncVersion !== syncVersion || changedItems.length + removedItems.length > 0;
      if (hasChanged) await saveItems(removedItems, changedItems, response.syncVersion);
      return hasChanged;
    },
    async removeItem(key) {
      const item = items.get(key);
      if (item) await saveItems([item], [], syncVersion);
    },
  };
}
