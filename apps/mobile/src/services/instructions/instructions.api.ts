import { selectQueryToken } from '@nearhand/shared/core';
import { getAssetScopes, type Instruction, type InstructionVersion } from '@nearhand/shared/instructions';
import type { Source } from '../source.types';
import { createDocumentSource, createListSource, type Filter } from '../sources';

/** The most recently updated published instructions, which every device caches for offline use. */
const MAX_CATALOG_SIZE = 500;
const MAX_ASSET_INSTRUCTIONS = 100;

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
  const token = selectQueryToken(query);
  const where: Filter[] = [['orgId', '==', orgId], VIEW_FILTERS[view]];
  if (token) where.push(['searchTokens', 'array-contains', token]);
  return createListSource(
    { path: 'instructions', where, orderBy: [['updatedAt', 'desc']], limit },
    { persist: !token },
  );
}

export function createCatalogSource(orgId: string): Source<Instruction[]> {
  return createInstructionListSource(orgId, { view: 'published', query: '', limit: MAX_CATALOG_SIZE });
}

export function createAssetInstructionsSource(
  orgId: string,
  asset: { id: string; type: string },
): Source<Instruction[]> {
  const where: Filter[] = [
    ['orgId', '==', orgId],
    VIEW_FILTERS.published,
    ['scope', 'in', getAssetScopes(asset)],
  ];
  return createListSource({ path: 'instructions', where, limit: MAX_ASSET_INSTRUCTIONS }, { persist: true });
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
