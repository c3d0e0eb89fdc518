import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { createItemSource } from '../../services/knowledge/knowledge.api';
import { useLive, type Live } from '../useLive';

export function useKnowledgeItem(itemId: string): Live<KnowledgeItem | null> {
  return useLive(createItemSource(itemId));
}
