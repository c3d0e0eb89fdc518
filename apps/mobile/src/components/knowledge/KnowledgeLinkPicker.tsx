import {
  getChapterTitle,
  type KnowledgeLink,
  type KnowledgeSummary,
  type SourceLocation,
} from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnowledgeItem } from '../../hooks/knowledge/useKnowledgeItem';
import { useKnowledgeItems } from '../../hooks/knowledge/useKnowledgeItems';
import { useKnowledgeSearch } from '../../hooks/knowledge/useKnowledgeSearch';
import { useFormatters } from '../../hooks/useFormatters';
import type { Paged } from '../../hooks/usePaged';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { ItemSummary } from './ItemSummary';
import { PageStepper } from './PageStepper';

interface KnowledgeLinkPickerProps {
  visible: boolean;
  /** Called before `onClose`. */
  onPick: (link: KnowledgeLink) => void;
  onClose: () => void;
}

function ItemOptions({ onSelect }: { onSelect: (itemId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const recentItems = useKnowledgeItems({ state: 'published' });
  const hits = useKnowledgeSearch(query);
  const results: Paged<KnowledgeSummary> = query.trim() ? hits : recentItems;

  function renderOptions(items: KnowledgeSummary[]): ReactNode {
    const publishedItems = items.filter(({ state }) => state === 'published');
    if (publishedItems.length === 0) return <AppText tone="secondary">{t('knowledge.picker.empty')}</AppText>;
    return publishedItems.map((item) => (
      <ItemSummary key={item.id} item={item} onPress={() => onSelect(item.id)} />
    ));
  }

  return (
    <>
      <SearchField label={t('knowledge.search.label')} value={query} onChangeText={setQuery} />
      <AsyncContent live={results}>{renderOptions}</AsyncContent>
      {results.loadMore && (
        <Button variant="text" label={t('knowledge.showMore')} onPress={results.loadMore} />
      )}
    </>
  );
}

function LocationOptions({
  itemId,
  onPick,
}: {
  itemId: string;
  onPick: (link: KnowledgeLink) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [page, setPage] = useState(1);
  const live = useKnowledgeItem(itemId);
  const pickLocation = (location: Partial<SourceLocation>): void =>
    onPick({ itemId, title: live.data?.title ?? '', page: null, startSec: null, ...location });
  return (
    <AsyncContent live={live}>
      {(item) => (
        <>
          <ItemSummary item={item} />
          {item.chapters.map((chapter, index) => (
            <ListRow
              key={chapter.startSec}
              icon="play"
              title={getChapterTitle(chapter, index, t)}
              detail={formatDuration(chapter.startSec)}
              onPress={() => pickLocation({ startSec: chapter.startSec })}
            />
          ))}
          {item.kind === 'doc' && (
            <>
              <PageStepper page={page} pageCount={item.pageCount ?? 1} onPageChange={setPage} />
              <Button
                label={t('knowledge.picker.linkPage', { page })}
                onPress={() => pickLocation({ page })}
              />
            </>
          )}
          <Button variant="tonal" label={t('knowledge.picker.linkWhole')} onPress={() => pickLocation({})} />
        </>
      )}
    </AsyncContent>
  );
}

/** A sheet that selects a published item, and then a page or chapter of it. */
export function KnowledgeLinkPicker({ visible, onPick, onClose }: KnowledgeLinkPickerProps): ReactNode {
  const { t } = useTranslation();
  const [itemId, setItemId] = useState<string | null>(null);

  function handleClose(): void {
    setItemId(null);
    onClose();
  }

  function handlePick(link: KnowledgeLink): void {
    onPick(link);
    handleClose();
  }

  const backButton = (
    <Button grow variant="text" label={t('knowledge.picker.chooseAnother')} onPress={() => setItemId(null)} />
  );
  return (
    <Sheet
      testID="knowledge-link-picker"
      visible={visible}
      title={t('knowledge.picker.title')}
      onClose={handleClose}
      footer={itemId ? backButton : undefined}
    >
      {itemId ? (
        <LocationOptions itemId={itemId} onPick={handlePick} />
      ) : (
        <ItemOptions onSelect={setItemId} />
      )}
    </Sheet>
  );
}
