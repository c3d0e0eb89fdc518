import { isLive } from './call-state';
import type { CallView, CurrentCall, PartyStatus } from './call.types';

export interface CallReply {
  to: CurrentCall;
  status: PartyStatus;
}

export interface Switchboard {
  current: CurrentCall | null;
  /** A call that this person is on from another device, or from a tab that has since closed. */
  elsewhere: CallView | null;
  /** What this device answers without asking. */
  replies: CallReply[];
}

/** Sorts all of one person's live calls into the one that this device shows and those it turns away. */
export function sortCalls(views: readonly CallView[], userId: string, deviceId: string): Switchboard {
  const calls = views
    .filter(({ state }) => isLive(state))
    .sort((a, b) => a.call.startedAt - b.call.startedAt || (a.call.id < b.call.id ? -1 : 1))
    .flatMap((view) => seenBy(view, userId, deviceId));
  const incoming = calls.filter(({ phase }) => phase === 'incoming');
  const joined = calls.filter(({ phase }) => phase !== 'incoming');
  const here = joined.filter(({ me }) => me.deviceId === deviceId);
  const elsewhere = joined.find((call) => call.phase === 'active' && !here.includes(call)) ?? null;

  const current = here.find(({ phase }) => phase === 'active') ?? here[0];
  // Only the device in the call says "busy". If that one has died, the others still ring.
  if (!current) return { current: incoming[0] ?? null, elsewhere, replies: [] };

  const crossing = incoming.filter(({ call }) => isWith(current, call.hostId));
  const earlier = crossing.find((call) => calls.indexOf(call) < calls.indexOf(current));
  if (earlier && current.phase === 'outgoing') {
    // Both asked to talk to the other. The later caller gives way and picks up.
    return { current, elsewhere, replies: [reply(current, 'crossed'), reply(earlier, 'joined')] };
  }

  const turnedAway = incoming.filter((call) => !crossing.includes(call));
  const surplus = here.filter((call) => call !== current);
  return {
    current,
    elsewhere,
    replies: [...turnedAway.map((call) => reply(call, 'busy')), ...surplus.map((call) => reply(call, 'left'))],
  };
}

function seenBy(view: CallView, userId: string, deviceId: string): CurrentCall[] {
  const me = view.members.find(({ id }) => id === userId);
  if (me?.status !== 'ringing' && me?.status !== 'joined') return [];
  const phase = me.status === 'ringing' ? 'incoming' : view.state === 'ringing' ? 'outgoing' : 'active';
  return [{ ...view, phase, deviceId, me, others: view.members.filter((member) => member !== me) }];
}

function isWith({ others }: CurrentCall, userId: string): boolean {
  return others.some(({ id, status }) => id === userId && (status === 'ringing' || status === 'joined'));
}

function reply(to: CurrentCall, status: PartyStatus): CallReply {
  return { to, status };
}
