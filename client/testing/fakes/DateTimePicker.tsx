import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { DateTimePickerProps } from '@/services/device/DateTimePicker';

const TEST_ID = 'date-time-picker';

export function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID={TEST_ID} {...props} />;
}

/** Confirms `value` in the open picker. Throws when a real picker would not offer it. */
export function confirmPickerValue(value: string): void {
  const picker = screen.getByTestId(TEST_ID);
  const { min, max } = picker.props as DateTimePickerProps;
  if ((min && value < min) || (max && value > max)) {
    throw new Error(`value ${value} is outside min ${min} and max ${max}`);
  }
  fireEvent(picker, 'confirm', value);
}
