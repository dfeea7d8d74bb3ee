import { useHasPassed } from '@/hooks/useClock';
import { formatAddress } from '@/lib/booking/centres';
import { formatDate } from '@/lib/date/formatDate';
import type { Appointment } from '@/services/api/generated';

interface Attendance {
  canJoin: boolean;
  /** The centre's address, or when the call is open. */
  instruction?: string;
}

/** How to attend `appointment`. Updates as its join window opens and closes. */
export function useAttendance({
  centre,
  status,
  joinOpensAt,
  joinClosesAt,
}: Appointment): Attendance {
  const hasOpened = useHasPassed(joinOpensAt);
  const hasClosed = useHasPassed(joinClosesAt);
  if (centre) return { canJoin: false, instruction: formatAddress(centre) };
  if (status !== 'booked') return { canJoin: false };
  if (hasClosed)
    return {
      canJoin: false,
      instruction: `The call closed at ${formatDate(joinClosesAt, 'time')}`,
    };
  if (hasOpened) return { canJoin: true, instruction: 'You can join now' };
  return { canJoin: false, instruction: `You can join from ${formatDate(joinOpensAt, 'time')}` };
}
