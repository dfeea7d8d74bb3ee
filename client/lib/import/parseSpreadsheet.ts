import type { DayField, DayFields } from '@/lib/cycle/loggedDay';
import { PainLevelSchema } from '@/services/api/generated/schemas.gen';

import {
  type CsvRow,
  describeCell,
  describeColumn,
  findCsvHeader,
  isBlank,
  normalizeKey,
  normalizeNote,
  readCsvRows,
} from './csvTable';
import { DIARY_CSV_HEADER } from './exportDiaryCsv';
import { unescapeFormulas } from './formulas';
import { HistoryBuilder } from './HistoryBuilder';
import {
  ACTIVITY_IMPACTS_BY_KEY,
  FIELDS_BY_KEY,
  FLOWS_BY_KEY,
  PAIN_LOCATIONS_BY_KEY,
  PERIOD_MARKER_KEYS,
  SYMPTOMS_BY_KEY,
} from './spreadsheetTerms';
import type { ParseOptions, ParseResult } from './types';

type CodedField = Exclude<DayField, 'note'>;

const LIST_SEPARATORS = /[,;|\r\n]/;
const MISSING_VALUE = /^(?:[-–—]*|n\/?a|null)$/i;
/** "7", "7.0", "7,0" or "7/10". */
const WHOLE_PAIN_LEVEL = /^\+?(\d+)(?:[.,]0+)?(?: ?\/ ?10)?$/;

function parseValue(field: CodedField, text: string): DayFields | undefined {
  const key = normalizeKey(text);
  switch (field) {
    case 'flow': {
      const flow = FLOWS_BY_KEY.get(key);
      return key === 'spotting' ? { symptoms: ['spotting'] } : flow && { flow };
    }
    case 'pain': {
      const pain = Number(WHOLE_PAIN_LEVEL.exec(text.normalize('NFKC'))?.[1]);
      return pain >= PainLevelSchema.minimum && pain <= PainLevelSchema.maximum
        ? { pain }
        : undefined;
    }
    case 'symptoms': {
      const symptom = SYMPTOMS_BY_KEY.get(key);
      return symptom && { symptoms: [symptom] };
    }
    case 'painLocations': {
      const painLocation = PAIN_LOCATIONS_BY_KEY.get(key);
      return painLocation && { painLocations: [painLocation] };
    }
    case 'activityImpact': {
      const activityImpact = ACTIVITY_IMPACTS_BY_KEY.get(key);
      return activityImpact && { activityImpact };
    }
  }
}

function addCell(builder: HistoryBuilder, row: CsvRow, field: CodedField, cell: string): void {
  const isList = field === 'symptoms' || field === 'painLocations';
  const values = (isList ? cell.split(LIST_SEPARATORS) : [cell])
    .map((value) => value.trim())
    .filter((value) => !MISSING_VALUE.test(value));

  for (const value of values) {
    const fields = parseValue(field, value);
    if (fields) {
      builder.addFields(row.date, fields);
    } else if (field === 'flow' && PERIOD_MARKER_KEYS.has(normalizeKey(value))) {
      builder.addPeriodDayWithoutFlow(row.date);
    } else {
      builder.skipLog.add('invalid_value', describeCell(row.rowNumber, value));
    }
  }
}

/** Null when `text` has no header with a date column and one of the day's fields. */
export function parseSpreadsheet(text: string, options: ParseOptions): ParseResult | null {
  const header = findCsvHeader(text, (key) => FIELDS_BY_KEY.has(key));
  if (!header) return null;
  const builder = new HistoryBuilder();
  const table = readCsvRows(text, header, options, builder.skipLog);
  if (!table.success) return table;

  // In the app's own export, the white space of a note is the user's and not an editor's.
  const isDiaryExport = text.startsWith(DIARY_CSV_HEADER);
  const unsupportedColumns = new Set<string>();
  for (const row of table.rows) {
    row.cells.forEach((cell, columnIndex) => {
      const field = FIELDS_BY_KEY.get(header.keys[columnIndex] ?? '');
      if (field === 'note') {
        builder.addFields(row.date, {
          note: unescapeFormulas(isDiaryExport ? cell : normalizeNote(cell)),
        });
      } else if (field) {
        addCell(builder, row, field, cell);
      } else if (columnIndex !== header.dateColumnIndex && !isBlank(cell)) {
        unsupportedColumns.add(describeColumn(header, columnIndex));
      }
    });
  }
  unsupportedColumns.forEach((name) => builder.skipLog.add('unsupported_column', name));
  return builder.build('spreadsheet');
}
