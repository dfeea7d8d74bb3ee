// A spreadsheet whose locale separates by semicolons ignores our quotes and also starts a cell
// after a semicolon, tab or line break inside a field. papaparse's `escapeFormulae` covers only
// the start of a field.
const CELL_START = String.raw`(?<=^|[;\t\r\n])`;
// Leading apostrophes match too, so that unescaping removes only the one that escaping added.
const FORMULA_START = String.raw`(?=[ '"]*[=+\-@\t\r])`;

const ESCAPE_POSITIONS = new RegExp(`${CELL_START}${FORMULA_START}`, 'g');
const ESCAPE_APOSTROPHES = new RegExp(`${CELL_START}'${FORMULA_START}`, 'g');

/** Inserts an apostrophe wherever a spreadsheet could start to evaluate `text`. */
export function escapeFormulas(text: string): string {
  return text.replace(ESCAPE_POSITIONS, "'");
}

/** The inverse of `escapeFormulas`. */
export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPE_APOSTROPHES, '');
}
