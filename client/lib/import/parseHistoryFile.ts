import { parseClue } from './parseClue';
import { parseClueBackup } from './parseClueBackup';
import { parseDrip } from './parseDrip';
import { parseFlo } from './parseFlo';
import { parseSpreadsheet } from './parseSpreadsheet';
import type { ParseOptions, ParseResult } from './types';

/** An object or an array; a CSV title such as "[Draft] diary" or "[2027]" does not match. */
const JSON_START = /^(?:\{|\[\s*(?:[{["]|(?:null|true|false|-?[\d.]+)\s*,))/;

function parseJsonHistory(text: string): ParseResult | null {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { success: false, cause: 'malformed_json' };
  }
  return parseClue(json) ?? parseFlo(json) ?? parseClueBackup(json);
}

/** Recognizes the format of `text` from its content. Never throws. */
export function parseHistoryFile(text: string, options: ParseOptions = {}): ParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { success: false, cause: 'empty_file' };

  // Leading empty rows and cells are significant in a CSV, so only the byte order mark is removed.
  const csvText = text.replace(/^\uFEFF/, '');
  const result = JSON_START.test(trimmedText)
    ? parseJsonHistory(trimmedText)
    : (parseDrip(csvText, options) ?? parseSpreadsheet(csvText, options));
  return result ?? { success: false, cause: 'unknown_format' };
}
