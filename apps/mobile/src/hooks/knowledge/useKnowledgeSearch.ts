import { matchesSearch } from '@nearhand/shared/core';
import type { SearchHit } from '@nearhand/shared/knowledge';
import { useIsFocused } from '@react-navigation/native';
import { createSearchSource } from '../../services/knowledge/knowledge.api';
import { useConnection } from '../offline/useConnection';
import { useDebounced } from '../useDebounced';
import { useLive, type Live } from '../useLive';
import { useKnowledgeItems } from './useKnowledgeItems';

/** Full-text search on the server. Offline, it matches the titles, tags and keywords of the cached items. */
export function useKnowledgeSearch(query: string): Live<SearchHit[]> {
  const { online } = useConnection();
  const debouncedQuery = useDebounced(query.trim());
  // Resubscribing on focus repeats the search, so the results reflect edits made on the item screen.
  const isFocused = useIsFocused();
  const serverHits = useLive(
    online && isFocused && debouncedQuery ? createSearchSource(debouncedQuery) : null,
  );
  const cachedItems = useKnowledgeItems(online ? null : {});
  if (online) return serverHits;
  const data = cachedItems.data
    ?.filter(({ searchTokens }) => matchesSearch(searchTokens, query))
    .map((item) => ({ ...item, snippets: [] }));
  return { ...cachedItems, data };
}
