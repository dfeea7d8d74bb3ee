import Papa from 'papaparse';

import {
  ACTIVITY_IMPACT_LABELS,
  FLOW_LABELS,
  PAIN_LOCATION_LABELS,
  SYMPTOM_LABELS,
} from '@/constants/tracking';
import { isLoggedDay } from '@/lib/cycle/loggedDay';
import type { CalendarDate, CycleDay, Treatment, TreatmentLog } from '@/services/api/generated';

import { escapeFormulas } from './formulas';

export const DIARY_CSV_HEADER =
  'Date,Flow,Pain (0-10),Symptoms,Pain locations,Effect on your day,Note,Treatments taken\n';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const LIST_SEPARATOR = ', ';

function groupDosesByDate(
  treatments: readonly Treatment[],
  treatmentLogs: readonly TreatmentLog[],
): Map<CalendarDate, string[]> {
  const namesById = new Map(treatments.map(({ id, name }) => [id, name]));
  const dosesByDate = new Map<CalendarDate, string[]>();
  for (const { treatmentId, date, dose } of treatmentLogs.filter((log) => log.taken)) {
    const label = `${namesById.get(treatmentId) ?? 'Treatment'} ${dose}`.trim();
    dosesByDate.set(date, [...(dosesByDate.get(date) ?? []), label]);
  }
  return dosesByDate;
}

function formatRow(day: CycleDay, doses: string[] = []): string[] {
  return [
    day.date,
    day.flow ? FLOW_LABELS[day.flow] : '',
    String(day.pain ?? ''),
    (day.symptoms ?? []).map((symptom) => SYMPTOM_LABELS[symptom]).join(LIST_SEPARATOR),
    (day.painLocations ?? [])
      .map((painLocation) => PAIN_LOCATION_LABELS[painLocation])
      .join(LIST_SEPARATOR),
    day.activityImpact ? ACTIVITY_IMPACT_LABELS[day.activityImpact] : '',
    escapeFormulas(day.note ?? ''),
    escapeFormulas(doses.join(LIST_SEPARATOR)),
  ];
}

/** One row per date with a logged field or a dose, oldest first. A cleared field is empty. */
export function exportDiaryCsv(
  cycleDays: readonly CycleDay[],
  treatments: readonly Treatment[],
  treatmentLogs: readonly TreatmentLog[],
): string {
  const daysByDate = new Map(cycleDays.filter(isLoggedDay).map((day) => [day.date, day]));
  const dosesByDate = groupDosesByDate(treatments, treatmentLogs);
  const dates = [...new Set([...daysByDate.keys(), ...dosesByDate.keys()])].sort();
  const rows = dates.map((date) =>
    formatRow(daysByDate.get(date) ?? { date }, dosesByDate.get(date)),
  );
  return BYTE_ORDER_MARK + DIARY_CSV_HEADER + Papa.unparse(rows, { newline: '\n' });
}
