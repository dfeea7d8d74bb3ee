import { buildHealthSummary, type HealthRecord } from '@/lib/summary/healthSummary';

import { renderAppointments, renderExams, renderReferrals } from './careSections';
import { renderCycleHistory, renderCycleOverview } from './cycleSections';
import { DOCUMENT_TITLE, renderHeader } from './elements';
import { renderPainByCycleDay } from './heatMap';
import { type Content, html, type Markup } from './html';
import { canFitOnFirstPage, renderDayNotes, renderQuestions } from './noteSections';
import { getPaperSize } from './paperSize';
import { renderAnswers, renderScoreHistory, renderScoreOverview } from './scoreSections';
import { STYLES } from './styles';
import { renderPainOverview, renderSymptomShares } from './symptomSections';
import { renderCurrentTreatments, renderTreatmentHistory } from './treatmentSections';
import type { PdfContext, PdfInput } from './types';

const MAX_REGULAR_LAYOUT_SYMPTOM_COUNT = 7;

function isFirstPageCompact({ patient, summary }: PdfContext): boolean {
  return (
    getPaperSize(patient.country) === 'Letter' ||
    summary.coreSymptoms.length > MAX_REGULAR_LAYOUT_SYMPTOM_COUNT
  );
}

/** Every part has a bounded height, so that it fits one page. Truncated lists follow in full. */
function renderFirstPage(context: PdfContext, hasDetails: boolean): Markup {
  const { includedSections, questions } = context;
  return html`${renderHeader(context)} ${includedSections.scores && renderScoreOverview(context)}
    ${includedSections.symptoms && renderPainOverview(context)}
    <div class="columns uneven">
      ${includedSections.cycles && renderCycleOverview(context)}
      ${includedSections.treatments && renderCurrentTreatments(context)}
    </div>
    ${questions && renderQuestions(canFitOnFirstPage(questions) ? questions : 'Please see page 2.')}
    <footer class="caption">
      Self-reported by the patient in the Avens app. Pain is rated 0 to 10 and averaged over logged
      days only. ${hasDetails && 'Details follow from page 2.'}
    </footer>`;
}

function listDetailSections(context: PdfContext): Content[] {
  const { scores, symptoms, cycles, treatments, exams, appointments, dayNotes } =
    context.includedSections;
  return [
    !canFitOnFirstPage(context.questions) && renderQuestions(context.questions),
    scores && renderScoreHistory(context),
    exams && renderExams(context),
    appointments && renderReferrals(context),
    appointments && renderAppointments(context),
    symptoms && renderPainByCycleDay(context),
    cycles && renderCycleHistory(context),
    symptoms && renderSymptomShares(context),
    treatments && renderTreatmentHistory(context),
    scores && renderAnswers(context),
    dayNotes && renderDayNotes(context),
  ].filter(Boolean);
}

/** The pain charts would otherwise reveal the period dates that she left out. */
function removeFlow(record: HealthRecord): HealthRecord {
  return { ...record, cycleDays: record.cycleDays.map((day) => ({ ...day, flow: null })) };
}

export function buildSummaryHtml(input: PdfInput): string {
  const record = input.includedSections.cycles ? input.record : removeFlow(input.record);
  const context: PdfContext = {
    ...input,
    record,
    questions: input.questions.trim(),
    summary: buildHealthSummary(record, input.today),
  };
  const detailSections = listDetailSections(context);
  const hasDetails = detailSections.length > 0;
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${DOCUMENT_TITLE}</title>
        ${STYLES}
      </head>
      <body>
        <div class="${isFirstPageCompact(context) && 'compact'}">
          ${renderFirstPage(context, hasDetails)}
        </div>
        ${hasDetails && html`<div class="details">${renderHeader(context)} ${detailSections}</div>`}
      </body>
    </html>`.source;
}
