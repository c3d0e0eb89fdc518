import {
  findActiveIndex,
  getChapterTitle,
  type Chapter,
  type ChapterDetails,
  type KnowledgeItem,
} from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useItemActions } from '../../hooks/knowledge/useItemActions';
import { useTextWidth } from '../../hooks/useTextWidth';
import { FULL_ROW_MIN_TEXT_WIDTH } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChapterSheet } from './ChapterSheet';
import { Thumbnail } from './Thumbnail';
import { TimedRow } from './TimedRow';

interface ChapterListProps {
  item: KnowledgeItem;
  positionSec: number;
  onSeek: (positionSec: number) => void;
}

export function ChapterList({ item, positionSec, onSeek }: ChapterListProps): ReactNode {
  const { t } = useTranslation();
  const showsThumbnail = useTextWidth() >= FULL_ROW_MIN_TEXT_WIDTH;
  const { canEdit } = useItemActions(item);
  const [editing, setEditing] = useState<{ chapter: ChapterDetails; isNew: boolean } | null>(null);
  const activeIndex = findActiveIndex(item.chapters, positionSec);

  function renderChapter(chapter: Chapter, index: number): ReactNode {
    const title = getChapterTitle(chapter, index, t);
    return (
      <TimedRow
        key={chapter.startSec}
        testID="chapter"
        startSec={chapter.startSec}
        isActive={index === activeIndex}
        editName={title}
        onSeek={onSeek}
        onEdit={() => setEditing({ chapter, isNew: false })}
      >
        <View style={styles.fill}>
          <AppText variant="title">{title}</AppText>
          {chapter.keywords.length > 0 && (
            <AppText variant="detail" tone="secondary">
              {chapter.keywords.join(', ')}
            </AppText>
          )}
        </View>
        {showsThumbnail && <Thumbnail storageKey={chapter.thumbnailKey} kind="video" />}
      </TimedRow>
    );
  }

  function addChapter(): void {
    setEditing({ chapter: { startSec: Math.floor(positionSec), title: '', keywords: [] }, isNew: true });
  }

  return (
    <>
      {item.chapters.map(renderChapter)}
      {canEdit && (
        <Button variant="text" icon="plus" label={t('knowledge.chapters.add')} onPress={addChapter} />
      )}
      {editing && <ChapterSheet item={item} {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
