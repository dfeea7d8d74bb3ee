/**
 * Builds the storage entries of the partitions that hold any of `changedItems`, from `allItems`.
 * A partition left without items maps to undefined, which removes its entry.
 */
export function buildPartitionEntries<Item>(
  allItems: Iterable<Item>,
  changedItems: Item[],
  getEntryName: (item: Item) => string,
): Record<string, Item[] | undefined> {
  const entries: Record<string, Item[] | undefined> = {};
  for (const item of changedItems) entries[getEntryName(item)] = undefined;
  for (const item of allItems) {
    const name = getEntryName(item);
    if (name in entries) (entries[name] ??= []).push(item);
  }
  return entries;
}
