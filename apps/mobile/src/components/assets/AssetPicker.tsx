import { describeAsset, type Asset } from '@nearhand/shared/assets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAssetSearch } from '../../hooks/assets/useAssetSearch';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

interface AssetPickerProps {
  visible: boolean;
  /** Called before `onClose`. */
  onSelect: (asset: Asset) => void;
  onClose: () => void;
}

function AssetOptions({ onSelect }: Pick<AssetPickerProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useAssetSearch(query);
  return (
    <>
      <SearchField
        testID="asset-picker-search"
        label={t('assets.list.search')}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={results.data}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        onEndReached={results.loadMore}
        contentContainerStyle={styles.options}
        ListEmptyComponent={
          <AsyncContent live={results}>
            {() => <AppText tone="secondary">{t('common.noMatches')}</AppText>}
          </AsyncContent>
        }
        renderItem={({ item }) => (
          <ListRow
            testID={`asset-option-${item.tag}`}
            icon="engine-outline"
            title={item.name}
            detail={describeAsset(item)}
            trailing={false}
            onPress={() => onSelect(item)}
          />
        )}
      />
    </>
  );
}

/** A sheet that searches the organisation's assets and selects one. */
export function AssetPicker({ visible, onSelect, onClose }: AssetPickerProps): ReactNode {
  const { t } = useTranslation();
  function handleSelect(asset: Asset): void {
    onSelect(asset);
    onClose();
  }
  return (
    <Sheet
      testID="asset-picker"
      visible={visible}
      scroll={false}
      title={t('assets.picker.title')}
      onClose={onClose}
    >
      <AssetOptions onSelect={handleSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
