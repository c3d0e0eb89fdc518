import { matchesSearch } from '@nearhand/shared/core';
import type { Instruction } from '@nearhand/shared/instructions';
import { useEffect } from 'react';
import {
  createInstructionListSource,
  type InstructionView,
} from '../../services/instructions/instructions.api';
import { useConnection } from '../offline/useConnection';
import { useDebounced } from '../useDebounced';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';
import { useCatalog } from './useCatalog';

/** Enough rows to make a list scroll, after which scrolling requests the next page. */
const MIN_VISIBLE_MATCHES = 12;

export function useInstructionSearch(
  typedQuery: string,
  view: InstructionView = 'published',
): Paged<Instruction> {
  const { orgId } = useMember();
  const query = useDebounced(typedQuery);
  const { online } = useConnection();
  const usesCatalog = view === 'published' || (view === 'active' && !online);
  const catalog = useCatalog();
  const serverList = usePaged((limit) =>
    usesCatalog ? null : createInstructionListSource(orgId, { view, query, limit }),
  );
  const list: Paged<Instruction> = usesCatalog ? catalog : serverList;
  const matches = list.data?.filter(({ searchTokens }) => matchesSearch(searchTokens, query));

  // The server filters by one token only, so a full page can contain few matches for the whole query.
  const loadNextPage = matches && matches.length < MIN_VISIBLE_MATCHES ? list.loadMore : undefined;
  useEffect(() => loadNextPage?.(), [loadNextPage]);
  return { ...list, data: matches };
}
