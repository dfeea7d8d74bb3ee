import type { HistoryFormat } from '@/lib/import/types';

export const HISTORY_SOURCES = ['clue', 'flo', 'drip', 'spreadsheet'] satisfies HistoryFormat[];

export type HistorySource = (typeof HISTORY_SOURCES)[number];

export const INSTRUCTIONS: Record<HistorySource, string[]> = {
  clue: [
    "In Clue's settings, ask to download your data, and copy its password.",
    'Extract the ZIP file that Clue emails you, with that password.',
    'Choose measurements.json, or an older .cluedata backup.',
  ],
  flo: [
    'In Flo, ask for a copy of your data, from its settings or through its support team.',
    'Save the file Flo sends you. If it is a ZIP, extract it first.',
    'Choose the file ending in .json here.',
  ],
  drip: [
    "In drip's settings, export your data.",
    'Save the CSV file on this phone.',
    'Choose that file here.',
  ],
  spreadsheet: [
    'Use one row per day, with a Date column and any of Flow, Pain, Symptoms and Note.',
    'Write flow as light, medium or heavy, and pain from 0 to 10.',
    'Save it as CSV and choose that file here.',
  ],
};
