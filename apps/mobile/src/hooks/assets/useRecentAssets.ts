import type { Asset } from '@nearhand/shared/assets';
import { useEffect, useMemo } from 'react';
import { createRecentAssetsSource, recordAssetView } from '../../services/assets/cached-assets';
import { useLive, type Live } from '../useLive';
import { useMember } from '../useMember';

/** The assets last opened on this device, newest first. */
export function useRecentAssets(): Live<Asset[]> {
  const live = useLive(createRecentAssetsSource(useMember().id));
  return useMemo(() => ({ ...live, data: live.data?.map(({ asset }) => asset) }), [live]);
}

/** Records each server-confirmed value of `live` in the recent list, which makes the asset available offline. */
export function useRecordAssetView(assetId: string, { data, savedAt }: Live<Asset | null>): void {
  const userId = useMember().id;
  useEffect(() => {
    if (data !== undefined && savedAt === undefined) void recordAssetView(userId, assetId, data);
  }, [userId, assetId, data, savedAt]);
}
