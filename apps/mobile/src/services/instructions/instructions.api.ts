import type { User } from '@nearhand/shared/core';
import type { Instruction, InstructionVersion } from '@nearhand/shared/instructions';
import { readCachedRecord } from '../../storage/offline/record-cache';
import { createSearchSource } from '../search-source';
import type { Source } from '../source.types';
import { createDocumentSource, createListSource, type Filter } from '../sources';
import { CATALOG_PAGE_SIZE, subscribeToCatalog } from './catalog-source';

export type InstructionView = 'active' | 'published' | 'drafts' | 'archived' | 'publishedOrArchived';

const VIEW_FILTERS: Record<InstructionView, Filter> = {
  active: ['state', 'in', ['published', 'draft']],
  published: ['state', '==', 'published'],
  drafts: ['hasDraft', '==', true],
  archived: ['state', '==', 'archived'],
  publishedOrArchived: ['state', 'in', ['published', 'archived']],
};

export function createInstructionListSource(
  orgId: string,
  { view, query, limit }: { view: InstructionView; query: string; limit: number },
): Source<Instruction[]> {
  const where: Filter[] = [['orgId', '==', orgId], VIEW_FILTERS[view]];
  return createSearchSource({ path: 'instructions', where, orderBy: [['updatedAt', 'desc']], limit }, query, {
    persist: true,
  });
}

function createCatalogChangesSource(orgId: string, cursor: number): Source<Instruction[]> {
  return createListSource({
    path: 'instructions',
    where: [['orgId', '==', orgId], VIEW_FILTERS.publishedOrArchived, ['catalogSequence', '>', cursor]],
    orderBy: [['catalogSequence', 'asc']],
    limit: CATALOG_PAGE_SIZE,
  });
}

/** Every published instruction. A device with a cached catalog reads only the changes since then. */
export function createCatalogSource({ id: userId, orgId }: User): Source<Instruction[]> {
  const key = `instructionCatalog/${orgId}`;
  async function readCachedCatalog(): Promise<Instruction[]> {
    return (await readCachedRecord<Instruction[]>(userId, key))?.value ?? [];
  }
  const feed = {
    readCachedCatalog,
    createChangesSource: (cursor: number): Source<Instruction[]> => createCatalogChangesSource(orgId, cursor),
  };
  return { key, persist: true, subscribe: (observer) => subscribeToCatalog(feed, observer) };
}

export function createInstructionSource(instructionId: string): Source<Instruction | null> {
  return createDocumentSource(`instructions/${instructionId}`, { persist: true });
}

/** An instruction's published versions, or its open draft, newest first. */
export function createVersionsSource(
  orgId: string,
  { instructionId, published, limit }: { instructionId: string; published: boolean; limit: number },
): Source<InstructionVersion[]> {
  return createListSource({
    path: 'instructionVersions',
    where: [
      ['orgId', '==', orgId],
      ['instructionId', '==', instructionId],
      ['published', '==', published],
    ],
    orderBy: [['version', 'desc']],
    limit,
  });
}
