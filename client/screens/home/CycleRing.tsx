import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Disc } from '@/components/Disc';
import type { IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import { useIsCompact } from '@/components/useIsCompact';
import type { ColorToken } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

const RING_RADIUS = 52;
const DOT_RADIUS = 3.6;
const TODAY_DOT_RADIUS = 7;
const DEFAULT_DOT_COUNT = 28;

export interface CycleRingProps {
  /** Shown in place of the day number. */
  icon?: IconName;
  cycleDayNumber?: number;
  cycleLength?: number;
  periodLength?: number;
}

/** One dot per day of the current cycle, clockwise from the top. */
export function CycleRing({
  icon,
  cycleDayNumber = 0,
  cycleLength = DEFAULT_DOT_COUNT,
  periodLength = 0,
}: CycleRingProps) {
  const colors = useColors();
  const size = useIsCompact() ? 104 : 120;
  const dotCount = Math.max(cycleLength, cycleDayNumber);
  // The dots of a long cycle shrink so that they never touch.
  const dotRadius = Math.min(DOT_RADIUS, (0.75 * Math.PI * RING_RADIUS) / dotCount);

  function getDotColor(dayNumber: number): ColorToken {
    if (dayNumber <= periodLength) return 'primary';
    if (dayNumber === cycleDayNumber) return 'text';
    return dayNumber < cycleDayNumber ? 'outline' : 'border';
  }

  function renderDot(dayNumber: number, radius: number) {
    const angle = (2 * Math.PI * (dayNumber - 1)) / dotCount;
    return (
      <Circle
        key={dayNumber}
        cx={RING_RADIUS * Math.sin(angle)}
        cy={-RING_RADIUS * Math.cos(angle)}
        r={radius}
        fill={colors[getDotColor(dayNumber)]}
      />
    );
  }

  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="-60 -60 120 120"
        style={StyleSheet.absoluteFill}
      >
        {Array.from({ length: dotCount }, (_, index) => renderDot(index + 1, dotRadius))}
        {cycleDayNumber > 0 && renderDot(cycleDayNumber, TODAY_DOT_RADIUS)}
      </Svg>
      {icon ? (
        <Disc icon={icon} size={size / 2} />
      ) : (
        <Column accessible role="img" aria-label={`Cycle day ${cycleDayNumber}`} align="center">
          <Text
            variant="caption"
            color="textSecondary"
            allowFontScaling={false}
            style={styles.caption}
          >
            Cycle day
          </Text>
          <Text variant="title" allowFontScaling={false} style={styles.dayNumber}>
            {cycleDayNumber}
          </Text>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { fontSize: 12, marginTop: 6 },
  dayNumber: { fontSize: 32, lineHeight: 40 },
});
