import type { Subscription } from '@/services/api/generated';

/** Whether the last known status grants Avens Plus. It ignores `entitledUntil`. */
export function isSubscribed({ status }: Subscription): boolean {
  return status === 'active' || status === 'grace';
}
