import { formatDate } from '@/lib/date/formatDate';
import { formatCount } from '@/lib/text/formatCount';
import { type HeatMapRow, MAX_HEAT_MAP_DAY_COUNT } from '@/lib/trends/heatMap';
import type { PainPoint } from '@/lib/trends/trends';

function findHighestPain(cells: PainPoint[]): number | null {
  const painLevels = cells.flatMap(({ pain }) => pain ?? []);
  return painLevels.length > 0 ? Math.max(...painLevels) : null;
}

export function describeHeatMapRow({ startDate, cells }: HeatMapRow): string {
  const cycleText = `Cycle from ${formatDate(startDate, 'dayMonth')}`;
  const highestPain = findHighestPain(cells);
  if (highestPain === null) return `${cycleText}: pain not logged.`;
  const dayNumber = cells.findIndex(({ pain }) => pain === highestPain) + 1;
  return `${cycleText}: highest pain ${highestPain}, on day ${dayNumber}.`;
}

/** Compares only the cycles that have a pain level both on and off the period. May be empty. */
export function describeHeatMap(rows: readonly HeatMapRow[]): string {
  const comparisons = rows.flatMap(({ cells }) => {
    const periodPain = findHighestPain(cells.filter(({ isPeriod }) => isPeriod));
    const otherPain = findHighestPain(cells.filter(({ isPeriod }) => !isPeriod));
    return periodPain === null || otherPain === null ? [] : periodPain > otherPain;
  });
  const sentences: string[] = [];
  if (comparisons.length > 0) {
    sentences.push(
      `Pain peaked higher on period days than on other days in ${comparisons.filter(Boolean).length} of ${formatCount(comparisons.length, 'cycle')} with both logged.`,
    );
  }
  if (rows.some(({ isTruncated }) => isTruncated)) {
    sentences.push(`Days after day ${MAX_HEAT_MAP_DAY_COUNT} are left out.`);
  }
  return sentences.join(' ');
}
