import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import type { Paged } from '../usePaged';
import { useKnowledgeItems } from './useKnowledgeItems';

const PAGE_SIZE = 10;

/** The published items that are linked to the asset. */
export function useAssetKnowledge(assetId: string): Paged<KnowledgeItem> {
  return useKnowledgeItems({ assetId, state: 'published' }, PAGE_SIZE);
}
