import { z } from 'zod';
import { defineOperation, idSchema, ROLES } from '../core';

export const MAX_CANDIDATE_COUNT = 100;

const handshakeSchema = z.object({
  /** Counts the connection attempts between two endpoints. An answer repeats its offer's round. */
  round: z.int().positive(),
  sdp: z.string().max(40_000),
  candidates: z.array(z.string().max(500)).max(MAX_CANDIDATE_COUNT),
});
export type Handshake = z.infer<typeof handshakeSchema>;

/**
 * One endpoint's complete signalling state. It is state, not a message stream, so duplicate, late and
 * skipped updates are harmless.
 */
export const signalSchema = z.object({
  endpointId: idSchema,
  userId: idSchema,
  /** 0 while ringing. On joining, one more than this user's other endpoints, which it supersedes. */
  generation: z.int().nonnegative(),
  /** Keyed by the remote `endpointId`. */
  handshakes: z.record(idSchema, handshakeSchema),
});
export type Signal = z.infer<typeof signalSchema>;

export interface Signalling {
  publish(signal: Signal): void;
  /** Calls `listener` with every endpoint's latest signal, initially and on each change. */
  subscribe(listener: (signals: Signal[]) => void): () => void;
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

export const TURN_CREDENTIAL_TTL_MS = 4 * 60 * 60_000;
/** Leaves a call at least three hours in which it can reconnect through TURN. */
export const ICE_SETTINGS_MAX_AGE_MS = 60 * 60_000;

/** Independent of any call, so the app can fetch it before the first ring. */
export const readIceSettings = defineOperation<IceSettings>()({
  name: 'calls.readIceSettings',
  access: ROLES,
  input: z.strictObject({}),
});
