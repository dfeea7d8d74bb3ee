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

/** A result with a code is a rejection. */
export interface UploadResult {
  code?: AppErrorCode;
}

/** How one kind of offline-first record is keyed, changed and exchanged with the server. */
export interface Resource<Item, Change> {
  name: string;
  getKey(value: Item | Change): string;
  /** Records of one partition share a storage entry. */
  getPartition(item: Item): string;
  /** Undefined when `item` is absent and `change` is not enough to create it. */
  applyChange(item: Item | undefined, change: Change): Item | undefined;
  /** `change` without the fields that `laterChange` sets; undefined when none is left. */
  subtractChange(change: Change, laterChange: Change): Change | undefined;
  /** Resolves to one result per change. */
  uploadChanges(api: Api, changes: Stamped<Change>[]): Promise<UploadResult[]>;
  /** With `isComplete`, the items replace the local ones instead of updating them. */
  pullItems(
    api: Api,
    sinceVersion: number,
  ): Promise<{ items: Item[]; syncVersion: number; isComplete?: boolean }>;
}
