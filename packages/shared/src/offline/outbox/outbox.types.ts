import type { MessageKey, MessageValues } from '../../i18n/message.types';
import type { Run } from '../../instructions/run.types';
import type { Capture, UploadState } from '../capture.types';
import type { KeyedMutex } from '../keyed-mutex';
import type { LocalFile, MediaStore } from '../media-store.types';

/** Increment when the entry shape changes, and migrate older entries on read. */
export const OUTBOX_FORMAT_VERSION = 1;

/** `failed` has exhausted its retries and `rejected` got a permanent error. Both need a manual retry. */
export type EntryStatus = 'pending' | 'failed' | 'rejected' | 'sent';

export interface DeliveryState {
  status: EntryStatus;
  /** Attempts that failed while the server was reachable. */
  failureCount: number;
  lastError: { messageKey: MessageKey; values: MessageValues } | null;
}

interface EntryBase extends DeliveryState {
  version: typeof OUTBOX_FORMAT_VERSION;
  id: string;
  /** Queue position. A counter rather than a timestamp, because the device clock can go backwards. */
  sequence: number;
}

export interface RunEntry extends EntryBase {
  kind: 'run';
  run: Run;
}

export interface CaptureEntry extends EntryBase {
  kind: 'capture';
  capture: Capture;
}

export type OutboxEntry = RunEntry | CaptureEntry;

export interface OutboxSnapshot {
  /** Oldest first. Includes recently sent entries, so that they still open offline. */
  entries: OutboxEntry[];
  /** Uploaded fraction by entry id, for uploads in flight. */
  progress: Record<string, number>;
  /** Entries that are corrupt or have an unknown `version`. They are left on disk. */
  unreadableCount: number;
}

/** Persistent JSON values. Writes are atomic. */
export interface RecordStorage {
  listKeys(): Promise<string[]>;
  /** Returns undefined if `key` does not exist, and null if its value is corrupt. */
  read(key: string): Promise<unknown>;
  write(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Persistent files. `write` copies `file` atomically. */
export interface FileStorage {
  listKeys(): Promise<string[]>;
  read(key: string): Promise<LocalFile | null>;
  write(key: string, file: LocalFile): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Server writes. All are idempotent and reject with an `AppError`. */
export interface OutboxRemote {
  writeRun(run: Run): Promise<void>;
  /** Returns the server's upload state after the write. A capture that is already `done` stays `done`. */
  createCapture(capture: Capture): Promise<UploadState>;
  setUploadState(captureId: string, uploadState: UploadState): Promise<void>;
  /** Called after a failure, so that a lost connection does not consume a retry. */
  isReachable(): Promise<boolean>;
}

/** Coordinates app instances that share one storage, i.e. browser tabs. */
export interface InstanceCoordinator {
  /** A lock is released when the instance that holds it terminates. */
  runExclusive: KeyedMutex;
  broadcastChange(entryId: string): void;
  subscribe(listener: (entryId: string) => void): () => void;
}

export interface OutboxDependencies {
  records: RecordStorage;
  files: FileStorage;
  coordinator: InstanceCoordinator;
  remote: OutboxRemote;
  mediaStore: Pick<MediaStore, 'put'>;
  /** Called after the upload is confirmed and before the outbox deletes its copy of `file`. */
  onFileSent(key: string, file: LocalFile): Promise<void>;
  onChange(snapshot: OutboxSnapshot): void;
  /** Source of backoff jitter. Defaults to `Math.random`. */
  random?: () => number;
}
