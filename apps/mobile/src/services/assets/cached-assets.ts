import { removeSearchIndex, type Asset, type AssetCatalog } from '@nearhand/shared/assets';
import type { User } from '@nearhand/shared/core';
import { Mutex } from 'async-mutex';
import { readCachedRecord, writeCachedRecord } from '../../storage/offline/record-cache';
import { getServerTime } from '../clock';
import type { Source } from '../source.types';
import { createAssetCatalogSource, createHomeAssetsSource, createSiteAssetsSource } from './assets.api';

const RECENT_ASSETS_KEY = 'recentAssets';
const MAX_RECENT_ASSETS = 50;

export interface CachedAsset {
  asset: Asset;
  savedAt: number;
}

const changeListeners = new Set<() => void>();
/** Serializes the read-modify-write updates of the recent list. */
const updateMutex = new Mutex();

/** The most recently viewed asset is first. */
async function readRecentAssets(userId: string): Promise<CachedAsset[]> {
  return (await readCachedRecord<CachedAsset[]>(userId, RECENT_ASSETS_KEY))?.value ?? [];
}

/** Moves `asset` to the front of the recent list. A null `asset` (deleted) removes `assetId` from the list. */
export function recordAssetView(userId: string, assetId: string, asset: Asset | null): Promise<void> {
  async function updateList(): Promise<void> {
    const savedAt = getServerTime();
    const others = (await readRecentAssets(userId)).filter((entry) => entry.asset.id !== assetId);
    const entries = asset ? [{ asset: removeSearchIndex(asset), savedAt }, ...others] : others;
    await writeCachedRecord(userId, RECENT_ASSETS_KEY, {
      value: entries.slice(0, MAX_RECENT_ASSETS),
      savedAt,
    });
    changeListeners.forEach((listener) => listener());
  }
  return updateMutex.runExclusive(updateList).catch(console.warn);
}

async function readListedAssets({ id, orgId }: User): Promise<CachedAsset[]> {
  const catalog = await readCachedRecord<AssetCatalog | null>(id, createAssetCatalogSource(orgId).key);
  const siteSources = (catalog?.value?.sites ?? []).map(({ name }) => createSiteAssetsSource(orgId, name));
  const records = await Promise.all(
    [createHomeAssetsSource(orgId), ...siteSources].map(({ key }) => readCachedRecord<Asset[]>(id, key)),
  );
  return records.flatMap(
    (record) => record?.value.map((asset) => ({ asset, savedAt: record.savedAt })) ?? [],
  );
}

/** Returns the newest copy of every asset that was recently viewed, is on Home's first page or is in a saved site. */
export async function readCachedAssets(member: User): Promise<CachedAsset[]> {
  const entries = (await Promise.all([readListedAssets(member), readRecentAssets(member.id)])).flat();
  entries.sort((a, b) => a.savedAt - b.savedAt);
  return [...new Map(entries.map((entry) => [entry.asset.id, entry])).values()];
}

function createCacheSource(key: string, read: () => Promise<CachedAsset[]>): Source<CachedAsset[]> {
  return {
    key,
    subscribe(observer): () => void {
      const emit = (): void => void read().then(observer.next, observer.error);
      changeListeners.add(emit);
      emit();
      return () => changeListeners.delete(emit);
    },
  };
}

export function createRecentAssetsSource(userId: string): Source<CachedAsset[]> {
  return createCacheSource(RECENT_ASSETS_KEY, () => readRecentAssets(userId));
}

export function createCachedAssetsSource(member: User): Source<CachedAsset[]> {
  return createCacheSource('cachedAssets', () => readCachedAssets(member));
}
