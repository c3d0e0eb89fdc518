import { AppError } from '@nearhand/shared/core';
import { runWithInactivityTimeout } from '@nearhand/shared/offline';
import { readCachedFile, writeBundle, type OfflineBundle } from '../../storage/offline/media-cache';
import { readCachedRecord, writeCachedRecord } from '../../storage/offline/record-cache';
import { getServerTime } from '../clock';
import type { Source } from '../source.types';
import type { LoadOptions, SourceLoader } from './prefetch.types';
import { ensureCached } from './stored-media';

const DOWNLOAD_BATCH_SIZE = 4;

export interface DownloadProgress {
  completedCount: number;
  /** Zero until the records are loaded and the files are known. */
  totalCount: number;
  sizeBytes: number;
}

interface BundleDownload {
  userId: string;
  site: string | null;
  /** Loads the bundle's records through `loadSource` and returns the storage keys of their media. */
  loadContent(loadSource: SourceLoader): Promise<string[]>;
  signal: AbortSignal;
  onSaved(bundle: OfflineBundle): void;
  onProgress(progress: DownloadProgress): void;
}

/** Resolves with the first value of `source` that the server confirms. */
function fetchSource<Value>(source: Source<Value>, signal: AbortSignal): Promise<Value> {
  let unsubscribe: (() => void) | undefined;
  const waitForValue = (): Promise<Value> =>
    new Promise((resolve, reject) => {
      unsubscribe = source.subscribe({ next: (value, confirmed = true) => confirmed && resolve(value), error: reject });
    });
  return runWithInactivityTimeout(signal, waitForValue).finally(() => unsubscribe?.());
}

/** Caches a bundle's records and files. Files that are already cached are skipped, so a repeat resumes. */
export async function downloadBundle({ userId, site, loadContent, signal, onSaved, onProgress }: BundleDownload): Promise<void> {
  const fetchedValues = new Map<string, unknown>();
  const sizesBySourceKey = new Map<string, number>();

  async function loadSource<Value>(source: Source<Value>, options: LoadOptions<Value> = {}): Promise<Value> {
    const cachedValue = options.immutable ? (await readCachedRecord<Value>(userId, source.key))?.value : undefined;
    const value = cachedValue ?? options.value ?? (await fetchSource(source, signal));
    if (value !== cachedValue) fetchedValues.set(source.key, value);
    sizesBySourceKey.set(source.key, JSON.stringify(value).length);
    return value;
  }

  // React Native's AbortSignal has no `throwIfAborted`.
  function assertNotAborted(): void {
    if (signal.aborted) throw new AppError('aborted', 'offline.errors.downloadFailed');
  }

  const storageKeys = [...new Set(await loadContent(loadSource))];
  const sourceKeys = [...sizesBySourceKey.keys()];
  const savedAt = getServerTime();
  let sizeBytes = [...sizesBySourceKey.values()].reduce((sum, size) => sum + size, 0);

  async function saveBundle(isComplete: boolean): Promise<void> {
    assertNotAborted();
    const bundle = { site, isComplete, savedAt, sizeBytes, sourceKeys, storageKeys };
    await writeBundle(userId, bundle);
    onSaved(bundle);
  }

  // Marked incomplete before any record is replaced, because a new record may reference a missing file.
  await saveBundle(false);
  for (const [key, value] of fetchedValues) {
    assertNotAborted();
    await writeCachedRecord(userId, key, { value, savedAt });
  }

  let completedCount = 0;
  const errors: unknown[] = [];
  async function cacheFile(key: string): Promise<void> {
    const fileSize = await ensureCached(userId, key, signal);
    sizeBytes += fileSize;
    completedCount += 1;
    onProgress({ completedCount, totalCount: storageKeys.length, sizeBytes });
  }
  onProgress({ completedCount, totalCount: storageKeys.length, sizeBytes });
  for (let start = 0; start < storageKeys.length; start += DOWNLOAD_BATCH_SIZE) {
    assertNotAborted();
    // One unavailable file must not keep the others from being cached.
    const batch = storageKeys.slice(start, start + DOWNLOAD_BATCH_SIZE);
    await Promise.all(batch.map((key) => cacheFile(key).catch((error: unknown) => errors.push(error))));
  }
  if (errors.length > 0) throw errors[0];

  // A full disk may have evicted the cache during the download.
  const cachedFiles = await Promise.all(storageKeys.map((key) => readCachedFile(userId, key)));
  await saveBundle(cachedFiles.every(Boolean));
}
