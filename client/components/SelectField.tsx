import { SPACING } from '@/constants/theme';

import { Field, type FieldProps, useInputBoxStyle } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** A field that shows a value and opens its picker. */
export function SelectField({
  valueText,
  placeholder,
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  const boxStyle = useInputBoxStyle({ hasError: Boolean(fieldProps.error) });
  return (
    <Field {...fieldProps}>
      <Touchable
        role="button"
        aria-label={`${fieldProps.label}: ${valueText ?? placeholder}`}
        onPress={onPress}
        style={[boxStyle, { paddingVertical: SPACING.sm }]}
      >
        <Icon name={icon} size={18} color="textSecondary" />
        <Text grow color={valueText ? 'text' : 'textSecondary'}>
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </Field>
  );
}
