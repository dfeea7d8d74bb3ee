import type { EncryptedStorage } from '@/services/storage/encryptedStorage';
import { createSerialExecutor } from '@/services/storage/serialExecutor';

import { buildPartitionEntries } from './partitions';
import type { PendingChange } from './types';

const CHANGES_PER_ENTRY = 25;
const ENTRY_INFIX = '.queue.';

/** The changes of one resource that are on disk and not yet acknowledged, oldest first. */
interface ChangeQueue<Change> {
  getChanges(): PendingChange<Change>[];
  /** Updates run in call order. One that cannot be stored changes nothing. */
  updateChanges(
    update: (changes: PendingChange<Change>[]) => PendingChange<Change>[],
  ): Promise<void>;
  waitForUpdates(): Promise<void>;
}

export function isQueueEntry(name: string): boolean {
  return name.includes(ENTRY_INFIX);
}

export function loadChangeQueue<Change>(
  resourceName: string,
  storage: EncryptedStorage,
): ChangeQueue<Change> {
  const entryPrefix = resourceName + ENTRY_INFIX;
  const getEntryName = ({ sequence }: PendingChange<Change>) =>
    entryPrefix + Math.floor(sequence / CHANGES_PER_ENTRY);
  const runSerially = createSerialExecutor();
  let changes = storage
    .readEntries<PendingChange<Change>[]>(entryPrefix)
    .flat()
    .sort((a, b) => a.sequence - b.sequence);

  return {
    getChanges: () => changes,
    updateChanges: (update) =>
      runSerially(async () => {
        const nextChanges = update(changes);
        const difference = [
          ...subtractItems(changes, nextChanges),
          ...subtractItems(nextChanges, changes),
        ];
        await storage.writeEntries(buildPartitionEntries(nextChanges, difference, getEntryName));
        changes = nextChanges;
      }),
    waitForUpdates: () => runSerially(() => Promise.resolve()),
  };
}

function subtractItems<Item>(items: Item[], excludedItems: Item[]): Item[] {
  const excluded = new Set(excludedItems);
  return items.filter((item) => !excluded.has(item));
}
