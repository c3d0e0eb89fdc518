import { getAssetStorageKeys } from '@nearhand/shared/assets';
import type { SourceLoader } from '../offline/prefetch.types';
import { createAssetCatalogSource, createSiteAssetsSource } from './assets.api';

/** Caches the assets of `site`, and returns the storage keys of their photos and models. */
export async function loadSiteAssets(
  orgId: string,
  site: string,
  loadSource: SourceLoader,
): Promise<string[]> {
  await loadSource(createAssetCatalogSource(orgId));
  return (await loadSource(createSiteAssetsSource(orgId, site))).flatMap(getAssetStorageKeys);
}
