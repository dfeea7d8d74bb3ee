import { Chip } from '@/components/Chip';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { DateTimeField } from '@/components/DateTimeField';
import { Field } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { ReminderHint } from '@/components/ReminderHint';
import { SwitchRow } from '@/components/SwitchRow';
import { TextField } from '@/components/TextField';
import { TREATMENT_SCHEDULE_LABELS, TREATMENT_SCHEDULES } from '@/constants/tracking';
import { useToday } from '@/hooks/useClock';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { useServices } from '@/hooks/useServices';
import { formatWeekday, listWeekdays } from '@/lib/date/weekday';
import type { TreatmentForm } from '@/lib/treatment/treatmentForm';
import { DoseSchema, TreatmentNameSchema } from '@/services/api/generated/schemas.gen';

const DEFAULT_REMINDER_TIME = '08:00';

interface TreatmentFormFieldsProps {
  form: TreatmentForm;
  nameError: string | undefined;
  onChange: (change: Partial<TreatmentForm>) => void;
}

export function TreatmentFormFields({ form, nameError, onChange }: TreatmentFormFieldsProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  return (
    <Column gap="lg">
      <TextField
        label="Name"
        placeholder="A medicine, or a therapy"
        value={form.name}
        error={nameError}
        maxLength={TreatmentNameSchema.maxLength}
        autoCorrect={false}
        onChangeText={(name) => onChange({ name })}
      />
      <TextField
        label="Dose (optional)"
        placeholder="For example, 1 tablet"
        value={form.dose}
        maxLength={DoseSchema.maxLength}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={(dose) => onChange({ dose })}
      />
      <Field label="How often">
        <ChipRadioGroup
          accessibilityLabel="How often"
          options={TREATMENT_SCHEDULES}
          labels={TREATMENT_SCHEDULE_LABELS}
          value={form.schedule}
          onPress={(schedule) => onChange({ schedule })}
        />
      </Field>
      {form.schedule === 'weekly' && (
        <Field label="Day of the week">
          <Row wrap gap="sm" role="radiogroup" aria-label="Day of the week">
            {listWeekdays(firstWeekday).map((weekday) => (
              <Chip
                key={weekday}
                role="radio"
                label={formatWeekday(weekday, 'shortWeekday')}
                accessibilityLabel={formatWeekday(weekday, 'weekday')}
                isSelected={weekday === form.weekday}
                onPress={() => onChange({ weekday })}
                style={{ minWidth: '22%' }}
              />
            ))}
          </Row>
        </Field>
      )}
      <DateTimeField
        Picker={DateTimePicker}
        label="Start date"
        mode="date"
        max={form.endDate ?? today}
        value={form.startDate}
        onChange={(startDate) => onChange({ startDate })}
      />
      {form.endDate !== null && (
        <DateTimeField
          Picker={DateTimePicker}
          label="End date"
          mode="date"
          min={form.startDate}
          max={today}
          value={form.endDate}
          onChange={(endDate) => onChange({ endDate })}
        />
      )}
      {form.endDate === null && form.schedule !== 'as_needed' && (
        <ReminderFields
          time={form.reminderTime}
          onChange={(reminderTime) => onChange({ reminderTime })}
        />
      )}
    </Column>
  );
}

interface ReminderFieldsProps {
  time: string | null;
  onChange: (time: string | null) => void;
}

function ReminderFields({ time, onChange }: ReminderFieldsProps) {
  const { DateTimePicker } = useServices();
  const reminderPermission = useReminderPermission();

  function enableReminder(): void {
    onChange(DEFAULT_REMINDER_TIME);
    reminderPermission.requestPermission();
  }

  return (
    <>
      <ListCard>
        <SwitchRow
          icon="bell"
          title="Remind me"
          value={time !== null}
          onChange={(isEnabled) => (isEnabled ? enableReminder() : onChange(null))}
        />
      </ListCard>
      {time !== null && (
        <>
          <DateTimeField
            Picker={DateTimePicker}
            label="Reminder time"
            hint="The notification never names your treatment."
            mode="time"
            value={time}
            onChange={onChange}
          />
          <ReminderHint {...reminderPermission} />
        </>
      )}
    </>
  );
}
