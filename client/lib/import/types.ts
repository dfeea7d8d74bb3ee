import type { CycleDay } from '@/services/api/generated';

export type HistoryFormat = 'clue' | 'clue_backup' | 'flo' | 'drip' | 'spreadsheet';

export type DateOrder = 'day_first' | 'month_first';

export interface ParseOptions {
  /** Applies only when the file's own dates do not determine the order. */
  dateOrder?: DateOrder;
}

export type SkipReason =
  | 'invalid_date'
  | 'invalid_value'
  | 'malformed_entry'
  | 'unsupported_entry'
  | 'unsupported_column'
  | 'conflicting_value'
  | 'truncated_note'
  | 'future_date'
  | 'already_logged';

export interface SkippedGroup {
  reason: SkipReason;
  count: number;
  /** The first few distinct cases, short enough to display. */
  examples: string[];
}

export interface ParsedHistory {
  success: true;
  format: HistoryFormat;
  /** One entry per date, oldest first, each with at least one field and valid for the API. */
  cycleDays: CycleDay[];
  skipped: SkippedGroup[];
  /** True when the file marks period days without a usable flow, so they are read as medium. */
  hasAssumedFlow: boolean;
}

export type ImportFailure = { success: false } & (
  | {
      cause:
        | 'file_too_large'
        | 'zip_archive'
        | 'not_utf8'
        | 'empty_file'
        | 'unknown_format'
        | 'malformed_json'
        | 'ambiguous_year';
    }
  | { cause: 'malformed_csv'; rowNumber: number }
  /** Parse again with `dateOrder`. `example` is a date as the file spells it. */
  | { cause: 'ambiguous_date_order'; example: string }
);

export type ParseResult = ParsedHistory | ImportFailure;
