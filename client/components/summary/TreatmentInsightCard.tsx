import { useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { ChartCard } from '@/components/charts/ChartCard';
import { ChartNotice } from '@/components/charts/EmptyChartCard';
import { MonthlyUsageChart } from '@/components/charts/MonthlyUsageChart';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';
import type { Stat } from '@/lib/summary/figureText';
import {
  COMPARISON_CAVEAT,
  listComparisonStats,
  describeSchedule,
  describeTreatmentDates,
  describeTreatmentInsight,
} from '@/lib/summary/treatmentText';
import type { TreatmentInsight } from '@/lib/trends/treatments';

const MIN_TILE_WIDTH = 110;

export function TreatmentInsightCard({ insight }: { insight: TreatmentInsight }) {
  const { treatment } = insight;
  return (
    <ChartCard
      title={treatment.active ? treatment.name : `${treatment.name} (stopped)`}
      caption={`${describeSchedule(treatment)} · ${describeTreatmentDates(treatment)}`}
      footnote={insight.kind === 'comparison' ? COMPARISON_CAVEAT : undefined}
      isCollapsible
    >
      <InsightContent insight={insight} />
    </ChartCard>
  );
}

function InsightContent({ insight }: { insight: TreatmentInsight }) {
  if (insight.kind === 'comparison') {
    return (
      <Row wrap gap="sm" align="stretch">
        {listComparisonStats(insight).map((side) => (
          <ComparisonTile key={side.title} {...side} />
        ))}
      </Row>
    );
  }
  if (insight.kind === 'usage' && insight.months.length > 0) {
    return (
      <Column gap="sm">
        <Text variant="overline" color="textSecondary">
          Days used per month
        </Text>
        <MonthlyUsageChart
          months={insight.months}
          accessibilityLabel={describeTreatmentInsight(insight)}
        />
      </Column>
    );
  }
  return <ChartNotice icon="clock" message={describeTreatmentInsight(insight)} />;
}

function ComparisonTile({ title, stats }: { title: string; stats: Stat[] }) {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card
      accessible
      background="background"
      gap="sm"
      style={{ flexGrow: 1, flexBasis, padding: SPACING.md, borderRadius: RADII.tile }}
    >
      <Text variant="caption" weight="semibold" color="chart" style={{ fontSize: 12 }}>
        {title}
      </Text>
      {stats.map(({ label, value, caption }) => (
        <Column key={label}>
          <Text variant="heading">{value}</Text>
          <Text variant="caption">{label}</Text>
          <Text variant="caption" color="textSecondary" style={{ fontSize: 11 }}>
            {caption}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
