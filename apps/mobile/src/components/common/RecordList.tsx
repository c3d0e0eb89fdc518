import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Paged } from '../../hooks/usePaged';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useTextWidth } from '../../hooks/useTextWidth';
import { spacing } from '../../theme';
import { Card } from './Card';
import { AsyncContent } from './AsyncContent';
import { CacheAgeNotice } from './CacheAgeNotice';
import { TableHeader, TableRow, type Column } from './Table';
import { useContentPadding } from './useContentPadding';

/** Below this `useTextWidth`, a table's columns would truncate most values. */
const TABLE_MIN_TEXT_WIDTH = 860;

interface RecordListProps<Item> {
  list: Paged<Item>;
  /** Renders the content of an item's card. */
  renderCard: (item: Item) => ReactNode;
  /** When set, the wide layout renders a table instead of cards if it fits. */
  columns?: Column<Item>[];
  onPress?: (item: Item) => unknown;
  /** Search and filter controls, rendered as the list header. */
  header?: ReactNode;
  empty: ReactNode;
  /** The id of the item whose card is highlighted. */
  selectedId?: string;
  getItemTestID?: (item: Item) => string;
}

/** The body of a list screen (`<Screen scroll={false}>`), with paging and every state. */
export function RecordList<Item extends { id: string }>({
  list,
  renderCard,
  columns,
  onPress,
  header,
  empty,
  selectedId,
  getItemTestID,
}: RecordListProps<Item>): ReactNode {
  const wide = useIsWideLayout();
  const fitsTable = useTextWidth() >= TABLE_MIN_TEXT_WIDTH;
  const table = wide && fitsTable ? columns : undefined;
  const contentPadding = useContentPadding();
  const items = list.data ?? [];
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.3}
      contentContainerStyle={[contentPadding, styles.content]}
      ListHeaderComponent={
        <>
          <View style={[styles.header, Boolean(header ?? list.savedAt) && styles.spaced]}>
            {header}
            <CacheAgeNotice savedAt={list.savedAt} />
          </View>
          {table && items.length > 0 && <TableHeader columns={table} />}
        </>
      }
      ListEmptyComponent={<AsyncContent live={list}>{() => empty}</AsyncContent>}
      renderItem={({ item, index }) => {
        const shared = { testID: getItemTestID?.(item), onPress: onPress && ((): unknown => onPress(item)) };
        if (table)
          return <TableRow {...shared} columns={table} item={item} last={index === items.length - 1} />;
        return (
          <Card {...shared} selected={item.id === selectedId} style={styles.spaced}>
            {renderCard(item)}
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves space for a floating action button.
  content: { paddingBottom: 96 },
  header: { gap: spacing.sm },
  spaced: { marginBottom: spacing.md },
});
