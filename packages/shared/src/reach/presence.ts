import type { Role } from '../core';

export type PresenceState = 'online' | 'busy' | 'offline';

/** `presence/{uid}`, written by that person's open app. */
export interface Presence {
  id: string;
  orgId: string;
  role: Role;
  state: PresenceState;
  lastSeen: number;
}

/** A browser runs a background tab's timers once a minute at worst, so a beat may be that late. */
const LATE_BEAT_MS = 70_000;

/** Experts are chosen by their presence. The many others beat seldom, which keeps a large plant cheap. */
export function heartbeatMs(role: Role): number {
  return role === 'expert' ? 30_000 : 300_000;
}

/** A killed app cannot say goodbye, so silence counts as offline. */
export function presenceAt(presence: Presence | undefined, now: number): PresenceState {
  if (!presence || now - presence.lastSeen > heartbeatMs(presence.role) + LATE_BEAT_MS) return 'offline';
  return presence.state;
}
