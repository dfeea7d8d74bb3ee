import { formatDate } from '@/lib/date/formatDate';
import { buildPainChartGeometry } from '@/lib/summary/chartGeometry';
import { MAX_PAIN } from '@/lib/trends/figures';
import type { PainPoint } from '@/lib/trends/trends';

import { html, type Markup } from './html';
import { PRINT_COLORS } from './styles';

const PLOT = { width: 660, height: 100 };
/** The plot with room for the axis labels on its left and below. */
const VIEW_BOX = `-18 -6 ${PLOT.width + 18} ${PLOT.height + 26}`;

const { chart, primary, primarySoft, border } = PRINT_COLORS;

/** The solid strip below the tint keeps a period visible in greyscale. */
function renderPeriodBand(x: number, width: number, height: number): Markup {
  return html`<rect x="${x}" width="${width}" height="${height + 2}" fill="${primarySoft}" />
    <rect x="${x}" y="${height + 2}" width="${width}" height="4" fill="${primary}" />`;
}

export function renderPainChart(points: PainPoint[]): Markup {
  const { bars, periodBands, gridLines, monthLabels } = buildPainChartGeometry(points, PLOT);
  return html`<svg width="100%" viewBox="${VIEW_BOX}">
      ${periodBands.map(({ x, width }) => renderPeriodBand(x, width, PLOT.height))}
      ${gridLines.map(
        ({ pain, y }) =>
          html`<path d="M0 ${y}H${PLOT.width}" stroke="${border}" />
            <text x="-5" y="${y + 3}" text-anchor="end">${pain}</text>`,
      )}
      ${bars.map(
        ({ x, y, width, height }) =>
          html`<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${chart}" />`,
      )}
      <g text-anchor="middle" transform="translate(0 ${PLOT.height + 17})">
        ${monthLabels.map(({ date, x }) => html`<text x="${x}">${formatDate(date, 'month')}</text>`)}
      </g>
    </svg>
    <div class="legend caption">
      <svg width="5" height="11"><rect width="5" height="11" fill="${chart}" /></svg>
      <span>Daily pain, 0 to ${MAX_PAIN}</span>
      ${
        periodBands.length > 0 &&
        html`<svg width="14" height="11">${renderPeriodBand(0, 14, 5)}</svg> <span>Period</span>`
      }
      <span>A gap is a day without a pain log.</span>
    </div>`;
}
