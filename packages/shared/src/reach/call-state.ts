import type { Call, CallMember, CallParty, CallState, CallView, MemberStatus } from './call.types';

export const RING_TIMEOUT_MS = 45_000;
export const MAX_PARTICIPANTS = 4;
export const MAX_CALLEES = 5;
export const PARTY_HEARTBEAT_MS = 30_000;
/** A party with no heartbeat for this long is `lost`. It allows for a coverage gap or an app restart. */
export const PARTY_TIMEOUT_MS = 150_000;

type DerivedState = Pick<CallView, 'state' | 'endReason' | 'endedAt'>;

export function isCallLive(state: CallState): boolean {
  return state === 'ringing' || state === 'active';
}

/** The members that count towards `MAX_PARTICIPANTS`. */
export function getActiveMembers({ members }: CallView): CallMember[] {
  return members.filter(({ status }) => status === 'joined' || status === 'ringing');
}

/** When the latest ring of `userId` started. */
export function getRingStartTime(call: Call, userId: string): number {
  return call.addedAt[userId] ?? call.startedAt;
}

/** Derives the call state from the party documents. Clients and the server share this function. */
export function buildCallView(call: Call, parties: readonly CallParty[], now: number): CallView {
  const host = parties.find(({ id }) => id === call.hostId);
  const answerer = findFirstAnswerer(call, parties, host);
  const ids = call.participantIds.filter(
    (id) => !answerer || id === answerer.id || !call.calleeIds.includes(id) || id in call.addedAt,
  );
  const members = ids.map((id): CallMember => {
    const party = parties.find((candidate) => candidate.id === id);
    return {
      id,
      name: call.names[id] ?? '',
      status: getMemberStatus(call, id, party, now),
      deviceId: party?.deviceId ?? (id === call.hostId ? call.hostDeviceId : null),
      hasJoined:
        call.joinedIds.includes(id) || (answerer !== undefined && typeof party?.joinedAt === 'number'),
    };
  });
  const memberParties = parties.filter(({ id }) => ids.includes(id));
  const { state, endReason, endedAt } = !isCallLive(call.state)
    ? call
    : answerer
      ? deriveAnsweredState(members, memberParties, now)
      : deriveUnansweredState(call, members, memberParties);

  return {
    call,
    state,
    endReason,
    endedAt,
    answeredAt: answerer?.joinedAt ?? call.answeredAt,
    lowBandwidth: memberParties.some((party) => party.status === 'joined' && party.lowBandwidth),
    members: isCallLive(state) ? members : members.map(toEndedMember),
  };
}

/** Orders answers by server timestamp, then by ID, so that every device selects the same answerer. */
function findFirstAnswerer(
  call: Call,
  parties: readonly CallParty[],
  host?: CallParty,
): CallParty | undefined {
  if (!isCallLive(call.state) && call.answeredAt === null) return undefined;
  const cancelledAt = host && host.status !== 'joined' ? host.changedAt : Infinity;
  return parties
    .filter(({ id }) => call.calleeIds.includes(id) && call.participantIds.includes(id))
    .filter(({ joinedAt }) => joinedAt !== null && joinedAt < cancelledAt)
    .sort((a, b) => Number(a.joinedAt) - Number(b.joinedAt) || (a.id < b.id ? -1 : 1))[0];
}

function getMemberStatus(call: Call, id: string, party: CallParty | undefined, now: number): MemberStatus {
  const rungAt = getRingStartTime(call, id);
  const isRungAgain = party !== undefined && id in call.addedAt && party.changedAt < rungAt;
  if (party && !isRungAgain) {
    if (party.status === 'crossed') return 'left';
    return party.status === 'joined' && now - party.seenAt > PARTY_TIMEOUT_MS ? 'lost' : party.status;
  }
  // The call snapshot can arrive before the snapshot of the host's party document.
  if (id === call.hostId && !isRungAgain) return now - rungAt > PARTY_TIMEOUT_MS ? 'lost' : 'joined';
  return now - rungAt < RING_TIMEOUT_MS ? 'ringing' : 'missed';
}

