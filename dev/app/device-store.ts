import { getFileStorage } from '@nearhand/mobile/src/storage/offline/device-storage';
import { AppError } from '@nearhand/shared/core';
import type { MediaStore } from '@nearhand/shared/offline';

const SLOW_LATENCY_MS = 500;
const PROGRESS_STEP_COUNT = 10;

/**
 * Stores files in the document directory on a phone and in IndexedDB in a browser.
 * Other users and the functions cannot read them.
 */
export function createDeviceStore(faultMode: string): MediaStore {
  const files = getFileStorage('device-store', 'media');

  async function applyFaultMode(): Promise<void> {
    if (faultMode === 'unreachable') throw new AppError('unavailable', 'offline.errors.storeUnreachable');
    if (faultMode === 'failing') throw new AppError('unavailable', 'offline.errors.storeFailed');
    if (faultMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_LATENCY_MS));
  }

  return {
    async put(key, file, onProgress): Promise<void> {
      for (let step = 0; step < PROGRESS_STEP_COUNT; step += 1) {
        await applyFaultMode();
        onProgress?.(step / PROGRESS_STEP_COUNT);
      }
      if (!(await files.read(key))) await files.write(key, file);
      onProgress?.(1);
    },
    async getUrl(key): Promise<string> {
      await applyFaultMode();
      const file = await files.read(key);
      if (!file) throw new AppError('not-found', 'offline.errors.fileMissing');
      return file.uri;
    },
    async remove(key): Promise<void> {
      await applyFaultMode();
      await files.remove(key);
    },
  };
}
