import {
  matchesFilter,
  NO_FILTER,
  rankAssets,
  sortAssetsByName,
  type Asset,
  type AssetFilter,
} from '@nearhand/shared/assets';
import { splitSearchWords } from '@nearhand/shared/core';
import { useMemo, useState } from 'react';
import { createAssetListSource, createAssetSearchSource } from '../../services/assets/assets.api';
import { createCachedAssetsSource } from '../../services/assets/cached-assets';
import { PAGE_SIZE } from '../../services/sources';
import { useConnection } from '../offline/useConnection';
import { useDebounced } from '../useDebounced';
import { useLive } from '../useLive';
import { useMember } from '../useMember';
import { usePaged, type Paged } from '../usePaged';

/** Half a list page, because a search reads a page of whole-word matches and a page of prefix matches. */
const SEARCH_PAGE_SIZE = 12;

function selectMatches(assets: Asset[], query: string, filter: AssetFilter): Asset[] {
  const filteredAssets = assets.filter((asset) => matchesFilter(asset, filter));
  return query ? rankAssets(filteredAssets, query) : sortAssetsByName(filteredAssets);
}

/** Searches by name, tag or serial number, debounced. An empty `query` lists by name. Offline it searches the cache. */
export function useAssetSearch(
  query: string,
  { site, type }: AssetFilter = NO_FILTER,
  pageSize?: number,
): Paged<Asset> {
  const member = useMember();
  const { online } = useConnection();
  const debouncedQuery = useDebounced(splitSearchWords(query).length > 0 ? query.trim() : '');
  const serverResults = usePaged(
    (limit) =>
      debouncedQuery
        ? createAssetSearchSource(member.orgId, debouncedQuery, { site, type }, limit)
        : createAssetListSource(member.orgId, { site, type }, limit),
    pageSize ?? (debouncedQuery ? SEARCH_PAGE_SIZE : PAGE_SIZE),
  );

  const isOffline = !online || serverResults.status === 'offline';
  const cachedEntries = useLive(isOffline ? createCachedAssetsSource(member) : null).data;
  const cachedResults = useMemo(() => {
    if (!cachedEntries?.length) return null;
    const assets = cachedEntries.map(({ asset }) => asset);
    return {
      data: selectMatches(assets, debouncedQuery, { site, type }),
      savedAt: cachedEntries.reduce((oldest, { savedAt }) => Math.min(oldest, savedAt), Infinity),
    };
  }, [cachedEntries, debouncedQuery, site, type]);

  const [previousAssets, setPreviousAssets] = useState<Asset[]>([]);
  if (serverResults.data && serverResults.data !== previousAssets) setPreviousAssets(serverResults.data);

  if (cachedResults) return { ...cachedResults, status: 'ready', retry: serverResults.retry };
  if (serverResults.data || serverResults.status !== 'loading') return serverResults;
  // Rows that still match stay mounted while a new query loads, so a press in progress is not lost.
  const previousMatches = selectMatches(previousAssets, debouncedQuery, { site, type });
  return previousMatches.length > 0 ? { ...serverResults, data: previousMatches } : serverResults;
}
