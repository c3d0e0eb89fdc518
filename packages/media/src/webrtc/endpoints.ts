import type { Signal } from '@nearhand/shared/calls';

/** One user may be rung on a phone and in several tabs, each of which costs the caller a connection. */
const MAX_RINGING_ENDPOINTS = 3;

function findLatestJoinedSignal(signals: readonly Signal[], userId: string): Signal | undefined {
  return signals
    .filter((signal) => signal.userId === userId && signal.generation > 0)
    .sort((a, b) => b.generation - a.generation || (a.endpointId < b.endpointId ? -1 : 1))[0];
}

export function getNextGeneration(signals: readonly Signal[], userId: string): number {
  return (findLatestJoinedSignal(signals, userId)?.generation ?? 0) + 1;
}

export function isSuperseded(signals: readonly Signal[], local: Signal): boolean {
  if (local.generation === 0) return false;
  return findLatestJoinedSignal([...signals, local], local.userId)?.endpointId !== local.endpointId;
}

/**
 * The endpoints that `local` connects to: for each user in `roster`, the latest joined endpoint, or the ringing
 * endpoints if none has joined. Two ringing endpoints do not connect to each other.
 */
export function selectRemoteEndpoints(
  signals: readonly Signal[],
  roster: readonly string[],
  local: Signal,
): Signal[] {
  if (isSuperseded(signals, local)) return [];
  return roster
    .filter((userId) => userId !== local.userId)
    .flatMap((userId) => {
      const latest = findLatestJoinedSignal(signals, userId);
      if (latest) return [latest];
      if (local.generation === 0) return [];
      return signals.filter((signal) => signal.userId === userId).slice(0, MAX_RINGING_ENDPOINTS);
    });
}
