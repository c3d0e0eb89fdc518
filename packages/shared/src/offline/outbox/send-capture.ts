import { AppError } from '../../core';
import type { Capture } from '../capture.types';
import type { ProgressListener } from '../media-store.types';
import type { OutboxDependencies } from './outbox.types';

/**
 * The document is created first, because the server signs an upload only for a capture's owner.
 * Every stage is idempotent, so a capture restarts at `create` after the app restarts.
 */
export type CaptureStage = 'create' | 'upload' | 'confirm';

/** Executes `stage` and returns the next one, or null once the capture is done. */
export async function runCaptureStage(
  { remote, files, mediaStore }: OutboxDependencies,
  capture: Capture,
  stage: CaptureStage,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<CaptureStage | null> {
  switch (stage) {
    case 'create':
      return (await remote.createCapture(capture)) === 'done' ? null : 'upload';
    case 'upload': {
      const file = await files.read(capture.storageKey);
      if (file?.size !== capture.size) throw new AppError('not-found', 'offline.errors.localFileMissing');
      onProgress(0);
      await mediaStore.put(capture.storageKey, file, onProgress, signal);
      return 'confirm';
    }
    case 'confirm':
      await remote.setUploadState(capture.id, 'done');
      return null;
  }
}

/** Deletes the outbox's copy of `key`. Call only after the server reports the capture as `done`. */
export async function releaseFile({ files, onFileSent }: OutboxDependencies, key: string): Promise<void> {
  const file = await files.read(key);
  if (!file) return;
  // A failure to cache the file, e.g. on a full disk, must not prevent freeing its space.
  await onFileSent(key, file).catch(() => undefined);
  await files.remove(key);
}
