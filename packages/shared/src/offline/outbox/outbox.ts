import { AppError } from '../../core';
import type { Run } from '../../instructions/run.types';
import type { Capture } from '../capture.types';
import type { LocalFile } from '../media-store.types';
import { compareRuns, resolveRunWrite } from './compare-runs';
import { buildEntryId, isUnsent, PENDING_STATE, SENT_STATE } from './entries';
import { EntryRepository } from './entry-repository';
import { OUTBOX_FORMAT_VERSION, type OutboxDependencies, type OutboxSnapshot } from './outbox.types';
import { Sender } from './sender';

/** A durable queue of one user's runs and captures. */
export class Outbox {
  private readonly repository: EntryRepository;
  private readonly sender: Sender;
  private readonly unsubscribe: () => void;
  private isClosed = false;

  private constructor(private readonly dependencies: OutboxDependencies) {
    const { records, coordinator } = dependencies;
    this.repository = new EntryRepository(records, coordinator, () => {
      this.publishSnapshot();
      this.sender.notifyChange();
    });
    this.sender = new Sender(dependencies, this.repository, () => this.publishSnapshot());
    this.unsubscribe = coordinator.subscribe((id) => void this.repository.load([id]).catch(console.warn));
  }

  /** Loads the stored entries. Nothing is sent until `setOnline(true)`. */
  static async open(dependencies: OutboxDependencies): Promise<Outbox> {
    const outbox = new Outbox(dependencies);
    try {
      await outbox.repository.load(await dependencies.records.listKeys());
    } catch (error) {
      outbox.close();
      throw error;
    }
    return outbox;
  }

  get snapshot(): OutboxSnapshot {
    const { entries, unreadableCount } = this.repository;
    return { entries, unreadableCount, progress: this.sender.progress };
  }

  /** Resolves once the run is persisted. Saves of one run share an entry, so only the latest is sent. */
  async saveRun(incoming: Run): Promise<void> {
    const id = buildEntryId('run', incoming.id);
    await this.repository.update(id, (current) => {
      const run = resolveRunWrite(incoming, current?.kind === 'run' ? current.run : null);
      if (!run) return current;
      const sequence = current && isUnsent(current) ? current.sequence : this.repository.nextSequence;
      return { version: OUTBOX_FORMAT_VERSION, kind: 'run', id, sequence, run, ...PENDING_STATE };
    });
  }

  /** Replaces the local copy of `serverRun` if another device has continued or finished it. */
  async applyServerRun(serverRun: Run): Promise<void> {
    await this.repository.update(buildEntryId('run', serverRun.id), (current) =>
      current?.kind === 'run' && compareRuns(serverRun, current.run) === 'newer'
        ? { ...current, run: serverRun, ...SENT_STATE }
        : current,
    );
  }

  /** Resolves once the outbox has its own copy of `file`. Idempotent for the same `capture.id`. */
  async addCapture(capture: Capture, file: LocalFile): Promise<void> {
    if (file.size === 0) throw new AppError('invalid-argument', 'offline.errors.retake');
    const id = buildEntryId('capture', capture.id);
    await this.repository.update(id, async (current) => {
      if (current) return current;
      await this.dependencies.files.write(capture.storageKey, file);
      const sequence = this.repository.nextSequence;
      return { version: OUTBOX_FORMAT_VERSION, kind: 'capture', id, sequence, capture, ...PENDING_STATE };
    });
  }

  /** Resets the retry count and backoff of `entryId`, or of every unsent entry if omitted. */
  async retry(entryId?: string): Promise<void> {
    for (const entry of this.repository.entries.filter(isUnsent)) {
      if (entryId !== undefined && entry.id !== entryId) continue;
      this.sender.resetBackoff(entry.id);
      await this.repository.setDeliveryState(entry, PENDING_STATE);
    }
  }

  /** Deletes a `rejected` entry and its file. This is the only way to delete unsent work. */
  async discardRejected(entryId: string): Promise<void> {
    await this.repository.update(entryId, async (current) => {
      if (current?.status !== 'rejected') return current;
      if (current.kind === 'capture') await this.dependencies.files.remove(current.capture.storageKey);
      return null;
    });
  }

  /** Removes every `sent` entry. */
  async clearSent(): Promise<void> {
    for (const { id } of this.repository.entries) {
      await this.repository.update(id, (current) => (current && isUnsent(current) ? current : null));
    }
  }

  setOnline(online: boolean): void {
    this.sender.setOnline(online && !this.isClosed);
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribe();
    this.sender.setOnline(false);
  }

  private publishSnapshot(): void {
    // A response that arrives after `close` must not publish this user's entries to the next user.
    if (!this.isClosed) this.dependencies.onChange(this.snapshot);
  }
}
