import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, RADII, SPACING } from '@/constants/theme';
import { useColors } from '@/theme/useColors';

import { Column } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="sm">
      {!isLabelHidden && <Text weight="semibold">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" variant="caption" weight="medium" color="primary">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The box that every input is drawn in. */
export function useInputBoxStyle({
  hasError,
  isFocused,
}: {
  hasError: boolean;
  isFocused?: boolean;
}): ViewStyle {
  const colors = useColors();
  const borderColor = isFocused ? colors.chart : colors.outline;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg - (isFocused ? 1 : 0),
    borderRadius: RADII.option,
    borderWidth: isFocused ? 2 : 1,
    borderColor: hasError ? colors.primary : borderColor,
    backgroundColor: colors.surface,
  };
}
