import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { playSelectionHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** The color and the mark of the selected state. */
  tone?: 'primary' | 'success';
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** A full-width choice with a radio or checkbox mark. */
export function OptionCard({
  label,
  isSelected,
  onPress,
  role = 'radio',
  tone = 'primary',
  icon = 'check',
  isDisabled,
  accessibilityLabel = label,
}: OptionCardProps) {
  const colors = useColors();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: colors[TONES[tone].background], borderColor: colors[tone] }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Text grow weight="medium">
        {label}
      </Text>
      <Column
        align="center"
        justify="center"
        style={[
          styles.mark,
          styles[role],
          isSelected
            ? { backgroundColor: colors[tone], borderColor: colors[tone] }
            : { borderColor: colors.outline },
        ]}
      >
        {isSelected && <Icon name={icon} size={15} color="onPrimary" />}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.option,
    borderWidth: 1,
  },
  mark: { width: 24, height: 24, borderWidth: 2 },
  radio: { borderRadius: RADII.pill },
  checkbox: { borderRadius: 7 },
});
