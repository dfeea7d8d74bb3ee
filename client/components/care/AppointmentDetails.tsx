import type { ReactNode } from 'react';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MODE_ICONS } from '@/constants/care';
import { formatAddress } from '@/lib/booking/centres';
import { formatStartDay, formatTimeRange } from '@/lib/booking/formatAppointment';
import type { Appointment } from '@/services/api/generated';

import { NoteCard } from './NoteCard';

interface AppointmentDetailsProps {
  appointment: Appointment;
  /** The result of useCurrentMinute. */
  now: number;
  /** Shown for a video appointment, where an in-centre one has its address. */
  callDescription?: string;
  /** Further ListRow elements. */
  children: ReactNode;
}

/** When, where and why, the same for a patient and her midwife. Place it directly in a Screen. */
export function AppointmentDetails({
  appointment,
  now,
  callDescription,
  children,
}: AppointmentDetailsProps) {
  const { mode, centre, reason } = appointment;
  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar"
          title={formatStartDay(appointment, now)}
          subtitle={formatTimeRange(appointment)}
        />
        <ListRow
          icon={MODE_ICONS[mode]}
          title={centre?.name ?? 'Video consultation'}
          subtitle={centre ? formatAddress(centre) : callDescription}
        />
        {children}
      </ListCard>
      {reason ? <NoteCard title="Reason for booking" text={reason} /> : null}
    </>
  );
}
