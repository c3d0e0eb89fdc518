import { createNotFoundError, type User } from '@nearhand/shared/core';
import {
  buildChunkPath,
  buildVersionId,
  joinChunks,
  type Step,
  type StepChunk,
} from '@nearhand/shared/instructions';
import { readCachedRecord, writeCachedRecord } from '../../storage/offline/record-cache';
import { getServerTime } from '../clock';
import type { Source } from '../source.types';
import { createAsyncSource, fetchDocument } from '../sources';

export interface VersionReference {
  instructionId: string;
  version: number;
}

export function buildStepsKey({ instructionId, version }: VersionReference): string {
  return `instructionSteps/${buildVersionId(instructionId, version)}`;
}

async function fetchPublishedSteps({ instructionId, version }: VersionReference): Promise<Step[]> {
  async function fetchChunk(index: number): Promise<StepChunk> {
    const chunk = await fetchDocument<StepChunk>(
      buildChunkPath(buildVersionId(instructionId, version), index),
    );
    if (!chunk?.published) throw createNotFoundError();
    return chunk;
  }
  const firstChunk = await fetchChunk(0);
  const otherChunks = Array.from({ length: firstChunk.chunkCount - 1 }, (_, index) => fetchChunk(index + 1));
  const steps = joinChunks([firstChunk, ...(await Promise.all(otherChunks))]);
  if (!steps) throw createNotFoundError();
  return steps;
}

/** Always reads the server. The prefetcher caches the result under the key that `loadPublishedSteps` reads. */
export function createServerStepsSource(reference: VersionReference): Source<Step[]> {
  return createAsyncSource(buildStepsKey(reference), () => fetchPublishedSteps(reference));
}

/** Published versions are immutable, so a cached copy is returned without a server read. */
export async function loadPublishedSteps(member: User, reference: VersionReference): Promise<Step[]> {
  const key = buildStepsKey(reference);
  const cached = await readCachedRecord<Step[]>(member.id, key);
  if (cached) return cached.value;
  const steps = await fetchPublishedSteps(reference);
  await writeCachedRecord(member.id, key, { value: steps, savedAt: getServerTime() }).catch(console.warn);
  return steps;
}
