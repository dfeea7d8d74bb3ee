import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { playSelectionHaptic } from './haptics';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** In display order. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  labels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  return (
    <Row role="tablist" wrap style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
      {(Object.keys(labels) as Value[]).map((segment) => {
        const isSelected = segment === value;
        return (
          <Touchable
            key={segment}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(segment);
            }}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <Text
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                style={styles.label}
              >
                {labels[segment]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.card },
  segment: { flexGrow: 1, minWidth: '30%', minHeight: TOUCH_TARGET, padding: SPACING.xs },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
  label: { fontSize: 14 },
});
