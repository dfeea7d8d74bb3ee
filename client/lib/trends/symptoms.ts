import { PAIN_LOCATIONS, SYMPTOMS } from '@/constants/tracking';
import { addCalendarDays } from '@/lib/date/calendarDate';
import type { CalendarDate, CycleDay, PainLocation, Symptom } from '@/services/api/generated';

import {
  createFigure,
  type Figure,
  MIN_LOGGED_DAY_COUNT,
  selectLoggedDays,
  TREND_DAY_COUNT,
} from './figures';

const WARNING_SIGNS: readonly Symptom[] = ['blood_in_stool', 'blood_in_urine'];

export interface SymptomCount {
  symptom: Symptom;
  dayCount: number;
}

export interface PainLocationCount {
  location: PainLocation;
  dayCount: number;
}

interface DayShare {
  dayCount: number;
  /** A whole number from 0 to 100. */
  percentage: number;
}

export interface SymptomShare {
  symptom: Symptom;
  periodDays: Figure<DayShare>;
  otherDays: Figure<DayShare>;
}

function countSymptomDays(cycleDays: readonly CycleDay[], symptom: Symptom): number {
  return cycleDays.filter((day) => day.symptoms?.includes(symptom)).length;
}

/** The symptoms that occur, most frequent first, ties in display order. */
export function countSymptoms(cycleDays: readonly CycleDay[]): SymptomCount[] {
  return SYMPTOMS.map((symptom) => ({ symptom, dayCount: countSymptomDays(cycleDays, symptom) }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

export function countWarningSigns(cycleDays: readonly CycleDay[]): SymptomCount[] {
  return countSymptoms(cycleDays).filter(({ symptom }) => WARNING_SIGNS.includes(symptom));
}

/** The locations that occur, most frequent first, ties in display order. */
export function countPainLocations(cycleDays: readonly CycleDay[]): PainLocationCount[] {
  return PAIN_LOCATIONS.map((location) => ({
    location,
    dayCount: cycleDays.filter((day) => day.painLocations?.includes(location)).length,
  }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** Every symptom: those logged most in the last 90 days first, the rest in display order. */
export function sortSymptomsByUsage(
  cycleDays: readonly CycleDay[],
  today: CalendarDate,
): Symptom[] {
  const recentDays = selectLoggedDays(
    cycleDays,
    addCalendarDays(today, 1 - TREND_DAY_COUNT),
    today,
  );
  const usedSymptoms = countSymptoms(recentDays).map(({ symptom }) => symptom);
  return [...new Set([...usedSymptoms, ...SYMPTOMS])];
}

function calculateShare(loggedDays: readonly CycleDay[], symptom: Symptom): Figure<DayShare> {
  return createFigure(loggedDays.length, MIN_LOGGED_DAY_COUNT, () => {
    const dayCount = countSymptomDays(loggedDays, symptom);
    return { dayCount, percentage: Math.round((100 * dayCount) / loggedDays.length) };
  });
}

/** One entry per symptom that occurs, most frequent first. Both arguments hold logged days only. */
export function calculateSymptomShares(
  periodDays: readonly CycleDay[],
  otherDays: readonly CycleDay[],
): SymptomShare[] {
  return countSymptoms([...periodDays, ...otherDays]).map(({ symptom }) => ({
    symptom,
    periodDays: calculateShare(periodDays, symptom),
    otherDays: calculateShare(otherDays, symptom),
  }));
}
