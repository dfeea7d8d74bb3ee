import { useWindowDimensions } from 'react-native';

import { DateTimeField } from '@/components/DateTimeField';
import { Field } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { useServices } from '@/hooks/useServices';
import { listStartMinutes, SLOT_DURATION_MIN } from '@/lib/schedule/planSlots';
import { formatCount } from '@/lib/text/formatCount';
import type { Centre } from '@/services/api/generated';

const MIN_FIELD_WIDTH = 165;
const FIELDS = [
  { name: 'startTime', label: 'From' },
  { name: 'endTime', label: 'Until' },
] as const;

/** HH:mm. */
export type Hours = Record<'startTime' | 'endTime', string>;

interface HoursFieldsProps {
  hours: Hours;
  /** The hours are in this centre's time zone. */
  centre: Centre | undefined;
  onChange: (change: Partial<Hours>) => void;
}

export function HoursFields({ hours, centre, onChange }: HoursFieldsProps) {
  const { DateTimePicker } = useServices();
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const slotCount = listStartMinutes(hours.startTime, hours.endTime).length;
  const zoneText = centre ? `, in ${centre.city} time` : '';
  return (
    <Field
      isLabelHidden
      label="Hours"
      hint={`${formatCount(slotCount, 'slot')} of ${SLOT_DURATION_MIN} minutes a day${zoneText}.`}
      error={
        slotCount === 0 ? `End at least ${SLOT_DURATION_MIN} minutes after you start.` : undefined
      }
    >
      <Row wrap gap="sm">
        {FIELDS.map(({ name, label }) => (
          <Column key={name} style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
            <DateTimeField
              Picker={DateTimePicker}
              mode="time"
              label={label}
              value={hours[name]}
              onChange={(time) => onChange({ [name]: time })}
            />
          </Column>
        ))}
      </Row>
    </Field>
  );
}
