import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { BookingInput } from '@/services/api/generated';

import { APPOINTMENTS_QUERY_KEY, cacheAppointment, useAppointmentsQuery } from './useAppointments';
import { useAccount } from './useSession';
import { SLOTS_QUERY_KEY } from './useSlots';

/** Books a slot, or moves `rescheduledAppointmentId` to it. */
export function useBooking(rescheduledAppointmentId: string | undefined) {
  const { api, queryClient } = useAccount();
  const appointments = useAppointmentsQuery().data;
  // The server recognizes a retry by its appointment id, and refuses that id for any other slot.
  const [appointmentIdsBySlotId, setAppointmentIdsBySlotId] = useState<Record<string, string>>({});
  const mutation = useMutation({
    async mutationFn({ id, slotId, reason }: BookingInput) {
      const response = rescheduledAppointmentId
        ? await api.rescheduleAppointment({ path: { id }, body: { slotId } })
        : await api.bookAppointment({ body: { id, slotId, reason } });
      return response.data;
    },
    onSuccess: (appointment) => cacheAppointment(queryClient, appointment),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: APPOINTMENTS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: SLOTS_QUERY_KEY });
    },
  });

  return {
    request: { status: mutation.status, error: mutation.error },
    resetRequest: mutation.reset,
    /** Also found in her list, for a request that succeeded but whose response was lost. */
    bookedAppointment:
      mutation.data ??
      appointments?.find(
        ({ id, slotId, status }) =>
          status === 'booked' && slotId && appointmentIdsBySlotId[slotId] === id,
      ),
    confirmSlot(slotId: string, reason: string) {
      const id = rescheduledAppointmentId ?? appointmentIdsBySlotId[slotId] ?? randomUUID();
      setAppointmentIdsBySlotId({ ...appointmentIdsBySlotId, [slotId]: id });
      mutation.mutate({ id, slotId, reason });
    },
  };
}
