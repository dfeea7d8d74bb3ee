import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { toCalendarDate } from '@/lib/date/calendarDate';
import { buildAppointmentReminders, buildTreatmentReminders } from '@/lib/reminder/buildReminders';
import type { Reminder, ReminderGroup } from '@/services/device/reminders';

import { useAppointmentsQuery } from './useAppointments';
import { useReminderPermission } from './useReminderPermission';
import { useServices } from './useServices';
import { useTreatmentHistory } from './useTracking';

/** Keeps the device's reminders in line with her treatments and booked appointments. */
export function useReminderSchedule(): void {
  const { treatments } = useTreatmentHistory();
  const { data: appointments } = useAppointmentsQuery();
  useReconciledGroup('treatment', buildTreatmentReminders(treatments));
  useReconciledGroup('appointment', appointments && buildAppointmentReminders(appointments));
}

/** Opens what a tapped reminder is about, also when the tap launched the app. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.subscribeToTaps(({ group, id }) => {
        if (group === 'appointment') navigation.navigate('Appointment', { appointmentId: id });
        else navigation.navigate('DayLog', { date: toCalendarDate(new Date()) });
      }),
    [reminders, navigation],
  );
}

/** Runs on mount, on foreground and on each change. Undefined `groupReminders` change nothing. */
function useReconciledGroup(group: ReminderGroup, groupReminders: Reminder[] | undefined): void {
  const { reminders } = useServices();
  const { permission } = useReminderPermission();
  useEffect(() => {
    // `permission` is a dependency because iOS can refuse a request made before it is granted.
    if (!groupReminders || !permission) return;
    const reconcileGroup = () => {
      reminders
        .reconcileGroup(group, groupReminders)
        .catch((error: unknown) => console.warn(`Failed to schedule ${group} reminders`, error));
    };
    reconcileGroup();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) reconcileGroup();
    });
  }, [reminders, group, groupReminders, permission]);
}
