import { signalSchema, type Signal, type Signalling } from '@nearhand/shared/calls';
import { computeBackoffMs } from '@nearhand/shared/core';
import { deleteDoc, doc, setDoc, Timestamp } from 'firebase/firestore';
import { getAppDependencies } from '../../config/dependencies';
import { getServerTime } from '../clock';
import { createListSource } from '../sources';

/** A TTL policy on `expiresAt` deletes the signals of endpoints that crashed. */
const SIGNAL_TTL_MS = 24 * 60 * 60_000;
const MAX_SIGNAL_COUNT = 100;

export interface FirestoreSignalling extends Signalling {
  /** Deletes this endpoint's signal, which contains its IP addresses. */
  deleteSignal(): void;
}

/** Signalling through `calls/{callId}/signals/{endpointId}`. */
export function createSignalling(orgId: string, callId: string, endpointId: string): FirestoreSignalling {
  const path = `calls/${callId}/signals`;
  const reference = doc(getAppDependencies().firebase.db, path, endpointId);
  const source = createListSource<unknown>({ path, where: [], limit: MAX_SIGNAL_COUNT });
  let hasPublished = false;

  return {
    publish(signal): void {
      hasPublished = true;
      const expiresAt = Timestamp.fromMillis(getServerTime() + SIGNAL_TTL_MS);
      setDoc(reference, { ...signal, orgId, expiresAt }).catch(console.warn);
    },

    subscribe(listener): () => void {
      let failureCount = 0;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      const startListener = (): (() => void) =>
        source.subscribe({
          next(records, confirmed): void {
            // A cached snapshot may lack the user's earlier endpoints, which `generation` must exceed.
            if (!confirmed) return;
            failureCount = 0;
            listener(records.flatMap((record): Signal | [] => signalSchema.safeParse(record).data ?? []));
          },
          error(): void {
            failureCount += 1;
            retryTimer = setTimeout(() => (stopListener = startListener()), computeBackoffMs(failureCount));
          },
        });
      let stopListener = startListener();
      return () => {
        clearTimeout(retryTimer);
        stopListener();
      };
    },

    deleteSignal(): void {
      if (hasPublished) deleteDoc(reference).catch(console.warn);
    },
  };
}
