import type { User } from '@nearhand/shared/core';
import type { Presence, PresenceState } from '@nearhand/shared/reach';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { appParts } from '../../config/parts';
import type { Source } from '../source.types';
import { fetchList, listSource, type ListSpec } from '../sources';

/** Firestore's limit on the values of one `in` filter. */
const IDS_PER_QUERY = 30;

export function writePresence({ id, orgId, role }: User, state: PresenceState): Promise<void> {
  return setDoc(doc(appParts().firebase.db, `presence/${id}`), { id, orgId, role, state, lastSeen: serverTimestamp() });
}

function presenceOf(orgId: string, ids: string[]): ListSpec {
  return { path: 'presence', where: [['orgId', '==', orgId], ['id', 'in', ids]], limit: ids.length };
}

export async function fetchPresence(orgId: string, userId: string): Promise<Presence | undefined> {
  return (await fetchList<Presence>(presenceOf(orgId, [userId])))[0];
}

/** Watches only the people named: everyone watching everyone would cost the square of the workforce. */
export function presenceSource(orgId: string, userIds: readonly string[]): Source<Presence[]> {
  const ids = [...userIds].sort();
  const groups = Array.from({ length: Math.ceil(ids.length / IDS_PER_QUERY) }, (_, index) => ids.slice(index * IDS_PER_QUERY, (index + 1) * IDS_PER_QUERY));
  return {
    key: `presence ${ids.join()}`,
    subscribe(observer): () => void {
      const answers = new Map<string[], Presence[]>();
      const stops = groups.map((group) =>
        listSource<Presence>(presenceOf(orgId, group)).subscribe({
          fail: observer.fail,
          next(found, confirmed): void {
            if (confirmed) answers.set(group, found);
            if (answers.size === groups.length) observer.next([...answers.values()].flat());
          },
        }),
      );
      if (groups.length === 0) observer.next([]);
      return () => stops.forEach((stop) => stop());
    },
  };
}
