import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type DayFields, isLoggedValue } from '@/lib/cycle/loggedDay';
import type { CalendarDate, TreatmentLog } from '@/services/api/generated';

import { useAccount } from './useSession';
import { usePremiumGate } from './useSubscription';

interface DayChange {
  date: CalendarDate;
  fields?: DayFields;
  doses?: Omit<TreatmentLog, 'date'>[];
}

/** `saveDay` leads to the paywall without a subscription, unless the change only clears. */
export function useSaveDay() {
  const { sync } = useAccount();
  const runIfEntitled = usePremiumGate();
  const { mutate, status, error } = useMutation({
    async mutationFn({ date, fields = {}, doses = [] }: DayChange) {
      const { cycleDays, treatmentLogs } = sync.collections;
      const logs = doses.map((dose) => ({ date, ...dose }));
      if (Object.keys(fields).length > 0) await sync.saveChanges(cycleDays, [{ date, ...fields }]);
      if (logs.length > 0) await sync.saveChanges(treatmentLogs, logs);
    },
  });

  function saveDay(change: DayChange): void {
    const { fields = {}, doses = [] } = change;
    const hasValue = Object.values(fields).some(isLoggedValue) || doses.some(({ taken }) => taken);
    if (hasValue) runIfEntitled(() => mutate(change));
    else mutate(change);
  }

  return { saveDay, status, error };
}

/** Writes each keystroke to disk, and requests the upload once, on unmount. */
export function useSaveDayNoteMutation(date: CalendarDate) {
  const { sync } = useAccount();
  const mutation = useMutation({
    mutationFn: (text: string) =>
      sync.storeChanges(sync.collections.cycleDays, [{ date, note: text.trim() || null }]),
  });
  const isEdited = !mutation.isIdle;
  useEffect(() => {
    if (isEdited) return () => void sync.syncAll();
  }, [sync, isEdited]);
  return mutation;
}
