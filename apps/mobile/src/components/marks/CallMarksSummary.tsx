import type { Annotation } from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import {
  createAnnotationsSource,
  createBoardItemsSource,
  type CallScope,
} from '../../services/marks/marks.api';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { AnnotatedFrame } from './AnnotatedFrame';
import { BoardPreview } from './BoardPreview';

const FRAME_PAGE_SIZE = 4;

/** `annotations` is newest first. Frames are listed oldest first and downloaded a page at a time. */
function AnnotatedFrames({ scope, annotations }: { scope: CallScope; annotations: Annotation[] }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FRAME_PAGE_SIZE);
  const chronological = [...annotations].reverse();
  const frameIds = [...new Set(chronological.map(({ frameCaptureId }) => frameCaptureId))];
  return (
    <Card testID="summary-marks" title={t('marks.summary.title')}>
      <Row wrap gap="md" style={styles.frames}>
        {frameIds.slice(0, visibleCount).map((frameId) => (
          <AnnotatedFrame
            key={frameId}
            scope={scope}
            frameId={frameId}
            annotations={chronological.filter(({ frameCaptureId }) => frameCaptureId === frameId)}
          />
        ))}
      </Row>
      {frameIds.length > visibleCount && (
        <Button
          variant="text"
          label={t('marks.showMore')}
          onPress={() => setVisibleCount(visibleCount + FRAME_PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

/** The annotated frames and the whiteboard of a call. Renders nothing when the call has neither. */
export function CallMarksSummary({ callId }: { callId: string }): ReactNode {
  const { t } = useTranslation();
  const scope = { orgId: useMember().orgId, callId };
  const annotations = useLive(createAnnotationsSource(scope));
  const boardItems = useLive(createBoardItemsSource(scope));
  return (
    <AsyncContent inline live={annotations} skeletonCards={1}>
      {(loadedAnnotations) => (
        <>
          {loadedAnnotations.length > 0 && <AnnotatedFrames scope={scope} annotations={loadedAnnotations} />}
          <AsyncContent inline live={boardItems} skeletonCards={1}>
            {(items) =>
              items.length > 0 && (
                <Card testID="summary-board" title={t('marks.board.title')}>
                  <BoardPreview value={items} />
                </Card>
              )
            }
          </AsyncContent>
        </>
      )}
    </AsyncContent>
  );
}

const styles = StyleSheet.create({ frames: { alignItems: 'flex-start' } });
