import Papa from 'papaparse';

import type { CalendarDate } from '@/services/api/generated';

import { parseDateCell, resolveDateOrder } from './dates';
import type { SkipLog } from './SkipLog';
import type { ImportFailure, ParseOptions } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
/** Titles and empty rows may precede the header within this many characters. */
const HEADER_SEARCH_LENGTH = 16_384;
/** Bounds the regular expression's backtracking stack; far more than a valid note can hold. */
const MAX_QUOTES_PER_FIELD = 10_000;
/** In order of preference: beside a "Date" column, "Day" is a weekday or a cycle day. */
const DATE_COLUMN_KEYS = ['date', 'entrydate', 'datetime', 'timestamp', 'day'];

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  dateColumnIndex: number;
  names: string[];
  /** `names` after `normalizeKey`. */
  keys: string[];
}

export interface CsvRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number;
  date: CalendarDate;
  cells: string[];
}

/**
 * Drops case, spacing, punctuation and a bracketed hint: "Pain (0-10)" becomes "pain". A hint that
 * names another scale is kept, so that "Pain (1-5)" is not read as pain out of 10.
 */
export function normalizeKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\([^()]*\)/g, (hint) => (/\d/.test(hint) && !/\b10\b/.test(hint) ? hint : ''))
    .replace(/[^a-z0-9]/g, '');
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

export function describeCell(rowNumber: number, cell: string): string {
  return isBlank(cell) ? `Row ${rowNumber}` : `Row ${rowNumber}: ${cell.trim()}`;
}

export function describeColumn(header: CsvHeader, columnIndex: number): string {
  return header.names[columnIndex]?.trim() || `Column ${columnIndex + 1}`;
}

/**
 * Rewrites three forms that papaparse misreads: mixed row terminators, spaces around an enclosed
 * field, and doubled quotes in an unenclosed field, which drip writes.
 */
function normalizeCsv(text: string, delimiter: string): string {
  const enclosedField = ` *("[^"]*(?:""[^"]*){0,${MAX_QUOTES_PER_FIELD}}") *(?=[${delimiter}\\r\\n]|$)`;
  const unenclosedField = `([^${delimiter}\\r\\n]+)`;
  const tokens = new RegExp(`${enclosedField}|${unenclosedField}|\\r\\n?`, 'g');
  return text.replace(tokens, (_token, enclosed?: string, unenclosed?: string) => {
    if (!unenclosed) return enclosed ?? '\n';
    const hasOnlyDoubledQuotes =
      unenclosed.includes('""') && !unenclosed.replaceAll('""', '').includes('"');
    return hasOnlyDoubledQuotes ? `"${unenclosed}"` : unenclosed;
  });
}

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(normalizeCsv(text, delimiter), { delimiter, newline: '\n' });
}

/** The first row with a date column and a column for which `isKnownColumn` holds. */
export function findCsvHeader(
  text: string,
  isKnownColumn: (key: string) => boolean,
): CsvHeader | null {
  for (const delimiter of DELIMITERS) {
    const { data } = parseCsv(text.slice(0, HEADER_SEARCH_LENGTH), delimiter);
    for (const [rowIndex, names] of data.entries()) {
      const keys = names.map(normalizeKey);
      const dateKey = DATE_COLUMN_KEYS.find((key) => keys.includes(key));
      if (dateKey && keys.some(isKnownColumn)) {
        return { delimiter, rowIndex, dateColumnIndex: keys.indexOf(dateKey), names, keys };
      }
    }
  }
  return null;
}

/** The dated rows below `header`. Other non-empty rows are recorded in `skipLog`. */
export function readCsvRows(
  text: string,
  header: CsvHeader,
  options: ParseOptions,
  skipLog: SkipLog,
): { success: true; rows: CsvRow[] } | ImportFailure {
  const { data, errors } = parseCsv(text, header.delimiter);
  // An unbalanced quote merges the following rows into one field, so no later row is reliable.
  if (errors[0])
    return { success: false, cause: 'malformed_csv', rowNumber: (errors[0].row ?? 0) + 1 };

  const records = data
    .map((cells, rowIndex) => ({
      cells,
      rowNumber: rowIndex + 1,
      dateCell: cells[header.dateColumnIndex] ?? '',
    }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => !cells.every(isBlank));
  const order = resolveDateOrder(
    records.map(({ dateCell }) => dateCell),
    options.dateOrder,
  );
  if (!order.success) return order;

  const rows: CsvRow[] = [];
  for (const { cells, rowNumber, dateCell } of records) {
    const date = parseDateCell(dateCell, order.dateOrder);
    if (date === null) {
      skipLog.add('invalid_date', describeCell(rowNumber, dateCell));
    } else if (!cells.slice(header.names.length).every(isBlank)) {
      // An unquoted delimiter has shifted an unknown number of cells into other columns.
      skipLog.add('malformed_entry', describeCell(rowNumber, 'more cells than headings'));
    } else {
      rows.push({ rowNumber, date, cells });
    }
  }
  return { success: true, rows };
}

/** Removes the padding and line terminators that an editor adds to a note. */
export function normalizeNote(cell: string): string {
  return cell.trim().replace(/\r\n?/g, '\n');
}
