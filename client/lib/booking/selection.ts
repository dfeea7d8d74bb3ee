import { AppError, getErrorCode } from '@/lib/errors/AppError';
import type { Slot } from '@/services/api/generated';

const CANCEL_NOTICE_MS = 24 * 3_600_000;

interface SelectionInput {
  selectedSlot: Slot | undefined;
  openSlots: Slot[];
  /** The state of the request that confirms `selectedSlot`. */
  request: { status: 'idle' | 'pending' | 'success' | 'error'; error: unknown };
  now: number;
}

/** The slot that can be confirmed, if there still is one, and the error to explain. */
export function resolveSelection({ selectedSlot, openSlots, request, now }: SelectionInput): {
  slot?: Slot;
  error?: unknown;
} {
  if (!selectedSlot) return {};
  // Her own hold or booking also removes the slot from `openSlots`, even when the response is lost.
  // After a request, only the server can therefore say that someone else has it.
  if (request.status !== 'idle') {
    const isUnavailable = ['slot_taken', 'slot_in_past'].includes(getErrorCode(request.error));
    return { slot: isUnavailable ? undefined : selectedSlot, error: request.error };
  }
  if (Date.parse(selectedSlot.startsAt) <= now) return { error: new AppError('slot_in_past') };
  if (!openSlots.some(({ id }) => id === selectedSlot.id))
    return { error: new AppError('slot_taken') };
  return { slot: selectedSlot };
}

/** Whether an appointment in `slot` would already be past its cancel deadline. */
export function isInsideCancelNotice({ startsAt }: Slot, now: number): boolean {
  return Date.parse(startsAt) - now <= CANCEL_NOTICE_MS;
}
