import { ChartCard } from '@/components/charts/ChartCard';
import { EmptyChartCard } from '@/components/charts/EmptyChartCard';
import { PainHeatMap } from '@/components/charts/PainHeatMap';
import { formatDate } from '@/lib/date/formatDate';
import { formatLoggedDays } from '@/lib/summary/figureText';
import { describeHeatMap } from '@/lib/summary/heatMapText';
import type { Figure } from '@/lib/trends/figures';
import type { HeatMapRow } from '@/lib/trends/heatMap';

const TITLE = 'Pain by cycle day';

export function HeatMapCard({ heatMap }: { heatMap: Figure<HeatMapRow[]> }) {
  if (!heatMap.hasEnoughData) {
    return (
      <EmptyChartCard
        title={TITLE}
        icon="grid"
        message={`Shows whether pain follows the period, once pain is logged on ${heatMap.requiredDayCount} days of recent cycles.`}
        progress={{ label: 'Cycle days with pain logged', ...heatMap }}
      />
    );
  }
  const oldestRow = heatMap.value.at(-1);
  const rangeText = oldestRow ? ` since ${formatDate(oldestRow.startDate, 'short')}` : '';
  return (
    <ChartCard
      title={TITLE}
      caption={formatLoggedDays(heatMap.loggedDayCount) + rangeText}
      footnote={describeHeatMap(heatMap.value)}
    >
      <PainHeatMap rows={heatMap.value} />
    </ChartCard>
  );
}
