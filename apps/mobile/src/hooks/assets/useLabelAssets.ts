import type { Asset, AssetFilter } from '@nearhand/shared/assets';
import { fetchAllAssets } from '../../services/assets/assets.api';
import { createAsyncSource } from '../../services/sources';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';
import { useAsset } from './useAsset';

/** The assets to print: the one with `assetId` if given, otherwise all that match `filter`. */
export function useLabelAssets(assetId: string | undefined, filter: AssetFilter): Live<Asset[] | null> {
  const { orgId } = useMember();
  const single = useAsset(assetId);
  const key = JSON.stringify(['labelAssets', filter]);
  const filtered = useLive(assetId ? null : createAsyncSource(key, () => fetchAllAssets(orgId, filter)));
  return assetId ? { ...single, data: single.data && [single.data] } : filtered;
}
