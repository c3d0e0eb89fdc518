import { AppError } from '@nearhand/shared/core';
import type { FileStorage, RecordStorage } from '@nearhand/shared/offline';
import { clearArea, getFileStorage, getRecordStorage, isDiskFullError } from './device-storage';
import type { CacheArea, DurableArea } from './storage-area.types';

/** In eviction order. Records go last: they are small and include the steps of the current run. */
const CACHE_AREAS: CacheArea[] = ['media', 'records'];

export interface DurableStorage {
  records: RecordStorage;
  files: FileStorage;
}

export function createStorageFullError(cause?: unknown): AppError {
  return new AppError('resource-exhausted', 'offline.errors.storageFull', {}, { cause });
}

export async function clearCache(userId: string): Promise<void> {
  for (const area of CACHE_AREAS) await clearArea(userId, area);
}

/** Storage for unsent work. A write that finds the disk full evicts cache areas until it succeeds. */
export function getDurableStorage(
  userId: string,
  area: DurableArea,
  onCacheEvicted: () => void,
): DurableStorage {
  async function writeWithEviction(write: () => Promise<void>, evictableAreas: CacheArea[]): Promise<void> {
    try {
      await write();
    } catch (error) {
      if (!isDiskFullError(error)) throw error;
      const [cacheArea, ...remainingAreas] = evictableAreas;
      if (!cacheArea) throw createStorageFullError(error);
      await clearArea(userId, cacheArea);
      onCacheEvicted();
      await writeWithEviction(write, remainingAreas);
    }
  }

  const records = getRecordStorage(userId, area);
  const files = getFileStorage(userId, area);
  return {
    records: {
      ...records,
      write: (key, value) => writeWithEviction(() => records.write(key, value), CACHE_AREAS),
    },
    // Evicting records would free too little space for a file, and would make the current run unusable offline.
    files: { ...files, write: (key, file) => writeWithEviction(() => files.write(key, file), ['media']) },
  };
}
