/** Matches from the start of any word, ignoring case, accents, hyphens and extra spaces. */
export function matchesSearch(text: string, searchText: string): boolean {
  return ` ${normalizeText(text)}`.includes(` ${normalizeText(searchText)}`);
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s'’-]+/g, ' ')
    .trim()
    .toLowerCase();
}
