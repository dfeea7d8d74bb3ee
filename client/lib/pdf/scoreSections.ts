import { BAND_LABELS, DISCLAIMER, QUESTIONNAIRE_NAMES, RESULT_NAMES } from '@/constants/screening';
import { formatDate } from '@/lib/date/formatDate';
import type { ScreeningResult } from '@/lib/screening/results';
import type { AnswerDetail } from '@/services/api/generated';

import { renderBar, renderCaption, renderSection, renderTable, renderUnbroken } from './elements';
import { type Content, html, type Markup } from './html';
import { PRINT_COLORS } from './styles';
import type { PdfContext } from './types';

const MAX_CORE_SYMPTOM_COUNT = 13;
const MIN_DENSE_SYMPTOM_COUNT = 11;
const WARNING_MARK = html`<span class="warning-mark">!</span>`;

function describeVersion({ kind, version }: ScreeningResult): string {
  return `${QUESTIONNAIRE_NAMES[kind]}, version ${version}`;
}

function renderScale({ score, bandCuts: { low, high } }: ScreeningResult): Markup {
  const bands = [
    { start: 0, end: low, opacity: 0.2 },
    { start: low, end: high, opacity: 0.5 },
    { start: high, end: 100, opacity: 1 },
  ];
  return html`<svg width="184" height="28" fill="${PRINT_COLORS.chart}" overflow="visible">
    ${bands.map(
      ({ start, end, opacity }) =>
        html`<rect x="${start}%" y="9" width="${end - start}%" height="6" opacity="${opacity}" />
          <text x="${start}%" y="26" text-anchor="${start ? 'middle' : 'start'}">${start}</text>`,
    )}
    <text x="100%" y="26" text-anchor="end">100</text>
    <svg x="${score}%" overflow="visible">
      <path d="M-5 0H5L0 8Z" fill="${PRINT_COLORS.text}" />
    </svg>
  </svg>`;
}

function renderScore(result: ScreeningResult): Markup {
  return renderSection(
    RESULT_NAMES[result.kind],
    formatDate(result.submittedAt, 'short'),
    html`<p class="score">
        <b>${result.score}</b> <span class="muted">/ 100</span>
        <span class="band">${BAND_LABELS[result.kind][result.band]}</span>
      </p>
      ${renderScale(result)} ${renderCaption(describeVersion(result))}
      <p class="caption">${result.kind === 'risk' && 'Screens for signs of endometriosis'}</p>
      <p class="disclaimer">
        ${DISCLAIMER} ${result.band === 'low' && 'A low result does not rule out endometriosis.'}
      </p>`,
  );
}

function renderCoreSymptoms(symptoms: AnswerDetail[]): Markup {
  const title = 'Core symptoms reported';
  if (symptoms.length === 0) {
    return renderSection(title, null, renderCaption('None reported in this questionnaire.'));
  }
  const rows = symptoms
    .slice(0, MAX_CORE_SYMPTOM_COUNT)
    .map(({ topic, answer, flag }) => [
      html`${flag === 'warning' && WARNING_MARK}<b>${topic}</b>`,
      answer,
    ]);
  const omittedCount = symptoms.length - rows.length;
  return renderSection(
    title,
    [
      omittedCount > 0 && html`<b>${omittedCount} more in the answers</b>&emsp;`,
      symptoms.some(({ flag }) => flag === 'warning') && [WARNING_MARK, 'Warning sign'],
    ],
    html`<div class="single-line ${rows.length >= MIN_DENSE_SYMPTOM_COUNT && 'dense'}">
      ${renderTable([{ widthPercent: 54 }, {}], rows)}
    </div>`,
  );
}

export function renderScoreOverview({ summary: { mainResult, coreSymptoms } }: PdfContext): Markup {
  if (!mainResult) {
    return renderSection('Screening', null, renderCaption('No questionnaire completed.'));
  }
  return html`<div class="columns uneven">
    ${renderScore(mainResult)} ${renderCoreSymptoms(coreSymptoms)}
  </div>`;
}

export function renderScoreHistory({ record: { results } }: PdfContext): Content {
  if (results.length === 0) return null;
  const columns = [
    { heading: 'Date', widthPercent: 16 },
    { heading: 'Questionnaire', widthPercent: 34 },
    { heading: 'Score' },
    { heading: 'Band', widthPercent: 16 },
  ];
  const rows = results.map((result) => [
    formatDate(result.submittedAt, 'short'),
    describeVersion(result),
    renderBar(result.score, html`<b>${result.score}</b> / 100`),
    BAND_LABELS[result.kind][result.band],
  ]);
  return renderSection('Score history', DISCLAIMER, renderTable(columns, rows));
}

export function renderAnswers({ summary: { mainResult } }: PdfContext): Content {
  if (!mainResult) return null;
  const rows = mainResult.answerDetails.map(({ question, answer, flag }) => [
    question,
    flag ? html`${flag === 'warning' && WARNING_MARK}<b>${answer}</b>` : answer,
  ]);
  return renderUnbroken(
    renderSection(
      'Questionnaire answers',
      `${describeVersion(mainResult)} · ${formatDate(mainResult.submittedAt, 'short')}`,
      renderTable(
        [{ heading: 'Question', widthPercent: 66 }, { heading: 'Answer (core symptoms in bold)' }],
        rows,
      ),
    ),
  );
}
