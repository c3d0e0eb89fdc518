import type { Asset } from '@nearhand/shared/assets';
import { idSchema } from '@nearhand/shared/core';
import { createAssetSource } from '../../services/assets/assets.api';
import { createCachedAssetsSource } from '../../services/assets/cached-assets';
import { useConnection } from '../offline/useConnection';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

/** Subscribes to an asset, with a fallback to saved sites when offline. `data` is null for a deleted asset. */
export function useAsset(assetId: string | null | undefined): Live<Asset | null> {
  const member = useMember();
  const { online } = useConnection();
  const validId = idSchema.safeParse(assetId).data;
  const live = useLive(validId ? createAssetSource(validId) : null);
  const needsCache = validId && live.data === undefined && (!online || live.status === 'offline');
  const cache = useLive(needsCache ? createCachedAssetsSource(member) : null);

  if (assetId && !validId) return { ...live, status: 'ready', data: null };
  const cached = cache.data?.find(({ asset }) => asset.id === assetId);
  return cached ? { ...live, status: 'ready', data: cached.asset, savedAt: cached.savedAt } : live;
}
