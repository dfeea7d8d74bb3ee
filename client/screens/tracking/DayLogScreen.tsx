import { useState } from 'react';

import { ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useToday } from '@/hooks/useClock';
import { useSaveDay, useSaveDayNoteMutation } from '@/hooks/useDayLog';
import { useDiscardPrompt } from '@/hooks/useFormExit';
import { useServices } from '@/hooks/useServices';
import { usePremiumGate } from '@/hooks/useSubscription';
import { useCycleDays, useTreatmentHistory } from '@/hooks/useTracking';
import { buildClearedFields, isLoggedDay } from '@/lib/cycle/loggedDay';
import { findPeriods, getCycleDayNumber } from '@/lib/cycle/periods';
import { formatDate } from '@/lib/date/formatDate';
import { type DayDose, listDayDoses } from '@/lib/treatment/doses';
import { sortSymptomsByUsage } from '@/lib/trends/symptoms';
import type { ScreenProps } from '@/navigation/types';
import type { CalendarDate } from '@/services/api/generated';
import { DayNoteSchema } from '@/services/api/generated/schemas.gen';

import { DayLogFields } from './DayLogFields';
import { DayLogHeader } from './DayLogHeader';
import { LogSection } from './LogSection';
import { NewDayBanner } from './NewDayBanner';
import { RenewalBanner } from './RenewalBanner';
import { Sheet } from './Sheet';

export function DayLogScreen({ route }: ScreenProps<'DayLog'>) {
  const { date } = route.params;
  // A tapped reminder or NewDayBanner can change `date` while the sheet is open.
  return (
    <Sheet>
      <DayLog key={date} date={date} />
    </Sheet>
  );
}

function DayLog({ date }: { date: CalendarDate }) {
  const { dialogs } = useServices();
  const today = useToday();
  const runIfEntitled = usePremiumGate();
  const cycleDays = useCycleDays();
  const { treatments, treatmentLogs } = useTreatmentHistory();
  const doses = listDayDoses(treatments, treatmentLogs, date);
  const { saveDay, status, error } = useSaveDay();
  const noteMutation = useSaveDayNoteMutation(date);
  // Held apart from the store, which rolls a change back when its write fails.
  const [typedNote, setTypedNote] = useState<string>();
  useDiscardPrompt(noteMutation.isError);

  const day = cycleDays.find((candidate) => candidate.date === date) ?? { date };
  // Ranking by the other days keeps each chip in position while she taps.
  const symptomOrder = sortSymptomsByUsage(
    cycleDays.filter((other) => other !== day),
    today,
  );
  const takenDoses = doses.filter(({ isTaken }) => isTaken);
  const hasEntry = isLoggedDay(day) || takenDoses.length > 0;
  const isSaved =
    hasEntry &&
    [status, noteMutation.status].every((value) => value === 'idle' || value === 'success');
  const cycleDayNumber = getCycleDayNumber(findPeriods(cycleDays), date);

  function changeNote(text: string): void {
    const saveNote = () => {
      setTypedNote(text);
      noteMutation.mutate(text);
    };
    if (text) runIfEntitled(saveNote);
    else saveNote();
  }

  async function clearDay(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Clear this day?',
      message: `Everything you logged for ${formatDate(date, 'dayMonth')} will be removed.`,
      confirmLabel: 'Clear',
      cancelLabel: 'Keep',
    });
    if (!isConfirmed) return;
    setTypedNote(undefined);
    noteMutation.reset();
    saveDay({ date, fields: buildClearedFields(day), doses: takenDoses.map(toToggledLog) });
  }

  return (
    <Screen
      background="surface"
      header={
        <>
          <DayLogHeader date={date} cycleDayNumber={cycleDayNumber} isSaved={isSaved} />
          <NewDayBanner date={date} />
          <ErrorBanner error={error ?? noteMutation.error} />
        </>
      }
    >
      <RenewalBanner />
      <DayLogFields
        day={day}
        doses={doses}
        symptomOrder={symptomOrder}
        onChange={(fields) => saveDay({ date, fields })}
        onToggleDose={(dose) => saveDay({ date, doses: [toToggledLog(dose)] })}
      />
      <LogSection title="Note">
        <TextField
          label="Note"
          isLabelHidden
          placeholder="Anything else worth remembering"
          hint="Your midwife does not see your notes."
          multiline
          maxLength={DayNoteSchema.maxLength}
          value={typedNote ?? day.note ?? ''}
          onChangeText={changeNote}
        />
        {noteMutation.isError && (
          <Button
            label="Save note again"
            variant="secondary"
            onPress={() => changeNote(noteMutation.variables)}
          />
        )}
      </LogSection>
      {hasEntry && (
        <Button
          label="Clear this day"
          icon="trash-2"
          variant="destructive"
          size="small"
          onPress={() => void clearDay()}
        />
      )}
    </Screen>
  );
}

function toToggledLog({ treatment, dose, isTaken }: DayDose) {
  return { treatmentId: treatment.id, dose, taken: !isTaken };
}
