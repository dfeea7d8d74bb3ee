import { PAIN_LOCATION_LABELS, SYMPTOM_LABELS } from '@/constants/tracking';
import { formatDate } from '@/lib/date/formatDate';
import {
  describePainSeries,
  describeTrendRange,
  formatLoggedDays,
  listTrendStats,
  NO_VALUE,
} from '@/lib/summary/figureText';
import { formatCount, selectNoun } from '@/lib/text/formatCount';
import { TREND_DAY_COUNT } from '@/lib/trends/figures';
import { compareSymptomShares } from '@/lib/trends/symptomComparison';
import type { SymptomCount, SymptomShare } from '@/lib/trends/symptoms';
import type { Trends } from '@/lib/trends/trends';

import {
  joinParts,
  renderBar,
  renderCaption,
  renderSection,
  renderStats,
  renderTable,
  renderUnbroken,
} from './elements';
import { type Content, html, type Markup } from './html';
import { renderPainChart } from './painChart';
import type { PdfContext } from './types';

const MAX_ITEMS_PER_LINE = 4;

type LabelledCount = [label: string, dayCount: number];

function toLabelledCount({ symptom, dayCount }: SymptomCount): LabelledCount {
  return [SYMPTOM_LABELS[symptom], dayCount];
}

function renderDayCounts(title: string, counts: LabelledCount[]): Content {
  const items = counts
    .filter(([, dayCount]) => dayCount > 0)
    .slice(0, MAX_ITEMS_PER_LINE)
    .map(([label, dayCount]) => `${label} ${formatCount(dayCount, 'day')}`);
  return items.length > 0 && html`<p><b>${title}</b> ${joinParts(items)}</p>`;
}

/** Blood in stool or urine is a warning sign, so it is on page 1 however rarely it was logged. */
function renderBleeding({
  bleedingDayCount,
  heavyFlowDayCount,
  warningSignCounts,
}: Trends): Content {
  return renderDayCounts('Bleeding:', [
    ['Any flow', bleedingDayCount],
    ['Heavy flow', heavyFlowDayCount],
    ...warningSignCounts.map(toLabelledCount),
  ]);
}

export function renderPainOverview({ summary: { trends } }: PdfContext): Markup {
  const { startDate, endDate, loggedDayCount, painSeries, symptomCounts } = trends;
  const title = joinParts(['Pain and symptoms', describeTrendRange(trends)]);
  const dateRange = `${formatDate(startDate, 'short')} to ${formatDate(endDate, 'short')}`;
  if (loggedDayCount === 0) {
    return renderSection(title, dateRange, [
      renderCaption('Pain and symptoms were not logged.'),
      renderBleeding(trends),
    ]);
  }
  return renderSection(title, dateRange, [
    renderStats([
      ...listTrendStats(trends),
      {
        value: String(loggedDayCount),
        label: `${selectNoun(loggedDayCount, 'Day')} logged`,
        caption: `Out of ${TREND_DAY_COUNT}`,
      },
    ]),
    painSeries.hasEnoughData && renderPainChart(painSeries.value),
    html`<p class="spaced">${describePainSeries(trends)}</p>`,
    symptomCounts.hasEnoughData &&
      renderDayCounts('Most logged:', symptomCounts.value.map(toLabelledCount)),
    renderDayCounts(
      'Pain sites:',
      trends.painLocationCounts.map((count) => [
        PAIN_LOCATION_LABELS[count.location],
        count.dayCount,
      ]),
    ),
    renderBleeding(trends),
  ]);
}

function renderShare(share: SymptomShare['periodDays']): Content {
  if (!share.hasEnoughData) return NO_VALUE;
  const { percentage, dayCount } = share.value;
  return renderBar(
    percentage,
    html`<b>${percentage}%</b> <span class="muted">(${dayCount} of ${share.loggedDayCount})</span>`,
  );
}

export function renderSymptomShares({ summary: { trends } }: PdfContext): Content {
  if (!trends.symptomCounts.hasEnoughData || trends.symptomShares.length === 0) return null;
  const hasPeriodDays = trends.hasPeriod;
  const headings = hasPeriodDays ? ['Logged period days', 'Other logged days'] : ['Logged days'];
  const columns = [
    { heading: 'Symptom', widthPercent: 26 },
    ...headings.map((heading) => ({ heading })),
  ];
  const { bowelAndBladder } = compareSymptomShares(trends.symptomShares);
  const highlightedSymptoms = new Set(bowelAndBladder.map(({ symptom }) => symptom));
  const rows = [
    ...trends.symptomShares.filter(({ symptom }) => highlightedSymptoms.has(symptom)),
    ...trends.symptomShares.filter(({ symptom }) => !highlightedSymptoms.has(symptom)),
  ].map(({ symptom, periodDays, otherDays }) => [
    highlightedSymptoms.has(symptom)
      ? html`<b>${SYMPTOM_LABELS[symptom]}</b>`
      : SYMPTOM_LABELS[symptom],
    ...(hasPeriodDays ? [periodDays, otherDays] : [otherDays]).map(renderShare),
  ]);
  return renderUnbroken(
    renderSection(
      joinParts(['Symptoms', describeTrendRange(trends)]),
      formatLoggedDays(trends.loggedDayCount),
      [
        renderTable(columns, rows),
        highlightedSymptoms.size > 0 && renderCaption('Bowel and bladder symptoms are in bold.'),
      ],
    ),
  );
}
