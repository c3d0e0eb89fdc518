import { z, type ZodType } from 'zod';
import { idSchema } from '../core';
import { hasSameItems, ObservableValue, type CallRecord, type Unsubscribe } from '../marks';
import { getTimestampAfter, type CallContext, type RecordStore } from './call-context';
import { createTopic, type Topic } from './topic';

/** A record that the store still lacks after this time was deleted or rejected, and its removal message was lost. */
const CONFIRMATION_TIMEOUT_MS = 60_000;

type RecordRef = Pick<CallRecord, 'id' | 'authorId'>;
type Change<Item> = { added: Item } | { removedIds: string[] };

/**
 * A set of immutable records that each participant adds to and removes their own from. Every change goes to the
 * data channel for latency and to the store for durability; the first copy to arrive takes effect.
 */
export class ReplicatedRecords<Item extends CallRecord> {
  /** Oldest first. */
  readonly items = new ObservableValue<readonly Item[]>([]);
  private readonly topic: Topic<Change<Item>>;
  private stored = new Map<string, Item>();
  private readonly unconfirmed = new Map<string, Item>();
  /** Keyed by the sender, so a removal applies only to the sender's own record. */
  private readonly removedIdsByAuthor = new Map<string, Set<string>>();

  constructor(
    private readonly context: CallContext,
    topicName: string,
    schema: ZodType<Item>,
    private readonly store: RecordStore<Item>,
  ) {
    const changeSchema = z.union([z.object({ added: schema }), z.object({ removedIds: z.array(idSchema) })]);
    this.topic = createTopic(context, topicName, changeSchema);
  }

  startSync(): Unsubscribe {
    return this.topic.subscribe((change, senderId) => this.applyChange(change, senderId));
  }

  setStoredItems(items: readonly Item[]): void {
    // Reusing the object that is already displayed avoids a re-render.
    const getExisting = (id: string): Item | undefined => this.stored.get(id) ?? this.unconfirmed.get(id);
    this.stored = new Map(items.map((item) => [item.id, getExisting(item.id) ?? item]));
    for (const { id, createdAt } of this.unconfirmed.values()) {
      const isExpired = this.context.getTime() - createdAt > CONFIRMATION_TIMEOUT_MS;
      if (this.stored.has(id) || isExpired) this.unconfirmed.delete(id);
    }
    this.updateItems();
  }

  /** A `createdAt` that sorts after every known record. */
  getNextTimestamp(): number {
    return getTimestampAfter(this.context, this.items.get().at(-1)?.createdAt);
  }

  addItem(item: Item): void {
    this.publishChange({ added: item });
    this.store.saveRecord(item).catch(this.context.onError);
  }

  /** Ignores the entries of `items` that another participant authored. */
  removeOwnItems(items: readonly RecordRef[]): void {
    const removedIds = items.filter(({ authorId }) => authorId === this.context.user.id).map(({ id }) => id);
    if (removedIds.length === 0) return;
    this.publishChange({ removedIds });
    this.store.deleteRecords(removedIds).catch(this.context.onError);
  }

  private publishChange(change: Change<Item>): void {
    this.topic.publish(change);
    this.applyChange(change, this.context.user.id);
  }

  private applyChange(change: Change<Item>, senderId: string): void {
    if ('removedIds' in change) {
      const removedIds = this.removedIdsByAuthor.get(senderId) ?? [];
      this.removedIdsByAuthor.set(senderId, new Set([...removedIds, ...change.removedIds]));
    } else {
      const { id, authorId } = change.added;
      const isKnown = this.stored.has(id) || this.unconfirmed.has(id);
      if (authorId === senderId && !isKnown) this.unconfirmed.set(id, change.added);
    }
    this.updateItems();
  }

  private updateItems(): void {
    const items = [...this.stored.values(), ...this.unconfirmed.values()]
      .filter(({ id, authorId }) => !this.removedIdsByAuthor.get(authorId)?.has(id))
      .sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));
    if (!hasSameItems(items, this.items.get())) this.items.set(items);
  }
}
