import type { Firestore } from 'firebase-admin/firestore';

const BATCH_SIZE = 500;

export type DocumentEntry = [path: string, data: object];

export async function writeDocuments(db: Firestore, documents: DocumentEntry[]): Promise<void> {
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    const batch = db.batch();
    for (const [path, data] of documents.slice(offset, offset + BATCH_SIZE)) batch.set(db.doc(path), data);
    await batch.commit();
  }
}
