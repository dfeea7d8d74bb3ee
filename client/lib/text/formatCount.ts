/** `singular` for a `count` of 1, and `plural` for any other. */
export function selectNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 day", "2 days". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count} ${selectNoun(count, singular, plural)}`;
}
