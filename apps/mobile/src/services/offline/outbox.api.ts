import { AppError } from '@nearhand/shared/core';
import type { Run } from '@nearhand/shared/instructions';
import { resolveRunWrite, type Capture, type OutboxRemote, type UploadState } from '@nearhand/shared/offline';
import { doc, runTransaction, setDoc, updateDoc, type Transaction } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import { toAppError } from '../errors';
import { fetchDocument, readRecord } from '../sources';
import { isServerReachable } from './reachability.api';

export function createOutboxRemote(ownerId: string): OutboxRemote {
  const { auth, db } = getAppDependencies().firebase;

  function assertOwnerSignedIn(): void {
    if (auth.currentUser?.uid !== ownerId) throw new AppError('unauthenticated', 'common.errors.signInAgain');
  }

  /** The rules report an expired sign-in as `permission-denied`, which would mark the entry as rejected. */
  async function writeAsOwner<Result>(write: () => Promise<Result>): Promise<Result> {
    await auth.authStateReady();
    assertOwnerSignedIn();
    try {
      return await write();
    } catch (error) {
      assertOwnerSignedIn();
      throw toAppError(error);
    }
  }

  async function mergeRun(transaction: Transaction, run: Run): Promise<void> {
    const stored = await transaction.get(doc(db, 'runs', run.id));
    const next = resolveRunWrite(run, stored.exists() ? readRecord<Run>(stored) : null);
    if (next) transaction.set(stored.ref, next);
  }

  async function createCapture(capture: Capture): Promise<UploadState> {
    const path = `captures/${capture.id}`;
    try {
      await setDoc(doc(db, path), capture);
      return capture.uploadState;
    } catch (error) {
      // The rules reject resetting a `done` capture to `queued`, which is what a replay attempts.
      if ((await fetchDocument<Capture>(path))?.uploadState === 'done') return 'done';
      throw error;
    }
  }

  return {
    isReachable: isServerReachable,
    // `maxAttempts: 1` leaves retries and backoff to the outbox.
    writeRun: (run) =>
      writeAsOwner(() => runTransaction(db, (transaction) => mergeRun(transaction, run), { maxAttempts: 1 })),
    createCapture: (capture) => writeAsOwner(() => createCapture(capture)),
    setUploadState: (captureId, uploadState) =>
      writeAsOwner(() => updateDoc(doc(db, 'captures', captureId), { uploadState })),
  };
}
