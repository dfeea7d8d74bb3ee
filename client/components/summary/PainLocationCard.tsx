import { ChartCard } from '@/components/charts/ChartCard';
import { Row } from '@/components/Layout';
import { Tag } from '@/components/Tag';
import { PAIN_LOCATION_LABELS } from '@/constants/tracking';
import { formatLoggedDays } from '@/lib/summary/figureText';
import { formatCount } from '@/lib/text/formatCount';
import type { Trends } from '@/lib/trends/trends';

/** Renders nothing when no location was logged. */
export function PainLocationCard({ trends }: { trends: Trends }) {
  if (trends.painLocationCounts.length === 0) return null;
  return (
    <ChartCard title="Where it hurts" caption={formatLoggedDays(trends.loggedDayCount)}>
      <Row wrap gap="sm">
        {trends.painLocationCounts.map(({ location, dayCount }) => (
          <Tag
            key={location}
            label={`${PAIN_LOCATION_LABELS[location]} · ${formatCount(dayCount, 'day')}`}
          />
        ))}
      </Row>
    </ChartCard>
  );
}
