import { AppError } from '@nearhand/shared/core';
import {
  buildStorageKey,
  getExtension,
  getFileName,
  getMimeType,
  getStoredExtension,
  runWithInactivityTimeout,
  type LocalFile,
  type ProgressListener,
  type StorageKeyParts,
} from '@nearhand/shared/offline';
import { getAppDependencies } from '../../config/dependencies';
import { getFileStorage } from '../../storage/offline/device-storage';
import { markRecentlyUsed, readCachedFile, writeCachedFile } from '../../storage/offline/media-cache';
import { generateId } from '../ids';
import { deleteTemporaryFile, downloadFile, exportFile } from './local-files';
import { deletePreparedFile, prepareUpload } from './prepare-media';

export interface UploadedMedia {
  storageKey: string;
  size: number;
  mimeType: string;
}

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

/** Uploads `original` under a new key immediately, bypassing the outbox. */
export async function uploadToStore(
  destination: Omit<StorageKeyParts, 'fileName'>,
  original: LocalFile,
  { shareLocation, onProgress }: { shareLocation: boolean; onProgress: ProgressListener },
): Promise<UploadedMedia> {
  const file = await prepareUpload(original, shareLocation);
  const storageKey = buildStorageKey({
    ...destination,
    fileName: `${generateId()}.${getStoredExtension(file)}`,
  });
  try {
    await runWithInactivityTimeout(undefined, (signal, reportActivity) => {
      const handleProgress: ProgressListener = (fraction) => {
        reportActivity();
        onProgress(fraction);
      };
      return getAppDependencies().mediaStore.put(storageKey, file, handleProgress, signal);
    });
  } finally {
    deletePreparedFile(file, original);
  }
  return { storageKey, size: file.size, mimeType: getMimeType(storageKey) };
}

export function removeFromStore(key: string): Promise<void> {
  return getAppDependencies().mediaStore.remove(key);
}
