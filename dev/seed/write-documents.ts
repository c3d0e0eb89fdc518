import { splitIntoChunks } from '@nearhand/shared/core';
import type { Firestore } from 'firebase-admin/firestore';
import { LOOPBACK } from '../stack/addresses';
import type { Plant } from './plant';

const BATCH_SIZE = 500;

export type DocumentEntry = [path: string, data: object];

export async function writeDocuments(db: Firestore, documents: DocumentEntry[]): Promise<void> {
  for (const chunk of splitIntoChunks(documents, BATCH_SIZE)) {
    const batch = db.batch();
    for (const [path, data] of chunk) batch.set(db.doc(path), data);
    await batch.commit();
  }
}

/** For benchmarks only: meanwhile the emulator drops the triggers of every organisation. */
export async function writeWithoutTriggers({ db, ports }: Plant, documents: DocumentEntry[]): Promise<void> {
  const hubUrl = `http://${LOOPBACK}:${ports.hub}/functions`;
  await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
  await writeDocuments(db, documents).finally(() =>
    fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' }),
  );
}
