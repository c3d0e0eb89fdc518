import { getFrameUri, type Annotation } from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../hooks/useLive';
import { createFrameSource, type CallScope } from '../../services/marks/marks.api';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ViewerModal } from '../offline/ViewerModal';
import { CanvasThumbnail } from './CanvasThumbnail';
import { DrawingCanvas } from './DrawingCanvas';
import { ShapeLayer } from './ShapeLayer';
import { CanvasPlaceholder } from './CanvasPlaceholder';

const THUMBNAIL_HEIGHT = 200;

interface AnnotatedFrameProps {
  scope: CallScope;
  frameId: string;
  annotations: readonly Annotation[];
}

function FrameCanvas({
  scope,
  frameId,
  annotations,
  zoomable,
}: AnnotatedFrameProps & { zoomable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useLive(createFrameSource(scope, frameId));
  const frame = data?.[0];
  return (
    <View style={styles.canvas}>
      {frame ? (
        <DrawingCanvas
          imageSize={frame}
          imageUri={getFrameUri(frame)}
          zoomable={zoomable}
          renderLayers={(viewport) => <ShapeLayer shapes={annotations} viewport={viewport} weight="bold" />}
        />
      ) : (
        <CanvasPlaceholder error={data ? t('marks.summary.frameMissing') : error} />
      )}
    </View>
  );
}

/** A stored video frame with the annotations that were drawn on it. It opens full screen. */
export function AnnotatedFrame(props: AnnotatedFrameProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const names = [...new Set(props.annotations.map(({ authorName }) => authorName))].join(', ');
  const caption = t('marks.summary.markedBy', { names });
  return (
    <View style={styles.frame}>
      <CanvasThumbnail
        testID="annotated-frame"
        label={caption}
        height={THUMBNAIL_HEIGHT}
        onPress={() => setIsOpen(true)}
      >
        <FrameCanvas {...props} />
      </CanvasThumbnail>
      <AppText variant="detail" tone="secondary">
        {caption}
      </AppText>
      {isOpen && (
        <ViewerModal title={caption} onClose={() => setIsOpen(false)}>
          <FrameCanvas {...props} zoomable />
        </ViewerModal>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexBasis: 240, maxWidth: 400, gap: spacing.xs },
  canvas: { flex: 1 },
});
