import { StyleSheet, View } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { EmptyChartCard } from '@/components/charts/EmptyChartCard';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';
import { type Cycle, RECENT_CYCLE_COUNT } from '@/lib/cycle/cycles';
import { MAX_CYCLE_LENGTH, MIN_CYCLE_LENGTH } from '@/lib/cycle/periods';
import type { CycleSummary } from '@/lib/cycle/summary';
import { formatDate } from '@/lib/date/formatDate';
import { describeLastPeriod } from '@/lib/summary/cycleText';
import { formatCount } from '@/lib/text/formatCount';
import { useColors } from '@/theme/useColors';

import { ExpandableList } from './ExpandableList';

const TITLE = 'Cycle history';
/** A longer cycle, often a gap in the diary, fills the row without shrinking the other bars. */
const MAX_SCALE_DAY_COUNT = 70;

export function CycleHistoryCard({ cycles }: { cycles: CycleSummary }) {
  const { history } = cycles;
  if (history.length === 0) {
    return (
      <EmptyChartCard
        title={TITLE}
        icon="refresh-cw"
        message={`${describeLastPeriod(cycles)}. A cycle is listed once the next period is logged.`}
      />
    );
  }
  const scaleDayCount = Math.min(
    MAX_SCALE_DAY_COUNT,
    Math.max(...history.map(({ length }) => length)),
  );
  return (
    <ChartCard
      title={TITLE}
      caption={describeLastPeriod(cycles)}
      isCollapsible
      footnote={
        history.every(({ isInRange }) => isInRange)
          ? undefined
          : `Cycles outside ${MIN_CYCLE_LENGTH} to ${MAX_CYCLE_LENGTH} days are not used for predictions. A period that was not logged makes a cycle look longer.`
      }
    >
      <ExpandableList
        name={TITLE}
        items={history}
        initialCount={RECENT_CYCLE_COUNT}
        renderItem={(cycle) => (
          <CycleRow key={cycle.startDate} cycle={cycle} scaleDayCount={scaleDayCount} />
        )}
      />
    </ChartCard>
  );
}

function CycleRow({ cycle, scaleDayCount }: { cycle: Cycle; scaleDayCount: number }) {
  const colors = useColors();
  const { startDate, length, bleedingDayCount, isInRange } = cycle;
  const barDayCount = Math.min(length, scaleDayCount);
  return (
    <Column accessible gap="xs">
      <Row wrap justify="space-between" style={styles.labels}>
        <Text variant="caption" weight="medium">
          {formatDate(startDate, 'short')}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="caption" weight="semibold">
            {formatCount(length, 'day')}
          </Text>
          , {bleedingDayCount} bleeding
        </Text>
      </Row>
      <View
        aria-hidden
        style={[
          styles.bar,
          { width: `${(100 * barDayCount) / scaleDayCount}%`, backgroundColor: colors.border },
        ]}
      >
        <View
          style={[
            styles.bar,
            {
              width: `${(100 * bleedingDayCount) / barDayCount}%`,
              backgroundColor: colors.primary,
            },
          ]}
        />
      </View>
      {!isInRange && (
        <Text variant="caption" color="warning">
          {length > MAX_CYCLE_LENGTH
            ? `Longer than ${MAX_CYCLE_LENGTH} days`
            : `Shorter than ${MIN_CYCLE_LENGTH} days`}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { columnGap: SPACING.md },
  bar: { height: 10, borderRadius: RADII.pill, overflow: 'hidden' },
});
