import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, TEXT_STYLES, TOUCH_TARGET } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

interface PickerSheetProps {
  title: string;
  children: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

interface HeaderButtonProps {
  label: string;
  color: string;
  onPress(): void;
}

function HeaderButton({ label, color, onPress }: HeaderButtonProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text maxFontSizeMultiplier={1.4} style={[TEXT_STYLES.subheading, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Adds Cancel and Done to a picker control that has no dialog of its own. */
export function PickerSheet({ title, children, onConfirm, onCancel }: PickerSheetProps) {
  const colors = useColors();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Modal transparent aria-label={title} animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={[styles.backdrop, { backgroundColor: colors.heroBackground }]}
        onPress={onCancel}
      />
      <View
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }]}
        onAccessibilityEscape={onCancel}
      >
        <View style={styles.header}>
          <HeaderButton label="Cancel" color={colors.textSecondary} onPress={onCancel} />
          <Text
            role="heading"
            maxFontSizeMultiplier={1.4}
            style={[styles.title, { color: colors.text }]}
          >
            {title}
          </Text>
          <HeaderButton label="Done" color={colors.primary} onPress={onConfirm} />
        </View>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, opacity: 0.6 },
  sheet: {
    marginTop: 'auto',
    alignItems: 'center',
    padding: SPACING.sm,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  title: { ...TEXT_STYLES.subheading, flex: 1, textAlign: 'center' },
  button: {
    minWidth: TOUCH_TARGET * 2,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
