import { useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { ButtonRow } from '@/components/care/ButtonRow';
import { playSuccessHaptic } from '@/components/haptics';
import { useSaveOutcomeMutation } from '@/hooks/useConsultation';
import { useServices } from '@/hooks/useServices';
import { useIsPatientWaiting } from '@/hooks/useWaitingPatients';
import { needsNote } from '@/lib/consultation/agenda';
import type { Appointment, OutcomeInput } from '@/services/api/generated';

type Outcome = OutcomeInput['status'];

const OUTCOME_TEXTS: Record<Outcome, { label: string; title: string; message: string }> = {
  completed: {
    label: 'Mark as done',
    title: 'Mark this consultation as done?',
    message: 'The patient moves on to the next step. This cannot be undone.',
  },
  no_show: {
    label: 'No-show',
    title: 'Mark this as a no-show?',
    message: 'The patient will see that it was missed. You can correct it to done.',
  },
};

interface OutcomeButtonsProps {
  /** Has started, and is booked or a no-show. */
  appointment: Appointment;
  /** Makes "Mark as done" the main action of the screen. */
  isPrimary: boolean;
}

export function OutcomeButtons({ appointment, isPrimary }: OutcomeButtonsProps) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isPatientWaiting = useIsPatientWaiting(appointment);
  const saveMutation = useSaveOutcomeMutation(appointment.id, (saved) => {
    playSuccessHaptic();
    if (needsNote(saved) && navigation.isFocused())
      navigation.navigate('ConsultationNote', { appointmentId: saved.id });
  });

  async function confirmOutcome(status: Outcome) {
    const { label, ...texts } = OUTCOME_TEXTS[status];
    if (await dialogs.confirmAction({ ...texts, confirmLabel: label, cancelLabel: 'Not yet' }))
      saveMutation.mutate({ status });
  }

  const outcomes: Outcome[] =
    appointment.status === 'no_show' || isPatientWaiting ? ['completed'] : ['no_show', 'completed'];
  const buttons = outcomes.map((status): ButtonProps => ({
    label: OUTCOME_TEXTS[status].label,
    variant: isPrimary && status === 'completed' ? 'primary' : 'secondary',
    isBusy: saveMutation.isPending && saveMutation.variables.status === status,
    isDisabled: saveMutation.isPending && saveMutation.variables.status !== status,
    onPress: () => void confirmOutcome(status),
  }));
  return (
    <>
      <ErrorBanner error={saveMutation.error} />
      <ButtonRow buttons={buttons} />
    </>
  );
}
