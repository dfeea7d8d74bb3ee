import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { type ColorToken, RADII } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { useTransitionStyle } from './useTransitionStyle';

export interface ProgressBarProps {
  value: number;
  maxValue: number;
  color?: ColorToken;
}

/** Decorative: show the value as text beside it. */
export function ProgressBar({ value, maxValue, color = 'chart' }: ProgressBarProps) {
  const colors = useColors();
  const transitionStyle = useTransitionStyle('width', 'long');
  const percent = maxValue > 0 ? (100 * value) / maxValue : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}>
      <Animated.View
        style={[
          styles.bar,
          transitionStyle,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADII.pill, overflow: 'hidden' },
});
