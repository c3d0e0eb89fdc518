import type { AssetCatalog } from '@nearhand/shared/assets';
import { createAssetCatalogSource } from '../../services/assets/assets.api';
import { useLive } from '../useLive';
import { useMember } from '../useMember';

const EMPTY_CATALOG = { total: 0, sites: [], types: [] };

/** The organisation's sites and asset types with their counts. Empty until loaded. */
export function useAssetCatalog(): Omit<AssetCatalog, 'orgId'> {
  return useLive(createAssetCatalogSource(useMember().orgId)).data ?? EMPTY_CATALOG;
}
