import { AppError } from '@nearhand/shared/core';
import { runWithInactivityTimeout } from '@nearhand/shared/offline';
import { getFileStorage } from '../../storage/offline/device-storage';
import { invalidateBundle, writeBundle } from '../../storage/offline/media-cache';
import { readCachedRecord, writeCachedRecord } from '../../storage/offline/record-cache';
import { getServerTime } from '../clock';
import type { Source } from '../source.types';
import type { LoadOptions, SourceLoader } from './prefetch.types';
import { ensureCached } from './stored-media';

const DOWNLOAD_BATCH_SIZE = 4;

export interface DownloadProgress {
  completedCount: number;
  /** Zero until the records are loaded and their files are known. */
  totalCount: number;
  sizeBytes: number;
}

interface BundleDownload {
  userId: string;
  site: string | null;
  /** Loads the bundle's records through `loadSource` and returns the storage keys of their media. */
  loadContent(loadSource: SourceLoader): Promise<string[]>;
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

interface LoadedRecord {
  sourceKey: string;
  value: unknown;
  isCached: boolean;
}

/** React Native's AbortSignal has no `throwIfAborted`. */
function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('aborted', 'offline.errors.downloadFailed');
}

/** Resolves with the first value of `source` that the server confirms. */
function fetchSource<Value>(source: Source<Value>, signal: AbortSignal): Promise<Value> {
  let unsubscribe: (() => void) | undefined;
  const waitForValue = (): Promise<Value> =>
    new Promise((resolve, reject) => {
      unsubscribe = source.subscribe({
        next: (value, confirmed = true) => confirmed && resolve(value),
        error: reject,
      });
    });
  return runWithInactivityTimeout(signal, waitForValue).finally(() => unsubscribe?.());
}

async function loadRecords({
  userId,
  site,
  loadContent,
  signal,
}: BundleDownload): Promise<{ records: LoadedRecord[]; storageKeys: string[] }> {
  const records: LoadedRecord[] = [];
  async function loadSource<Value>(source: Source<Value>, options: LoadOptions<Value> = {}): Promise<Value> {
    const cached = options.immutable ? await readCachedRecord<Value>(userId, source.key) : null;
    // A screen may already have cached a list that references this missing record.
    if (options.immutable && !cached) await invalidateBundle(userId, site);
    const value = cached?.value ?? options.value ?? (await fetchSource(source, signal));
    records.push({ sourceKey: source.key, value, isCached: cached !== null });
    return value;
  }
  const storageKeys = [...new Set(await loadContent(loadSource))];
  return { records, storageKeys };
}

/** Returns the total size of the files. Attempts every file before it throws the first error. */
async function cacheFiles(
  { userId, signal, onProgress }: BundleDownload,
  storageKeys: string[],
): Promise<number> {
  const progress: DownloadProgress = { completedCount: 0, totalCount: storageKeys.length, sizeBytes: 0 };
  async function cacheFile(key: string): Promise<void> {
    const fileSize = await ensureCached(userId, key, signal);
    progress.sizeBytes += fileSize;
    progress.completedCount += 1;
    onProgress({ ...progress });
  }

  const errors: unknown[] = [];
  onProgress({ ...progress });
  for (let start = 0; start < storageKeys.length; start += DOWNLOAD_BATCH_SIZE) {
    const batch = storageKeys.slice(start, start + DOWNLOAD_BATCH_SIZE);
    await Promise.all(batch.map((key) => cacheFile(key).catch((error: unknown) => errors.push(error))));
    assertNotAborted(signal);
  }
  if (errors.length > 0) throw errors[0];
  return progress.sizeBytes;
}

/** Caches a bundle's records and files. Files that are already cached are skipped, so a repeat resumes. */
export async function downloadBundle(download: BundleDownload): Promise<void> {
  const { userId, site, signal } = download;
  const { records, storageKeys } = await loadRecords(download);
  const savedAt = getServerTime();
  const sourceKeys = records.map(({ sourceKey }) => sourceKey);
  const recordBytes = records.reduce((sum, { value }) => sum + JSON.stringify(value).length, 0);

  async function areFilesCached(): Promise<boolean> {
    const cachedKeys = new Set(await getFileStorage(userId, 'media').listKeys());
    return storageKeys.every((key) => cachedKeys.has(key));
  }

  async function saveBundle(isComplete: boolean, sizeBytes: number): Promise<void> {
    assertNotAborted(signal);
    await writeBundle(userId, { site, isComplete, savedAt, sizeBytes, sourceKeys, storageKeys });
  }

  // Marked incomplete before any record is replaced, because a new record may reference a missing file.
  if (!(await areFilesCached())) await saveBundle(false, recordBytes);
  for (const { sourceKey, value } of records.filter(({ isCached }) => !isCached)) {
    assertNotAborted(signal);
    await writeCachedRecord(userId, sourceKey, { value, savedAt });
  }
  const fileBytes = await cacheFiles(download, storageKeys);
  // Checked again, because a full disk may have evicted the cache during the download.
  await saveBundle(await areFilesCached(), recordBytes + fileBytes);
}
