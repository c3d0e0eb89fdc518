import { findActiveIndex, type KnowledgeItem } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { usePassages, type IndexedPassage } from '../../hooks/knowledge/usePassages';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { EmptyState } from '../common/EmptyState';
import { usePaneContentStyle } from './Pane';
import { PassageSheet } from './PassageSheet';
import { TimedRow } from './TimedRow';

interface TranscriptListProps {
  item: KnowledgeItem;
  positionSec: number;
  onSeek: (positionSec: number) => void;
}

export function TranscriptList({ item, positionSec, onSeek }: TranscriptListProps): ReactNode {
  const { t } = useTranslation();
  const lines = usePassages(item, null);
  const [editedLine, setEditedLine] = useState<IndexedPassage | null>(null);
  const activeIndex = findActiveIndex(lines.data ?? [], positionSec);
  const emptyState = (
    <EmptyState
      icon="microphone-off"
      tone="neutral"
      title={t('knowledge.transcript.emptyTitle')}
      message={t('knowledge.transcript.emptyMessage')}
    />
  );
  return (
    <>
      <FlatList
        testID="transcript"
        tabIndex={0}
        data={lines.data}
        extraData={activeIndex}
        keyExtractor={({ chunkIndex, passageIndex }) => `${chunkIndex}/${passageIndex}`}
        initialNumToRender={20}
        contentContainerStyle={usePaneContentStyle()}
        ListHeaderComponent={
          <AppText variant="detail" tone="secondary">
            {t('knowledge.transcript.englishOnly')}
          </AppText>
        }
        ListEmptyComponent={<AsyncContent live={lines}>{() => emptyState}</AsyncContent>}
        renderItem={({ item: line, index }) => (
          <TimedRow
            testID="transcript-line"
            startSec={line.startSec ?? 0}
            isActive={index === activeIndex}
            editName={line.text}
            onSeek={onSeek}
            onEdit={() => setEditedLine(line)}
          >
            <AppText style={styles.fill}>{line.text}</AppText>
          </TimedRow>
        )}
      />
      {editedLine && <PassageSheet item={item} passage={editedLine} onClose={() => setEditedLine(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
