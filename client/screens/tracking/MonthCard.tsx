import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { DURATIONS_MS, SPACING } from '@/constants/theme';
import { formatDate } from '@/lib/date/formatDate';
import { getMonthStart } from '@/lib/date/month';

import { DayMarkLegend } from './DayMark';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 32;

export function MonthCard(gridProps: Omit<MonthGridProps, 'monthStartDate'>) {
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStartDate = getMonthStart(gridProps.today, monthOffset);
  const moveMonth = (monthCount: number) => setMonthOffset((offset) => offset + monthCount);
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        moveMonth(-Math.sign(translationX));
    });

  return (
    <Card gap="xs" style={{ paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs }}>
      <Row>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => moveMonth(-1)} />
        <Text grow role="heading" aria-live="polite" variant="subheading" align="center">
          {formatDate(monthStartDate, 'monthYear')}
        </Text>
        <IconButton icon="chevron-right" label="Next month" onPress={() => moveMonth(1)} />
      </Row>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Animated.View key={monthStartDate} entering={FadeIn.duration(DURATIONS_MS.short)}>
            <MonthGrid {...gridProps} monthStartDate={monthStartDate} />
          </Animated.View>
        </View>
      </GestureDetector>
      <DayMarkLegend />
      {monthOffset !== 0 && (
        <Button
          label="Back to today"
          variant="secondary"
          size="small"
          onPress={() => setMonthOffset(0)}
          style={{ alignSelf: 'center', marginTop: SPACING.sm }}
        />
      )}
    </Card>
  );
}
