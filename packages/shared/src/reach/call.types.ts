import type { CallSubject } from './call-subject';

export type CallState = 'ringing' | 'active' | 'ended' | 'missed' | 'declined';

/** `crossed`: two people rang each other at once, and the other call was kept. `lost`: its people vanished. */
export type EndReason = 'hung-up' | 'lost' | 'crossed' | 'cancelled' | 'no-answer' | 'busy' | 'declined';

/**
 * `calls/{id}`. The host creates it, and the server copies onto it what the party documents add up to.
 * That copy lags by a function run, so a live screen goes by `viewCall` instead of `state`.
 */
export interface Call extends CallSubject {
  id: string;
  orgId: string;
  hostId: string;
  hostDeviceId: string;
  /** Who stands at the machine. Not the host when an expert joins a request or calls back. */
  fieldId: string;
  /** Who was rung at the start. Of several, the first to accept takes the call. */
  calleeIds: string[];
  /** The host and everyone rung or added, less those who lost a ring for the first available. */
  participantIds: string[];
  names: Record<string, string>;
  /** When each person added during the call was last rung. */
  addedAt: Record<string, number>;
  /** Who has taken part. */
  joinedIds: string[];
  /** Who was rung and never picked up. */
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

/** `calls/{callId}/parties/{uid}`: one person's own word on a call. */
export interface CallParty {
  id: string;
  orgId: string;
  status: PartyStatus;
  /** The one device that carries this person's media. */
  deviceId: string;
  lowBandwidth: boolean;
  /** When they first joined. */
  joinedAt: number | null;
  /** When `status` last changed. */
  changedAt: number;
  /** A heartbeat, by which the server ends a call whose people vanished. */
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

/** A call as everyone should see it now. */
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

/** The one call that concerns this device: it rings here, is being placed from here, or runs here. */
export interface CurrentCall extends CallView {
  phase: 'incoming' | 'outgoing' | 'active';
  /** This browser tab or phone. It survives a reload. */
  deviceId: string;
  me: CallMember;
  others: CallMember[];
}
