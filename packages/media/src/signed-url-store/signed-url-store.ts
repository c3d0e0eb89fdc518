import { AppError, createPermissionDeniedError } from '@nearhand/shared/core';
import {
  buildUploadHeaders,
  MAX_SIGNED_KEY_COUNT,
  SIGNED_URL_TTL_SECONDS,
  type FileUploader,
  type MediaSigningApi,
  type MediaStore,
} from '@nearhand/shared/offline';
import DataLoader from 'dataloader';

/** Reusing a URL lets the HTTP cache work. A reused URL still has five sixths of its lifetime. */
const URL_CACHE_TTL_MS = (SIGNED_URL_TTL_SECONDS * 1000) / 6;
const BATCH_WINDOW_MS = 10;

async function fetchStoredSize(headUrl: string, signal?: AbortSignal): Promise<number | null> {
  const response = await fetch(headUrl, { method: 'HEAD', signal }).catch((cause: unknown) => {
    throw new AppError('unavailable', 'offline.errors.storeUnreachable', {}, { cause });
  });
  return response.ok ? Number(response.headers.get('content-length')) : null;
}

/** Creates a `MediaStore` over short-lived URLs, which the server signs after authorizing each key. */
export function createSignedUrlStore(signingApi: MediaSigningApi, uploadFile: FileUploader): MediaStore {
  const urlLoader = new DataLoader<string, string>(
    async (keys) =>
      (await signingApi.signDownloads([...keys])).map((url) => url ?? createPermissionDeniedError()),
    {
      maxBatchSize: MAX_SIGNED_KEY_COUNT,
      batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
    },
  );
  let cacheClearedAt = Date.now();

  return {
    async put(key, file, onProgress, signal) {
      const { putUrl, headUrl } = await signingApi.signUpload(key, file.size);
      const headers = buildUploadHeaders(key);
      const status = await uploadFile(putUrl, file, { headers, onProgress, signal }).catch(() => null);
      // Only the stored size proves success: a proxy can answer 200, and a repeated PUT gets 412 or a reset.
      if ((await fetchStoredSize(headUrl, signal)) !== file.size) {
        const isErrorStatus = status !== null && status >= 400;
        const messageKey = isErrorStatus ? 'offline.errors.storeFailed' : 'offline.errors.incomplete';
        throw new AppError('unavailable', messageKey, {}, { cause: status });
      }
      onProgress?.(1);
    },

    async getUrl(key) {
      if (Math.abs(Date.now() - cacheClearedAt) > URL_CACHE_TTL_MS) {
        urlLoader.clearAll();
        cacheClearedAt = Date.now();
      }
      return urlLoader.load(key).catch((error: unknown) => {
        urlLoader.clear(key);
        throw error;
      });
    },

    async remove(key) {
      await signingApi.remove(key);
      urlLoader.clear(key);
    },
  };
}
