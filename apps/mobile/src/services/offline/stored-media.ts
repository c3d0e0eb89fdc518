import { AppError } from '@nearhand/shared/core';
import {
  getExtension,
  getFileName,
  runWithInactivityTimeout,
  type LocalFile,
} from '@nearhand/shared/offline';
import { getAppDependencies } from '../../config/dependencies';
import { getFileStorage } from '../../storage/offline/device-storage';
import { markRecentlyUsed, readCachedFile, writeCachedFile } from '../../storage/offline/media-cache';
import { deleteTemporaryFile, downloadFile, exportFile } from './local-files';

async function findLocalCopy(userId: string, key: string): Promise<LocalFile | null> {
  return (await readCachedFile(userId, key)) ?? getFileStorage(userId, 'outbox').read(key);
}

/** Returns the URI of the local copy of `key` if there is one, and otherwise the store's URL. */
export async function resolveMediaUrl(userId: string, key: string): Promise<string> {
  return (await findLocalCopy(userId, key))?.uri ?? getAppDependencies().mediaStore.getUrl(key);
}

function downloadToTemporaryFile(key: string, signal?: AbortSignal): Promise<LocalFile> {
  return runWithInactivityTimeout(signal, async (transferSignal, reportActivity) => {
    const url = await getAppDependencies().mediaStore.getUrl(key);
    return downloadFile(url, getFileName(key), { onProgress: reportActivity, signal: transferSignal }).catch(
      (cause: unknown) => {
        throw new AppError('unavailable', 'offline.errors.downloadFailed', {}, { cause });
      },
    );
  });
}

/** Downloads `key` into the media cache unless it is already there, and returns its size in bytes. */
export async function ensureCached(userId: string, key: string, signal?: AbortSignal): Promise<number> {
  const cached = await readCachedFile(userId, key);
  if (cached) return cached.size;
  const file = await downloadToTemporaryFile(key, signal);
  await writeCachedFile(userId, key, file).finally(() => deleteTemporaryFile(file));
  return file.size;
}

/** Caches `key` as a recently used file. */
export async function cacheRecentMedia(userId: string, key: string, signal?: AbortSignal): Promise<void> {
  await markRecentlyUsed(userId, key, await ensureCached(userId, key, signal));
}

/** Exports the file as `baseName` plus the key's extension. */
export async function exportStoredFile(userId: string, key: string, baseName: string): Promise<void> {
  const file = (await findLocalCopy(userId, key)) ?? (await downloadToTemporaryFile(key));
  await exportFile({ ...file, name: `${baseName}.${getExtension(key)}` });
}
