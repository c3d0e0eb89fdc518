import type { Role } from '../core';
import { type CallSubject, pickCallSubject } from './call-subject';
import type { Call } from './call.types';

export interface Person {
  id: string;
  name: string;
}

export interface CallPlan {
  callees: readonly Person[];
  subject: CallSubject;
  /** ID of the on-site user. Defaults to the caller. */
  fieldId?: string;
  request?: { id: string; note: string };
}

interface Caller extends Person {
  orgId: string;
  deviceId: string;
}

/** The on-site user is `caller`, unless only `callee` is a technician. */
export function selectFieldUser<Candidate extends { role: Role }>(
  caller: Candidate,
  callee: Candidate,
): Candidate {
  return callee.role === 'technician' && caller.role !== 'technician' ? callee : caller;
}

export function createCall(id: string, caller: Caller, plan: CallPlan, now: number): Call {
  const participants = [caller, ...plan.callees];
  return {
    id,
    orgId: caller.orgId,
    hostId: caller.id,
    hostDeviceId: caller.deviceId,
    fieldId: plan.fieldId ?? caller.id,
    calleeIds: plan.callees.map((person) => person.id),
    participantIds: participants.map((person) => person.id),
    names: Object.fromEntries(participants.map((person) => [person.id, person.name])),
    addedAt: {},
    joinedIds: [caller.id],
    missedIds: [],
    ...pickCallSubject(plan.subject),
    requestId: plan.request?.id ?? null,
    note: plan.request?.note || null,
    state: 'ringing',
    endReason: null,
    lowBandwidth: false,
    outcome: null,
    mediaSessionId: id,
    startedAt: now,
    answeredAt: null,
    endedAt: null,
  };
}
