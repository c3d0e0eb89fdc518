import { buildStorageKey, type Capture, type StorageKeyParts } from '@nearhand/shared/offline';
import type { Call } from '@nearhand/shared/reach';
import type { Firestore } from 'firebase-admin/firestore';
import type { MediaPolicy } from './media-policy.types';

/** Returns the capture whose `storageKey` is exactly `key`, or null. */
async function findCapture(key: StorageKeyParts, db: Firestore): Promise<Capture | null> {
  const capture = (await db.doc(`captures/${key.recordId}`).get()).data() as Capture | undefined;
  return capture?.storageKey === buildStorageKey(key) ? capture : null;
}

/** Mirrors the `captures` rules. The owner uploads until the capture is `done`, and nobody removes evidence. */
export const capturesMediaPolicy: MediaPolicy = {
  async canRead(caller, key, db) {
    const capture = await findCapture(key, db);
    if (!capture) return false;
    if (capture.runId !== null || capture.assetId !== null || capture.callId === null) return true;
    const call = (await db.doc(`calls/${capture.callId}`).get()).data() as Call | undefined;
    return call !== undefined && (call.assetId !== null || call.participantIds.includes(caller.id));
  },
  async canWrite(caller, key, db) {
    const capture = await findCapture(key, db);
    return capture?.takerId === caller.id && capture.uploadState !== 'done';
  },
  canRemove: () => false,
};
