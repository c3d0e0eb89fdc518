import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { SourceObserver } from '../source.types';
import type { ListSpec } from '../sources';
import { createGrowingListSource, MAX_LISTENED_COUNT, VERIFY_INTERVAL_MS } from './growing-list-source';

type Item = { createdAt: number };

let storedItems: Item[] = [];
const listeners = new Map<SourceObserver<Item[]>, ListSpec>();

function runQuery({ where: [filter] }: ListSpec) {
  return storedItems.filter(
    ({ createdAt }) => !filter || createdAt > Number(filter[2]) === (filter[1] === '>'),
  );
}

vi.mock('../sources', () => ({
  fetchCount: async (spec: ListSpec) => runQuery(spec).length,
  createListSource: (spec: ListSpec) => ({
    subscribe(observer: SourceObserver<Item[]>) {
      listeners.set(observer, spec);
      return () => listeners.delete(observer);
    },
  }),
}));

function storeItems(timestamps: number[]) {
  storedItems = [...timestamps].sort((a, b) => a - b).map((createdAt) => ({ createdAt }));
  for (const [observer, spec] of listeners) observer.next(runQuery(spec), true);
}

function subscribeToList() {
  const next = vi.fn();
  const source = createGrowingListSource({ path: 'items', where: [], limit: 5000 });
  return { next, unsubscribe: source.subscribe({ next, error: vi.fn() }) };
}

const LONG_LIST = Array.from({ length: 2000 }, (_, index) => index);

beforeEach(() => {
  vi.useFakeTimers();
  listeners.clear();
});
afterEach(() => void vi.useRealTimers());

test('the source converges on the stored list after additions, late arrivals and deletions', async () => {
  const change = fc.oneof(
    fc.array(fc.nat(300), { maxLength: 150, size: 'max' }),
    fc.integer({ min: 2, max: 9 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(change, { minLength: 1 }), async (changes) => {
      const { next, unsubscribe } = subscribeToList();
      let timestamps: number[] = [];
      for (const addedOrDeletionStride of changes) {
        timestamps = Array.isArray(addedOrDeletionStride)
          ? [...timestamps, ...addedOrDeletionStride]
          : timestamps.filter((_, index) => index % addedOrDeletionStride > 0);
        storeItems(timestamps);
        await vi.advanceTimersByTimeAsync(VERIFY_INTERVAL_MS);
        storeItems(timestamps);
        expect(next).toHaveBeenLastCalledWith(storedItems, true);
      }
      unsubscribe();
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('only the newest records of a long list are listened to', () => {
  subscribeToList();
  storeItems(LONG_LIST);
  expect([...listeners.values()].flatMap(runQuery).length).toBeLessThanOrEqual(MAX_LISTENED_COUNT);
});

test("a later listener's empty cache snapshot hides no record", () => {
  const { next } = subscribeToList();
  storeItems(LONG_LIST);
  for (const observer of listeners.keys()) observer.next([], false);
  expect(next).toHaveBeenLastCalledWith(storedItems, true);
});

test('a count that returns after unsubscribing starts no listener', async () => {
  const { unsubscribe } = subscribeToList();
  storeItems(LONG_LIST);
  storeItems(LONG_LIST.slice(1));
  vi.advanceTimersByTime(VERIFY_INTERVAL_MS);
  unsubscribe();
  await vi.runAllTimersAsync();
  expect(listeners.size).toBe(0);
});
