import { z } from 'zod';

import { addClueOption } from './clueOptions';
import { HistoryBuilder } from './HistoryBuilder';
import { readDatedEntries } from './jsonEntries';
import type { ParsedHistory } from './types';

const measurementSchema = z.object({ type: z.string(), date: z.string(), value: z.unknown() });
const valueSchema = z.object({ option: z.string().optional(), text: z.string().optional() });

/** Null when `json` is not the content of Clue's `measurements.json`. */
export function parseClue(json: unknown): ParsedHistory | null {
  if (!Array.isArray(json) || !json.some((entry) => measurementSchema.safeParse(entry).success)) {
    return null;
  }

  const builder = new HistoryBuilder();
  for (const { type, date, value } of readDatedEntries(json, measurementSchema, builder.skipLog)) {
    for (const item of [value].flat()) {
      const { option, text } = valueSchema.safeParse(item).data ?? {};
      if (type === 'notes' && text !== undefined) {
        builder.addFields(date, { note: text.trim() });
      } else if (option !== undefined) {
        addClueOption(builder, date, type, option);
      } else {
        builder.skipLog.add('unsupported_entry', type.replaceAll('_', ' '));
      }
    }
  }
  return builder.build('clue');
}
