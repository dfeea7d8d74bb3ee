import type { CycleSummary } from '@/lib/cycle/summary';
import { formatDate } from '@/lib/date/formatDate';
import { formatCount, selectNoun } from '@/lib/text/formatCount';

import { NO_VALUE, type Stat } from './figureText';

/** "27–31", or "28" when every cycle has the same length. */
export function formatLengthRange({
  shortest,
  longest,
}: {
  shortest: number;
  longest: number;
}): string {
  return shortest === longest ? String(shortest) : `${shortest}–${longest}`;
}

/** Without a typical length (one cycle, or cycles out of range), the first figure is the range. */
export function listCycleStats({ typical, recent, cycleCount, history }: CycleSummary): Stat[] {
  const getCaption = (count: number | undefined) =>
    count ? `From ${formatCount(count, 'cycle')}` : 'Needs 2 periods';
  const range = recent ? formatLengthRange(recent) : NO_VALUE;
  const firstDate = history.at(-1)?.startDate;
  return [
    {
      label: 'Days per cycle',
      value: typical ? String(typical.cycleLength) : range,
      caption: typical?.skippedCount
        ? `From ${typical.cycleCount} of ${typical.cycleCount + typical.skippedCount} cycles`
        : getCaption((typical ?? recent)?.cycleCount),
    },
    {
      label: `${selectNoun(recent?.periodLength ?? 0, 'Day')} per period`,
      value: recent ? String(recent.periodLength) : NO_VALUE,
      caption: getCaption(recent?.cycleCount),
    },
    {
      label: `${selectNoun(cycleCount, 'Cycle')} recorded`,
      value: String(cycleCount),
      caption: firstDate
        ? `Since ${formatDate(firstDate, 'shortMonth')} ${firstDate.slice(0, 'YYYY'.length)}`
        : 'None yet',
    },
  ];
}

export function describeLastPeriod({ lastPeriodStartDate }: CycleSummary): string {
  return lastPeriodStartDate
    ? `Last period started ${formatDate(lastPeriodStartDate, 'short')}`
    : 'No periods logged';
}
