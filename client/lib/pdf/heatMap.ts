import { formatDate } from '@/lib/date/formatDate';
import { countHeatMapColumns, getPainOpacity } from '@/lib/summary/chartGeometry';
import { formatLoggedDays } from '@/lib/summary/figureText';
import { describeHeatMap } from '@/lib/summary/heatMapText';
import { formatCount } from '@/lib/text/formatCount';
import { MAX_PAIN, MIN_SEVERE_PAIN } from '@/lib/trends/figures';
import type { HeatMapRow } from '@/lib/trends/heatMap';
import type { PainPoint } from '@/lib/trends/trends';

import { renderCaption, renderSection, renderUnbroken } from './elements';
import { type Content, html, type Markup } from './html';
import { PRINT_COLORS } from './styles';
import type { PdfContext } from './types';

const LABEL_WIDTH = 68;
const GRID_WIDTH = 610;
const AXIS_HEIGHT = 20;
const ROW_HEIGHT = 29;
const CELL_HEIGHT = 18;
const CELL_GAP = 1.5;
const DAYS_PER_AXIS_LABEL = 7;

const { chart, primary, border, text, onPrimary } = PRINT_COLORS;

function renderCell({ pain, isPeriod }: PainPoint, dayIndex: number, columnWidth: number): Markup {
  const width = columnWidth - CELL_GAP;
  const outline = `M0 0h${width}v${CELL_HEIGHT}H0Z`;
  return html`<g
    transform="translate(${dayIndex * columnWidth})"
    text-anchor="middle"
    font-weight="700"
  >
    ${
      pain === null
        ? html`<path d="${outline}" fill="none" stroke="${border}" stroke-width="0.7" />`
        : html`<path d="${outline}" fill="${chart}" fill-opacity="${getPainOpacity(pain)}" />
            <text
              x="${width / 2}"
              y="12.5"
              style="fill: ${pain >= MIN_SEVERE_PAIN ? onPrimary : text}; font-size: ${Math.min(9.5, width * 0.9)}px"
            >
              ${pain}
            </text>`
    }
    ${isPeriod && html`<path d="M0 ${CELL_HEIGHT + 1}h${columnWidth}v3H0Z" fill="${primary}" />`}
  </g>`;
}

function renderRow(row: HeatMapRow, rowIndex: number, columnWidth: number): Markup {
  const lengthText =
    row.cycleLength === null ? 'Latest period' : formatCount(row.cycleLength, 'day');
  return html`<g transform="translate(0 ${rowIndex * ROW_HEIGHT})">
    <text x="${-LABEL_WIDTH}" y="8" style="fill: ${text}" font-weight="700">
      ${formatDate(row.startDate, 'short')}
    </text>
    <text x="${-LABEL_WIDTH}" y="19">${lengthText}</text>
    ${row.cells.map((cell, dayIndex) => renderCell(cell, dayIndex, columnWidth))}
  </g>`;
}

function renderHeatMap(rows: HeatMapRow[]): Markup {
  const columnCount = countHeatMapColumns(rows);
  const columnWidth = GRID_WIDTH / columnCount;
  const axisDays = Array.from({ length: columnCount }, (_, dayIndex) => dayIndex + 1).filter(
    (day) => day === 1 || day % DAYS_PER_AXIS_LABEL === 0,
  );
  const height = AXIS_HEIGHT + rows.length * ROW_HEIGHT;
  const viewBox = [-LABEL_WIDTH, -AXIS_HEIGHT, LABEL_WIDTH + GRID_WIDTH, height].join(' ');
  return html`<svg width="100%" viewBox="${viewBox}">
    <g text-anchor="middle" transform="translate(${-(columnWidth + CELL_GAP) / 2} -7)">
      ${axisDays.map((day) => html`<text x="${day * columnWidth}">${day}</text>`)}
    </g>
    <text x="${-LABEL_WIDTH}" y="-7">Cycle day</text>
    ${rows.map((row, rowIndex) => renderRow(row, rowIndex, columnWidth))}
  </svg>`;
}

export function renderPainByCycleDay({ summary: { heatMap } }: PdfContext): Content {
  if (!heatMap.hasEnoughData) return null;
  return renderUnbroken(
    renderSection('Pain by cycle day', formatLoggedDays(heatMap.loggedDayCount), [
      renderHeatMap(heatMap.value),
      html`<p>${describeHeatMap(heatMap.value)}</p>`,
      renderCaption(
        `Each row is a cycle, and each number is that day's pain out of ${MAX_PAIN}. Period days are underlined. An empty box has no pain log.`,
      ),
    ]),
  );
}
