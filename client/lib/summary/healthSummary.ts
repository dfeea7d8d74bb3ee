import type { Diary } from '@/lib/cycle/diary';
import { findPeriods } from '@/lib/cycle/periods';
import { type CycleSummary, summarizeCycles } from '@/lib/cycle/summary';
import { findMainResult, type ScreeningResult } from '@/lib/screening/results';
import type { Figure } from '@/lib/trends/figures';
import { buildPainHeatMap, type HeatMapRow } from '@/lib/trends/heatMap';
import { calculateTreatmentInsight, type TreatmentInsight } from '@/lib/trends/treatments';
import { calculateTrends, type Trends } from '@/lib/trends/trends';
import type {
  AnswerDetail,
  Appointment,
  CalendarDate,
  Exam,
  Treatment,
} from '@/services/api/generated';

export interface HealthRecord extends Diary {
  /** Newest first. */
  results: ScreeningResult[];
  exams: Exam[];
  /** By start time. */
  appointments: Appointment[];
}

export interface DiarySummary {
  cycles: CycleSummary;
  trends: Trends;
  heatMap: Figure<HeatMapRow[]>;
  /** Latest start first. */
  currentTreatments: Treatment[];
  /** Current treatments, then stopped ones, each by latest start. */
  treatmentInsights: TreatmentInsight[];
}

export interface HealthSummary extends DiarySummary {
  mainResult: ScreeningResult | undefined;
  /** The flagged answers of `mainResult`, warning signs first. */
  coreSymptoms: AnswerDetail[];
}

export function buildDiarySummary(diary: Diary, today: CalendarDate): DiarySummary {
  const { cycleDays, treatments } = diary;
  const sortedTreatments = [...treatments].sort(
    (first, second) =>
      Number(second.active) - Number(first.active) ||
      Date.parse(second.startDate) - Date.parse(first.startDate),
  );
  return {
    cycles: summarizeCycles(findPeriods(cycleDays).filter(({ startDate }) => startDate <= today)),
    trends: calculateTrends(cycleDays, today),
    heatMap: buildPainHeatMap(cycleDays, today),
    currentTreatments: sortedTreatments.filter(({ active }) => active),
    treatmentInsights: sortedTreatments.map((treatment) =>
      calculateTreatmentInsight(treatment, diary, today),
    ),
  };
}

/** The figures shared by the Record tab, the midwife's view and the PDF. */
export function buildHealthSummary(record: HealthRecord, today: CalendarDate): HealthSummary {
  const mainResult = findMainResult(record.results);
  const answers = mainResult?.answerDetails ?? [];
  return {
    ...buildDiarySummary(record, today),
    mainResult,
    coreSymptoms: [
      ...answers.filter(({ flag }) => flag === 'warning'),
      ...answers.filter(({ flag }) => flag === 'presentation'),
    ],
  };
}
