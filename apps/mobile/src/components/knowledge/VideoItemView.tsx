import type { KnowledgeItem } from '@nearhand/shared/knowledge';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { spacing } from '../../theme';
import { AssetLinksCard } from './AssetLinksCard';
import { ChapterList } from './ChapterList';
import { ItemDetails } from './ItemDetails';
import { ItemLayout } from './ItemLayout';
import { Pane } from './Pane';
import { TranscriptList } from './TranscriptList';
import { VideoPlayer, type SeekRequest } from './VideoPlayer';

const SECTION_NAMES = ['chapters', 'transcript', 'details'] as const;

export function VideoItemView({
  item,
  initialSec = 0,
}: {
  item: KnowledgeItem;
  initialSec?: number;
}): ReactNode {
  const isWide = useIsWideLayout();
  const [section, setSection] = useState<(typeof SECTION_NAMES)[number]>('chapters');
  const [seekRequest, setSeekRequest] = useState<SeekRequest>({ positionSec: initialSec, shouldPlay: false });
  const [positionSec, setPositionSec] = useState(initialSec);

  function seekTo(targetSec: number): void {
    setSeekRequest({ positionSec: targetSec, shouldPlay: true });
    setPositionSec(targetSec);
  }

  return (
    <ItemLayout
      viewer={
        <>
          <VideoPlayer
            storageKey={item.playbackKey ?? item.storageKey}
            seekRequest={seekRequest}
            onPositionChange={setPositionSec}
          />
          {isWide && (
            <ScrollView tabIndex={0} contentContainerStyle={styles.belowPlayer}>
              <AssetLinksCard item={item} />
            </ScrollView>
          )}
        </>
      }
      sectionNames={SECTION_NAMES}
      section={section}
      onSectionChange={setSection}
    >
      {section === 'chapters' && (
        <Pane>
          <ChapterList item={item} positionSec={positionSec} onSeek={seekTo} />
          {!isWide && <AssetLinksCard item={item} />}
        </Pane>
      )}
      {section === 'transcript' && <TranscriptList item={item} positionSec={positionSec} onSeek={seekTo} />}
      {section === 'details' && (
        <Pane>
          <ItemDetails item={item} onOpenLocation={({ startSec }) => seekTo(startSec ?? 0)} />
        </Pane>
      )}
    </ItemLayout>
  );
}

const styles = StyleSheet.create({ belowPlayer: { paddingTop: spacing.md, paddingBottom: spacing.xs } });
