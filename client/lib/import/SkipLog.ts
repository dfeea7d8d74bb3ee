import type { SkippedGroup, SkipReason } from './types';

const MAX_EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 60;

/** Counts what an import leaves out, by reason. */
export class SkipLog {
  private readonly groups = new Map<SkipReason, SkippedGroup>();

  add(reason: SkipReason, example: string): void {
    const group = this.groups.get(reason) ?? { reason, count: 0, examples: [] };
    this.groups.set(reason, group);
    group.count += 1;
    if (group.examples.length < MAX_EXAMPLE_COUNT) {
      const shortExample = Array.from(example).slice(0, MAX_EXAMPLE_LENGTH).join('');
      if (!group.examples.includes(shortExample)) group.examples.push(shortExample);
    }
  }

  listGroups(): SkippedGroup[] {
    return [...this.groups.values()];
  }
}
