import { StyleSheet, useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { playSelectionHaptic } from '@/components/haptics';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { FLOW_LABELS, FLOWS } from '@/constants/tracking';
import type { Flow } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { LogSection } from './LogSection';

const DROP_PATH = 'M12 2C15 6 20 10 20 14A8 8 0 0 1 4 14C4 10 9 6 12 2Z';
const FILL_PATHS: Partial<Record<Flow, string>> = {
  light: 'M19.6 16.5A8 8 0 0 1 4.4 16.5Z',
  medium: 'M19.2 11L20 14A8 8 0 0 1 4 14L4.8 11Z',
  heavy: DROP_PATH,
};
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

interface FlowPickerProps {
  value: Flow | null;
  /** Receives null when the selected flow is pressed again. */
  onChange: (flow: Flow | null) => void;
}

export function FlowPicker({ value, onChange }: FlowPickerProps) {
  const colors = useColors();
  const flexBasis = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '40%' : '20%';
  return (
    <LogSection title="Flow">
      <Row wrap gap="sm" align="stretch" role="radiogroup" aria-label="Flow">
        {FLOWS.map((flow) => {
          const isSelected = flow === value;
          const dropColor = isSelected ? colors.flowerCentre : colors.primary;
          return (
            <Touchable
              key={flow}
              role="radio"
              aria-label={`Flow: ${FLOW_LABELS[flow]}`}
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(isSelected ? null : flow);
              }}
              style={[
                styles.tile,
                {
                  flexBasis,
                  backgroundColor: isSelected ? colors.text : colors.surface,
                  borderColor: isSelected ? colors.text : colors.border,
                },
              ]}
            >
              <Svg aria-hidden width={24} height={24} viewBox="0 0 24 24">
                <Path
                  d={DROP_PATH}
                  fill="none"
                  stroke={dropColor}
                  strokeWidth={1.8}
                  strokeLinejoin="round"
                />
                {flow !== 'none' && <Path d={FILL_PATHS[flow]} fill={dropColor} />}
              </Svg>
              <Text variant="caption" weight="medium" color={isSelected ? 'surface' : 'text'}>
                {FLOW_LABELS[flow]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </LogSection>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    borderWidth: 1,
  },
});
