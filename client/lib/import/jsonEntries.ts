import type { z } from 'zod';

import { parseIsoDate } from './dates';
import type { SkipLog } from './SkipLog';

/**
 * The `entries` that match `schema`, with `date` reduced to a calendar date. Each is validated on
 * its own, so that a malformed one is recorded in `skipLog` and does not fail the file.
 */
export function readDatedEntries<Entry extends { date: string }>(
  entries: readonly unknown[],
  schema: z.ZodType<Entry, z.ZodTypeDef, unknown>,
  skipLog: SkipLog,
): Entry[] {
  return entries.flatMap((entry, entryIndex) => {
    const result = schema.safeParse(entry);
    if (!result.success) {
      skipLog.add('malformed_entry', `Entry ${entryIndex + 1}`);
      return [];
    }
    const date = parseIsoDate(result.data.date);
    if (date === null) {
      skipLog.add('invalid_date', result.data.date);
      return [];
    }
    return [{ ...result.data, date }];
  });
}
