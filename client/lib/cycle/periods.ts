import { countDaysBetween } from '@/lib/date/calendarDate';
import type { CalendarDate, CycleDay } from '@/services/api/generated';

/** Two bleeding days with at most this many other days between them share an episode. */
const MAX_EPISODE_GAP_DAYS = 2;
/** An episode that starts fewer days than this after a period's start extends that period. */
const PERIOD_EXTENSION_DAYS = 10;
/** A light episode that starts fewer days than this before a heavier one starts no period. */
const PREMENSTRUAL_BLEEDING_DAYS = 10;
/** Later than this after a period's start, there is no cycle day and no prediction. */
const MAX_DAYS_SINCE_PERIOD = 90;

export const MIN_CYCLE_LENGTH = 21;
export const MAX_CYCLE_LENGTH = 45;

export interface Period {
  startDate: CalendarDate;
  /** The last bleeding day, inclusive. */
  endDate: CalendarDate;
  bleedingDayCount: number;
}

interface Episode extends Period {
  isLightOnly: boolean;
}

export function isBleedingDay({ flow }: CycleDay): boolean {
  return flow === 'light' || flow === 'medium' || flow === 'heavy';
}

export function compareByDate(
  first: { date: CalendarDate },
  second: { date: CalendarDate },
): number {
  if (first.date > second.date) return 1;
  return first.date < second.date ? -1 : 0;
}

function findEpisodes(cycleDays: readonly CycleDay[]): Episode[] {
  const episodes: Episode[] = [];
  let episode: Episode | undefined;
  for (const { date, flow } of cycleDays.filter(isBleedingDay).sort(compareByDate)) {
    if (!episode || countDaysBetween(episode.endDate, date) - 1 > MAX_EPISODE_GAP_DAYS) {
      episode = { startDate: date, endDate: date, bleedingDayCount: 0, isLightOnly: true };
      episodes.push(episode);
    }
    episode.endDate = date;
    episode.bleedingDayCount += 1;
    episode.isLightOnly &&= flow === 'light';
  }
  return episodes;
}

function precedesHeavierEpisode(
  episode: Episode,
  episodes: Episode[],
  episodeIndex: number,
): boolean {
  // Episodes start on distinct days, so no later index can be close enough.
  return episodes
    .slice(episodeIndex + 1, episodeIndex + PREMENSTRUAL_BLEEDING_DAYS)
    .some(
      ({ isLightOnly, startDate }) =>
        !isLightOnly && countDaysBetween(episode.startDate, startDate) < PREMENSTRUAL_BLEEDING_DAYS,
    );
}

/** The periods in `cycleDays` (any order), oldest first, without bleeding between periods. */
export function findPeriods(cycleDays: readonly CycleDay[]): Period[] {
  const periods: Period[] = [];
  findEpisodes(cycleDays).forEach((episode, episodeIndex, episodes) => {
    const { startDate, endDate, bleedingDayCount, isLightOnly } = episode;
    const lastPeriod = periods.at(-1);
    const daysSinceLastStart = lastPeriod
      ? countDaysBetween(lastPeriod.startDate, startDate)
      : Infinity;

    if (lastPeriod && daysSinceLastStart < PERIOD_EXTENSION_DAYS) {
      lastPeriod.endDate = endDate;
      lastPeriod.bleedingDayCount += bleedingDayCount;
      return;
    }
    const isBetweenPeriods =
      isLightOnly &&
      (daysSinceLastStart < MIN_CYCLE_LENGTH ||
        precedesHeavierEpisode(episode, episodes, episodeIndex));
    if (!isBetweenPeriods) periods.push({ startDate, endDate, bleedingDayCount });
  });
  return periods;
}

/** True from a period's first to its last bleeding day, including the days between them. */
export function isPeriodDate(periods: readonly Period[], date: CalendarDate): boolean {
  const period = periods.findLast(({ startDate }) => startDate <= date);
  return period !== undefined && date <= period.endDate;
}

/** 1 on a period's first day; null before the first period and over 90 days after a start. */
export function getCycleDayNumber(periods: readonly Period[], date: CalendarDate): number | null {
  const period = periods.findLast(({ startDate }) => startDate <= date);
  if (!period) return null;
  const daysSinceStart = countDaysBetween(period.startDate, date);
  return daysSinceStart > MAX_DAYS_SINCE_PERIOD ? null : daysSinceStart + 1;
}
