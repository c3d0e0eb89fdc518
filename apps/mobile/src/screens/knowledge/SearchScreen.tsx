import { NO_FILTER } from '@nearhand/shared/assets';
import { splitSearchWords } from '@nearhand/shared/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { KnowledgeSearchResults } from '../../components/knowledge/KnowledgeSearchResults';
import { useAssetSearch } from '../../hooks/assets/useAssetSearch';
import { useInstructionSearch } from '../../hooks/instructions/useInstructionSearch';
import type { Paged } from '../../hooks/usePaged';
import { useParams } from '../../navigation/useParams';

const MAX_WIDTH = 900;
const COLLAPSED_ROW_COUNT = 5;

interface ResultSectionProps<Item> {
  title: string;
  results: Paged<Item>;
  renderRow: (item: Item) => ReactNode;
  testID: string;
}

function NoMatches(): ReactNode {
  return <AppText tone="secondary">{useTranslation().t('common.noMatches')}</AppText>;
}

function ResultSection<Item>({ title, results, renderRow, testID }: ResultSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);

  function showMore(): void {
    setExpanded(true);
    results.loadMore?.();
  }

  function renderRows(items: Item[]): ReactNode {
    if (items.length === 0) return <NoMatches />;
    const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
    const hasMore = visibleItems.length < items.length || results.loadMore !== undefined;
    return (
      <Card testID={testID}>
        {visibleItems.map(renderRow)}
        {hasMore && <Button variant="text" label={t('knowledge.showMore')} onPress={showMore} />}
      </Card>
    );
  }

  return (
    <>
      <AppText variant="section">{title}</AppText>
      <AsyncContent inline live={results}>
        {renderRows}
      </AsyncContent>
    </>
  );
}

function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // One more than is shown tells whether there are more.
  const assets = useAssetSearch(query, NO_FILTER, COLLAPSED_ROW_COUNT + 1);
  const instructions = useInstructionSearch(query);
  return (
    <>
      <ResultSection
        testID="asset-results"
        title={t('common.tabs.assets')}
        results={assets}
        renderRow={({ id, name, tag }) => (
          <ListRow
            key={id}
            icon="engine-outline"
            title={name}
            detail={tag}
            onPress={() => navigation.navigate('AssetDetail', { assetId: id })}
          />
        )}
      />
      <ResultSection
        testID="instruction-results"
        title={t('common.tabs.instructions')}
        results={instructions}
        renderRow={({ id, title, assetTag, assetType }) => (
          <ListRow
            key={id}
            icon="clipboard-list-outline"
            title={title}
            detail={assetTag ?? assetType ?? undefined}
            onPress={() => navigation.navigate('InstructionDetail', { instructionId: id })}
          />
        )}
      />
      <AppText variant="section">{t('common.tabs.knowledge')}</AppText>
      <KnowledgeSearchResults query={query} empty={<NoMatches />} />
    </>
  );
}

/** The results of the wide header's search: assets, instructions and knowledge. */
export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { q: query = '' } = useParams<'Search'>();
  const hasQuery = splitSearchWords(query).length > 0;
  return (
    <Screen
      testID="search-screen"
      title={hasQuery ? t('knowledge.search.resultsTitle', { query }) : t('common.search')}
      maxWidth={MAX_WIDTH}
    >
      {hasQuery ? (
        <SearchResults key={query} query={query} />
      ) : (
        <EmptyState
          icon="magnify"
          title={t('common.searchEverything')}
          message={t('knowledge.search.everythingHint')}
        />
      )}
    </Screen>
  );
}
