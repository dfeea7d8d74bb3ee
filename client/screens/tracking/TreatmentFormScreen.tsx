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
import { useTrackingQuery } from '@/hooks/useTracking';
import { selectById } from '@/lib/query/selectById';
import {
  buildTreatmentFields,
  isStopOnly,
  toTreatmentForm,
  type TreatmentFields,
  type TreatmentForm,
} from '@/lib/treatment/treatmentForm';
import type { ScreenProps } from '@/navigation/types';
import type { Treatment } from '@/services/api/generated';

import { TreatmentFormFields } from './TreatmentFormFields';

export function TreatmentFormScreen({ route }: ScreenProps<'TreatmentForm'>) {
  const treatmentId = route.params?.treatmentId;
  const trackingQuery = useTrackingQuery();
  if (!treatmentId) return <TreatmentEditor />;
  const query = selectById({ ...trackingQuery, data: trackingQuery.data?.treatments }, treatmentId);
  return (
    <ScreenQueryBoundary query={query} skeleton={[80, 80, 80, 80]}>
      {(treatment) => <TreatmentEditor treatment={treatment} />}
    </ScreenQueryBoundary>
  );
}

function TreatmentEditor({ treatment }: { treatment?: Treatment }) {
  const { dialogs } = useServices();
  const today = useToday();
  const isEntitled = useIsEntitled();
  const runIfEntitled = usePremiumGate();
  const [edits, setEdits] = useState<Partial<TreatmentForm>>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const saveMutation = useSaveTreatmentMutation(treatment?.id);
  useFormExit({ isDirty: edits !== undefined, isSaved: saveMutation.isSuccess });

  const form = { ...toTreatmentForm(treatment, today), ...edits };
  const editedFields = buildTreatmentFields(form, treatment);

  function saveFields(fields: TreatmentFields): void {
    setHasSubmitted(true);
    if (fields.name === '') return;
    const runMutation = () => saveMutation.mutate(fields, { onSuccess: playSuccessHaptic });
    if (isStopOnly(fields)) runMutation();
    else runIfEntitled(runMutation);
  }

  async function stopTreatment(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Stop this treatment?',
      message: 'Its reminders end. The doses you logged stay in your record.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep',
    });
    // Without a subscription, the edits would make the server refuse the stop too.
    if (isConfirmed) saveFields({ ...(isEntitled && editedFields), active: false, endDate: today });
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
      {treatment?.active === false && (
        <Banner
          tone="neutral"
          icon="pause"
          message="You have stopped this treatment, so it sends no reminders."
          action={{
            label: 'Restart treatment',
            onPress: () => saveFields({ ...editedFields, active: true, endDate: null }),
          }}
        />
      )}
      <TreatmentFormFields
        form={form}
        nameError={
          hasSubmitted && editedFields.name === '' ? 'Enter the name of the treatment.' : undefined
        }
        maxStartDate={treatment?.endDate ?? today}
        onChange={(change) => setEdits({ ...edits, ...change })}
      />
      {treatment?.active && (
        <Button label="Stop treatment" variant="destructive" onPress={() => void stopTreatment()} />
      )}
    </Screen>
  );
}
