import { FLOWER_VIEW_BOX, PETAL_ANGLES, PETAL_PATH } from '@/constants/flower';
import { formatDate } from '@/lib/date/formatDate';
import { getCountryName } from '@/lib/profile/countries';
import type { Stat } from '@/lib/summary/figureText';

import { type Content, html, type Markup } from './html';
import { PRINT_COLORS } from './styles';
import type { PdfInput } from './types';

export const DOCUMENT_TITLE = 'Health summary';

export interface TableColumn {
  heading?: string;
  /** Columns without a width share the remainder. */
  widthPercent?: number;
}

/** Joins the parts that are present. */
export function joinParts(parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps the line breaks, spaces and writing direction of what a user typed. */
export function renderTypedText(text: string): Markup {
  return html`<bdi class="typed">${text}</bdi>`;
}

export function renderCaption(text: Content): Markup {
  return html`<p class="caption spaced">${text}</p>`;
}

export function renderSection(title: string, subtitle: Content, body: Content): Markup {
  return html`<section>
    <div class="section-heading">
      <h2>${title}</h2>
      <p class="caption">${subtitle}</p>
    </div>
    ${body}
  </section>`;
}

/** Moves `content` to the next page when it does not fit on the current one. */
export function renderUnbroken(content: Content): Markup {
  return html`<div class="unbroken">${content}</div>`;
}

export function renderTable(columns: TableColumn[], rows: Content[][]): Markup {
  const headings = columns.map(({ heading }) => html`<th>${heading}</th>`);
  return html`<table>
    ${columns.map(
      ({ widthPercent }) =>
        html`<col style="width: ${widthPercent ? `${widthPercent}%` : 'auto'}" />`,
    )}
    ${
      columns.some(({ heading }) => heading) &&
      html`<thead>
        <tr>
          ${headings}
        </tr>
      </thead>`
    }
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderRow(cells: Content[]): Markup {
  return html`<tr>
    ${cells.map((cell) => html`<td>${cell}</td>`)}
  </tr>`;
}

export function renderTitledText(title: Content, subtitle: Content): Markup {
  return html`<p><b>${title}</b></p>
    <p class="muted">${subtitle}</p>`;
}

export function renderStats(stats: Stat[]): Markup {
  return html`<div class="stats">
    ${stats.map(
      ({ value, label, caption }) =>
        html`<div>
          <b>${value}</b>
          <p>${label}</p>
          <p class="caption">${caption}</p>
        </div>`,
    )}
  </div>`;
}

export function renderBar(percentage: number, label: Content): Markup {
  return html`<div class="bar-row">
    <div class="bar-track"><div class="bar" style="width: ${percentage}%"></div></div>
    <p>${label}</p>
  </div>`;
}

const MAX_LARGE_NAME_LENGTH = 26;

export function renderHeader({ patient, today }: PdfInput): Markup {
  const { displayName, birthYear, country } = patient;
  const name = displayName || 'Name not given';
  const details = joinParts([
    birthYear !== undefined && `Born ${birthYear}`,
    country && getCountryName(country),
  ]);
  return html`<header>
    <div>
      <h1 class="${name.length > MAX_LARGE_NAME_LENGTH && 'long'}">${name}</h1>
      <p class="muted">${details}</p>
    </div>
    <div class="brand">
      <div>${renderTitledText(DOCUMENT_TITLE, `Avens · ${formatDate(today, 'full')}`)}</div>
      <svg width="38" height="38" viewBox="${FLOWER_VIEW_BOX}" fill="${PRINT_COLORS.accent}">
        ${PETAL_ANGLES.map((angle) => html`<path d="${PETAL_PATH}" transform="rotate(${angle})" />`)}
        <circle r="8" fill="${PRINT_COLORS.flowerCentre}" />
      </svg>
    </div>
  </header>`;
}
