import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker, type DateTimePickerProps } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props: DateTimePickerProps = {
    mode: 'date',
    value: '2027-01-20',
    accessibilityLabel: 'Start date',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

function getNativeProps() {
  return Platform.OS === 'ios'
    ? jest.mocked(NativePicker).mock.lastCall?.[0]
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmDate(date: Date): void {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  act(() => getNativeProps()?.onValueChange?.(event, date));
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

function cancelPicker(): void {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  } else {
    getNativeProps()?.onDismiss?.();
  }
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('confirms the local calendar date', () => {
  const { onConfirm } = renderPicker();

  confirmDate(new Date(2027, 1, 3, 23, 30));

  expect(onConfirm).toHaveBeenCalledWith('2027-02-03');
});

test('confirms a time as HH:mm', () => {
  const { onConfirm } = renderPicker({ mode: 'time', value: '08:00' });

  confirmDate(new Date(2020, 0, 15, 21, 5));

  expect(onConfirm).toHaveBeenCalledWith('21:05');
});

test('reports a cancellation', () => {
  const { onCancel } = renderPicker();

  cancelPicker();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('treats the limits as inclusive', () => {
  renderPicker({ min: '2027-01-10', max: '2027-01-25' });

  expect(getNativeProps()).toMatchObject({
    minimumDate: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 25, 23, 59),
  });
});

test.each([
  [{}, 20],
  [{ min: '2027-01-22' }, 22],
  [{ max: '2027-01-18' }, 18],
])('with limits %j, opens on day %i', (limits, expected) => {
  renderPicker(limits);

  expect(getNativeProps()?.value.getDate()).toBe(expected);
});

test('does not reopen the Android dialog when a callback changes', () => {
  const props = renderPicker();
  jest.mocked(DateTimePickerAndroid.open).mockClear();

  screen.rerender(<DateTimePicker {...props} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('cancels when the dialog fails to open', () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    const { onCancel } = renderPicker();

    getNativeProps()?.onError?.(new Error('not attached to an activity'));

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
}
