import { createPermissionDeniedError, type AppError } from '@nearhand/shared/core';
import type { Run } from '@nearhand/shared/instructions';
import { parseStorageKey, resolveRunWrite, type Capture, type UploadState } from '@nearhand/shared/offline';

/** An in-memory Firestore and file store that apply the same rules as the real ones. */
export class SimulatedServer {
  readonly runs = new Map<string, Run>();
  readonly captures = new Map<string, Capture>();
  /** Content by storage key. */
  readonly files = new Map<string, string>();
  /** Every upload that reached the store, whether or not it succeeded. */
  readonly uploadAttempts: { key: string; at: number }[] = [];
  /** Writes of these runs are denied. */
  readonly deniedRunIds = new Set<string>();
  /** If set, every upload throws it. */
  storeError: AppError | null = null;

  writeRun(run: Run): void {
    if (this.deniedRunIds.has(run.id)) throw createPermissionDeniedError();
    const next = resolveRunWrite(run, this.runs.get(run.id) ?? null);
    if (next) this.runs.set(run.id, next);
  }

  createCapture(capture: Capture): UploadState {
    if (this.captures.get(capture.id)?.uploadState === 'done') return 'done';
    this.captures.set(capture.id, capture);
    return capture.uploadState;
  }

  setUploadState(captureId: string, uploadState: UploadState): void {
    const capture = this.captures.get(captureId);
    if (!capture || (capture.uploadState === 'done' && uploadState !== 'done'))
      throw createPermissionDeniedError();
    this.captures.set(captureId, { ...capture, uploadState });
  }

  putFile(key: string, content: string): void {
    this.uploadAttempts.push({ key, at: Date.now() });
    if (this.storeError) throw this.storeError;
    const capture = this.captures.get(parseStorageKey(key)?.recordId ?? '');
    if (!capture || capture.uploadState === 'done') throw createPermissionDeniedError();
    if (!this.files.has(key)) this.files.set(key, content);
  }
}
