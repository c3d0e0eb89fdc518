import type { User } from '@nearhand/shared/core';
import type { StorageKeyParts } from '@nearhand/shared/offline';
import { isCallLive, type Call } from '@nearhand/shared/reach';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaPolicy } from '../offline/media-policy.types';

/** Returns the call `key.recordId` if `caller` is one of its participants, otherwise null. */
async function findOwnCall(caller: User, key: StorageKeyParts, db: Firestore): Promise<Call | null> {
  const call = (await db.doc(`calls/${key.recordId}`).get()).data() as Call | undefined;
  return call?.orgId === key.orgId && call.participantIds.includes(caller.id) ? call : null;
}

/** Whiteboard files: participants read them and upload during the call. Nobody removes them. */
export const boardsMediaPolicy: MediaPolicy = {
  canRead: async (caller, key, db) => (await findOwnCall(caller, key, db)) !== null,
  async canWrite(caller, key, db) {
    const call = await findOwnCall(caller, key, db);
    return call !== null && isCallLive(call.state);
  },
  canRemove: () => false,
};
