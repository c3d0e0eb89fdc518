import { isCallLive } from './call-state';
import type { CallView, CurrentCall, PartyStatus } from './call.types';

export interface CallReply {
  to: CurrentCall;
  status: PartyStatus;
}

export interface CallRouting {
  current: CurrentCall | null;
  /** An active call that the user joined on another device, or in a tab that has since closed. */
  otherDeviceCall: CurrentCall | null;
  /** Party writes that this device makes automatically. */
  replies: CallReply[];
}

/** Selects the live call that `deviceId` displays, and the automatic replies to the user's other calls. */
export function routeCalls(views: readonly CallView[], userId: string, deviceId: string): CallRouting {
  const calls = views
    .filter(({ state }) => isCallLive(state))
    .sort((a, b) => a.call.startedAt - b.call.startedAt || (a.call.id < b.call.id ? -1 : 1))
    .flatMap((view) => toCurrentCall(view, userId, deviceId));
  const incoming = calls.filter(({ phase }) => phase === 'incoming');
  const joined = calls.filter(({ phase }) => phase !== 'incoming');
  const localCalls = joined.filter(({ me }) => me.deviceId === deviceId);
  const otherDeviceCall =
    joined.find((call) => call.phase === 'active' && !localCalls.includes(call)) ?? null;

  const current = localCalls.find(({ phase }) => phase === 'active') ?? localCalls[0];
  // Only the device in the call replies `busy`, so other devices still ring if it has crashed.
  if (!current) return { current: incoming[0] ?? null, otherDeviceCall, replies: [] };

  const crossing = incoming.filter(({ call }) => hasActiveMember(current, call.hostId));
  const earlier = crossing.find((call) => calls.indexOf(call) < calls.indexOf(current));
  if (earlier && current.phase === 'outgoing') {
    // Glare: the later caller drops their own call and accepts the earlier one.
    return {
      current,
      otherDeviceCall,
      replies: [createReply(current, 'crossed'), createReply(earlier, 'joined')],
    };
  }

  const rejectedCalls = incoming.filter((call) => !crossing.includes(call));
  const extraCalls = localCalls.filter((call) => call !== current);
  return {
    current,
    otherDeviceCall,
    replies: [
      ...rejectedCalls.map((call) => createReply(call, 'busy')),
      ...extraCalls.map((call) => createReply(call, 'left')),
    ],
  };
}

function toCurrentCall(view: CallView, userId: string, deviceId: string): CurrentCall[] {
  const me = view.members.find(({ id }) => id === userId);
  if (me?.status !== 'ringing' && me?.status !== 'joined') return [];
  const phase = me.status === 'ringing' ? 'incoming' : view.state === 'ringing' ? 'outgoing' : 'active';
  return [{ ...view, phase, deviceId, me, others: view.members.filter((member) => member !== me) }];
}

function hasActiveMember({ others }: CurrentCall, userId: string): boolean {
  return others.some(({ id, status }) => id === userId && (status === 'ringing' || status === 'joined'));
}

function createReply(to: CurrentCall, status: PartyStatus): CallReply {
  return { to, status };
}
