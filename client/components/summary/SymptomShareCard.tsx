import { useWindowDimensions } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { EmptyChartCard } from '@/components/charts/EmptyChartCard';
import { Column, Row } from '@/components/Layout';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { type ColorToken, SPACING } from '@/constants/theme';
import { SYMPTOM_LABELS } from '@/constants/tracking';
import { formatCount } from '@/lib/text/formatCount';
import { MIN_LOGGED_DAY_COUNT } from '@/lib/trends/figures';
import { compareSymptomShares, type SymptomComparison } from '@/lib/trends/symptomComparison';
import type { Trends } from '@/lib/trends/trends';

import { ExpandableList } from './ExpandableList';

const TITLE = 'Symptoms on and off periods';
const PERCENTAGE_WIDTH = 36;

export function SymptomShareCard({ trends }: { trends: Trends }) {
  const { periodDayCount } = trends;
  const otherDayCount = trends.loggedDayCount - periodDayCount;
  const smallerDayCount = Math.min(periodDayCount, otherDayCount);
  if (smallerDayCount < MIN_LOGGED_DAY_COUNT) {
    return (
      <EmptyChartCard
        title={TITLE}
        icon="columns"
        message={`A comparison needs pain or symptoms logged on ${MIN_LOGGED_DAY_COUNT} period days and ${MIN_LOGGED_DAY_COUNT} other days.`}
        progress={{
          label: smallerDayCount === periodDayCount ? 'Period days logged' : 'Other days logged',
          loggedDayCount: smallerDayCount,
          requiredDayCount: MIN_LOGGED_DAY_COUNT,
        }}
      />
    );
  }
  if (trends.symptomShares.length === 0) {
    return (
      <EmptyChartCard title={TITLE} icon="columns" message="There are no symptoms to compare." />
    );
  }

  const { bowelAndBladder, general } = compareSymptomShares(trends.symptomShares);
  return (
    <ChartCard title={TITLE} caption="Share of logged days" isCollapsible>
      <Row gap="lg" align="flex-start">
        <ColumnHeader title="Period days" dayCount={periodDayCount} color="primary" />
        <ColumnHeader title="Other days" dayCount={otherDayCount} color="chart" />
      </Row>
      <ComparisonGroup
        title="Bowel and bladder"
        comparisons={bowelAndBladder}
        initialCount={bowelAndBladder.length}
      />
      <ComparisonGroup title="General" comparisons={general} initialCount={3} />
    </ChartCard>
  );
}

function ColumnHeader({
  title,
  dayCount,
  color,
}: {
  title: string;
  dayCount: number;
  color: ColorToken;
}) {
  return (
    <Column grow accessible>
      <Text variant="caption" weight="semibold" color={color}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatCount(dayCount, 'logged day')}
      </Text>
    </Column>
  );
}

interface ComparisonGroupProps {
  title: string;
  comparisons: SymptomComparison[];
  initialCount: number;
}

function ComparisonGroup({ title, comparisons, initialCount }: ComparisonGroupProps) {
  if (comparisons.length === 0) return null;
  return (
    <>
      <Text
        role="heading"
        variant="overline"
        color="textSecondary"
        style={{ marginTop: SPACING.xs }}
      >
        {title}
      </Text>
      <ExpandableList
        name={TITLE}
        items={comparisons}
        initialCount={initialCount}
        renderItem={({ symptom, periodPercentage, otherPercentage }) => (
          <Column
            key={symptom}
            accessible
            role="img"
            aria-label={`${SYMPTOM_LABELS[symptom]}: ${periodPercentage}% of period days, ${otherPercentage}% of other days`}
          >
            <Text variant="caption" weight="medium">
              {SYMPTOM_LABELS[symptom]}
            </Text>
            <Row gap="lg">
              <ShareBar percentage={periodPercentage} color="primary" />
              <ShareBar percentage={otherPercentage} color="chart" />
            </Row>
          </Column>
        )}
      />
    </>
  );
}

function ShareBar({ percentage, color }: { percentage: number; color: ColorToken }) {
  const minWidth = PERCENTAGE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row grow gap="xs">
      <Text variant="caption" weight="semibold" color={color} style={{ minWidth }}>
        {percentage}%
      </Text>
      <Column grow>
        <ProgressBar value={percentage} maxValue={100} color={color} />
      </Column>
    </Row>
  );
}
