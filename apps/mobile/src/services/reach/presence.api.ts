import { splitIntoChunks, type User } from '@nearhand/shared/core';
import type { Presence, PresenceState } from '@nearhand/shared/reach';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import type { Source } from '../source.types';
import { createListSource, fetchList, type ListSpec } from '../sources';

/** Firestore's limit on the values of one `in` filter. */
const MAX_IDS_PER_QUERY = 30;
const MAX_ONLINE_EXPERT_COUNT = 10;

export function writePresence({ id, orgId, role }: User, state: PresenceState): Promise<void> {
  return setDoc(doc(getAppDependencies().firebase.db, `presence/${id}`), {
    id,
    orgId,
    role,
    state,
    lastSeen: serverTimestamp(),
  });
}

function buildPresenceSpec(orgId: string, userIds: string[]): ListSpec {
  return {
    path: 'presence',
    where: [
      ['orgId', '==', orgId],
      ['id', 'in', userIds],
    ],
    limit: userIds.length,
  };
}

export async function fetchPresence(orgId: string, userId: string): Promise<Presence | undefined> {
  return (await fetchList<Presence>(buildPresenceSpec(orgId, [userId])))[0];
}

/** Empty unless the user's stored presence is `offline`, so that their own heartbeats cost no reads. */
export function createOwnOfflinePresenceSource({ id, orgId }: User): Source<Presence[]> {
  const spec = buildPresenceSpec(orgId, [id]);
  return createListSource({ ...spec, where: [...spec.where, ['state', '==', 'offline']] });
}

/** IDs of the experts with the most recent `online` heartbeats. */
export async function fetchOnlineExpertIds(orgId: string): Promise<string[]> {
  const records = await fetchList<Presence>({
    path: 'presence',
    where: [
      ['orgId', '==', orgId],
      ['role', '==', 'expert'],
      ['state', '==', 'online'],
    ],
    orderBy: [['lastSeen', 'desc']],
    limit: MAX_ONLINE_EXPERT_COUNT,
  });
  return records.map(({ id }) => id);
}

/** Subscribes to `userIds` only: a listener on the whole organisation would make total reads quadratic. */
export function createPresenceSource(orgId: string, userIds: readonly string[]): Source<Presence[]> {
  const sortedIds = [...userIds].sort();
  const chunks = splitIntoChunks(sortedIds, MAX_IDS_PER_QUERY);
  return {
    key: `presence ${sortedIds.join()}`,
    subscribe(observer): () => void {
      const recordsByChunk = new Map<string[], Presence[]>();
      const unsubscribers = chunks.map((chunk) =>
        createListSource<Presence>(buildPresenceSpec(orgId, chunk)).subscribe({
          error: observer.error,
          next(records, confirmed): void {
            if (confirmed) recordsByChunk.set(chunk, records);
            if (recordsByChunk.size === chunks.length) observer.next([...recordsByChunk.values()].flat());
          },
        }),
      );
      if (chunks.length === 0) observer.next([]);
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
