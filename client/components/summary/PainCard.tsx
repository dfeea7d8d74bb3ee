import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { EmptyChartCard } from '@/components/charts/EmptyChartCard';
import { PainChart } from '@/components/charts/PainChart';
import { playSelectionHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII, SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/date/formatDate';
import {
  describePainPoint,
  describePainSeries,
  describeTrendRange,
  formatLoggedDays,
} from '@/lib/summary/figureText';
import { TREND_DAY_COUNT } from '@/lib/trends/figures';
import type { PainPoint, Trends } from '@/lib/trends/trends';
import type { CalendarDate } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

export function PainCard({ trends }: { trends: Trends }) {
  const { painSeries, isCurrent } = trends;
  const title = isCurrent
    ? `Pain, last ${TREND_DAY_COUNT} days`
    : `Pain, ${describeTrendRange(trends)}`;
  if (!painSeries.hasEnoughData) {
    return (
      <EmptyChartCard
        title={title}
        icon="bar-chart-2"
        message={`The chart appears once pain is logged on ${painSeries.requiredDayCount} days. A day logged as 0 counts too.`}
        progress={{ label: 'Days with pain logged', ...painSeries }}
      />
    );
  }
  return (
    <ChartCard
      title={title}
      caption={formatLoggedDays(painSeries.loggedDayCount)}
      footnote={describePainSeries(trends)}
    >
      <SelectablePainChart points={painSeries.value} />
    </ChartCard>
  );
}

/** A bar is about three points wide, so buttons step to the exact day. */
function SelectablePainChart({ points }: { points: PainPoint[] }) {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const selectedPoint =
    points.find(({ date }) => date === selectedDate) ??
    points.findLast(({ pain }) => pain !== null);
  if (!selectedPoint) return null;
  const selectedIndex = points.indexOf(selectedPoint);

  const selectDay = (dayIndex: number) => {
    const point = points[dayIndex];
    if (!point || point === selectedPoint) return;
    playSelectionHaptic();
    setSelectedDate(point.date);
    AccessibilityInfo.announceForAccessibility(
      `${formatDate(point.date, 'dayMonth')}. ${describePainPoint(point)}`,
    );
  };

  return (
    <>
      <Row
        style={{
          backgroundColor: colors.background,
          borderRadius: RADII.tile,
          paddingVertical: SPACING.xs,
        }}
      >
        <IconButton
          icon="chevron-left"
          label="Previous day"
          isDisabled={selectedIndex === 0}
          onPress={() => selectDay(selectedIndex - 1)}
        />
        <Column grow accessible>
          <Text variant="caption" color="textSecondary" align="center">
            {formatDate(selectedPoint.date, 'shortWeekday')}{' '}
            {formatDate(selectedPoint.date, 'dayMonth')}
          </Text>
          <Text variant="caption" weight="semibold" align="center">
            {describePainPoint(selectedPoint)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          label="Next day"
          isDisabled={selectedIndex === points.length - 1}
          onPress={() => selectDay(selectedIndex + 1)}
        />
      </Row>
      <PainChart points={points} selectedIndex={selectedIndex} onSelect={selectDay} />
    </>
  );
}
