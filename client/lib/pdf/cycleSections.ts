import { groupItems } from '@/lib/collection/groupItems';
import type { Cycle } from '@/lib/cycle/cycles';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@/lib/cycle/periods';
import { formatDate } from '@/lib/date/formatDate';
import { formatLengthRange, listCycleStats } from '@/lib/summary/cycleText';
import { formatCount } from '@/lib/text/formatCount';

import {
  renderBar,
  renderCaption,
  renderSection,
  renderStats,
  renderTable,
  renderUnbroken,
} from './elements';
import { type Content, html, type Markup } from './html';
import type { PdfContext } from './types';

/** Earlier cycles share one row per year, so that ten years take half a page. */
const DETAILED_CYCLE_COUNT = 12;

export function renderCycleOverview({ summary: { cycles } }: PdfContext): Markup {
  const { recent, lastPeriodStartDate, cycleCount } = cycles;
  if (!lastPeriodStartDate)
    return renderSection('Cycle', null, renderCaption('No periods logged.'));
  const lengthStats = listCycleStats(cycles).slice(0, 2);
  return renderSection('Cycle', `${cycleCount} recorded`, [
    renderStats(lengthStats),
    recent &&
      html`<p>
        <b>Range:</b> ${formatLengthRange(recent)} days, last
        ${formatCount(recent.cycleCount, 'cycle')}
      </p>`,
    html`<p><b>Last period began:</b> ${formatDate(lastPeriodStartDate, 'short')}</p>`,
  ]);
}

function formatLength({ length, isInRange }: Cycle): string {
  return isInRange ? String(length) : `${length}*`;
}

function renderDetailedCycles(cycles: Cycle[]): Markup {
  const maxLength = Math.max(MAX_CYCLE_LENGTH, ...cycles.map(({ length }) => length));
  return renderTable(
    [
      { heading: 'Period began', widthPercent: 16 },
      { heading: 'Bleeding days', widthPercent: 16 },
      { heading: 'Cycle length in days' },
    ],
    cycles.map((cycle) => [
      formatDate(cycle.startDate, 'short'),
      cycle.bleedingDayCount,
      renderBar((100 * cycle.length) / maxLength, html`<b>${formatLength(cycle)}</b>`),
    ]),
  );
}

function renderCyclesByYear(cycles: Cycle[]): Markup {
  const cyclesByYear = groupItems(cycles, ({ startDate }) => startDate.slice(0, 'YYYY'.length));
  const table = renderTable(
    [
      { heading: 'Earlier cycles', widthPercent: 16 },
      { heading: 'Cycle length (bleeding days), in date order' },
    ],
    [...cyclesByYear].map(([year, yearCycles]) => [
      year,
      yearCycles
        .map((cycle) => html`<b>${formatLength(cycle)}</b>&nbsp;(${cycle.bleedingDayCount})&ensp;`)
        .reverse(),
    ]),
  );
  return html`<div class="spaced">${table}</div>`;
}

export function renderCycleHistory({ summary: { cycles } }: PdfContext): Content {
  const { history } = cycles;
  if (history.length === 0) return null;
  const earlierCycles = history.slice(DETAILED_CYCLE_COUNT);
  return renderUnbroken(
    renderSection('Cycle history', formatCount(history.length, 'completed cycle'), [
      renderDetailedCycles(history.slice(0, DETAILED_CYCLE_COUNT)),
      earlierCycles.length > 0 && renderCyclesByYear(earlierCycles),
      history.some(({ isInRange }) => !isInRange) &&
        renderCaption(
          `* Outside ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH} days. A long cycle can also be a period that was not logged.`,
        ),
    ]),
  );
}
