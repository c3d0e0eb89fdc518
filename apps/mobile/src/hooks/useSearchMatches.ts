import { matchesSearch } from '@nearhand/shared/core';
import { useEffect } from 'react';
import type { Paged } from './usePaged';

/** Enough rows to make a list scroll, after which scrolling requests the next page. */
const MIN_VISIBLE_MATCHES = 12;

/** The `candidates` of `createSearchSource` that have every word of `query`. Loads more while there are few. */
export function useSearchMatches<Item extends { searchTokens: string[] }>(
  candidates: Paged<Item>,
  query: string,
): Paged<Item> {
  const matches = candidates.data?.filter(({ searchTokens }) => matchesSearch(searchTokens, query));
  const loadNextPage = matches && matches.length < MIN_VISIBLE_MATCHES ? candidates.loadMore : undefined;
  useEffect(() => loadNextPage?.(), [loadNextPage]);
  return { ...candidates, data: matches };
}
