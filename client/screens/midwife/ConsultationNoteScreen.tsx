import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/Field';
import { playSuccessHaptic } from '@/components/haptics';
import { SectionTitle } from '@/components/Heading';
import { Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { OptionCard } from '@/components/OptionCard';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { EXAM_TYPE_LABELS } from '@/constants/care';
import { useConsultationQuery, useSaveNoteMutation } from '@/hooks/useConsultation';
import { useFormExit } from '@/hooks/useFormExit';
import {
  type NoteForm,
  toggleNeedsNoImaging,
  togglePlannedExam,
  toNoteForm,
  toNoteInput,
  validateNoteForm,
} from '@/lib/consultation/noteForm';
import { formatDate } from '@/lib/date/formatDate';
import type { ScreenProps } from '@/navigation/types';
import type { Appointment } from '@/services/api/generated';
import {
  ConsultationNoteInputSchema,
  ExamTypeSchema,
  ReferralInputSchema,
} from '@/services/api/generated/schemas.gen';

import { getPatientName } from './appointmentTexts';

export function ConsultationNoteScreen({ route }: ScreenProps<'ConsultationNote'>) {
  const consultationQuery = useConsultationQuery(route.params.appointmentId);
  return (
    <ScreenQueryBoundary query={consultationQuery} skeleton={[44, 60, 150, 80, 150]}>
      {(appointment) => <NoteEditor appointment={appointment} />}
    </ScreenQueryBoundary>
  );
}

function NoteEditor({ appointment }: { appointment: Appointment }) {
  const { id, patient, startsAt } = appointment;
  const [editedForm, setEditedForm] = useState<NoteForm>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveMutation = useSaveNoteMutation(id);
  useFormExit({ isDirty: editedForm !== undefined, isSaved: saveMutation.isSuccess });

  const form = editedForm ?? toNoteForm(appointment);
  const errors = validateNoteForm(form);
  const isValid = Object.keys(errors).length === 0;
  const visibleErrors = hasSubmitted ? errors : {};

  function submitForm() {
    setHasSubmitted(true);
    if (isValid) saveMutation.mutate(toNoteInput(form), { onSuccess: playSuccessHaptic });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={saveMutation.error} />
          {hasSubmitted && !isValid && (
            <Text variant="caption" weight="medium" color="primary" align="center">
              Not saved yet. Check the {errors.note ? 'note' : 'referral'} above.
            </Text>
          )}
          <Button label="Save and share" isBusy={saveMutation.isPending} onPress={submitForm} />
        </>
      }
    >
      <ListRow
        isDense
        leading={<Avatar name={patient?.displayName} />}
        title={getPatientName(patient)}
        subtitle={`${formatDate(startsAt, 'weekdayDayMonth')}, ${formatDate(startsAt, 'time')}`}
      />
      <Banner
        tone="neutral"
        icon="eye"
        message="The patient can read this note, the referral and the plan as soon as you save."
      />
      <TextField
        multiline
        label="Note"
        placeholder="What you discussed, and what happens next"
        maxLength={ConsultationNoteInputSchema.properties.note.maxLength}
        error={visibleErrors.note}
        value={form.note}
        onChangeText={(note) => setEditedForm({ ...form, note })}
      />

      <SectionTitle title="Referral" action={<Tag label="Optional" />} />
      <TextField
        label="Refer to"
        placeholder="Radiologist, gynaecologist…"
        maxLength={ReferralInputSchema.properties.specialty.maxLength}
        error={visibleErrors.specialty}
        value={form.specialty}
        onChangeText={(specialty) => setEditedForm({ ...form, specialty })}
      />
      <TextField
        multiline
        label="Referral details"
        placeholder="Why, and what to bring"
        maxLength={ReferralInputSchema.properties.text.maxLength}
        value={form.referralText}
        onChangeText={(referralText) => setEditedForm({ ...form, referralText })}
      />

      <SectionTitle title="Follow-up plan" action={<Tag label="Optional" />} />
      <Field label="Exams to plan" hint="Added to the patient's exams, with your referral.">
        <Row wrap gap="sm">
          {ExamTypeSchema.enum.map((examType) => (
            <Chip
              key={examType}
              role="checkbox"
              label={EXAM_TYPE_LABELS[examType]}
              isSelected={form.plannedExamTypes.includes(examType)}
              onPress={() => setEditedForm(togglePlannedExam(form, examType))}
            />
          ))}
        </Row>
      </Field>
      <OptionCard
        role="checkbox"
        tone="success"
        label="No imaging is needed"
        isSelected={form.needsNoImaging}
        onPress={() => setEditedForm(toggleNeedsNoImaging(form))}
      />
    </Screen>
  );
}
