import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { DateTimeField } from '@/components/DateTimeField';
import { Field } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { TextField } from '@/components/TextField';
import { TextLink } from '@/components/TextLink';
import { EXAM_STATUS_LABELS, EXAM_TYPE_LABELS } from '@/constants/care';
import { useToday } from '@/hooks/useClock';
import { useServices } from '@/hooks/useServices';
import type { ExamInput, ExamStatus } from '@/services/api/generated';
import {
  ExamInputSchema,
  ExamStatusSchema,
  ExamTypeSchema,
} from '@/services/api/generated/schemas.gen';

const STATUS_HINTS: Record<ExamStatus, string> = {
  planned: 'It has not happened yet.',
  done: 'You have had it, and are waiting to discuss the result.',
  reviewed: 'A professional has gone through the result with you.',
};

interface ExamFieldsProps {
  form: ExamInput;
  isDateValid: boolean;
  onChange: (changes: Partial<ExamInput>) => void;
}

export function ExamFields({ form, isDateValid, onChange }: ExamFieldsProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  return (
    <Column gap="xl">
      <Field label="Type">
        <ChipRadioGroup
          accessibilityLabel="Type"
          options={ExamTypeSchema.enum}
          labels={EXAM_TYPE_LABELS}
          value={form.type}
          onPress={(type) => onChange({ type })}
        />
      </Field>
      <Field label="Status" hint={STATUS_HINTS[form.status]}>
        <ChipRadioGroup
          accessibilityLabel="Status"
          options={ExamStatusSchema.enum}
          labels={EXAM_STATUS_LABELS}
          value={form.status}
          onPress={(status) => onChange({ status })}
        />
      </Field>
      <Column gap="md">
        <DateTimeField
          Picker={DateTimePicker}
          mode="date"
          label="Date"
          value={form.date}
          defaultValue={today}
          error={
            isDateValid
              ? undefined
              : 'This date is in the future. Change it, or set the status to Planned.'
          }
          onChange={(date) => onChange({ date })}
        />
        {form.date ? (
          <Row justify="flex-end">
            <TextLink label="Clear the date" onPress={() => onChange({ date: undefined })} />
          </Row>
        ) : null}
      </Column>
      <TextField
        label="Place"
        icon="map-pin"
        placeholder="Hospital or imaging centre"
        autoCapitalize="words"
        maxLength={ExamInputSchema.properties.place.maxLength}
        value={form.place ?? ''}
        onChangeText={(place) => onChange({ place })}
      />
      <TextField
        multiline
        label="Result notes"
        placeholder="What you were told, or what the report says"
        maxLength={ExamInputSchema.properties.resultNote.maxLength}
        value={form.resultNote ?? ''}
        onChangeText={(resultNote) => onChange({ resultNote })}
      />
    </Column>
  );
}
