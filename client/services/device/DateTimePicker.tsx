import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { type ComponentType, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import type { CalendarDate } from '@/services/api/generated';
import { useColors } from '@/theme/useColors';

import { PickerSheet } from './PickerSheet';

type PickerMode = 'date' | 'time';

/** The picker is open while mounted. Unmount it in `onConfirm` and in `onCancel`. */
export interface DateTimePickerProps {
  mode: PickerMode;
  /** The initial selection: YYYY-MM-DD in date mode, HH:mm in time mode. */
  value: string;
  /** Inclusive. Date mode only, since Android's time dialog has no limits. */
  min?: CalendarDate;
  max?: CalendarDate;
  accessibilityLabel: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

// Every HH:mm exists on this date, which is not so on the day that daylight saving time starts.
const TIME_REFERENCE_DATE = '2020-01-15';

function parseValue(mode: PickerMode, value: string): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`);
}

function formatValue(mode: PickerMode, date: Date): string {
  return lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function clampValue({ value, min, max }: DateTimePickerProps): string {
  if (min && value < min) {
    return min;
  }
  return max && value > max ? max : value;
}

function getNativeLimits({ min, max }: DateTimePickerProps) {
  return {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(`${max}T23:59`) : undefined,
  };
}

function IosPicker(props: DateTimePickerProps) {
  const { mode, accessibilityLabel, onConfirm, onCancel } = props;
  const colors = useColors();
  const [selection, setSelection] = useState(clampValue(props));
  return (
    <PickerSheet
      title={accessibilityLabel}
      onConfirm={() => onConfirm(selection)}
      onCancel={onCancel}
    >
      <NativePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={parseValue(mode, selection)}
        {...getNativeLimits(props)}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, date) => setSelection(formatValue(mode, date))}
      />
    </PickerSheet>
  );
}

// The library's component form reopens the dialog, losing the selection, when a callback changes.
function AndroidPicker(props: DateTimePickerProps) {
  const { mode, onConfirm, onCancel } = props;
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(formatValue(mode, date)));
  const handleCancel = useEffectEvent(() => onCancel());
  const getInitialOptions = useEffectEvent(() => ({
    value: parseValue(mode, clampValue(props)),
    ...getNativeLimits(props),
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getInitialOptions(),
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      // Without a dialog the picker would stay mounted, and its field could not open it again.
      onError(error) {
        console.warn(`Failed to open the ${mode} picker`, error);
        handleCancel();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const DateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;
