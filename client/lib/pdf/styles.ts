import { PALETTES } from '@/constants/theme';

import { html } from './html';

export const PRINT_COLORS = PALETTES.light;

const { text, textSecondary, border, background, primary, onPrimary, chart } = PRINT_COLORS;

// Printing omits backgrounds without print-color-adjust. WebKit ignores the page number box.
// prettier-ignore
export const STYLES = html`<style>
  @page { margin: 36pt }
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px Roboto, Arial, sans-serif; color: ${textSecondary} } }
  * { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
  html { -webkit-text-size-adjust: none }
  body { font: 11.5px/17px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${text}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
  h1 { font-size: 26px; line-height: 30px; letter-spacing: -0.4px }
  h1.long { font-size: 14px; line-height: 16px }
  h2 { font-size: 14px; line-height: 18px }
  svg { display: block }
  svg text { font-size: 9.5px; fill: ${textSecondary} }
  section { margin-top: 22px }
  .muted { color: ${textSecondary} }
  .caption { font-size: 10px; line-height: 14px; color: ${textSecondary} }
  .spaced { margin-top: 6px }
  .typed { white-space: pre-wrap }
  .single-line, .single-line td { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .unbroken, tr, svg { break-inside: avoid }

  header { display: flex; justify-content: space-between; align-items: center; gap: 20px }
  .brand { display: flex; flex: none; align-items: center; gap: 9px; text-align: right }
  .brand b { font-size: 13px }
  .section-heading { display: flex; justify-content: space-between; align-items: baseline; gap: 12px; padding-bottom: 3px; margin-bottom: 4px; border-bottom: 1.5px solid ${text}; break-after: avoid; break-inside: avoid }
  .columns { display: flex; gap: 20px }
  .columns > * { flex: 1; min-width: 0 }
  .columns.uneven > :first-child:not(:only-child) { flex: 0 0 184px }
  footer { margin-top: 14px; padding-top: 5px; border-top: 1px solid ${border} }
  .details { break-before: page }

  table { width: 100%; border-collapse: collapse; table-layout: fixed }
  th { font-size: 10px; font-weight: 400; color: ${textSecondary}; text-align: left }
  th, td { padding: 3px 10px 3px 0; vertical-align: top }
  th:last-child, td:last-child { padding-right: 0 }
  thead { break-after: avoid }
  tr + tr, thead + tbody tr { border-top: 1px solid ${border} }
  td tbody tr, td thead + tbody tr { border: none }
  td th, td td { padding-top: 0; padding-bottom: 0 }

  .score { display: flex; align-items: baseline; gap: 5px; margin: 6px 0 2px; white-space: nowrap }
  .score b { font-size: 42px; line-height: 44px; letter-spacing: -1.5px }
  .band { align-self: center; width: min-content; margin-left: auto; padding: 2px 8px; border-radius: 10px; background: ${text}; color: ${onPrimary}; font-weight: 700; line-height: 14px; text-align: center; white-space: normal; overflow-wrap: normal }
  .disclaimer { margin-top: 5px; font-size: 10px; line-height: 14px }
  .warning-mark { display: inline-block; width: 12px; margin-right: 4px; border-radius: 6px; background: ${primary}; color: ${onPrimary}; font-size: 9px; font-weight: 700; line-height: 12px; text-align: center }
  .stats { display: flex; margin: 10px 0 }
  .stats > * { flex: 1; white-space: nowrap }
  .stats > * + * { padding-left: 12px; border-left: 1px solid ${border} }
  .stats b { font-size: 22px; line-height: 25px; letter-spacing: -0.5px }
  .legend { display: flex; align-items: center; gap: 5px; margin-top: 2px }
  .legend span { margin-right: 9px }
  .questions { padding: 8px 12px; border-left: 3px solid ${chart}; background: ${background} }
  .bar-row { display: flex; align-items: center; gap: 8px; white-space: nowrap }
  .bar-track { flex: 0 0 52%; height: 7px; background: ${background} }
  .bar { height: 7px; background: ${chart} }

  .compact { font-size: 11px; line-height: 15px }
  .compact section { margin-top: 13px }
  .compact footer { margin-top: 8px }
  .compact .stats { margin: 6px 0 }
  .compact td { padding-top: 2px; padding-bottom: 2px }
  .compact .dense td { padding-top: 0; padding-bottom: 0 }
</style>`;
