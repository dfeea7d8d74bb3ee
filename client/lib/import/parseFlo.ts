import { z } from 'zod';

import type { DayFields } from '@/lib/cycle/loggedDay';
import { countDaysBetween } from '@/lib/date/calendarDate';
import { listDates } from '@/lib/date/listDates';

import { parseIsoDate } from './dates';
import { HistoryBuilder } from './HistoryBuilder';
import { readDatedEntries } from './jsonEntries';
import type { ParsedHistory } from './types';

/** A longer period is taken to have a wrong end date. */
const MAX_PERIOD_LENGTH = 60;

const FIELDS_BY_SYMPTOM = new Map<string, DayFields>([
  ['DrawingPain', { symptoms: ['cramps'] }],
  ['Backache', { painLocations: ['lower_back'] }],
  ['Bloating', { symptoms: ['bloating'] }],
  ['Diarrhea', { symptoms: ['diarrhoea'] }],
  ['Fatigue', { symptoms: ['fatigue'] }],
  ['Headache', { symptoms: ['headache'] }],
  ['TenderBreasts', { symptoms: ['tender_breasts'] }],
  ['Insomnia', { symptoms: ['poor_sleep'] }],
]);

const listSchema = z
  .array(z.unknown())
  .nullish()
  .transform((entries) => entries ?? []);
const sectionSchema = z.object({
  cycles: listSchema,
  point_events_manual_v2: listSchema,
  notes: listSchema,
});
const fileSchema = z.object({
  operationalData: sectionSchema,
  pointEventsManualData: sectionSchema.nullish(),
  notes: listSchema,
});

const cycleSchema = z
  .object({ period_start_date: z.string(), period_end_date: z.string().nullish() })
  .transform((cycle) => ({
    date: cycle.period_start_date,
    endDateText: cycle.period_end_date || cycle.period_start_date,
  }));
const eventSchema = z
  .object({
    category: z.string(),
    subcategory: z.string().nullish(),
    date: z.string().nullish(),
    local_date: z.string().nullish(),
  })
  .transform((event) => ({ ...event, date: event.local_date || event.date || '' }));
const noteSchema = z.object({ date: z.string(), text: z.string() });

function addPeriods(builder: HistoryBuilder, entries: unknown[]): void {
  for (const { date, endDateText } of readDatedEntries(entries, cycleSchema, builder.skipLog)) {
    const endDate = parseIsoDate(endDateText);
    const periodLength = endDate === null ? 0 : countDaysBetween(date, endDate) + 1;
    if (periodLength < 1 || periodLength > MAX_PERIOD_LENGTH) {
      builder.skipLog.add('invalid_date', `${date} to ${endDate ?? endDateText}`);
      continue;
    }
    // `period_intensity` is unused: whether its day keys start at 0 or 1 is undocumented.
    listDates(date, periodLength).forEach((periodDate) =>
      builder.addPeriodDayWithoutFlow(periodDate),
    );
  }
}

function addEvents(builder: HistoryBuilder, entries: unknown[]): void {
  for (const { date, category, subcategory } of readDatedEntries(
    entries,
    eventSchema,
    builder.skipLog,
  )) {
    const fields = category === 'Symptom' && FIELDS_BY_SYMPTOM.get(subcategory ?? '');
    if (fields) {
      builder.addFields(date, fields);
    } else {
      builder.skipLog.add(
        'unsupported_entry',
        subcategory ? `${category}: ${subcategory}` : category,
      );
    }
  }
}

function addNotes(builder: HistoryBuilder, entries: unknown[]): void {
  for (const { date, text } of readDatedEntries(entries, noteSchema, builder.skipLog)) {
    builder.addFields(date, { note: text.trim() });
  }
}

/** Null when `json` is not a Flo export. */
export function parseFlo(json: unknown): ParsedHistory | null {
  const file = fileSchema.safeParse(json).data;
  if (!file) return null;

  const builder = new HistoryBuilder();
  addPeriods(builder, file.operationalData.cycles);
  for (const section of [file.operationalData, file.pointEventsManualData]) {
    addEvents(builder, section?.point_events_manual_v2 ?? []);
    addNotes(builder, section?.notes ?? []);
  }
  addNotes(builder, file.notes);
  return builder.build('flo');
}
