import { isLoggedDay, type DayFields } from '@/lib/cycle/loggedDay';
import { compareByDate } from '@/lib/cycle/periods';
import type { CalendarDate, CycleDay } from '@/services/api/generated';
import { DayNoteSchema } from '@/services/api/generated/schemas.gen';

import { SkipLog } from './SkipLog';
import type { HistoryFormat, ParsedHistory } from './types';

/** NUL and unpaired surrogates, which the server cannot store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Merges the entries of a file, which may hold several per date, into valid days. */
export class HistoryBuilder {
  readonly skipLog = new SkipLog();
  private readonly daysByDate = new Map<CalendarDate, CycleDay>();
  private readonly notesByDate = new Map<CalendarDate, Set<string>>();
  private hasAssumedFlow = false;

  /** Lists and notes accumulate. Of two different values for another field, the first is kept. */
  addFields(date: CalendarDate, fields: DayFields): void {
    const day = this.daysByDate.get(date) ?? { date };
    this.daysByDate.set(date, day);

    this.setOnce(day, 'flow', fields.flow);
    this.setOnce(day, 'pain', fields.pain);
    this.setOnce(day, 'activityImpact', fields.activityImpact);
    if (fields.symptoms) day.symptoms = mergeLists(day.symptoms, fields.symptoms);
    if (fields.painLocations) {
      day.painLocations = mergeLists(day.painLocations, fields.painLocations);
    }
    const note = fields.note?.replace(UNSTORABLE_CHARACTERS, '');
    if (note)
      this.notesByDate.set(date, (this.notesByDate.get(date) ?? new Set<string>()).add(note));
  }

  addPeriodDayWithoutFlow(date: CalendarDate): void {
    this.hasAssumedFlow = true;
    this.addFields(date, { flow: 'medium' });
  }

  build(format: HistoryFormat): ParsedHistory {
    const cycleDays = [...this.daysByDate.values()]
      .map((day) => this.attachNote(day))
      .filter(isLoggedDay)
      .sort(compareByDate);
    return {
      success: true,
      format,
      cycleDays,
      skipped: this.skipLog.listGroups(),
      hasAssumedFlow: this.hasAssumedFlow,
    };
  }

  private setOnce<Field extends 'flow' | 'pain' | 'activityImpact'>(
    day: CycleDay,
    field: Field,
    value: CycleDay[Field],
  ): void {
    if (value === undefined) return;
    day[field] ??= value;
    if (day[field] !== value) this.skipLog.add('conflicting_value', day.date);
  }

  private attachNote(day: CycleDay): CycleDay {
    const notes = this.notesByDate.get(day.date);
    if (!notes) return day;
    const codePoints = Array.from([...notes].join('\n'));
    if (codePoints.length > DayNoteSchema.maxLength) this.skipLog.add('truncated_note', day.date);
    return { ...day, note: codePoints.slice(0, DayNoteSchema.maxLength).join('') };
  }
}

function mergeLists<Item>(existingItems: Item[] | undefined, newItems: Item[]): Item[] {
  return [...new Set([...(existingItems ?? []), ...newItems])];
}
