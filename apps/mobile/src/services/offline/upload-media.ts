import {
  buildStorageKey,
  getMimeType,
  getStoredExtension,
  runWithInactivityTimeout,
  type LocalFile,
  type ProgressListener,
  type StorageKeyParts,
} from '@nearhand/shared/offline';
import { getAppDependencies } from '../../config/dependencies';
import { generateId } from '../ids';
import { deletePreparedFile, prepareUpload } from './prepare-media';

export interface UploadedMedia {
  storageKey: string;
  size: number;
  mimeType: string;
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
