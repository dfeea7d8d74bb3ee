import type { DayFields } from '@/lib/cycle/loggedDay';

import {
  type CsvRow,
  describeCell,
  describeColumn,
  findCsvHeader,
  isBlank,
  normalizeNote,
  readCsvRows,
} from './csvTable';
import { HistoryBuilder } from './HistoryBuilder';
import type { ParseOptions, ParseResult } from './types';

// Column keys are drip's headers after `normalizeKey`: `bleeding.value` is `bleedingvalue`.
const BLEEDING_KEY = 'bleedingvalue';
const EXCLUDE_KEY = 'bleedingexclude';
const NOTE_KEY = 'notevalue';
const FIELDS_BY_FLAG_KEY = new Map<string, DayFields>([
  ['paincramps', { symptoms: ['cramps'] }],
  ['painheadache', { symptoms: ['headache'] }],
  ['painmigraine', { symptoms: ['headache'] }],
  ['painnausea', { symptoms: ['nausea'] }],
  ['paintenderbreasts', { symptoms: ['tender_breasts'] }],
  ['painbackache', { painLocations: ['lower_back'] }],
  ['painovulationpain', { painLocations: ['pelvis'] }],
]);

const SPOTTING: DayFields = { symptoms: ['spotting'] };
/** Indexed by `bleeding.value`. */
const BLEEDING_LEVELS: DayFields[] = [
  SPOTTING,
  { flow: 'light' },
  { flow: 'medium' },
  { flow: 'heavy' },
];

/** Null for text that is not a boolean. An empty cell is false. */
function parseFlag(cell: string): boolean | null {
  if (/^(?:true|yes|y|1)$/i.test(cell.trim())) return true;
  return /^(?:false|no|n|0|)$/i.test(cell.trim()) ? false : null;
}

function addBleeding(
  builder: HistoryBuilder,
  row: CsvRow,
  cell: string,
  excludeCell: string,
): void {
  const fields = BLEEDING_LEVELS[Number(cell.replace(',', '.'))];
  const isExcluded = parseFlag(excludeCell);
  if (!fields || isExcluded === null) {
    builder.skipLog.add('invalid_value', describeCell(row.rowNumber, fields ? excludeCell : cell));
    return;
  }
  // Bleeding that she excluded in drip must not start a period, and spotting starts none.
  builder.addFields(row.date, isExcluded ? SPOTTING : fields);
}

function addFlag(builder: HistoryBuilder, row: CsvRow, cell: string, fields: DayFields): void {
  const isSet = parseFlag(cell);
  if (isSet === null) builder.skipLog.add('invalid_value', describeCell(row.rowNumber, cell));
  if (isSet) builder.addFields(row.date, fields);
}

/** Null when `text` has no drip header. */
export function parseDrip(text: string, options: ParseOptions): ParseResult | null {
  const header = findCsvHeader(text, (key) => key === BLEEDING_KEY);
  if (!header) return null;
  const builder = new HistoryBuilder();
  const table = readCsvRows(text, header, options, builder.skipLog);
  if (!table.success) return table;

  const excludeColumnIndex = header.keys.indexOf(EXCLUDE_KEY);
  const unsupportedColumns = new Set<string>();
  for (const row of table.rows) {
    row.cells.forEach((cell, columnIndex) => {
      const key = header.keys[columnIndex] ?? '';
      if (isBlank(cell) || key === EXCLUDE_KEY || columnIndex === header.dateColumnIndex) return;
      const flagFields = FIELDS_BY_FLAG_KEY.get(key);
      if (flagFields) {
        addFlag(builder, row, cell, flagFields);
      } else if (key === BLEEDING_KEY) {
        addBleeding(builder, row, cell, row.cells[excludeColumnIndex] ?? '');
      } else if (key === NOTE_KEY) {
        builder.addFields(row.date, { note: normalizeNote(cell) });
      } else if (cell.trim().toLowerCase() !== 'false') {
        unsupportedColumns.add(describeColumn(header, columnIndex));
      }
    });
  }
  unsupportedColumns.forEach((name) => builder.skipLog.add('unsupported_column', name));
  return builder.build('drip');
}
