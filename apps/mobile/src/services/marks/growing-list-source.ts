import type { Source } from '../source.types';
import { createListSource, fetchCount, type ListSpec } from '../sources';

export const MAX_LISTENED_COUNT = 60;
/** These newest records stay in the listener, so that an undo shows at once. */
const MIN_LISTENED_COUNT = 10;
export const VERIFY_INTERVAL_MS = 10_000;

/**
 * The records of `spec`, which must be ordered by ascending `createdAt`. On every write, Firestore's client scans
 * the whole result of each listener, so only the newest records of a long list are listened to. The older ones are
 * counted periodically, and read again after a deletion or a late arrival.
 */
export function createGrowingListSource<Item extends { createdAt: number }>(spec: ListSpec): Source<Item[]> {
  const buildRangeSpec = (operator: '>' | '<=', createdAt: number): ListSpec => ({
    ...spec,
    where: [...spec.where, ['createdAt', operator, createdAt]],
  });
  return {
    key: JSON.stringify(['growingList', spec]),
    subscribe(observer): () => void {
      let olderItems: Item[] = [];
      let stopListener: (() => void) | undefined;

      function listenAfter(items: Item[]): void {
        const isFirstListener = !stopListener;
        const lastItem = items.at(-1);
        olderItems = items;
        stopListener?.();
        stopListener = createListSource<Item>(
          lastItem ? buildRangeSpec('>', lastItem.createdAt) : spec,
        ).subscribe({
          next(newerItems, confirmed) {
            // A later listener's cache snapshot would hide records that are already displayed.
            if (confirmed || isFirstListener) handleItems(newerItems, Boolean(confirmed));
          },
          error: observer.error,
        });
      }

      function handleItems(newerItems: Item[], confirmed: boolean): void {
        const items = [...olderItems, ...newerItems];
        observer.next(items, confirmed);
        if (!confirmed || newerItems.length <= MAX_LISTENED_COUNT) return;
        const boundary = items.at(-MIN_LISTENED_COUNT - 1)?.createdAt ?? 0;
        listenAfter(items.filter(({ createdAt }) => createdAt <= boundary));
      }

      async function verifyOlderItems(): Promise<void> {
        const items = olderItems;
        const lastItem = items.at(-1);
        if (!lastItem) return;
        const count = await fetchCount(buildRangeSpec('<=', lastItem.createdAt));
        if (items === olderItems && count !== items.length) listenAfter([]);
      }

      listenAfter([]);
      // Offline, the count fails and the next interval repeats it.
      const timer = setInterval(() => verifyOlderItems().catch(() => undefined), VERIFY_INTERVAL_MS);
      return () => {
        clearInterval(timer);
        olderItems = [];
        stopListener?.();
      };
    },
  };
}
