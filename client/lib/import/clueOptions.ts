import type { DayFields } from '@/lib/cycle/loggedDay';
import type { CalendarDate } from '@/services/api/generated';

import type { HistoryBuilder } from './HistoryBuilder';

/** Keyed by `category:option`, for both of Clue's formats. */
const FIELDS_BY_OPTION = new Map<string, DayFields>([
  ['period:none', { flow: 'none' }],
  ['period:light', { flow: 'light' }],
  ['period:medium', { flow: 'medium' }],
  ['period:heavy', { flow: 'heavy' }],
  ['period:very_heavy', { flow: 'heavy' }],
  ['period:spotting', { symptoms: ['spotting'] }],
  ['pain:cramps', { symptoms: ['cramps'] }],
  ['pain:period_cramps', { symptoms: ['cramps'] }],
  ['pain:breast_tenderness', { symptoms: ['tender_breasts'] }],
  ['pain:tender_breasts', { symptoms: ['tender_breasts'] }],
  ['pain:headache', { symptoms: ['headache'] }],
  ['pain:migraine', { symptoms: ['headache'] }],
  ['pain:migraine_with_aura', { symptoms: ['headache'] }],
  ['pain:lower_back', { painLocations: ['lower_back'] }],
  ['pain:ovulation', { painLocations: ['pelvis'] }],
  ['pain:ovulation_pain', { painLocations: ['pelvis'] }],
  ['energy:tired', { symptoms: ['fatigue'] }],
  ['energy:exhausted', { symptoms: ['fatigue'] }],
  ['digestion:nauseous', { symptoms: ['nausea'] }],
]);

export function addClueOption(
  builder: HistoryBuilder,
  date: CalendarDate,
  category: string,
  option: string,
): void {
  // Every option of the spotting category means spotting.
  const fields = FIELDS_BY_OPTION.get(
    category === 'spotting' ? 'period:spotting' : `${category}:${option}`,
  );
  if (fields) {
    builder.addFields(date, fields);
  } else {
    builder.skipLog.add('unsupported_entry', `${category}: ${option}`.replaceAll('_', ' '));
  }
}
