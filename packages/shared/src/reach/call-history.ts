import { RING_TIMEOUT_MS } from './call-state';
import type { Call } from './call.types';

/** The result of a call from one user's perspective. */
export type CallResult =
  | 'ringing'
  | 'ongoing'
  | 'outgoing'
  | 'incoming'
  | 'missed'
  | 'declined'
  | 'busy'
  | 'cancelled'
  | 'no-answer';

export function getCallResult(call: Call, userId: string, now: number): CallResult {
  const isHost = call.hostId === userId;
  if (call.missedIds.includes(userId)) return 'missed';
  if (call.state === 'active') return 'ongoing';
  if (call.state === 'ringing') {
    if (now - call.startedAt < RING_TIMEOUT_MS) return 'ringing';
    return isHost ? 'no-answer' : 'missed';
  }
  if (!isHost) return call.joinedIds.includes(userId) ? 'incoming' : 'declined';
  if (call.answeredAt !== null) return 'outgoing';
  const { endReason } = call;
  return endReason === 'declined' || endReason === 'busy' || endReason === 'no-answer'
    ? endReason
    : 'cancelled';
}

/** The other users of a call. The first ID is the call-back target. */
export function getCounterpartIds(call: Call, userId: string): string[] {
  if (call.answeredAt !== null) return call.joinedIds.filter((id) => id !== userId);
  return call.hostId === userId ? call.calleeIds : [call.hostId];
}

export function getCounterpartNames(call: Call, userId: string): string[] {
  return getCounterpartIds(call, userId).map((id) => call.names[id] ?? '');
}

/** False for the duplicate call that is dropped when two users call each other simultaneously. */
export function isListedInHistory({ endReason }: Call): boolean {
  return endReason !== 'crossed';
}
