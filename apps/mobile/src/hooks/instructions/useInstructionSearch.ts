import { matchesSearch } from '@nearhand/shared/core';
import type { Instruction } from '@nearhand/shared/instructions';
import { useEffect } from 'react';
import {
  createInstructionListSource,
  type InstructionView,
} from '../../services/instructions/instructions.api';
import { useDebounced } from '../useDebounced';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useOfflineCatalog } from './useOfflineCatalog';

/** Enough rows to make a list scroll, after which scrolling requests the next page. */
const MIN_VISIBLE_MATCHES = 12;

export function useInstructionSearch(
  typedQuery: string,
  view: InstructionView = 'published',
): Paged<Instruction> {
  const { orgId } = useMember();
  const query = useDebounced(typedQuery);
  const serverList = usePaged((limit) => createInstructionListSource(orgId, { view, query, limit }));
  const catalog = useOfflineCatalog();
  const includesPublished = view === 'published' || view === 'active';
  const list: Paged<Instruction> = catalog.data && includesPublished ? catalog : serverList;
  const matches = list.data?.filter(({ searchTokens }) => matchesSearch(searchTokens, query));

  // The server filters by one token only, so a full page can contain few matches for the whole query.
  const loadNextPage = matches && matches.length < MIN_VISIBLE_MATCHES ? list.loadMore : undefined;
  useEffect(() => loadNextPage?.(), [loadNextPage]);
  return { ...list, data: matches };
}
