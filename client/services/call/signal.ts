import { z } from 'zod';

// Each peer connection has its own `negotiationId`, so that a late signal cannot reach the next.
const signalSchema = z.union([
  z.object({ type: z.enum(['offer', 'answer']), negotiationId: z.string(), sdp: z.string() }),
  z.object({
    type: z.literal('candidate'),
    negotiationId: z.string(),
    candidate: z.object({
      candidate: z.string(),
      sdpMid: z.string().nullish(),
      sdpMLineIndex: z.number().nullish(),
    }),
  }),
  z.object({ type: z.literal('hangUp') }),
]);

/** The payload of a `call_signal`, which the server relays without reading it. */
export type Signal = z.infer<typeof signalSchema>;
export type NegotiationSignal = Exclude<Signal, { type: 'hangUp' }>;

/** Returns null for a payload that this version of the app does not understand. */
export function parseSignal(payload: string): Signal | null {
  try {
    return signalSchema.parse(JSON.parse(payload));
  } catch {
    return null;
  }
}
