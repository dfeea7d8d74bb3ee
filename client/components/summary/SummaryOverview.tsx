import { Card } from '@/components/Card';
import { ChartNotice } from '@/components/charts/EmptyChartCard';
import { Disclaimer } from '@/components/Disclaimer';
import type { IconName } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import type { CycleSummary } from '@/lib/cycle/summary';
import type { ScreeningResult } from '@/lib/screening/results';
import { describeLastPeriod, formatLengthRange, listCycleStats } from '@/lib/summary/cycleText';
import { describeTrendRange, listTrendStats } from '@/lib/summary/figureText';
import type { HealthSummary } from '@/lib/summary/healthSummary';
import { describeSchedule, describeTreatmentDates } from '@/lib/summary/treatmentText';
import { MAX_PAIN } from '@/lib/trends/figures';
import type { Treatment } from '@/services/api/generated';

import { CoreSymptomsCard } from './CoreSymptomsCard';
import { ExpandableList } from './ExpandableList';
import { ReportSection } from './ReportSection';
import { ResultDisclosure } from './ResultDisclosure';
import { ScoreHeadline } from './ScoreHeadline';

interface SummaryOverviewProps {
  summary: HealthSummary;
  results: ScreeningResult[];
}

export function SummaryOverview({ summary, results }: SummaryOverviewProps) {
  const { mainResult, coreSymptoms, trends, cycles, currentTreatments } = summary;
  const hasLogs = trends.loggedDayCount > 0;
  return (
    <>
      {mainResult && (
        <>
          <ListCard>
            <ScoreHeadline result={mainResult} />
          </ListCard>
          <Disclaimer />
          <CoreSymptomsCard answers={coreSymptoms} />
        </>
      )}
      <ReportSection
        title={describeTrendRange(trends)}
        caption={hasLogs ? `Pain from 0 to ${MAX_PAIN}` : undefined}
      >
        {hasLogs ? (
          <StatTiles stats={listTrendStats(trends)} />
        ) : (
          <EmptyCard icon="bar-chart-2" message="Pain and symptoms not logged" />
        )}
      </ReportSection>
      <CycleSection cycles={cycles} />
      <ReportSection title="Current treatments">
        <TreatmentList treatments={currentTreatments} />
      </ReportSection>
      <ReportSection title="Scores and answers">
        {results.length === 0 && <EmptyCard icon="activity" message="No scores yet" />}
        <ExpandableList
          name="Scores and answers"
          items={results}
          initialCount={3}
          renderItem={(result) => <ResultDisclosure key={result.id} result={result} />}
        />
      </ReportSection>
    </>
  );
}

function CycleSection({ cycles }: { cycles: CycleSummary }) {
  if (!cycles.recent) {
    return (
      <ReportSection title="Cycles">
        <EmptyCard icon="refresh-cw" message={describeLastPeriod(cycles)} />
      </ReportSection>
    );
  }
  return (
    <ReportSection title="Cycles" caption={`Lately ${formatLengthRange(cycles.recent)} days`}>
      <StatTiles stats={listCycleStats(cycles)} />
      <Text variant="caption" color="textSecondary" align="center">
        {describeLastPeriod(cycles)}
      </Text>
    </ReportSection>
  );
}

function TreatmentList({ treatments }: { treatments: Treatment[] }) {
  if (treatments.length === 0)
    return <EmptyCard icon="plus-square" message="No current treatments" />;
  return (
    <ListCard>
      {treatments.map((treatment) => (
        <ListRow
          key={treatment.id}
          icon="plus-square"
          tone="success"
          title={treatment.name}
          subtitle={`${describeSchedule(treatment)} · ${describeTreatmentDates(treatment)}`}
        />
      ))}
    </ListCard>
  );
}

function EmptyCard({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Card>
      <ChartNotice icon={icon} message={message} />
    </Card>
  );
}
