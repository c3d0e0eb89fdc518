import type { BoardFileInput } from '@nearhand/shared/marks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAssetKnowledge } from '../../hooks/knowledge/useAssetKnowledge';
import { useCallMarks } from '../../hooks/marks/useCallMarks';
import { useMediaUpload } from '../../hooks/offline/useMediaUpload';
import { useAction } from '../../hooks/useAction';
import { pickBoardFile } from '../../services/marks/pick-board-file';
import { AppText } from '../common/AppText';
import { AsyncContent } from '../common/AsyncContent';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { Sheet } from '../common/Sheet';
import { AddFileButton } from './AddFileButton';

function KnowledgeFiles({
  assetId,
  onPick,
}: {
  assetId: string;
  onPick: (file: BoardFileInput) => void;
}): ReactNode {
  const { t } = useTranslation();
  const knowledge = useAssetKnowledge(assetId);
  const files = (knowledge.data ?? []).flatMap(({ format, storageKey, title }): BoardFileInput[] =>
    format === 'pdf' || format === 'image' ? [{ kind: format, storageKey, name: title }] : [],
  );
  return (
    <>
      <AppText variant="label" tone="secondary">
        {t('marks.board.fromKnowledge')}
      </AppText>
      <AsyncContent live={knowledge} skeletonCards={1}>
        {() =>
          files.length === 0 ? (
            <AppText tone="secondary">{t('marks.board.noKnowledge')}</AppText>
          ) : (
            files.map((file) => (
              <ListRow
                key={file.storageKey}
                icon={file.kind === 'pdf' ? 'file-pdf-box' : 'image-outline'}
                title={file.name}
                onPress={() => onPick(file)}
              />
            ))
          )
        }
      </AsyncContent>
      {knowledge.loadMore && (
        <Button variant="text" label={t('marks.showMore')} onPress={knowledge.loadMore} />
      )}
    </>
  );
}

/** Adds an image or a PDF to the call's whiteboard, from the device or from the knowledge of `assetId`. */
export function AddCallFile({ assetId }: { assetId: string | null }): ReactNode {
  const { t } = useTranslation();
  const { board, context } = useCallMarks().callMarks;
  const { uploadMedia, progress } = useMediaUpload();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showFile(file: BoardFileInput): void {
    setIsSheetOpen(false);
    board.showFile(file);
  }

  // The sheet stays open meanwhile: iOS cannot present the picker from a modal that is being dismissed.
  const addDeviceFile = useAction(async () => {
    const file = await pickBoardFile(
      async (picked) => (await uploadMedia('boards', context.callId, picked)).storageKey,
    );
    if (file) showFile(file);
  });

  return (
    <>
      <AddFileButton busy={progress !== null} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        dialog
        visible={isSheetOpen}
        title={t('marks.board.addFile')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListRow
          testID="pick-board-file"
          icon="upload"
          title={t('marks.board.fromDevice')}
          detail={t('marks.board.fileTypes')}
          onPress={addDeviceFile.run}
        />
        {progress !== null && <ProgressBar value={progress} label={t('marks.board.uploading')} />}
        {assetId && <KnowledgeFiles assetId={assetId} onPick={showFile} />}
      </Sheet>
    </>
  );
}
