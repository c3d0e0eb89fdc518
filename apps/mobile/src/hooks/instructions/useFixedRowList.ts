import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

type FixedRowListProps<Item> = Partial<FlatListProps<Item>> & { ref: RefObject<FlatList<Item> | null> };

/** Props for a `FlatList` with rows of `rowHeight` that scrolls `selectedIndex` into view when it changes. */
export function useFixedRowList<Item>(rowHeight: number, selectedIndex: number): FixedRowListProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const { offset, height } = viewport.current;
    const rowTop = selectedIndex * rowHeight;
    if (rowTop >= offset && rowTop + rowHeight <= offset + height) return;
    ref.current?.scrollToOffset({ offset: Math.max(0, rowTop - 3 * rowHeight), animated: false });
  }, [rowHeight, selectedIndex]);

  return {
    ref,
    windowSize: 3,
    initialNumToRender: 12,
    getItemLayout: (_, index) => ({ index, length: rowHeight, offset: index * rowHeight }),
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }) => {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
  };
}
