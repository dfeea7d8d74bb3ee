import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Banner } from '@/components/Banner';
import { playSuccessHaptic } from '@/components/haptics';
import { Column } from '@/components/Layout';
import { QueryBoundary } from '@/components/QueryBoundary';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { MODE_LABELS } from '@/constants/care';
import { useBooking } from '@/hooks/useBooking';
import { useCurrentMinute } from '@/hooks/useClock';
import { useDiscardPrompt } from '@/hooks/useFormExit';
import { useOpenSlotsQuery } from '@/hooks/useSlots';
import { useRefreshAll } from '@/hooks/useSync';
import { formatStart } from '@/lib/booking/formatAppointment';
import { resolveSelection } from '@/lib/booking/selection';
import type { Appointment, Centre, ConsultationMode, Slot } from '@/services/api/generated';
import { BookingInputSchema } from '@/services/api/generated/schemas.gen';

import { BookingFooter } from './BookingFooter';
import { CentrePicker } from './CentrePicker';
import { EmptySlotList } from './EmptySlotList';
import { type BookingRestriction, RestrictedBooking } from './RestrictedBooking';
import { SlotPicker } from './SlotPicker';

interface SlotFilter {
  mode: ConsultationMode;
  centre?: Centre;
}

interface BookingFormProps {
  rescheduledAppointment: Appointment | undefined;
  /** Handled here because her own booking can cause one, which must not unmount the form. */
  restriction: BookingRestriction | undefined;
}

export function BookingForm({ rescheduledAppointment, restriction }: BookingFormProps) {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const refreshAll = useRefreshAll();
  const [{ mode, centre }, setFilter] = useState<SlotFilter>(
    rescheduledAppointment ?? { mode: 'video' },
  );
  const [selectedSlot, setSelectedSlot] = useState<Slot>();
  const [reason, setReason] = useState('');
  const slotsQuery = useOpenSlotsQuery(mode, centre?.id);
  const openSlots = slotsQuery.data?.filter(({ startsAt }) => Date.parse(startsAt) > now) ?? [];
  const { request, resetRequest, bookedAppointment, confirmSlot } = useBooking(
    rescheduledAppointment?.id,
  );
  const { slot, error } = resolveSelection({ selectedSlot, openSlots, request, now });
  const isBusy = request.status === 'pending';
  const isReschedule = rescheduledAppointment !== undefined;
  const hasFooter = openSlots.length > 0 || selectedSlot !== undefined;
  const appointmentId = bookedAppointment?.id;

  useDiscardPrompt(reason.trim() !== '' && !appointmentId && !restriction);
  useEffect(() => {
    if (!appointmentId) return;
    playSuccessHaptic();
    // Returns to the appointment screen that opened this form, or else replaces the form with one.
    navigation.dispatch(StackActions.popTo('Appointment', { appointmentId }));
  }, [appointmentId, navigation]);

  function selectSlot(nextSlot: Slot | undefined) {
    if (isBusy || (slot && nextSlot?.id === slot.id)) return;
    resetRequest();
    setSelectedSlot(nextSlot);
  }

  function changeFilter(filter: SlotFilter) {
    if (isBusy) return;
    selectSlot(undefined);
    setFilter(filter);
  }

  function changeMode(nextMode: ConsultationMode) {
    if (nextMode !== mode) changeFilter({ mode: nextMode });
  }

  if (restriction && !appointmentId) return <RestrictedBooking restriction={restriction} />;
  return (
    <Screen
      onRefresh={refreshAll}
      hasFooterSheet={hasFooter}
      footer={
        hasFooter && (
          <BookingFooter
            slot={slot}
            centre={centre}
            error={error}
            confirmLabel={isReschedule ? 'Confirm new time' : 'Confirm booking'}
            isBusy={isBusy}
            onConfirm={({ id }) => confirmSlot(id, reason.trim())}
          />
        )
      }
    >
      <Column gap="lg" style={{ flexGrow: 1 }}>
        {isReschedule && (
          <Banner
            tone="neutral"
            icon="calendar"
            title={formatStart(rescheduledAppointment, now)}
            message="stays booked until you confirm a new time."
          />
        )}
        <SegmentedControl labels={MODE_LABELS} value={mode} onChange={changeMode} />
        {mode === 'centre' && (
          <CentrePicker
            selectedCentre={centre}
            onChange={(nextCentre) => changeFilter({ mode, centre: nextCentre })}
          />
        )}
        {slotsQuery.isEnabled && (
          <QueryBoundary query={slotsQuery} skeleton={[24, 88, 72, 72]}>
            {() =>
              openSlots.length > 0 ? (
                <SlotPicker
                  key={centre?.id}
                  slots={openSlots}
                  timeZone={centre?.timeZone}
                  selectedSlot={slot}
                  onSelect={selectSlot}
                />
              ) : (
                <EmptySlotList mode={mode} onChangeMode={changeMode} />
              )
            }
          </QueryBoundary>
        )}
        {!isReschedule && hasFooter && (
          <TextField
            multiline
            label="What would you like to discuss?"
            placeholder="Optional. Your midwife reads this beforehand."
            maxLength={BookingInputSchema.properties.reason.maxLength}
            value={reason}
            onChangeText={setReason}
          />
        )}
      </Column>
    </Screen>
  );
}
