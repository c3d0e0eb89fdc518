import {
  buildChunkPath,
  buildVersionId,
  chunkSteps,
  joinChunks,
  type InstructionVersion,
  type Step,
  type StepChunk,
} from '@nearhand/shared/instructions';
import { isDeepStrictEqual } from 'node:util';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

/** A version document, including the fields that only the server reads. */
export interface StoredVersion extends InstructionVersion {
  chunkCount: number;
  lastSaveId: string | null;
}

export interface LoadedVersion {
  version: StoredVersion;
  chunks: StepChunk[];
  steps: Step[];
}

export function getInstructionReference(db: Firestore, instructionId: string): DocumentReference {
  return db.doc(`instructions/${instructionId}`);
}

function getVersionReference(db: Firestore, versionId: string): DocumentReference {
  return db.doc(`instructionVersions/${versionId}`);
}

function getChunkReference(db: Firestore, versionId: string, index: number): DocumentReference {
  return db.doc(buildChunkPath(versionId, index));
}

/** Returns null if the version does not exist. The caller checks the organisation. */
export async function readVersion(
  transaction: Transaction,
  db: Firestore,
  instructionId: string,
  versionNumber: number,
): Promise<LoadedVersion | null> {
  const versionId = buildVersionId(instructionId, versionNumber);
  const snapshot = await transaction.get(getVersionReference(db, versionId));
  const version = snapshot.data() as StoredVersion | undefined;
  if (!version) return null;

  const references = Array.from({ length: version.chunkCount }, (_, index) =>
    getChunkReference(db, versionId, index),
  );
  const chunks = (await transaction.getAll(...references))
    .filter((chunk) => chunk.exists)
    .map((chunk) => chunk.data() as StepChunk);
  const steps = joinChunks(chunks);
  if (!steps) throw new Error(`Version ${versionId} has ${chunks.length} of ${version.chunkCount} chunks.`);
  return { version, chunks, steps };
}

/** Writes `version` and the chunks of `steps` that differ from `previousChunks`. */
export function writeVersion(
  transaction: Transaction,
  db: Firestore,
  version: Omit<StoredVersion, 'chunkCount' | 'stepCount'>,
  steps: readonly Step[],
  previousChunks: readonly StepChunk[] = [],
): void {
  const { orgId, instructionId, published } = version;
  const stepGroups = chunkSteps(steps);
  const chunkCount = stepGroups.length;
  transaction.set(getVersionReference(db, version.id), { ...version, chunkCount, stepCount: steps.length });

  stepGroups.forEach((stepGroup, index) => {
    const reference = getChunkReference(db, version.id, index);
    const chunk: StepChunk = {
      id: reference.id,
      orgId,
      instructionId,
      version: version.version,
      formatVersion: 1,
      published,
      index,
      chunkCount,
      steps: stepGroup,
    };
    if (!isDeepStrictEqual(chunk, previousChunks[index])) transaction.set(reference, chunk);
  });
  for (const { index } of previousChunks.slice(chunkCount)) {
    transaction.delete(getChunkReference(db, version.id, index));
  }
}

export function deleteVersion(
  transaction: Transaction,
  db: Firestore,
  { version, chunks }: LoadedVersion,
): void {
  transaction.delete(getVersionReference(db, version.id));
  for (const { index } of chunks) transaction.delete(getChunkReference(db, version.id, index));
}
