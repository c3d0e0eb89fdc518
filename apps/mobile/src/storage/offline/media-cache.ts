import type { LocalFile } from '@nearhand/shared/offline';
import { getFileStorage, getFreeBytes, getRecordStorage } from './device-storage';
import { createStorageFullError } from './durable-storage';
import { createInstanceCoordinator } from './instance-coordinator';

const INDEX_FORMAT_VERSION = 1;
const INDEX_KEY = 'index';
const MAX_RECENT_BYTES = 300 * 1024 * 1024;

/** The cache never uses this last part of the disk, so that unsent work always has space. */
export const RESERVED_BYTES = 200 * 1024 * 1024;

/** A set of records and files that is kept for offline use until it is removed. */
export interface OfflineBundle {
  /** Null for the bundle of published instructions. */
  site: string | null;
  /** True only when every record and file is stored. */
  isComplete: boolean;
  savedAt: number;
  sizeBytes: number;
  sourceKeys: string[];
  storageKeys: string[];
}

/** Stored in the `media` area, so evicting the files also removes every claim that they are present. */
interface CacheIndex {
  version: typeof INDEX_FORMAT_VERSION;
  bundles: OfflineBundle[];
  /** Files outside any bundle, most recently used first. */
  recentFiles: { key: string; size: number }[];
}

async function readIndex(userId: string): Promise<CacheIndex> {
  const stored = (await getRecordStorage(userId, 'media').read(INDEX_KEY)) as CacheIndex | null | undefined;
  return stored?.version === INDEX_FORMAT_VERSION
    ? stored
    : { version: INDEX_FORMAT_VERSION, bundles: [], recentFiles: [] };
}

function getReferencedKeys({ bundles, recentFiles }: CacheIndex): Set<string> {
  return new Set([
    ...bundles.flatMap(({ storageKeys }) => storageKeys),
    ...recentFiles.map(({ key }) => key),
  ]);
}

/** Applies `getChanges` and deletes the files that the index no longer references. */
function updateIndex(userId: string, getChanges: (index: CacheIndex) => Partial<CacheIndex>): Promise<void> {
  return createInstanceCoordinator(userId).runExclusive('cache-index', async () => {
    const previous = await readIndex(userId);
    const next = { ...previous, ...getChanges(previous) };
    await getRecordStorage(userId, 'media').write(INDEX_KEY, next);
    const referencedKeys = getReferencedKeys(next);
    for (const key of getReferencedKeys(previous)) {
      if (!referencedKeys.has(key)) await getFileStorage(userId, 'media').remove(key);
    }
  });
}

export async function readBundles(userId: string): Promise<OfflineBundle[]> {
  return (await readIndex(userId)).bundles;
}

export function writeBundle(userId: string, bundle: OfflineBundle): Promise<void> {
  return updateIndex(userId, ({ bundles }) => ({
    bundles: [...bundles.filter(({ site }) => site !== bundle.site), bundle],
  }));
}

export function invalidateBundle(userId: string, site: string | null): Promise<void> {
  return updateIndex(userId, ({ bundles }) => ({
    bundles: bundles.map((bundle) => (bundle.site === site ? { ...bundle, isComplete: false } : bundle)),
  }));
}

export function removeBundle(userId: string, site: string): Promise<void> {
  return updateIndex(userId, ({ bundles }) => ({
    bundles: bundles.filter((bundle) => bundle.site !== site),
  }));
}

export function readCachedFile(userId: string, key: string): Promise<LocalFile | null> {
  return getFileStorage(userId, 'media').read(key);
}

/** `key` must be referenced by a bundle or by `markRecentlyUsed`; otherwise it is never evicted. */
export async function writeCachedFile(userId: string, key: string, file: LocalFile): Promise<void> {
  if ((await getFreeBytes()) - file.size < RESERVED_BYTES) throw createStorageFullError();
  await getFileStorage(userId, 'media').write(key, file);
}

/** Moves `key` to the front of the LRU list and evicts the files beyond MAX_RECENT_BYTES. */
export function markRecentlyUsed(userId: string, key: string, size: number): Promise<void> {
  return updateIndex(userId, ({ recentFiles }) => {
    let totalBytes = 0;
    return {
      recentFiles: [{ key, size }, ...recentFiles.filter((file) => file.key !== key)].filter(
        (file, index) => {
          totalBytes += file.size;
          return index === 0 || totalBytes <= MAX_RECENT_BYTES;
        },
      ),
    };
  });
}
