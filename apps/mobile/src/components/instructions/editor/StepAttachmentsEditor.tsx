import { INSTRUCTION_LIMITS, type Step, type StepMedia } from '@nearhand/shared/instructions';
import type { LocalFile } from '@nearhand/shared/offline';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { useMediaUpload } from '../../../hooks/offline/useMediaUpload';
import { useMediaUrl } from '../../../hooks/offline/useMediaUrl';
import { useAction } from '../../../hooks/useAction';
import { pickModelFile } from '../../../services/assets/model-picker';
import { pickStepMedia } from '../../../services/instructions/pick-step-media';
import { Button } from '../../common/Button';
import { useButtonGridStyles } from '../../common/button-grid';
import { IconButton } from '../../common/IconButton';
import { ProgressBar } from '../../common/ProgressBar';
import { Row } from '../../common/Row';
import { KnowledgeLinkButton } from '../../knowledge/KnowledgeLinkButton';
import { KnowledgeLinkPicker } from '../../knowledge/KnowledgeLinkPicker';
import { BoardEditor } from '../../marks/BoardEditor';
import { PhotoMarkup } from '../../marks/PhotoMarkup';
import { StepMediaItem } from '../StepMediaItem';

const PREVIEW_HEIGHT = 150;

function MarkUpButton({
  storageKey,
  onSave,
}: {
  storageKey: string;
  onSave: (file: LocalFile) => Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const uri = useMediaUrl(storageKey).data;
  return (
    <>
      <IconButton
        icon="draw"
        label={t('instructions.editor.markUp')}
        disabled={!uri}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && uri && <PhotoMarkup uri={uri} onSave={onSave} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface StepAttachmentsEditorProps extends Pick<Step, 'media' | 'source' | 'board'> {
  instructionId: string;
  stepId: string;
  actions: StepActions;
}

export const StepAttachmentsEditor = memo(function StepAttachmentsEditor({
  instructionId,
  stepId,
  media,
  source,
  board,
  actions,
}: StepAttachmentsEditorProps): ReactNode {
  const { t } = useTranslation();
  const grid = useButtonGridStyles();
  const { uploadMedia, progress } = useMediaUpload();
  const [isPickingSource, setIsPickingSource] = useState(false);
  const canAddMedia = media.length < INSTRUCTION_LIMITS.mediaPerStep && progress === null;

  async function uploadFile(file: LocalFile): Promise<string> {
    return (await uploadMedia('instructions', instructionId, file)).storageKey;
  }

  /** Takes a function, because the step can change while an upload is in progress. */
  function updateMedia(update: (current: StepMedia[]) => StepMedia[]): void {
    actions.updateStep(stepId, (step) => ({ media: update(step.media) }));
  }

  const addPhotoOrVideo = useAction(async () => {
    const file = await pickStepMedia();
    if (!file) return;
    const storageKey = await uploadFile(file);
    updateMedia((current) => [
      ...current,
      { kind: file.mimeType.startsWith('video/') ? 'video' : 'photo', storageKey },
    ]);
  });
  const addModel = useAction(async () => {
    const file = await pickModelFile();
    if (!file) return;
    const storageKey = await uploadFile(file);
    updateMedia((current) => [...current, { kind: 'model', storageKey }]);
  });

  async function replacePhoto(previousKey: string, file: LocalFile): Promise<void> {
    const storageKey = await uploadFile(file);
    updateMedia((current) =>
      current.map((item) =>
        item.kind === 'photo' && item.storageKey === previousKey ? { ...item, storageKey } : item,
      ),
    );
  }

  const boardEditor = (
    <BoardEditor
      value={board}
      uploadFile={uploadFile}
      onChange={(items) => actions.updateStep(stepId, () => ({ board: items }), 'board')}
    />
  );
  return (
    <>
      {media.map((item, index) => (
        <Row key={index}>
          <View style={styles.preview}>
            <StepMediaItem media={item} stepTitle={String(index + 1)} height={PREVIEW_HEIGHT} />
          </View>
          <View>
            {item.kind === 'photo' && (
              <MarkUpButton
                storageKey={item.storageKey}
                onSave={(file) => replacePhoto(item.storageKey, file)}
              />
            )}
            <IconButton
              icon="close"
              label={t('instructions.editor.removeMedia')}
              onPress={() => updateMedia((current) => current.filter((other) => other !== item))}
            />
          </View>
        </Row>
      ))}
      {source && (
        <Row>
          <View style={styles.preview}>
            <KnowledgeLinkButton link={source} />
          </View>
          <IconButton
            icon="close"
            label={t('instructions.editor.removeSource')}
            onPress={() => actions.updateStep(stepId, () => ({ source: null }))}
          />
        </Row>
      )}
      {progress !== null && <ProgressBar value={progress} label={t('instructions.editor.uploading')} />}
      <Row wrap>
        <Button
          grow
          testID="add-step-media"
          variant="tonal"
          icon="image-plus"
          label={t('instructions.editor.addMedia')}
          disabled={!canAddMedia}
          onPress={addPhotoOrVideo.run}
          style={grid.cell}
        />
        <Button
          grow
          testID="link-knowledge"
          variant="tonal"
          icon="book-open-variant"
          label={t('common.tabs.knowledge')}
          onPress={() => setIsPickingSource(true)}
          style={grid.cell}
        />
        <Button
          grow
          testID="add-step-model"
          variant="tonal"
          icon="cube-outline"
          label={t('instructions.media.model')}
          disabled={!canAddMedia}
          onPress={addModel.run}
          style={grid.cell}
        />
        <View style={board.length > 0 ? grid.fullWidthCell : grid.cell}>{boardEditor}</View>
      </Row>
      <KnowledgeLinkPicker
        visible={isPickingSource}
        onPick={(link) => actions.updateStep(stepId, () => ({ source: link }))}
        onClose={() => setIsPickingSource(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  preview: { flex: 1, maxWidth: 360 },
});
