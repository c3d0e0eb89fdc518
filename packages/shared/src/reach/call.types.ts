import type { CallSubject } from './call-subject';

export type CallState = 'ringing' | 'active' | 'ended' | 'missed' | 'declined';

/** `crossed`: dropped in favour of a simultaneous call between the same users. `lost`: heartbeats timed out. */
export type EndReason = 'hung-up' | 'lost' | 'crossed' | 'cancelled' | 'no-answer' | 'busy' | 'declined';

/**
 * `calls/{id}`. The host creates it, and a trigger stores the state derived from the party documents.
 * The stored `state` lags by one trigger run, so live screens use `buildCallView`.
 */
export interface Call extends CallSubject {
  id: string;
  orgId: string;
  hostId: string;
  hostDeviceId: string;
  /** ID of the on-site user. It differs from `hostId` when an expert joins a request or calls back. */
  fieldId: string;
  /** Users rung at creation. Only the first to accept joins. */
  calleeIds: string[];
  /** The host, callees and added users. Once a callee accepts, the other callees are removed. */
  participantIds: string[];
  names: Record<string, string>;
  /** Start of the latest ring of each user added during the call. */
  addedAt: Record<string, number>;
  /** Users who joined at any time. */
  joinedIds: string[];
  /** Users who were rung and neither accepted nor declined. */
  missedIds: string[];
  /** The call request that this call answers, and its note. */
  requestId: string | null;
  note: string | null;
  state: CallState;
  endReason: EndReason | null;
  lowBandwidth: boolean;
  outcome: string | null;
  mediaSessionId: string;
  startedAt: number;
  answeredAt: number | null;
  endedAt: number | null;
}

export type PartyStatus = 'joined' | 'left' | 'declined' | 'busy' | 'crossed';

/** `calls/{callId}/parties/{uid}`: one user's participation state, written only by that user. */
export interface CallParty {
  id: string;
  orgId: string;
  status: PartyStatus;
  /** The device that carries this user's media. */
  deviceId: string;
  lowBandwidth: boolean;
  /** Time of the first join. */
  joinedAt: number | null;
  /** When `status` last changed. */
  changedAt: number;
  /** Time of the latest heartbeat; see `PARTY_TIMEOUT_MS`. */
  seenAt: number;
}

export type MemberStatus = 'ringing' | 'joined' | 'left' | 'lost' | 'declined' | 'busy' | 'missed';

export interface CallMember {
  id: string;
  name: string;
  status: MemberStatus;
  deviceId: string | null;
  hasJoined: boolean;
}

/** A call with its derived state. */
export interface CallView {
  call: Call;
  state: CallState;
  endReason: EndReason | null;
  answeredAt: number | null;
  endedAt: number | null;
  /** True while anyone in the call has low bandwidth on. */
  lowBandwidth: boolean;
  /** The host first. */
  members: CallMember[];
}

/** The incoming, outgoing or active call of this device. */
export interface CurrentCall extends CallView {
  phase: 'incoming' | 'outgoing' | 'active';
  /** ID of this browser tab or phone, stable across reloads. */
  deviceId: string;
  me: CallMember;
  others: CallMember[];
}
