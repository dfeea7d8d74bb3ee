import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { DURATIONS_MS, RADII } from '@/constants/theme';
import type { BandCuts } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

const MAX_SCORE = 100;
const RADIUS = 110;
const MARKER_SIZE = 28;
const CENTER = RADIUS + MARKER_SIZE / 2;
const HEIGHT = CENTER + MARKER_SIZE / 2;
/** In score points; it leaves room for the round caps of adjacent arcs. */
const ARC_GAP = 2.8;

export function ScoreGauge({ score, bandCuts }: { score: number; bandCuts: BandCuts }) {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const arcs = [
    { startScore: 0, endScore: bandCuts.low - ARC_GAP, color: colors.leaf },
    { startScore: bandCuts.low + ARC_GAP, endScore: bandCuts.high - ARC_GAP, color: colors.accent },
    { startScore: bandCuts.high + ARC_GAP, endScore: MAX_SCORE, color: colors.primary },
  ];
  return (
    <View accessible role="img" aria-label={`${score} out of ${MAX_SCORE}`} style={styles.gauge}>
      <Svg width={2 * CENTER} height={HEIGHT}>
        {arcs.map(({ startScore, endScore, color }) => (
          <Path
            key={color}
            d={`M${getArcPoint(startScore)}A${RADIUS} ${RADIUS} 0 0 1 ${getArcPoint(endScore)}`}
            fill="none"
            stroke={color}
            strokeWidth={15}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <Animated.View
        style={[
          styles.markerArm,
          {
            transform: [{ rotate: `${(180 * score) / MAX_SCORE}deg` }],
            animationName: { from: { transform: [{ rotate: '0deg' }] } },
            animationDuration: isMotionReduced ? 0 : DURATIONS_MS.long,
          },
        ]}
      >
        <View
          style={[styles.marker, { backgroundColor: colors.surface, borderColor: colors.text }]}
        />
      </Animated.View>
      <Column align="center" justify="flex-end" style={styles.readout}>
        <Text variant="display" style={styles.score}>
          {score}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          out of {MAX_SCORE}
        </Text>
      </Column>
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          Low
        </Text>
        <Text variant="caption" color="textSecondary">
          High
        </Text>
      </Row>
    </View>
  );
}

function getArcPoint(score: number): string {
  const angle = (Math.PI * score) / MAX_SCORE;
  return `${CENTER - RADIUS * Math.cos(angle)} ${CENTER - RADIUS * Math.sin(angle)}`;
}

const styles = StyleSheet.create({
  gauge: { width: 2 * CENTER },
  markerArm: { position: 'absolute', top: RADIUS, width: 2 * CENTER },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderRadius: RADII.pill, borderWidth: 4 },
  readout: { position: 'absolute', width: 2 * CENTER, height: HEIGHT },
  score: { fontSize: 56, lineHeight: 66 },
});
