import type { Shape } from '@nearhand/shared/marks';
import type { LocalFile } from '@nearhand/shared/offline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useImageSize } from '../../hooks/marks/useImageSize';
import { useStrokeRecorder } from '../../hooks/marks/useStrokeRecorder';
import { useToolSelection, type Tool } from '../../hooks/marks/useToolSelection';
import { generateId } from '../../services/ids';
import { createTemporaryFile } from '../../services/offline/files';
import { showError } from '../../services/toast';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { ViewerModal } from '../offline/ViewerModal';
import { ClearMarksSheet } from './ClearMarksSheet';
import { DraftLayer } from './DraftLayer';
import { DrawingCanvas } from './DrawingCanvas';
import { DrawingToolbar } from './DrawingToolbar';
import { PhotoCompositor } from './PhotoCompositor';
import { ShapeLayer } from './ShapeLayer';
import { CanvasPlaceholder } from './CanvasPlaceholder';
import { TextMarkSheet } from './TextMarkSheet';

const TOOLS: Tool[] = ['arrow', 'circle', 'freehand', 'text', 'pan'];

interface PhotoMarkupProps {
  uri: string;
  /** Receives a new JPEG with the marks. The editor closes when it resolves and keeps the marks when it rejects. */
  onSave: (file: LocalFile) => Promise<unknown>;
  onClose: () => void;
}

/** A full-screen editor that draws on a copy of the photo at `uri`. */
export function PhotoMarkup({ uri, onSave, onClose }: PhotoMarkupProps): ReactNode {
  const { t } = useTranslation();
  const photo = useImageSize(uri);
  const selection = useToolSelection('arrow');
  const [shapes, setShapes] = useState<Shape[]>([]);
  const [mode, setMode] = useState<'editing' | 'saving' | 'confirming-clear' | 'confirming-discard'>(
    'editing',
  );
  const recorder = useStrokeRecorder(({ shape }) => setShapes((previous) => [...previous, shape]));
  const canModify = shapes.length > 0 && mode !== 'saving';
  const resumeEditing = (): void => setMode('editing');

  function handleSaveError(error: unknown): void {
    showError(error);
    resumeEditing();
  }

  async function savePhoto(jpegBytes: Uint8Array): Promise<void> {
    await onSave(createTemporaryFile(jpegBytes, `${generateId()}.jpg`, 'image/jpeg'));
    onClose();
  }

  return (
    <ViewerModal
      title={t('marks.photo.title')}
      onClose={shapes.length > 0 ? () => setMode('confirming-discard') : onClose}
      actions={
        <Button
          testID="save-markup"
          label={t('common.save')}
          busy={mode === 'saving'}
          disabled={!canModify}
          onPress={() => setMode('saving')}
        />
      }
    >
      <View testID="photo-markup" style={styles.canvas}>
        {photo.size ? (
          <DrawingCanvas
            zoomable
            imageSize={photo.size}
            imageUri={uri}
            input={mode === 'saving' ? undefined : { tool: selection.tool, color: selection.color, recorder }}
            renderLayers={(viewport) => (
              <>
                <ShapeLayer shapes={shapes} viewport={viewport} weight="bold" />
                <DraftLayer recorder={recorder} viewport={viewport} weight="bold" />
              </>
            )}
          />
        ) : (
          <CanvasPlaceholder error={photo.hasFailed ? t('marks.errors.unreadable') : null} />
        )}
      </View>
      <View style={styles.footer}>
        {/* Inline, because iOS cannot dismiss a nested modal and its parent at once. */}
        {mode === 'confirming-discard' ? (
          <Card title={t('marks.photo.discardTitle')}>
            <Row wrap>
              <Button grow variant="tonal" label={t('common.keepEditing')} onPress={resumeEditing} />
              <Button grow tone="error" label={t('common.discard')} onPress={onClose} />
            </Row>
          </Card>
        ) : (
          <DrawingToolbar
            tools={TOOLS}
            selection={selection}
            onUndo={canModify ? () => setShapes(shapes.slice(0, -1)) : undefined}
            onClear={canModify ? () => setMode('confirming-clear') : undefined}
          />
        )}
      </View>
      {mode === 'saving' && (
        <PhotoCompositor
          uri={uri}
          shapes={shapes}
          onComplete={(jpegBytes) => void savePhoto(jpegBytes).catch(handleSaveError)}
          onError={handleSaveError}
        />
      )}
      <TextMarkSheet recorder={recorder} />
      <ClearMarksSheet
        visible={mode === 'confirming-clear'}
        onConfirm={() => setShapes([])}
        onClose={resumeEditing}
      />
    </ViewerModal>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  footer: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
