import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { decodeHistoryFile, MAX_FILE_BYTES } from '@/lib/import/decodeHistoryFile';
import { parseHistoryFile } from '@/lib/import/parseHistoryFile';
import { IMPORT_TIMESTAMP, type ImportPlan, planImport } from '@/lib/import/planImport';
import type { DateOrder, ParsedHistory, ParseResult } from '@/lib/import/types';
import type { PickedDocument } from '@/services/device/files';

import { useToday } from './useClock';
import { useServices } from './useServices';
import { useAccount } from './useSession';

interface ReadRequest {
  file: PickedDocument;
  dateOrder?: DateOrder;
}

export interface ReadHistory {
  file: PickedDocument;
  result: ParseResult;
}

async function readHistoryFile({ file, dateOrder }: ReadRequest): Promise<ParseResult> {
  // Checked before reading, because an oversized file could exhaust the memory.
  if (file.sizeBytes > MAX_FILE_BYTES) return { success: false, cause: 'file_too_large' };
  const decoded = decodeHistoryFile(await file.readBytes());
  return decoded.success ? parseHistoryFile(decoded.text, { dateOrder }) : decoded;
}

/** Parses `file`, or one that she picks when it is omitted. Cancelling does not call `onRead`. */
export function useReadHistoryMutation(onRead: (history: ReadHistory) => void) {
  const { files } = useServices();
  return useMutation({
    async mutationFn(request: Partial<ReadRequest>) {
      // No media type filter: .cluedata has no registered type, and providers mislabel CSV.
      const file = request.file ?? (await files.pickDocument());
      if (file) onRead({ file, result: await readHistoryFile({ ...request, file }) });
    },
  });
}

/** What importing `history` would add to the diary as it is now. */
export function useImportPlan(history: ParsedHistory): ImportPlan {
  const { sync } = useAccount();
  const daysByDate = useStore(sync.collections.cycleDays.store, ({ items }) => items);
  return planImport(history, [...daysByDate.values()], useToday());
}

export function useImportMutation() {
  const { sync } = useAccount();
  return useMutation({
    mutationFn: ({ changes }: ImportPlan) =>
      sync.saveChanges(sync.collections.cycleDays, changes, IMPORT_TIMESTAMP),
  });
}

/** The number of days of a saved `plan` that have left the upload queue. */
export function useUploadedDayCount(plan: ImportPlan): number {
  const { sync } = useAccount();
  const queue = useStore(sync.collections.cycleDays.store, (state) => state.queue);
  const queuedDates = new Set(queue.map(({ change }) => change.date));
  return plan.changes.filter(({ date }) => !queuedDates.has(date)).length;
}
