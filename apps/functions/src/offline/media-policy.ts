import { buildStorageKey, type Capture, type StorageKeyParts } from '@nearhand/shared/offline';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaPolicy } from './media-policy.types';

/** Returns the capture whose `storageKey` is exactly `key`, or null. */
async function findCapture(key: StorageKeyParts, db: Firestore): Promise<Capture | null> {
  const capture = (await db.doc(`captures/${key.recordId}`).get()).data() as Capture | undefined;
  return capture?.storageKey === buildStorageKey(key) ? capture : null;
}

/** Captures are evidence: members read them, the owner uploads until `done`, and nobody removes them. */
export const capturesMediaPolicy: MediaPolicy = {
  canRead: async (_caller, key, db) => (await findCapture(key, db)) !== null,
  async canWrite(caller, key, db) {
    const capture = await findCapture(key, db);
    return capture?.takerId === caller.id && capture.uploadState !== 'done';
  },
  canRemove: () => false,
};
