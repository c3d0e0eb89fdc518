import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { Paged } from '../../hooks/usePaged';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

interface SearchPickerSheetProps<Item> extends PropsWithChildren {
  title: string;
  icon: IconName;
  query: string;
  results: Paged<Item>;
  describeItem: (item: Item) => { title: string; detail: string };
  onQueryChange: (query: string) => void;
  onSelect: (item: Item) => void;
  onClose: () => void;
}

/** Selects one item from a paged search. `children` render above the results. */
export function SearchPickerSheet<Item extends { id: string }>({
  title,
  icon,
  query,
  results,
  describeItem,
  onQueryChange,
  onSelect,
  onClose,
  children,
}: SearchPickerSheetProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet visible testID="picker" scroll={false} title={title} onClose={onClose}>
      <SearchField label={t('common.search')} value={query} onChangeText={onQueryChange} />
      {children}
      <FlatList
        data={results.data}
        keyboardShouldPersistTaps="handled"
        onEndReached={results.loadMore}
        contentContainerStyle={styles.results}
        ListEmptyComponent={
          <AsyncContent live={results}>
            {() => <AppText tone="secondary">{t('common.noMatches')}</AppText>}
          </AsyncContent>
        }
        renderItem={({ item }) => (
          <ListRow icon={icon} {...describeItem(item)} trailing={false} onPress={() => onSelect(item)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.sm } });
