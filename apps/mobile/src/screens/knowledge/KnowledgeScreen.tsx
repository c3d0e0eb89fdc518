import { isEditor } from '@nearhand/shared/core';
import {
  KNOWLEDGE_KINDS,
  KNOWLEDGE_LIMITS,
  type KnowledgeItem,
  type KnowledgeKind,
} from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { EmptyState } from '../../components/common/EmptyState';
import { RecordList } from '../../components/common/RecordList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import type { Column } from '../../components/common/Table';
import { ItemSummary } from '../../components/knowledge/ItemSummary';
import { JobStatus } from '../../components/knowledge/JobStatus';
import { KnowledgeSearchResults } from '../../components/knowledge/KnowledgeSearchResults';
import { StateBadge } from '../../components/knowledge/StateBadge';
import { UploadStatusCard } from '../../components/knowledge/UploadStatusCard';
import { useKnowledgeItems } from '../../hooks/knowledge/useKnowledgeItems';
import { useKnowledgeUpload } from '../../hooks/knowledge/useKnowledgeUpload';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useMember } from '../../hooks/useMember';
import type { ItemFilter } from '../../services/knowledge/knowledge.api';
import { spacing } from '../../theme';

type FilterName = 'all' | 'review' | KnowledgeKind;

function toItemFilter(name: FilterName): ItemFilter {
  if (name === 'all') return {};
  return name === 'review' ? { state: 'review' } : { kind: name };
}

function useColumns(canEdit: boolean): Column<KnowledgeItem>[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const stateColumn: Column<KnowledgeItem> = {
    title: t('knowledge.list.state'),
    renderCell: (item) => <StateBadge state={item.state} />,
  };
  return [
    {
      title: t('knowledge.item.title'),
      flex: 4,
      renderCell: (item) => (
        <View style={styles.cell}>
          <ItemSummary item={item} />
          <JobStatus item={item} />
        </View>
      ),
    },
    { title: t('knowledge.list.addedBy'), renderCell: (item) => item.createdByName },
    { title: t('knowledge.list.added'), renderCell: (item) => formatDate(item.createdAt) },
    ...(canEdit ? [stateColumn] : []),
  ];
}

export function KnowledgeScreen(): ReactNode {
  const { t } = useTranslation();
  const canEdit = isEditor(useMember().role);
  const isWide = useIsWideLayout();
  const openKnowledge = useOpenKnowledge();
  const upload = useKnowledgeUpload();
  const columns = useColumns(canEdit);
  const [query, setQuery] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const items = useKnowledgeItems(toItemFilter(filterName));
  const isSearching = query.trim() !== '';
  const filterNames: FilterName[] = canEdit
    ? ['all', 'review', ...KNOWLEDGE_KINDS]
    : ['all', ...KNOWLEDGE_KINDS];

  function startUpload(): Promise<void> {
    // A search or filter would hide the new item.
    setQuery('');
    setFilterName('all');
    return upload.pickAndUpload();
  }

  function renderEmptyList(): ReactNode {
    const noMatches = (
      <EmptyState
        icon="magnify"
        tone="neutral"
        title={t('common.noMatches')}
        message={t(isSearching ? 'knowledge.search.noMatches' : 'knowledge.list.noMatches')}
      />
    );
    if (isSearching) return <KnowledgeSearchResults query={query} empty={noMatches} />;
    if (filterName !== 'all') return noMatches;
    if (!canEdit)
      return (
        <EmptyState
          icon="book-open-variant"
          title={t('knowledge.list.emptyTitle')}
          message={t('knowledge.list.emptyReader')}
        />
      );
    if (upload.pending) return null;
    return (
      <EmptyState
        icon="book-open-variant"
        title={t('knowledge.list.emptyTitle')}
        message={t('knowledge.list.emptyEditor', { videoMinutes: KNOWLEDGE_LIMITS.videoMinutes })}
      >
        <Button icon="upload" label={t('knowledge.list.createFirst')} onPress={startUpload} />
      </EmptyState>
    );
  }

  const isUploading = upload.pending !== null && !upload.pending.error;
  return (
    <Screen
      tab
      testID="knowledge-screen"
      scroll={false}
      title={t('common.tabs.knowledge')}
      actions={
        canEdit && (
          <Button
            testID="upload-knowledge"
            variant={isWide ? 'filled' : 'text'}
            icon="upload"
            label={t('knowledge.upload.button')}
            busy={isUploading}
            onPress={startUpload}
          />
        )
      }
    >
      {/* Search results replace the rows of the same list, so that the search field stays mounted and focused. */}
      <RecordList
        list={isSearching ? { status: 'ready', data: [], retry: items.retry } : items}
        columns={columns}
        getItemTestID={() => 'knowledge-item'}
        onPress={({ id }) => openKnowledge(id)}
        renderCard={(item) => (
          <>
            <ItemSummary item={item} showState={item.state !== 'published'} />
            <JobStatus item={item} />
          </>
        )}
        header={
          <>
            <SearchField
              testID="knowledge-search"
              label={t('knowledge.search.label')}
              value={query}
              onChangeText={setQuery}
            />
            {!isSearching && (
              <ChipGroup
                scroll
                label={t('knowledge.filters.label')}
                options={filterNames.map((name) => ({ value: name, label: t(`knowledge.filters.${name}`) }))}
                value={filterName}
                onChange={setFilterName}
              />
            )}
            <UploadStatusCard upload={upload} />
          </>
        }
        empty={renderEmptyList()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, gap: spacing.xs } });
