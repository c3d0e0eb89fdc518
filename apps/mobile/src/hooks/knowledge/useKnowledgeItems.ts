import { isEditor } from '@nearhand/shared/core';
import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { createItemsSource, type ItemFilter } from '../../services/knowledge/knowledge.api';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

/** The items that the user may see. Technicians and experts get only published ones. Null loads nothing. */
export function useKnowledgeItems(filter: ItemFilter | null, pageSize?: number): Paged<KnowledgeItem> {
  const { orgId, role } = useMember();
  const state = isEditor(role) ? filter?.state : 'published';
  return usePaged((limit) => filter && createItemsSource(orgId, { ...filter, state }, limit), pageSize);
}
