import { createNotFoundError, type User } from '@nearhand/shared/core';
import {
  buildVersionId,
  INSTRUCTION_LIMITS,
  joinChunks,
  type Step,
  type StepChunk,
} from '@nearhand/shared/instructions';
import { readCachedRecord, writeCachedRecord } from '../../storage/offline/record-cache';
import { getServerTime } from '../clock';
import type { Source } from '../source.types';
import { createAsyncSource, fetchList } from '../sources';

export interface VersionReference {
  instructionId: string;
  version: number;
}

export function buildStepsKey({ instructionId, version }: VersionReference): string {
  return `instructionSteps/${buildVersionId(instructionId, version)}`;
}

async function fetchPublishedSteps(
  orgId: string,
  { instructionId, version }: VersionReference,
): Promise<Step[]> {
  const chunks = await fetchList<StepChunk>({
    path: 'instructionSteps',
    where: [
      ['orgId', '==', orgId],
      ['instructionId', '==', instructionId],
      ['version', '==', version],
      ['published', '==', true],
    ],
    limit: INSTRUCTION_LIMITS.steps,
  });
  const steps = joinChunks(chunks);
  if (!steps) throw createNotFoundError();
  return steps;
}

/** Always reads the server. The prefetcher caches the result under the key that `loadPublishedSteps` reads. */
export function createServerStepsSource(orgId: string, reference: VersionReference): Source<Step[]> {
  return createAsyncSource(buildStepsKey(reference), () => fetchPublishedSteps(orgId, reference));
}

/** Published versions are immutable, so a cached copy is returned without a server read. */
export async function loadPublishedSteps(member: User, reference: VersionReference): Promise<Step[]> {
  const key = buildStepsKey(reference);
  const cached = await readCachedRecord<Step[]>(member.id, key);
  if (cached) return cached.value;
  const steps = await fetchPublishedSteps(member.orgId, reference);
  await writeCachedRecord(member.id, key, { value: steps, savedAt: getServerTime() }).catch(console.warn);
  return steps;
}
