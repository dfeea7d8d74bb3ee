import { groupItems } from '@/lib/collection/groupItems';

import type { PendingChange, Resource, Stamped, UploadResult } from './types';

/** Drops each change of `queue` whose fields are all set again by `laterChanges`. */
export function dropSupersededChanges<Item, Change>(
  resource: Resource<Item, Change>,
  queue: PendingChange<Change>[],
  laterChanges: Change[],
): PendingChange<Change>[] {
  const laterChangesByKey = groupItems(laterChanges, resource.getKey);
  return queue.filter(({ change }) =>
    subtractChanges(resource, change, laterChangesByKey.get(resource.getKey(change)) ?? []),
  );
}

/**
 * Drops the accepted changes of `batch` from `queue` and marks the rejected ones. An earlier change
 * that stays queued loses the fields that an accepted one sets, because it would hide their values.
 * It keeps them until then: the first change of a treatment needs every field to create it.
 */
export function applyUploadResults<Item, Change>(
  resource: Resource<Item, Change>,
  queue: PendingChange<Change>[],
  batch: PendingChange<Change>[],
  results: UploadResult[],
): PendingChange<Change>[] {
  const resultsBySequence = new Map(batch.map(({ sequence }, index) => [sequence, results[index]]));
  function isAccepted({ sequence }: PendingChange<Change>): boolean {
    const result = resultsBySequence.get(sequence);
    return result !== undefined && !result.code;
  }
  const acceptedByKey = groupItems(batch.filter(isAccepted), ({ change }) =>
    resource.getKey(change),
  );

  return queue.flatMap((pending) => {
    if (isAccepted(pending)) return [];
    const laterChanges = (acceptedByKey.get(resource.getKey(pending.change)) ?? [])
      .filter(({ sequence }) => sequence > pending.sequence)
      .map(({ change }) => change);
    const change = subtractChanges(resource, pending.change, laterChanges);
    if (!change) return [];
    const rejection = resultsBySequence.get(pending.sequence)?.code ?? pending.rejection;
    // The queue writes only the objects that were replaced.
    const isUnchanged = change === pending.change && rejection === pending.rejection;
    return isUnchanged ? pending : { ...pending, change, rejection };
  });
}

function subtractChanges<Item, Change>(
  resource: Resource<Item, Change>,
  change: Stamped<Change>,
  laterChanges: Change[],
): Stamped<Change> | undefined {
  let remainingChange = change;
  for (const laterChange of laterChanges) {
    const fields = resource.subtractChange(remainingChange, laterChange);
    if (!fields) return undefined;
    remainingChange = { ...fields, updatedAt: change.updatedAt };
  }
  return remainingChange;
}
