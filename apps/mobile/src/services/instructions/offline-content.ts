import { getStorageKeys } from '@nearhand/shared/instructions';
import type { SourceLoader } from '../offline/prefetch.types';
import { createCatalogSource } from './instructions.api';
import { createServerStepsSource } from './steps.api';

/** Caches the published instructions and their steps, and returns the storage keys of their media. */
export async function loadPublishedInstructions(orgId: string, loadSource: SourceLoader): Promise<string[]> {
  const storageKeys: string[] = [];
  for (const { id: instructionId, version } of await loadSource(createCatalogSource(orgId))) {
    const steps = await loadSource(createServerStepsSource(orgId, { instructionId, version }), {
      immutable: true,
    });
    storageKeys.push(...getStorageKeys(steps));
  }
  return storageKeys;
}
