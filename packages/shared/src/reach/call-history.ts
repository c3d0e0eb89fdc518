import { RING_MS } from './call-state';
import type { Call } from './call.types';

/** How a call went, from one person's side. */
export type CallResult = 'ringing' | 'ongoing' | 'outgoing' | 'incoming' | 'missed' | 'declined' | 'busy' | 'cancelled' | 'no-answer';

export function resultFor(call: Call, userId: string, now: number): CallResult {
  const isHost = call.hostId === userId;
  if (call.missedIds.includes(userId)) return 'missed';
  if (call.state === 'active') return 'ongoing';
  if (call.state === 'ringing') {
    if (now - call.startedAt < RING_MS) return 'ringing';
    return isHost ? 'no-answer' : 'missed';
  }
  if (!isHost) return call.joinedIds.includes(userId) ? 'incoming' : 'declined';
  if (call.answeredAt !== null) return 'outgoing';
  const { endReason } = call;
  return endReason === 'declined' || endReason === 'busy' || endReason === 'no-answer' ? endReason : 'cancelled';
}

/** Whom a call was with. The first is the one to call back. */
export function counterpartIds(call: Call, userId: string): string[] {
  if (call.answeredAt !== null) return call.joinedIds.filter((id) => id !== userId);
  return call.hostId === userId ? call.calleeIds : [call.hostId];
}

/** The call that gave way when two people rang each other is nobody's history. */
export function belongsInHistory({ endReason }: Call): boolean {
  return endReason !== 'crossed';
}
