import { ChartCard } from '@/components/charts/ChartCard';
import { EmptyChartCard } from '@/components/charts/EmptyChartCard';
import { Meter } from '@/components/Meter';
import { SYMPTOM_LABELS } from '@/constants/tracking';
import { formatLoggedDays } from '@/lib/summary/figureText';
import { formatCount } from '@/lib/text/formatCount';
import type { Trends } from '@/lib/trends/trends';

import { ExpandableList } from './ExpandableList';

const TITLE = 'Most frequent symptoms';

export function SymptomFrequencyCard({ trends: { symptomCounts } }: { trends: Trends }) {
  const { loggedDayCount } = symptomCounts;
  if (!symptomCounts.hasEnoughData) {
    return (
      <EmptyChartCard
        title={TITLE}
        icon="list"
        message={`The ranking appears once pain or symptoms are logged on ${symptomCounts.requiredDayCount} days.`}
        progress={{ label: 'Days logged', ...symptomCounts }}
      />
    );
  }
  const [mostFrequent] = symptomCounts.value;
  if (!mostFrequent) {
    return (
      <EmptyChartCard
        title={TITLE}
        icon="list"
        message={`No symptoms were noted on the ${loggedDayCount} logged days.`}
      />
    );
  }
  return (
    <ChartCard title={TITLE} caption={formatLoggedDays(loggedDayCount)}>
      <ExpandableList
        name={TITLE}
        items={symptomCounts.value}
        initialCount={4}
        renderItem={({ symptom, dayCount }) => (
          <Meter
            key={symptom}
            label={SYMPTOM_LABELS[symptom]}
            valueText={formatCount(dayCount, 'day')}
            value={dayCount}
            maxValue={mostFrequent.dayCount}
          />
        )}
      />
    </ChartCard>
  );
}
