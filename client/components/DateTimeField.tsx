import { type ComponentType, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { formatDate, formatTimeOfDay } from '@/lib/date/formatDate';
import type { DateTimePickerProps } from '@/services/device/DateTimePicker';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateTimeFieldProps extends FieldProps, Pick<DateTimePickerProps, 'mode' | 'min' | 'max'> {
  /** The `DateTimePicker` of Services. */
  Picker: ComponentType<DateTimePickerProps>;
  /** YYYY-MM-DD or HH:mm. */
  value: string | undefined;
  /** Where the picker opens while the field is empty. */
  defaultValue?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  Picker,
  mode,
  min,
  max,
  value,
  defaultValue = '',
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <View>
      <SelectField
        {...fieldProps}
        icon={isDate ? 'calendar' : 'clock'}
        placeholder={`Choose a ${mode}`}
        valueText={value && (isDate ? formatDate(value, 'full') : formatTimeOfDay(value))}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <Picker
          mode={mode}
          value={value ?? defaultValue}
          min={min}
          max={max}
          accessibilityLabel={fieldProps.label}
          onCancel={() => setIsOpen(false)}
          onConfirm={(nextValue) => {
            setIsOpen(false);
            onChange(nextValue);
          }}
        />
      )}
    </View>
  );
}
