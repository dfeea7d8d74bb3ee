import {
  COMPARISON_CAVEAT,
  listComparisonStats,
  describeSchedule,
  describeTreatmentDates,
  describeTreatmentInsight,
} from '@/lib/summary/treatmentText';
import type { TreatmentInsight } from '@/lib/trends/treatments';

import { joinParts, renderCaption, renderSection, renderTable, renderTitledText } from './elements';
import { type Content, html, type Markup } from './html';
import type { PdfContext } from './types';

const MAX_OVERVIEW_TREATMENT_COUNT = 5;

export function renderCurrentTreatments({ summary: { currentTreatments } }: PdfContext): Markup {
  const rows = currentTreatments
    .slice(0, MAX_OVERVIEW_TREATMENT_COUNT)
    .map((treatment) => [
      html`<b>${treatment.name}</b>`,
      describeSchedule(treatment),
      html`<span class="muted">${describeTreatmentDates(treatment)}</span>`,
    ]);
  const omittedCount = currentTreatments.length - rows.length;
  return renderSection(
    'Current treatments',
    omittedCount > 0 && html`<b>${omittedCount} more under Treatment history</b>`,
    rows.length > 0
      ? html`<div class="single-line">${renderTable([{}, {}, { widthPercent: 25 }], rows)}</div>`
      : renderCaption('None recorded.'),
  );
}

function renderInsight(insight: TreatmentInsight): Content {
  if (insight.kind !== 'comparison') return describeTreatmentInsight(insight);
  return renderTable(
    [{ widthPercent: 24 }, { heading: 'Average pain' }, { heading: 'Plans missed' }],
    listComparisonStats(insight).map(({ title, stats }) => [
      title,
      ...stats.map(
        ({ value, caption }) =>
          html`<b>${value}</b> <span class="caption">(${caption.toLowerCase()})</span>`,
      ),
    ]),
  );
}

export function renderTreatmentHistory({ summary, includedSections }: PdfContext): Content {
  const insights = summary.treatmentInsights;
  if (insights.length === 0) return null;
  const rows = insights.map((insight) => [
    [
      renderTitledText(insight.treatment.name, describeSchedule(insight.treatment)),
      html`<p class="muted">
        ${joinParts([!insight.treatment.active && 'Stopped', describeTreatmentDates(insight.treatment)])}
      </p>`,
    ],
    // A comparison reports pain, which belongs to the symptoms section.
    (includedSections.symptoms || insight.kind === 'usage') && renderInsight(insight),
  ]);
  const hasComparison =
    includedSections.symptoms && insights.some(({ kind }) => kind === 'comparison');
  return renderSection('Treatment history', null, [
    renderTable([{ widthPercent: 38 }, {}], rows),
    hasComparison && renderCaption(COMPARISON_CAVEAT),
  ]);
}
