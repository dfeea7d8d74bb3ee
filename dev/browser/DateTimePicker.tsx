import { useRef } from 'react';

import { BUTTON_HEIGHT, FONTS, RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import type { DateTimePickerProps } from '@/services/device/DateTimePicker';
import { PickerSheet } from '@/services/device/PickerSheet';
import { useColors } from '@/theme/useColors';

export function BrowserDateTimePicker({
  mode,
  value,
  min,
  max,
  accessibilityLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);

  function confirmValidValue(): void {
    if (inputRef.current?.reportValidity()) {
      onConfirm(inputRef.current.value);
    }
  }

  return (
    <PickerSheet title={accessibilityLabel} onConfirm={confirmValidValue} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        defaultValue={value}
        min={min}
        max={max}
        aria-label={accessibilityLabel}
        style={{
          alignSelf: 'stretch',
          height: BUTTON_HEIGHT,
          margin: SPACING.md,
          paddingInline: SPACING.lg,
          border: `1px solid ${colors.outline}`,
          borderRadius: RADII.tile,
          background: colors.background,
          color: colors.text,
          colorScheme: 'light dark',
          fontFamily: FONTS.medium,
          fontSize: TEXT_STYLES.subheading.fontSize,
        }}
      />
    </PickerSheet>
  );
}
