import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onNewItem` once for each key that was not in the first defined value of `items`. */
export function useOnNewItem<Item>(
  items: readonly Item[] | undefined,
  getKey: (item: Item) => string,
  onNewItem: (item: Item) => void,
): void {
  const seenKeysRef = useRef<Set<string> | null>(null);
  const handleItems = useEffectEvent((currentItems: readonly Item[]) => {
    const seenKeys = (seenKeysRef.current ??= new Set(currentItems.map(getKey)));
    for (const item of currentItems) {
      if (seenKeys.has(getKey(item))) continue;
      seenKeys.add(getKey(item));
      onNewItem(item);
    }
  });
  useEffect(() => {
    if (items) handleItems(items);
  }, [items]);
}
