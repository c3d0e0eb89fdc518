import type { Role } from '../core';

export type PresenceState = 'online' | 'busy' | 'offline';

/** `presence/{uid}`, written by that user's running app. */
export interface Presence {
  id: string;
  orgId: string;
  role: Role;
  state: PresenceState;
  lastSeen: number;
}

/** Browsers throttle a background tab's timers to once a minute, so a heartbeat can be that late. */
const HEARTBEAT_GRACE_MS = 70_000;

/** Callers select experts by presence. Other roles use a longer interval to reduce writes. */
export function getHeartbeatIntervalMs(role: Role): number {
  return role === 'expert' ? 30_000 : 120_000;
}

/** A killed app cannot write `offline`, so an overdue heartbeat counts as offline. */
export function getPresenceState(presence: Presence | undefined, now: number): PresenceState {
  if (!presence || now - presence.lastSeen > getHeartbeatIntervalMs(presence.role) + HEARTBEAT_GRACE_MS)
    return 'offline';
  return presence.state;
}
