import { Disclaimer } from '@/components/Disclaimer';
import { SectionTitle } from '@/components/Heading';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import type { ScreeningResult } from '@/lib/screening/results';
import { describeLastPeriod, listCycleStats } from '@/lib/summary/cycleText';
import { listTrendStats, type Stat } from '@/lib/summary/figureText';
import type { HealthSummary } from '@/lib/summary/healthSummary';
import { describeSchedule, describeTreatmentDates } from '@/lib/summary/treatmentText';
import { MAX_PAIN, TREND_DAY_COUNT } from '@/lib/trends/figures';

import { CoreSymptomsCard } from './CoreSymptomsCard';
import { ExpandableList } from './ExpandableList';
import { ResultDisclosure } from './ResultDisclosure';
import { ScoreHeadline } from './ScoreHeadline';

export function SummaryOverview({
  summary,
  results,
}: {
  summary: HealthSummary;
  results: ScreeningResult[];
}) {
  const { mainResult, coreSymptoms, trends, cycles, currentTreatments } = summary;
  return (
    <>
      {mainResult ? (
        <>
          <ListCard>
            <ScoreHeadline result={mainResult} />
          </ListCard>
          <Disclaimer />
          <CoreSymptomsCard answers={coreSymptoms} />
        </>
      ) : (
        <EmptyRow icon="activity" title="No scores yet" />
      )}

      {trends.loggedDayCount > 0 ? (
        <StatSection
          title={`Last ${TREND_DAY_COUNT} days`}
          caption={`Pain from 0 to ${MAX_PAIN}`}
          stats={listTrendStats(trends)}
        />
      ) : (
        <EmptyRow icon="bar-chart-2" title={`Nothing logged in the last ${TREND_DAY_COUNT} days`} />
      )}

      {cycles.lastPeriodStartDate ? (
        <StatSection
          title="Cycles"
          caption={describeLastPeriod(cycles)}
          stats={listCycleStats(cycles)}
        />
      ) : (
        <EmptyRow icon="refresh-cw" title={describeLastPeriod(cycles)} />
      )}

      {currentTreatments.length > 0 ? (
        <>
          <SectionTitle title="Current treatments" />
          <ListCard>
            {currentTreatments.map((treatment) => (
              <ListRow
                key={treatment.id}
                icon="plus-square"
                tone="success"
                title={treatment.name}
                subtitle={`${describeSchedule(treatment)} · ${describeTreatmentDates(treatment)}`}
              />
            ))}
          </ListCard>
        </>
      ) : (
        <EmptyRow icon="plus-square" title="No current treatments" />
      )}

      {results.length > 0 && <SectionTitle title="Scores and answers" />}
      <ExpandableList
        name="Scores and answers"
        items={results}
        initialCount={3}
        renderItem={(result) => <ResultDisclosure key={result.id} result={result} />}
      />
    </>
  );
}

function StatSection({ title, caption, stats }: { title: string; caption: string; stats: Stat[] }) {
  return (
    <Column gap="xs">
      <SectionTitle
        title={title}
        action={
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        }
      />
      <StatTiles stats={stats} />
    </Column>
  );
}

function EmptyRow({ icon, title }: { icon: IconName; title: string }) {
  return (
    <ListCard>
      <ListRow icon={icon} title={title} />
    </ListCard>
  );
}
