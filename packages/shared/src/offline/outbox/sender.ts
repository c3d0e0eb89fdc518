import { computeBackoffMs } from '../../core';
import { runWithInactivityTimeout } from '../inactivity-timeout';
import { SENT_STATE } from './entries';
import type { EntryRepository } from './entry-repository';
import type { OutboxDependencies, OutboxEntry } from './outbox.types';
import { getStateAfterFailure } from './retry-policy';
import { releaseFile, runCaptureStage, type CaptureStage } from './send-capture';

/** Separate pools keep an answer from waiting behind a file, and a photo from waiting behind a video. */
const POOL_CONCURRENCY = { record: 6, photo: 6, video: 1 };
type Pool = keyof typeof POOL_CONCURRENCY;

/** Delay before the send loop restarts after a storage error. */
const RESTART_DELAY_MS = 4000;

/** In-memory state of one entry between attempts. */
interface SendTask {
  stage: CaptureStage;
  /** Non-null while an attempt is in flight. */
  activePool: Pool | null;
  backoffCount: number;
  backoffTimer: ReturnType<typeof setTimeout> | null;
  progress: number | null;
}

function createSendTask(): SendTask {
  return { stage: 'create', activePool: null, backoffCount: 0, backoffTimer: null, progress: null };
}

/** Sends pending entries, oldest first. Each entry backs off independently, so none blocks the others. */
export class Sender {
  private readonly tasks = new Map<string, SendTask>();
  /** Non-null while online. Aborting it cancels every attempt in flight without consuming a retry. */
  private connection: AbortController | null = null;
  private isDraining = false;
  private resumeLoop: () => void = () => undefined;

  constructor(
    private readonly dependencies: OutboxDependencies,
    private readonly repository: EntryRepository,
    private readonly onProgress: () => void,
  ) {}

  get progress(): Record<string, number> {
    return Object.fromEntries(
      [...this.tasks].flatMap(([id, { progress }]) => (progress === null ? [] : [[id, progress]])),
    );
  }

  setOnline(online: boolean): void {
    if (online === (this.connection !== null)) return;
    this.connection?.abort();
    this.connection = online ? new AbortController() : null;
    for (const id of this.tasks.keys()) this.resetBackoff(id);
    this.notifyChange();
  }

  resetBackoff(entryId: string): void {
    const task = this.tasks.get(entryId);
    if (!task) return;
    if (task.backoffTimer !== null) clearTimeout(task.backoffTimer);
    task.backoffTimer = null;
    task.backoffCount = 0;
  }

  /** Resumes the send loop, or starts it under a lock so that only one app instance sends. */
  notifyChange(): void {
    this.resumeLoop();
    if (this.isDraining || this.getSendableEntries().length === 0) return;
    this.isDraining = true;
    const restartLoop = (): void => {
      this.isDraining = false;
      this.notifyChange();
    };
    this.dependencies.coordinator
      .runExclusive('sender', () => this.drainQueue())
      .then(restartLoop, () => setTimeout(restartLoop, RESTART_DELAY_MS));
  }

  private getSendableEntries(): OutboxEntry[] {
    return this.connection ? this.repository.entries.filter(({ status }) => status === 'pending') : [];
  }

  private getActivePools(): Pool[] {
    return [...this.tasks.values()].flatMap(({ activePool }) => activePool ?? []);
  }

  private async drainQueue(): Promise<void> {
    // Another instance may have sent some of these while it held the lock.
    await this.repository.load(this.getSendableEntries().map(({ id }) => id));
    while (this.getSendableEntries().length > 0 || this.getActivePools().length > 0) {
      const resumed = new Promise<void>((resolve) => (this.resumeLoop = resolve));
      this.startAttempts();
      await resumed;
    }
    // The next lock holder may finish these captures, after which the server refuses to sign their uploads.
    for (const task of this.tasks.values()) if (task.stage === 'upload') task.stage = 'create';
  }

  private startAttempts(): void {
    const signal = this.connection?.signal;
    if (!signal) return;
    const freeSlots = { ...POOL_CONCURRENCY };
    for (const pool of this.getActivePools()) freeSlots[pool] -= 1;

    for (const entry of this.getSendableEntries()) {
      const task = this.tasks.get(entry.id) ?? createSendTask();
      const pool = entry.kind === 'capture' && task.stage === 'upload' ? entry.capture.type : 'record';
      if (task.activePool !== null || task.backoffTimer !== null || freeSlots[pool] === 0) continue;
      freeSlots[pool] -= 1;
      task.activePool = pool;
      this.tasks.set(entry.id, task);
      void this.runAttempt(entry, task, signal);
    }
  }

  private async runAttempt(entry: OutboxEntry, task: SendTask, connection: AbortSignal): Promise<void> {
    try {
      const nextStage = await runWithInactivityTimeout(connection, (signal, reportActivity) =>
        this.sendEntry(entry, task, signal, reportActivity),
      );
      if (nextStage) task.stage = nextStage;
      else await this.markSent(entry);
    } catch (error) {
      task.progress = null;
      // If the failure cannot be recorded, the entry stays pending and is retried.
      await this.recordFailure(entry, error, connection).catch(() => undefined);
      if (!connection.aborted) this.scheduleRetry(task);
    }
    task.activePool = null;
    this.onProgress();
    this.resumeLoop();
  }

  private async sendEntry(
    entry: OutboxEntry,
    task: SendTask,
    signal: AbortSignal,
    reportActivity: () => void,
  ): Promise<CaptureStage | null> {
    if (entry.kind === 'run') {
      await this.dependencies.remote.writeRun(entry.run);
      return null;
    }
    const handleProgress = (fraction: number): void => {
      if (signal.aborted) return;
      reportActivity();
      const rounded = Math.floor(fraction * 100) / 100;
      if (rounded === task.progress) return;
      task.progress = rounded;
      this.onProgress();
    };
    return runCaptureStage(this.dependencies, entry.capture, task.stage, handleProgress, signal);
  }

  private async markSent(entry: OutboxEntry): Promise<void> {
    // Deleting the file first leaves no orphan: after a crash here, the server's `done` completes the entry.
    if (entry.kind === 'capture') await releaseFile(this.dependencies, entry.capture.storageKey);
    await this.repository.setDeliveryState(entry, SENT_STATE);
    await this.repository.pruneSent();
    this.tasks.delete(entry.id);
  }

  private async recordFailure(entry: OutboxEntry, error: unknown, connection: AbortSignal): Promise<void> {
    const { remote } = this.dependencies;
    if (connection.aborted) return;
    const isReachable = await remote.isReachable();
    if (!isReachable || connection.aborted) return;

    const state = getStateAfterFailure(entry, error);
    await this.repository.setDeliveryState(entry, state);
    if (entry.kind === 'capture' && state.status === 'failed') {
      // Best effort: this only informs other viewers of the capture.
      remote.setUploadState(entry.capture.id, 'failed').catch(() => undefined);
    }
  }

  private scheduleRetry(task: SendTask): void {
    task.backoffCount += 1;
    const delayMs = computeBackoffMs(task.backoffCount, undefined, this.dependencies.random);
    task.backoffTimer = setTimeout(() => {
      task.backoffTimer = null;
      this.notifyChange();
    }, delayMs);
  }
}
