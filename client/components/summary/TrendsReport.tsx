import { Banner } from '@/components/Banner';
import { EmptyChartCard } from '@/components/charts/EmptyChartCard';
import { Column } from '@/components/Layout';
import { StatTiles } from '@/components/StatTiles';
import { describeTrendRange, listTrendStats } from '@/lib/summary/figureText';
import type { DiarySummary } from '@/lib/summary/healthSummary';

import { CycleHistoryCard } from './CycleHistoryCard';
import { ExpandableList } from './ExpandableList';
import { HeatMapCard } from './HeatMapCard';
import { PainCard } from './PainCard';
import { PainLocationCard } from './PainLocationCard';
import { ReportSection } from './ReportSection';
import { SymptomFrequencyCard } from './SymptomFrequencyCard';
import { SymptomShareCard } from './SymptomShareCard';
import { TreatmentInsightCard } from './TreatmentInsightCard';

/** Its wording addresses no one, because both the patient and her midwife read it. */
export function TrendsReport({ summary }: { summary: DiarySummary }) {
  const { trends, treatmentInsights } = summary;
  return (
    <Column gap="md">
      {!trends.isCurrent && (
        <Banner
          tone="neutral"
          icon="clock"
          title={`${describeTrendRange(trends)}.`}
          message="Pain and symptoms have not been logged since."
        />
      )}
      <StatTiles stats={listTrendStats(trends)} />
      <PainCard trends={trends} />
      <SymptomFrequencyCard trends={trends} />
      <PainLocationCard trends={trends} />
      <ReportSection title="Across cycles">
        <CycleInsights summary={summary} />
      </ReportSection>
      {treatmentInsights.length > 0 && (
        <ReportSection title="Around treatments">
          <ExpandableList
            name="Around treatments"
            items={treatmentInsights}
            initialCount={3}
            renderItem={(insight) => (
              <TreatmentInsightCard key={insight.treatment.id} insight={insight} />
            )}
          />
        </ReportSection>
      )}
    </Column>
  );
}

function CycleInsights({ summary: { cycles, heatMap, trends } }: { summary: DiarySummary }) {
  if (!cycles.lastPeriodStartDate) {
    return (
      <EmptyChartCard
        title="No periods logged"
        icon="refresh-cw"
        message="Pain, symptom and treatment figures work without periods. If a period is logged, patterns by cycle day appear here."
      />
    );
  }
  return (
    <>
      <HeatMapCard heatMap={heatMap} />
      {trends.hasPeriod && <SymptomShareCard trends={trends} />}
      <CycleHistoryCard cycles={cycles} />
    </>
  );
}
