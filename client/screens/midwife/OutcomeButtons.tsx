import { useNavigation } from '@react-navigation/native';

import { ErrorBanner } from '@/components/Banner';
import type { ButtonProps } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { useSaveOutcomeMutation } from '@/hooks/useConsultation';
import { useServices } from '@/hooks/useServices';
import { needsNote } from '@/lib/consultation/agenda';
import type { Appointment, OutcomeInput } from '@/services/api/generated';

import { ButtonRow } from './ButtonRow';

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
  const saveOutcome = useSaveOutcomeMutation(appointment.id, (saved) => {
    playSuccessHaptic();
    if (needsNote(saved) && navigation.isFocused())
      navigation.navigate('ConsultationNote', { appointmentId: saved.id });
  });

  async function confirmOutcome(status: Outcome) {
    const { label, ...texts } = OUTCOME_TEXTS[status];
    if (await dialogs.confirmAction({ ...texts, confirmLabel: label, cancelLabel: 'Not yet' }))
      saveOutcome.mutate({ status });
  }

  const outcomes: Outcome[] =
    appointment.status === 'no_show' ? ['completed'] : ['no_show', 'completed'];
  const buttons = outcomes.map((status): ButtonProps => ({
    label: OUTCOME_TEXTS[status].label,
    variant: isPrimary && status === 'completed' ? 'primary' : 'secondary',
    isBusy: saveOutcome.isPending && saveOutcome.variables.status === status,
    isDisabled: saveOutcome.isPending && saveOutcome.variables.status !== status,
    onPress: () => void confirmOutcome(status),
  }));
  return (
    <>
      <ErrorBanner error={saveOutcome.error} />
      <ButtonRow buttons={buttons} />
    </>
  );
}
