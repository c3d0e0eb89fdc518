import { getStorageKeys } from '@nearhand/shared/instructions';
import type { SourceLoader } from '../offline/prefetch.types';
import { createCatalogSource } from './instructions.api';
import { createServerStepsSource } from './steps.api';

const CONCURRENT_LOAD_COUNT = 20;

/** Caches the published instructions and their steps, and returns the storage keys of their media. */
export async function loadPublishedInstructions(orgId: string, loadSource: SourceLoader): Promise<string[]> {
  const catalog = await loadSource(createCatalogSource(orgId));
  const storageKeys: string[] = [];
  for (let offset = 0; offset < catalog.length; offset += CONCURRENT_LOAD_COUNT) {
    const sources = catalog
      .slice(offset, offset + CONCURRENT_LOAD_COUNT)
      .map(({ id: instructionId, version }) => createServerStepsSource(orgId, { instructionId, version }));
    const stepLists = await Promise.all(sources.map((source) => loadSource(source, { immutable: true })));
    storageKeys.push(...stepLists.flatMap((steps) => getStorageKeys(steps)));
  }
  return storageKeys;
}