function deriveAnsweredState(members: CallMember[], parties: CallParty[], now: number): DerivedState {
  if (members.filter(({ status }) => status === 'joined').length >= 2) {
    return { state: 'active', endReason: null, endedAt: null };
  }
  const remainingMembers = members.filter(({ status }) => status === 'joined' || status === 'lost');
  const departureTimes = parties.flatMap(({ id, seenAt, changedAt }) => {
    const status = members.find((member) => member.id === id)?.status;
    return status === 'lost' ? [seenAt] : status === 'left' ? [changedAt] : [];
  });
  return {
    state: 'ended',
    endReason: remainingMembers.length >= 2 ? 'lost' : 'hung-up',
    endedAt: departureTimes.length > 0 ? Math.max(...departureTimes) : now,
  };
}

function deriveUnansweredState(call: Call, members: CallMember[], parties: CallParty[]): DerivedState {
  const deadline = call.startedAt + RING_TIMEOUT_MS;
  const endedAt = Math.max(call.startedAt, ...parties.map(({ changedAt }) => changedAt));
  const host = parties.find(({ id }) => id === call.hostId);
  const replies = members.filter(({ id }) => id !== call.hostId).map(({ status }) => status);

  if (host?.status === 'crossed') return { state: 'ended', endReason: 'crossed', endedAt };
  if (replies.every((reply) => reply === 'declined' || reply === 'busy')) {
    return replies.includes('declined')
      ? { state: 'declined', endReason: 'declined', endedAt }
      : { state: 'missed', endReason: 'busy', endedAt };
  }
  if (host?.status === 'left' && host.changedAt < deadline) {
    return { state: 'missed', endReason: 'cancelled', endedAt: host.changedAt };
  }
  return replies.includes('ringing')
    ? { state: 'ringing', endReason: null, endedAt: null }
    : { state: 'missed', endReason: 'no-answer', endedAt: deadline };
}

function toEndedMember(member: CallMember): CallMember {
  if (member.hasJoined) return { ...member, status: 'left' };
  return member.status === 'declined' || member.status === 'busy' ? member : { ...member, status: 'missed' };
}

export type StoredCallState = Pick<
  Call,
  | 'state'
  | 'endReason'
  | 'answeredAt'
  | 'endedAt'
  | 'lowBandwidth'
  | 'participantIds'
  | 'joinedIds'
  | 'missedIds'
>;

/** Builds a view from the stored call alone, for readers without access to its party documents. */
export function buildStoredCallView(call: Call): CallView {
  const { state, endReason, answeredAt, endedAt, lowBandwidth } = call;
  const members = call.participantIds.map((id): CallMember => ({
    id,
    name: call.names[id] ?? '',
    status: getStoredMemberStatus(call, id),
    deviceId: null,
    hasJoined: call.joinedIds.includes(id),
  }));
  return { call, state, endReason, answeredAt, endedAt, lowBandwidth, members };
}

function getStoredMemberStatus({ state, joinedIds, missedIds }: Call, userId: string): MemberStatus {
  if (missedIds.includes(userId)) return 'missed';
  if (joinedIds.includes(userId)) return isCallLive(state) ? 'joined' : 'left';
  return isCallLive(state) ? 'ringing' : 'declined';
}

/** The fields that the server copies to the call document, for history queries and security rules. */
export function toStoredCallState(view: CallView): StoredCallState {
  const getIds = (members: CallMember[]): string[] => members.map(({ id }) => id);
  const unanswered = view.members.filter(
    ({ status, hasJoined }) => !hasJoined && (status === 'missed' || status === 'busy'),
  );
  return {
    state: view.state,
    endReason: view.endReason,
    answeredAt: view.answeredAt,
    endedAt: view.endedAt,
    lowBandwidth: isCallLive(view.state) ? view.lowBandwidth : view.call.lowBandwidth,
    participantIds: getIds(view.members),
    joinedIds: getIds(view.members.filter(({ hasJoined }) => hasJoined)),
    missedIds: view.endReason === 'crossed' ? [] : getIds(unanswered),
  };
}
