import {
  NO_FILTER,
  rankAssets,
  removeSearchIndex,
  type Asset,
  type AssetCatalog,
  type AssetFilter,
  type StoredAsset,
} from '@nearhand/shared/assets';
import { getDocsFromServer, query as extendQuery, startAfter } from 'firebase/firestore';
import type { Source } from '../source.types';
import {
  buildQuery,
  createAsyncSource,
  createDocumentSource,
  createListSource,
  fetchList,
  PAGE_SIZE,
  readRecord,
} from '../sources';
import { buildListSpec, buildSearchSpecs, buildTagLookupSpecs } from './asset-queries';

const BULK_PAGE_SIZE = 500;

export function createAssetSource(assetId: string): Source<Asset | null> {
  return createDocumentSource<Asset>(`assets/${assetId}`, { persist: true });
}

export function createAssetCatalogSource(orgId: string): Source<AssetCatalog | null> {
  return createDocumentSource<AssetCatalog>(`assetCatalogs/${orgId}`, { persist: true });
}

/** The first unfiltered page is cached, so that Home opens without waiting for the network. */
export function createAssetListSource(orgId: string, filter: AssetFilter, limit: number): Source<Asset[]> {
  return createListSource<Asset>(buildListSpec(orgId, filter, limit), {
    persist: limit === PAGE_SIZE && !filter.site && !filter.type,
  });
}

export function createHomeAssetsSource(orgId: string): Source<Asset[]> {
  return createAssetListSource(orgId, NO_FILTER, PAGE_SIZE);
}

/** Emits the best `limit` matches once every tier has responded. `query` must contain at least one word. */
export function createAssetSearchSource(
  orgId: string,
  query: string,
  filter: AssetFilter,
  limit: number,
): Source<Asset[]> {
  return {
    key: JSON.stringify(['assetSearch', orgId, query, filter, limit]),
    subscribe(observer): () => void {
      const specs = buildSearchSpecs(orgId, query, filter, limit);
      const resultsByTier = new Map<number, Asset[]>();
      const unsubscribers = specs.map((spec, tier) =>
        createListSource<Asset>(spec).subscribe({
          next(assets, confirmed) {
            if (!confirmed) return;
            resultsByTier.set(tier, assets);
            if (resultsByTier.size < specs.length) return;
            observer.next(rankAssets([...resultsByTier.values()].flat(), query).slice(0, limit));
          },
          error(error) {
            unsubscribeAll();
            observer.error(error);
          },
        }),
      );
      function unsubscribeAll(): void {
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      }
      return unsubscribeAll;
    },
  };
}

/** Reads every asset that matches `filter`, page by page. Used for exports, labels and offline sites. */
export async function fetchAllAssets(orgId: string, filter: AssetFilter): Promise<Asset[]> {
  const firstPage = buildQuery(buildListSpec(orgId, filter, BULK_PAGE_SIZE));
  const assets: Asset[] = [];
  let page = firstPage;
  for (;;) {
    const { docs } = await getDocsFromServer(page);
    assets.push(...docs.map((snapshot) => removeSearchIndex(readRecord<StoredAsset>(snapshot))));
    if (docs.length < BULK_PAGE_SIZE) return assets;
    page = extendQuery(firstPage, startAfter(docs.at(-1)));
  }
}

/** Every asset of `site`. Its cached value backs offline search, scanning and the detail screen. */
export function createSiteAssetsSource(orgId: string, site: string): Source<Asset[]> {
  return createAsyncSource(`siteAssets/${site}`, () => fetchAllAssets(orgId, { site, type: null }), {
    persist: true,
  });
}

/** Returns the exact and fuzzy matches of `tags`. The result can contain duplicates. */
export async function fetchAssetsByTags(orgId: string, tags: readonly string[]): Promise<Asset[]> {
  return (await Promise.all(buildTagLookupSpecs(orgId, tags).map((spec) => fetchList<Asset>(spec)))).flat();
}
