import type { Role } from '../core';
import { type CallSubject, subjectOf } from './call-subject';
import type { Call } from './call.types';

export interface Person {
  id: string;
  name: string;
}

export interface CallPlan {
  callees: readonly Person[];
  subject: CallSubject;
  /** Who stands at the machine, when it is not the caller. */
  fieldId?: string;
  request?: { id: string; note: string };
}

interface Caller extends Person {
  orgId: string;
  deviceId: string;
}

/** Which of two people stands at the machine: the caller, unless only the other is a technician. */
export function fieldPerson<Who extends { role: Role }>(caller: Who, callee: Who): Who {
  return callee.role === 'technician' && caller.role !== 'technician' ? callee : caller;
}

export function newCall(id: string, caller: Caller, plan: CallPlan, now: number): Call {
  const everyone = [caller, ...plan.callees];
  return {
    id,
    orgId: caller.orgId,
    hostId: caller.id,
    hostDeviceId: caller.deviceId,
    fieldId: plan.fieldId ?? caller.id,
    calleeIds: plan.callees.map((person) => person.id),
    participantIds: everyone.map((person) => person.id),
    names: Object.fromEntries(everyone.map((person) => [person.id, person.name])),
    addedAt: {},
    joinedIds: [caller.id],
    missedIds: [],
    ...subjectOf(plan.subject),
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
