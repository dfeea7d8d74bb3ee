import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/lib/date/calendarDate';
import type { CalendarDate, Timestamp } from '@/services/api/generated';

import { useAccount } from './useSession';

const MINUTE_MS = 60_000;

// Each hook reads the clock every second and on foreground, and renders only when its value changes.
function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1_000);
  const unsubscribeFromFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The device's local date. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, () => toCalendarDate(new Date()));
}

/** The server's time in epoch milliseconds, rounded down to the minute. */
export function useCurrentMinute(): number {
  const { clock } = useAccount();
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Whether the server's clock is after `timestamp`. */
export function useHasPassed(timestamp: Timestamp | undefined): boolean {
  const { clock } = useAccount();
  return useSyncExternalStore(
    subscribeToClock,
    () => timestamp !== undefined && clock.getTime() > Date.parse(timestamp),
  );
}
