import { EMPTY_ASSET_FIELDS, NO_FILTER, type AssetFilter } from '@nearhand/shared/assets';
import { isEditor } from '@nearhand/shared/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { AssetFilterSelects } from '../../components/assets/AssetFilterSelects';
import { AssetFormSheet } from '../../components/assets/AssetFormSheet';
import { AssetList } from '../../components/assets/AssetList';
import { AssetListMenu } from '../../components/assets/AssetListMenu';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { Fab } from '../../components/common/Fab';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { ContinueRunCard } from '../../components/instructions/ContinueRunCard';
import { SaveSiteButton } from '../../components/offline/SaveSiteButton';
import { GreetingHeader } from '../../components/shell/GreetingHeader';
import { useAssetSearch } from '../../hooks/assets/useAssetSearch';
import { useRecentAssets } from '../../hooks/assets/useRecentAssets';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMember } from '../../hooks/useMember';

function NoAssetsState({ onCreate }: { onCreate?: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMember().role === 'admin';
  return (
    <EmptyState
      icon="engine-outline"
      title={t('assets.list.emptyTitle')}
      message={t(onCreate ? 'assets.list.emptyEditor' : 'assets.list.emptyViewer')}
    >
      {onCreate && (
        <>
          <Button icon="plus" label={t('assets.form.createTitle')} onPress={onCreate} />
          <Button
            variant="text"
            icon="file-import-outline"
            label={t('assets.import.title')}
            onPress={() => navigation.navigate('AssetImport')}
          />
        </>
      )}
      {isAdmin && (
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('accounts.invite.title')}
          onPress={() => navigation.navigate('Users')}
        />
      )}
    </EmptyState>
  );
}

export function AssetsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const canEdit = isEditor(useMember().role);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [showsRecent, setShowsRecent] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const results = useAssetSearch(query, filter);
  const recentAssets = useRecentAssets();
  const hasRecentAssets = Boolean(recentAssets.data?.length);
  const isFiltered = Boolean(query || filter.site || filter.type);

  const openForm = (): void => setIsFormOpen(true);
  const openScanner = (): void => navigation.navigate('Scan');

  function applySearch(nextQuery: string, nextFilter: AssetFilter): void {
    setQuery(nextQuery);
    setFilter(nextFilter);
    setShowsRecent(false);
  }

  function toggleRecent(): void {
    applySearch('', NO_FILTER);
    setShowsRecent(!showsRecent);
  }

  const filterProps = { filter, onChange: (nextFilter: AssetFilter) => applySearch(query, nextFilter) };
  const recentChip = hasRecentAssets && (
    <Chip label={t('assets.list.recent')} selected={showsRecent} onPress={toggleRecent} />
  );
  const searchField = (
    <SearchField
      testID="asset-search"
      label={t('assets.list.search')}
      value={query}
      onChangeText={(text) => applySearch(text, filter)}
      style={styles.search}
    />
  );

  const toolbar = isWide ? (
    <Row>
      {searchField}
      <AssetFilterSelects {...filterProps} hideLabel style={styles.select} />
      {recentChip}
    </Row>
  ) : (
    <>
      <Row gap="xs">
        {searchField}
        {canEdit && (
          <IconButton
            tonal
            testID="new-asset"
            icon="plus"
            label={t('assets.form.createTitle')}
            onPress={openForm}
          />
        )}
        {canEdit && <AssetListMenu filter={filter} />}
      </Row>
      <AssetFilterChips {...filterProps}>{recentChip}</AssetFilterChips>
    </>
  );

  const wideActions = (
    <>
      <Button
        testID="open-scanner"
        variant={canEdit ? 'tonal' : 'filled'}
        icon="qrcode-scan"
        label={t('assets.scan.title')}
        onPress={openScanner}
      />
      {canEdit && (
        <Button testID="new-asset" icon="plus" label={t('assets.form.createTitle')} onPress={openForm} />
      )}
      {canEdit && <AssetListMenu filter={filter} />}
    </>
  );

  const noMatchesState = (
    <EmptyState
      testID="no-matches"
      icon="magnify"
      tone="neutral"
      title={t('common.noMatches')}
      message={t(results.savedAt ? 'assets.list.noMatchesOffline' : 'assets.list.noMatches')}
    >
      <Button variant="tonal" label={t('assets.list.showAll')} onPress={() => applySearch('', NO_FILTER)} />
    </EmptyState>
  );

  return (
    <Screen
      tab
      testID="assets-screen"
      scroll={false}
      title={t('common.tabs.assets')}
      header={isWide ? undefined : <GreetingHeader />}
      actions={wideActions}
    >
      <AssetList
        list={showsRecent && hasRecentAssets ? recentAssets : results}
        header={
          <>
            <ContinueRunCard />
            {toolbar}
            {filter.site ? <SaveSiteButton site={filter.site} /> : null}
          </>
        }
        empty={isFiltered ? noMatchesState : <NoAssetsState onCreate={canEdit ? openForm : undefined} />}
      />
      {!isWide && (
        <Fab testID="open-scanner" icon="qrcode-scan" label={t('assets.scan.title')} onPress={openScanner} />
      )}
      {isFormOpen && (
        <AssetFormSheet
          source={{ ...EMPTY_ASSET_FIELDS, site: filter.site ?? '', type: filter.type ?? '' }}
          onSaved={(assetId) => navigation.navigate('AssetDetail', { assetId })}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flex: 1 }, select: { width: 200 } });
