import { splitIntoChunks, type User } from '@nearhand/shared/core';
import { getStorageKeys } from '@nearhand/shared/instructions';
import type { SourceLoader } from '../offline/prefetch.types';
import { createCatalogSource } from './instructions.api';
import { createServerStepsSource } from './steps.api';

const CONCURRENT_LOAD_COUNT = 20;

/** Caches the published instructions and their steps, and returns the storage keys of their media. */
export async function loadPublishedInstructions(member: User, loadSource: SourceLoader): Promise<string[]> {
  const catalog = await loadSource(createCatalogSource(member));
  const sources = catalog.map(({ id, version }) => createServerStepsSource({ instructionId: id, version }));
  const storageKeys: string[] = [];
  for (const batch of splitIntoChunks(sources, CONCURRENT_LOAD_COUNT)) {
    const stepLists = await Promise.all(batch.map((source) => loadSource(source, { immutable: true })));
    storageKeys.push(...stepLists.flatMap((steps) => getStorageKeys(steps)));
  }
  return storageKeys;
}
