import { z } from 'zod';

import { addClueOption } from './clueOptions';
import { HistoryBuilder } from './HistoryBuilder';
import { readDatedEntries } from './jsonEntries';
import type { ParsedHistory } from './types';

const daySchema = z
  .object({ day: z.string() })
  .passthrough()
  .transform(({ day, ...categories }) => ({ date: day, categories }));
const fileSchema = z.object({ data: z.array(z.unknown()) });

/** Null when `json` is not the content of a `.cluedata` file. */
export function parseClueBackup(json: unknown): ParsedHistory | null {
  const entries = fileSchema.safeParse(json).data?.data;
  if (!entries?.some((entry) => daySchema.safeParse(entry).success)) return null;

  const builder = new HistoryBuilder();
  for (const { date, categories } of readDatedEntries(entries, daySchema, builder.skipLog)) {
    for (const [category, value] of Object.entries(categories)) {
      for (const option of [value ?? []].flat()) {
        if (typeof option === 'string') {
          addClueOption(builder, date, category, option);
        } else {
          builder.skipLog.add('unsupported_entry', category.replaceAll('_', ' '));
        }
      }
    }
  }
  return builder.build('clue_backup');
}
