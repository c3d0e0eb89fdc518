import {
  MAX_CHUNK_COUNT,
  KNOWLEDGE_LIMITS,
  searchKnowledge,
  type KnowledgeChunk,
  type KnowledgeItem,
  type KnowledgeKind,
  type KnowledgeState,
  type SearchHit,
  type Suggestion,
} from '@nearhand/shared/knowledge';
import { toAppError } from '../errors';
import { invokeOperation } from '../invoke-operation';
import type { Source } from '../source.types';
import { createAsyncSource, createDocumentSource, createListSource, type Filter } from '../sources';

export interface ItemFilter {
  kind?: KnowledgeKind;
  state?: KnowledgeState;
  assetId?: string;
}

/** Newest first. The rules require `state: 'published'` unless the user is an author or admin. */
export function createItemsSource(
  orgId: string,
  { kind, state, assetId }: ItemFilter,
  limit: number,
): Source<KnowledgeItem[]> {
  const where: Filter[] = [['orgId', '==', orgId]];
  if (kind) where.push(['kind', '==', kind]);
  if (state) where.push(['state', '==', state]);
  if (assetId) where.push(['assetIds', 'array-contains', assetId]);
  return createListSource(
    { path: 'knowledgeItems', where, orderBy: [['createdAt', 'desc']], limit },
    { persist: true },
  );
}

/** The rules deny reading a deleted or unpublished item. Both are reported as null, which also clears the cache. */
export function createItemSource(itemId: string): Source<KnowledgeItem | null> {
  const source = createDocumentSource<KnowledgeItem>(`knowledgeItems/${itemId}`, { persist: true });
  return {
    ...source,
    subscribe: (observer) =>
      source.subscribe({
        next: observer.next,
        error: (error) =>
          toAppError(error).kind === 'permission-denied' ? observer.next(null) : observer.error(error),
      }),
  };
}

/** The chunks at `indexes`, in no particular order. */
export function createChunksSource(itemId: string, indexes: number[]): Source<KnowledgeChunk[]> {
  if (indexes.length === 0) return createAsyncSource('knowledgeChunks/none', async () => []);
  const where: Filter[] = [
    ['itemId', '==', itemId],
    ['index', 'in', indexes],
  ];
  return createListSource({ path: 'knowledgeChunks', where, limit: MAX_CHUNK_COUNT }, { persist: true });
}

export function createSuggestionsSource(orgId: string, itemId: string): Source<Suggestion[]> {
  return createListSource({
    path: 'knowledgeSuggestions',
    where: [
      ['orgId', '==', orgId],
      ['itemId', '==', itemId],
    ],
    orderBy: [['rank', 'asc']],
    limit: KNOWLEDGE_LIMITS.suggestionCount,
  });
}

export function createSearchSource(query: string): Source<SearchHit[]> {
  return createAsyncSource(
    `knowledgeSearch/${query}`,
    async () => (await invokeOperation(searchKnowledge, { query })).hits,
  );
}
