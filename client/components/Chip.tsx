import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** One of many, many of many, or an action such as "More". */
  role: 'radio' | 'checkbox' | 'button';
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  role,
  onPress,
  isSelected,
  icon,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const colors = useColors();
  const color = isSelected ? 'surface' : 'text';
  const iconName = isSelected && role === 'checkbox' ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.text : colors.surface,
          borderColor: isSelected ? colors.text : colors.border,
        },
        style,
      ]}
    >
      {iconName && <Icon name={iconName} size={16} color={color} />}
      <Text weight="medium" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  label: { fontSize: 14 },
});
