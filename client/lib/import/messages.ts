import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import { DayNoteSchema } from '@/services/api/generated/schemas.gen';

import { MAX_FILE_MEGABYTES } from './decodeHistoryFile';
import type { HistoryFormat, ImportFailure, SkippedGroup, SkipReason } from './types';

export const HISTORY_FORMAT_LABELS: Record<HistoryFormat, string> = {
  clue: 'Clue',
  clue_backup: 'Clue backup',
  flo: 'Flo',
  drip: 'drip',
  spreadsheet: 'Spreadsheet',
};

export const ASSUMED_FLOW_MESSAGE =
  "Where we can't tell how heavy a period day was, it will be added as medium. You can change any day afterwards.";

export function describeImportFailure(failure: ImportFailure): string {
  switch (failure.cause) {
    case 'file_too_large':
      return `This file is larger than ${MAX_FILE_MEGABYTES} MB. Choose a smaller file, or split it into parts.`;
    case 'zip_archive':
      return 'This is a ZIP file or a workbook. Extract a ZIP and choose the file inside (for Clue, measurements.json). Save a workbook as CSV.';
    case 'not_utf8':
      return 'This file isn\'t UTF-8 text. Open it in your spreadsheet app, save it as "CSV UTF-8" and try again.';
    case 'empty_file':
      return 'This file is empty. Export it again, or choose another file.';
    case 'unknown_format':
      return "We don't recognise this file. Choose an export from Clue, Flo or drip, or a CSV with a Date column and a column such as Flow, Pain, Symptoms or Note.";
    case 'malformed_json':
      return 'This file is incomplete or damaged. Download it again and try once more.';
    case 'malformed_csv':
      return `A quotation mark is missing or misplaced in row ${failure.rowNumber}. Correct it and try again.`;
    case 'ambiguous_year':
      return "We can't tell which part of each date is the year. Write years with four digits, as in 2026-03-14, and try again.";
    case 'ambiguous_date_order':
      return `This file has dates such as ${failure.example}. Does the day or the month come first?`;
  }
}

export function describeSkippedGroup({ reason, count }: SkippedGroup): string {
  const entries = formatCount(count, 'entry', 'entries');
  switch (reason) {
    case 'invalid_date':
      return `${entries} without a date we can use`;
    case 'invalid_value':
      return `${formatCount(count, 'value')} we don't recognise`;
    case 'malformed_entry':
      return `${entries} we couldn't read`;
    case 'unsupported_entry':
      return `${entries} of a kind that Avens doesn't import`;
    case 'unsupported_column':
      return `${formatCount(count, 'column')} that Avens doesn't import`;
    case 'conflicting_value':
      return `${formatCount(count, 'extra value')} for the same day (the first is kept)`;
    case 'truncated_note':
      return `The end of ${formatCount(count, 'note')} longer than ${DayNoteSchema.maxLength} characters`;
    case 'future_date':
      return `${formatCount(count, 'day')} in the future`;
    case 'already_logged':
      return `Details already in your diary on ${formatCount(count, 'day')} (yours are kept)`;
  }
}

/** The reasons whose examples are valid calendar dates. */
const DATE_REASONS: SkipReason[] = [
  'conflicting_value',
  'truncated_note',
  'future_date',
  'already_logged',
];

export function describeSkippedExamples({ reason, count, examples }: SkippedGroup): string {
  const labels = DATE_REASONS.includes(reason)
    ? examples.map((date) => formatDate(date, 'short'))
    : examples;
  return `${count > labels.length ? 'Such as ' : ''}${labels.join(' · ')}`;
}
