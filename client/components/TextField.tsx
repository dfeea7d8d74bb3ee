import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FONTS, SPACING } from '@/constants/theme';
import { countCodePoints } from '@/lib/text/countCodePoints';
import { useColors } from '@/theme/useColors';

import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  icon?: IconName;
}

/** A multiline field with `maxLength` shows a counter. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ hasError: Boolean(error), isFocused });
  const { value, multiline, maxLength } = inputProps;
  const codePointCount = countCodePoints(value);
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={boxStyle}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <Column grow>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, multiline && styles.multilineInput, { color: colors.text }]}
            {...inputProps}
            // The native limit counts UTF-16 units, and the API's counts code points.
            maxLength={maxLength && maxLength + value.length - codePointCount}
          />
          {multiline && maxLength ? (
            <Text variant="caption" color="textSecondary" align="right" style={styles.counter}>
              {codePointCount} / {maxLength}
            </Text>
          ) : null}
        </Column>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: 92, textAlignVertical: 'top' },
  counter: { marginBottom: SPACING.sm },
});
