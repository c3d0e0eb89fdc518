import { z } from 'zod';
import { defineOperation, idSchema, ROLES } from '../core';

const handshakeSchema = z.object({
  /** Counts the connections tried between two endpoints. An answer repeats its offer's round. */
  round: z.int().positive(),
  sdp: z.string().max(40_000),
  candidates: z.array(z.string().max(500)).max(100),
});
export type Handshake = z.infer<typeof handshakeSchema>;

/**
 * All that one device has to say to the others, as state and not as a stream of messages: it can be read
 * twice, late or with updates skipped, and still means the same.
 */
export const signalSchema = z.object({
  endpointId: idSchema,
  userId: idSchema,
  /** 0 while ringing. On joining, one more than this person's other endpoints, which it replaces. */
  generation: z.int().nonnegative(),
  /** By the other side's endpoint. */
  handshakes: z.record(idSchema, handshakeSchema),
});
export type Signal = z.infer<typeof signalSchema>;

export interface Signalling {
  publish(signal: Signal): void;
  /** Gives every endpoint's latest signal, now and on each change. */
  watch(listener: (signals: Signal[]) => void): () => void;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

export interface IceSettings {
  iceServers: IceServer[];
  relayOnly: boolean;
}

/** Not tied to a call, so the app has it ready before the first ring. */
export const readIceSettings = defineOperation<IceSettings>()({
  name: 'calls.readIceSettings',
  access: ROLES,
  input: z.strictObject({}),
});
