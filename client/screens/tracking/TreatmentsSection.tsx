import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SectionTitle } from '@/components/Heading';
import { ReminderHint } from '@/components/ReminderHint';
import { useToday } from '@/hooks/useClock';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { usePremiumGate } from '@/hooks/useSubscription';
import type { Diary } from '@/lib/cycle/diary';
import { compareByName } from '@/lib/treatment/doses';
import { getActiveReminderTime } from '@/lib/treatment/schedule';
import type { Treatment } from '@/services/api/generated';

import { TreatmentCard } from './TreatmentCard';

export function TreatmentsSection({ treatments, treatmentLogs }: Diary) {
  const navigation = useNavigation();
  const today = useToday();
  const runIfEntitled = usePremiumGate();
  const reminderPermission = useReminderPermission();
  const addAction: ButtonProps = {
    label: 'Add a treatment',
    icon: 'plus',
    onPress: () => runIfEntitled(() => navigation.navigate('TreatmentForm')),
  };

  if (treatments.length === 0) {
    return (
      <EmptyState
        illustration="treatments"
        title="No treatments yet"
        message="Add what you take to get reminders and see how your pain changes over time."
        action={addAction}
      />
    );
  }

  const sortedTreatments = [...treatments].sort(compareByName);
  const stoppedTreatments = sortedTreatments.filter(({ active }) => !active);
  const todayLogs = treatmentLogs.filter(({ date, taken }) => date === today && taken);
  const renderCard = (treatment: Treatment) => (
    <TreatmentCard
      key={treatment.id}
      treatment={treatment}
      isTakenToday={todayLogs.some(({ treatmentId }) => treatmentId === treatment.id)}
    />
  );
  return (
    <>
      {treatments.some(getActiveReminderTime) && <ReminderHint {...reminderPermission} />}
      {sortedTreatments.filter(({ active }) => active).map(renderCard)}
      <Button {...addAction} />
      {stoppedTreatments.length > 0 && <SectionTitle title="Stopped" />}
      {stoppedTreatments.map(renderCard)}
    </>
  );
}
