import type { Call, CallMember, CallParty, CallState, CallView, MemberStatus } from './call.types';

export const RING_MS = 45_000;
export const MOST_IN_CALL = 4;
export const MOST_RUNG_AT_ONCE = 5;
export const PARTY_HEARTBEAT_MS = 30_000;
/** Long enough to walk through a dead spot or restart the app, and still be in the call. */
export const PARTY_LOST_MS = 150_000;

type Verdict = Pick<CallView, 'state' | 'endReason' | 'endedAt'>;

export function isLive(state: CallState): boolean {
  return state === 'ringing' || state === 'active';
}

/** Those who hold one of the call's four places. */
export function seatedMembers({ members }: CallView): CallMember[] {
  return members.filter(({ status }) => status === 'joined' || status === 'ringing');
}

/** The one place where a call's state is decided. Every device and the server run it on the same documents. */
export function viewCall(call: Call, parties: readonly CallParty[], now: number): CallView {
  const host = parties.find(({ id }) => id === call.hostId);
  const taker = firstToAccept(call, parties, host);
  const ids = call.participantIds.filter(
    (id) => !taker || id === taker.id || !call.calleeIds.includes(id) || id in call.addedAt,
  );
  const members = ids.map((id): CallMember => {
    const party = parties.find((candidate) => candidate.id === id);
    const isHost = id === call.hostId;
    return {
      id,
      name: call.names[id] ?? '',
      status: statusOf(call, id, party, now),
      deviceId: party?.deviceId ?? (isHost ? call.hostDeviceId : null),
      hasJoined: isHost || (taker !== undefined && typeof party?.joinedAt === 'number'),
    };
  });
  const ownParties = parties.filter(({ id }) => ids.includes(id));
  const { state, endReason, endedAt } = !isLive(call.state)
    ? call
    : taker
      ? judgeAnswered(members, ownParties, now)
      : judgeUnanswered(call, members, ownParties);

  return {
    call,
    state,
    endReason,
    endedAt,
    answeredAt: taker?.joinedAt ?? call.answeredAt,
    lowBandwidth: ownParties.some((party) => party.status === 'joined' && party.lowBandwidth),
    members: isLive(state) ? members : members.map(afterTheEnd),
  };
}

/** Server timestamps order the answers, so that every device names the same winner. */
function firstToAccept(call: Call, parties: readonly CallParty[], host?: CallParty): CallParty | undefined {
  if (!isLive(call.state) && call.answeredAt === null) return undefined;
  const cancelledAt = host && host.status !== 'joined' ? host.changedAt : Infinity;
  return parties
    .filter(({ id }) => call.calleeIds.includes(id) && call.participantIds.includes(id))
    .filter(({ joinedAt }) => joinedAt !== null && joinedAt < cancelledAt)
    .sort((a, b) => Number(a.joinedAt) - Number(b.joinedAt) || (a.id < b.id ? -1 : 1))[0];
}

function statusOf(call: Call, id: string, party: CallParty | undefined, now: number): MemberStatus {
  const rungAt = call.addedAt[id] ?? call.startedAt;
  const rungAgain = party !== undefined && id in call.addedAt && party.changedAt < rungAt;
  if (party && !rungAgain) {
    if (party.status === 'crossed') return 'left';
    return party.status === 'joined' && now - party.seenAt > PARTY_LOST_MS ? 'lost' : party.status;
  }
  // A device hears of a call a moment before it hears of the host's party document.
  if (id === call.hostId && !rungAgain) return now - rungAt > PARTY_LOST_MS ? 'lost' : 'joined';
  return now - rungAt < RING_MS ? 'ringing' : 'missed';
}

function judgeAnswered(members: CallMember[], parties: CallParty[], now: number): Verdict {
  if (members.filter(({ status }) => status === 'joined').length >= 2) {
    return { state: 'active', endReason: null, endedAt: null };
  }
  const stayed = members.filter(({ status }) => status === 'joined' || status === 'lost');
  const departures = parties.flatMap(({ id, seenAt, changedAt }) => {
    const status = members.find((member) => member.id === id)?.status;
    return status === 'lost' ? [seenAt] : status === 'left' ? [changedAt] : [];
  });
  return {
    state: 'ended',
    endReason: stayed.length >= 2 ? 'lost' : 'hung-up',
    endedAt: departures.length > 0 ? Math.max(...departures) : now,
  };
}

function judgeUnanswered(call: Call, members: CallMember[], parties: CallParty[]): Verdict {
  const deadline = call.startedAt + RING_MS;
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

function afterTheEnd(member: CallMember): CallMember {
  if (member.hasJoined) return { ...member, status: 'left' };
  return member.status === 'declined' || member.status === 'busy' ? member : { ...member, status: 'missed' };
}

export type CallSettlement = Pick<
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

/** What the server stores of a view, for history and for the rules. */
export function settlementOf(view: CallView): CallSettlement {
  const idsOf = (members: CallMember[]): string[] => members.map(({ id }) => id);
  const unanswered = view.members.filter(({ status, hasJoined }) => !hasJoined && (status === 'missed' || status === 'busy'));
  return {
    state: view.state,
    endReason: view.endReason,
    answeredAt: view.answeredAt,
    endedAt: view.endedAt,
    lowBandwidth: isLive(view.state) ? view.lowBandwidth : view.call.lowBandwidth,
    participantIds: idsOf(view.members),
    joinedIds: idsOf(view.members.filter(({ hasJoined }) => hasJoined)),
    missedIds: view.endReason === 'crossed' ? [] : idsOf(unanswered),
  };
}
