import { formatDate } from '@/lib/date/formatDate';
import type { Appointment } from '@/services/api/generated';

import { useHasPassed } from './useClock';

interface JoinWindow {
  status: 'upcoming' | 'open' | 'closed';
  description: string;
}

/** Undefined unless `appointment` is a booked video call. Updates as the window opens and closes. */
export function useJoinWindow(appointment: Appointment): JoinWindow | undefined {
  const { mode, status, joinOpensAt, joinClosesAt } = appointment;
  const hasOpened = useHasPassed(joinOpensAt);
  const hasClosed = useHasPassed(joinClosesAt);
  if (mode !== 'video' || status !== 'booked') return undefined;
  if (hasClosed) {
    return {
      status: 'closed',
      description: `The call closed at ${formatDate(joinClosesAt, 'time')}`,
    };
  }
  if (hasOpened) return { status: 'open', description: 'You can join now' };
  return {
    status: 'upcoming',
    description: `You can join from ${formatDate(joinOpensAt, 'time')}`,
  };
}
