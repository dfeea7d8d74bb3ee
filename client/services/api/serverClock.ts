import type { KeyValueStore } from '@/services/storage/keyValueStore';

const OFFSET_KEY = 'avens.clockOffsetMs';

/** The device's clock, corrected by the last known offset from the server's. */
export interface ServerClock {
  getTime(): number;
  /** Records a server time that was read between two device times. */
  recordSample(sample: { sentAt: number; serverTime: number; receivedAt: number }): void;
}

export async function loadServerClock(keyValueStore: KeyValueStore): Promise<ServerClock> {
  let offsetMs = Number(await keyValueStore.getItem(OFFSET_KEY)) || 0;
  let lastServerTime = 0;
  return {
    // The offset is stale from a change of the device's clock until the next sample.
    getTime: () => Math.max(Date.now() + offsetMs, lastServerTime),
    recordSample({ sentAt, serverTime, receivedAt }) {
      lastServerTime = serverTime;
      // Move only as far as the sample proves necessary. Following network jitter could stamp an
      // edit earlier than the one before it.
      const nextOffsetMs = Math.min(
        Math.max(offsetMs, serverTime - receivedAt),
        serverTime - sentAt,
      );
      if (nextOffsetMs === offsetMs) return;
      offsetMs = nextOffsetMs;
      keyValueStore
        .setItem(OFFSET_KEY, String(offsetMs))
        .catch((error: unknown) => console.warn('Failed to persist the clock offset', error));
    },
  };
}
