import { compareByDate } from '@/lib/cycle/periods';
import { formatDate } from '@/lib/date/formatDate';

import { renderSection, renderTable, renderTypedText } from './elements';
import { type Content, html, type Markup } from './html';
import type { PdfContext } from './types';

/** What a line holds when every character is full-width, so the estimate is never too low. */
const MIN_CHARACTERS_PER_LINE = 56;
const MAX_FIRST_PAGE_LINE_COUNT = 5;

export function canFitOnFirstPage(questions: string): boolean {
  const lineCount = questions
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / MIN_CHARACTERS_PER_LINE)), 0);
  return lineCount <= MAX_FIRST_PAGE_LINE_COUNT;
}

export function renderQuestions(text: string): Markup {
  return html`<section class="questions">
    <h2>My questions</h2>
    <p>${renderTypedText(text)}</p>
  </section>`;
}

export function renderDayNotes({ record: { cycleDays } }: PdfContext): Content {
  const rows = cycleDays
    .flatMap(({ date, note }) => (note ? { date, note } : []))
    .sort(compareByDate)
    .reverse()
    .map(({ date, note }) => [formatDate(date, 'short'), renderTypedText(note)]);
  if (rows.length === 0) return null;
  return renderSection(
    'Diary notes',
    "In the patient's own words",
    renderTable([{ widthPercent: 16 }, {}], rows),
  );
}
