import type { AppErrorCode } from '@/lib/errors/AppError';
import type { Api } from '@/services/api/generated';

export type Stamped<Change> = Change & { updatedAt: string };

export interface PendingChange<Change> {
  /** Orders the queue and identifies this revision when the server acknowledges it. */
  sequence: number;
  change: Stamped<Change>;
  /** Why the server refused the latest upload. The change stays queued. */
  rejection?: AppErrorCode;
}

/** How one kind of offline-first record is keyed, changed and exchanged with the server. */
export interface Resource<Item, Change> {
  name: string;
  getKey(value: Item | Change): string;
  /** Records of one partition share a storage entry. */
  getPartition(item: Item): string;
  /** Undefined when `item` is absent and `change` is not enough to create it. */
  applyChange(item: Item | undefined, change: Change): Item | undefined;
  /** A queued change is dropped when a later one sets all of these. */
  listFields(change: Change): string[];
  /** Resolves to one result per change; a result with a code is a rejection. */
  uploadChanges(api: Api, changes: Stamped<Change>[]): Promise<{ code?: AppErrorCode }[]>;
  /** With `isComplete`, the items replace the local ones instead of updating them. */
  pullItems(
    api: Api,
    sinceVersion: number,
  ): Promise<{ items: Item[]; syncVersion: number; isComplete?: boolean }>;
}
