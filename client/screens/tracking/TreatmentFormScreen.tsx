import { useState } from 'react';

import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { ScreenQueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { useToday } from '@/hooks/useClock';
import { useFormExit } from '@/hooks/useFormExit';
import { useSaveTreatmentMutation } from '@/hooks/useSaveTreatment';
import { useServices } from '@/hooks/useServices';
import { useIsEntitled, usePremiumGate } from '@/hooks/useSubscription';
import { useTrackingQuery, useTreatmentHistory } from '@/hooks/useTracking';
import { selectById } from '@/lib/query/selectById';
import { listOtherCourses } from '@/lib/treatment/courses';
import {
  buildTreatmentFields,
  isRemovalOnly,
  toTreatmentForm,
  type TreatmentFields,
  type TreatmentForm,
} from '@/lib/treatment/treatmentForm';
import type { ScreenProps } from '@/navigation/types';
import type { Treatment } from '@/services/api/generated';

import { TreatmentFormFields } from './TreatmentFormFields';

export function TreatmentFormScreen({ navigation, route }: ScreenProps<'TreatmentForm'>) {
  const treatmentId = route.params?.treatmentId;
  const trackingQuery = useTrackingQuery();
  const [nextCourse, setNextCourse] = useState<TreatmentForm>();
  // A deletion leaves the store at once, and the form must stay until it is saved and closed.
  const [deletedTreatment, setDeletedTreatment] = useState<Treatment>();

  function editNextCourse(form: TreatmentForm): void {
    setNextCourse(form);
    navigation.setParams({ treatmentId: undefined });
  }

  if (!treatmentId) return <TreatmentEditor initialEdits={nextCourse} />;
  const treatments = deletedTreatment ? [deletedTreatment] : trackingQuery.data?.treatments;
  const query = selectById({ ...trackingQuery, data: treatments }, treatmentId);
  return (
    <ScreenQueryBoundary query={query} skeleton={[80, 80, 80, 80]}>
      {(treatment) => (
        <TreatmentEditor
          treatment={treatment}
          onRestart={editNextCourse}
          onDelete={() => setDeletedTreatment(treatment)}
        />
      )}
    </ScreenQueryBoundary>
  );
}

interface TreatmentEditorProps {
  /** Undefined for a new treatment. */
  treatment?: Treatment;
  initialEdits?: TreatmentForm;
  /** Receives the form of a new course of the stopped `treatment`. */
  onRestart?: (form: TreatmentForm) => void;
  /** Called before the deletion is saved. */
  onDelete?: () => void;
}

function TreatmentEditor({ treatment, initialEdits, onRestart, onDelete }: TreatmentEditorProps) {
  const { dialogs } = useServices();
  const today = useToday();
  const { treatments } = useTreatmentHistory();
  const isEntitled = useIsEntitled();
  const runIfEntitled = usePremiumGate();
  const [edits, setEdits] = useState<Partial<TreatmentForm> | undefined>(initialEdits);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveMutation = useSaveTreatmentMutation(treatment?.id);
  useFormExit({ isDirty: edits !== undefined, isSaved: saveMutation.isSuccess });

  const form = { ...toTreatmentForm(treatment, today), ...edits };
  const editedFields = buildTreatmentFields(form, treatment);
  const isStopped = treatment?.active === false;
  const canRestart =
    isStopped && !edits && !listOtherCourses(treatment, treatments).some(({ active }) => active);

  function saveFields(fields: TreatmentFields): void {
    setHasSubmitted(true);
    if (fields.name === '') return;
    const runMutation = () => saveMutation.mutate(fields, { onSuccess: playSuccessHaptic });
    if (isRemovalOnly(fields)) runMutation();
    else runIfEntitled(runMutation);
  }

  async function stopTreatment(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Stop this treatment?',
      message: 'Its reminders end. It stays in your record, where you can change its end date.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep',
    });
    // Without a subscription, the edits would make the server refuse the stop too.
    if (isConfirmed) saveFields({ ...(isEntitled && editedFields), active: false, endDate: today });
  }

  async function deleteTreatment(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this treatment?',
      message: 'It leaves your record, with every dose you logged. This cannot be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
    });
    if (!isConfirmed) return;
    onDelete?.();
    saveFields({ isDeleted: true });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={saveMutation.error} />
          <Button
            label="Save"
            isBusy={saveMutation.isPending}
            onPress={() => saveFields(editedFields)}
          />
        </>
      }
    >
      {isStopped && (
        <Banner
          tone="neutral"
          icon="pause"
          title="Stopped."
          message="It stays in your record and sends no reminders."
        />
      )}
      <TreatmentFormFields
        form={form}
        nameError={
          hasSubmitted && editedFields.name === '' ? 'Enter the name of the treatment.' : undefined
        }

        onChange={(change) => setEdits({ ...edits, ...change })}
      />
      {treatment?.active && (
        <Button
          label="Stop treatment"
          icon="pause"
          variant="secondary"
          onPress={() => void stopTreatment()}
        />
      )}
      {canRestart &&
        (form.endDate === today ? (
          <Button
            label="Undo stop"
            icon="rotate-ccw"
            variant="secondary"
            onPress={() => saveFields({ active: true, endDate: null })}
          />
        ) : (
          <Button
            label="Start again"
            icon="play"
            variant="secondary"
            onPress={() =>
              runIfEntitled(() => onRestart?.({ ...form, startDate: today, endDate: null }))
            }
          />
        ))}
      {treatment && (
        <Button
          label="Delete treatment"
          icon="trash-2"
          variant="destructive"
          size="small"
          onPress={() => void deleteTreatment()}
        />
      )}
    </Screen>
  );
}
