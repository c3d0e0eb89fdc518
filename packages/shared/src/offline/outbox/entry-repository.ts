import { hasSamePayload, isReadableEntry, isUnsent } from './entries';
import type { DeliveryState, InstanceCoordinator, OutboxEntry, RecordStorage } from './outbox.types';

const MAX_SENT_ENTRY_COUNT = 100;

/** Returns the entry to store, `current` itself for no change, or null to remove the entry. */
type EntryUpdater = (current: OutboxEntry | null) => OutboxEntry | null | Promise<OutboxEntry | null>;

/** A run in progress is never pruned, so that it can be continued offline. */
function isPrunable(entry: OutboxEntry): boolean {
  return entry.status === 'sent' && !(entry.kind === 'run' && entry.run.state === 'in_progress');
}

/** Persists outbox entries and keeps a write-through copy of them in memory. */
export class EntryRepository {
  private readonly entriesById = new Map<string, OutboxEntry>();
  private readonly unreadableIds = new Set<string>();
  /** Delivery states that a full disk rejected. Sending must continue, because it is what frees the disk. */
  private readonly unpersistedById = new Map<string, OutboxEntry>();
  private sortedEntries: OutboxEntry[] | null = null;

  constructor(
    private readonly records: RecordStorage,
    private readonly coordinator: InstanceCoordinator,
    private readonly onChange: () => void,
  ) {}

  /** Oldest first. The array keeps its identity until an entry is read or written. */
  get entries(): OutboxEntry[] {
    this.sortedEntries ??= [...this.entriesById.values()].sort((a, b) => a.sequence - b.sequence);
    return this.sortedEntries;
  }

  get unreadableCount(): number {
    return this.unreadableIds.size;
  }

  get nextSequence(): number {
    return (this.entries.at(-1)?.sequence ?? 0) + 1;
  }

  /** Re-reads `ids` from storage. */
  async load(ids: string[]): Promise<void> {
    await Promise.all(ids.map((id) => this.coordinator.runExclusive(id, () => this.readEntry(id))));
    this.onChange();
  }

  /** Atomic read-modify-write across app instances. */
  async update(id: string, updateEntry: EntryUpdater): Promise<void> {
    await this.runLocked(id, async (current) => {
      const next = await updateEntry(current);
      if (next !== current) await this.writeEntry(id, next);
    });
  }

  /** No-op if the entry was sent or its payload changed since `attempted`. A lost write only causes a resend. */
  async setDeliveryState(attempted: OutboxEntry, state: DeliveryState): Promise<void> {
    await this.runLocked(attempted.id, async (current) => {
      if (!current || !isUnsent(current) || !hasSamePayload(current, attempted)) return;
      const next = { ...current, ...state };
      await this.writeEntry(next.id, next).catch(() => {
        this.unpersistedById.set(next.id, next);
        this.cacheEntry(next.id, next);
      });
    });
  }

  async pruneSent(): Promise<void> {
    for (const { id } of this.entries.filter(isPrunable).slice(0, -MAX_SENT_ENTRY_COUNT)) {
      await this.update(id, (current) => (current && isPrunable(current) ? null : current));
    }
  }

  private async runLocked(id: string, task: (current: OutboxEntry | null) => Promise<void>): Promise<void> {
    try {
      await this.coordinator.runExclusive(id, async () => task(await this.readEntry(id)));
    } finally {
      this.onChange();
    }
  }

  private async readEntry(id: string): Promise<OutboxEntry | null> {
    const stored = await this.records.read(id);
    if (!isReadableEntry(stored)) {
      if (stored !== undefined) this.unreadableIds.add(id);
      this.cacheEntry(id, null);
      return null;
    }
    const unpersisted = this.unpersistedById.get(id);
    const entry =
      unpersisted && isUnsent(stored) && hasSamePayload(unpersisted, stored) ? unpersisted : stored;
    this.cacheEntry(id, entry);
    return entry;
  }

  private async writeEntry(id: string, entry: OutboxEntry | null): Promise<void> {
    await (entry ? this.records.write(id, entry) : this.records.remove(id));
    this.cacheEntry(id, entry);
    this.unpersistedById.delete(id);
    this.unreadableIds.delete(id);
    this.coordinator.broadcastChange(id);
  }

  private cacheEntry(id: string, entry: OutboxEntry | null): void {
    if (entry) this.entriesById.set(id, entry);
    else this.entriesById.delete(id);
    this.sortedEntries = null;
  }
}
