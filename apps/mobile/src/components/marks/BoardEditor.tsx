import { AppError } from '@nearhand/shared/core';
import {
  BLANK_SHEET,
  createBoardDrawing,
  createBoardFile,
  getItemSheet,
  isWithinEmbeddedBoardLimits,
  listUsedSheets,
  type Authorship,
  type BoardItem,
  type BoardSheet,
} from '@nearhand/shared/marks';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLatest } from '../../hooks/marks/useLatest';
import { useStrokeRecorder } from '../../hooks/marks/useStrokeRecorder';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { getServerTime } from '../../services/clock';
import { generateId } from '../../services/ids';
import { pickBoardFile, type FileUploader } from '../../services/marks/pick-board-file';
import { showError } from '../../services/toast';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { ViewerModal } from '../offline/ViewerModal';
import { AddFileButton } from './AddFileButton';
import { BoardThumbnail } from './BoardThumbnail';
import { TextMarkSheet } from './TextMarkSheet';
import { Whiteboard } from './Whiteboard';

const NO_ITEMS: readonly BoardItem[] = [];

interface BoardEditorProps {
  value: readonly BoardItem[];
  /** Called after every stroke. */
  onChange: (items: BoardItem[]) => void;
  /** Read-only items under `value`, such as the author's drawing during a run. */
  baseItems?: readonly BoardItem[];
  /** Enables adding images and PDFs. */
  uploadFile?: FileUploader;
  /** Gives the button the runner's large touch target. */
  large?: boolean;
}

interface EditorModalProps extends BoardEditorProps {
  initialSheet: BoardSheet;
  onClose: () => void;
}

function EditorModal({
  value,
  onChange,
  baseItems = NO_ITEMS,
  uploadFile,
  initialSheet,
  onClose,
}: EditorModalProps): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const [sheet, setSheet] = useState(initialSheet);
  // The modal owns the items while it is open, so a slow `onChange` cannot drop a quick second stroke.
  const [ownItems, setOwnItems] = useState(value);
  const latest = useLatest({ ownItems, onChange });
  const items = useMemo(() => [...baseItems, ...ownItems], [baseItems, ownItems]);
  const getAuthorship = (): Authorship => ({ authorId: member.id, createdAt: Math.round(getServerTime()) });

  function saveItems(nextItems: BoardItem[]): void {
    setOwnItems(nextItems);
    latest.current.onChange(nextItems);
  }

  function addItem(item: BoardItem): void {
    const nextItems = [...latest.current.ownItems, item];
    if (!isWithinEmbeddedBoardLimits(nextItems))
      return showError(new AppError('resource-exhausted', 'marks.errors.boardFull'));
    saveItems(nextItems);
    setSheet(getItemSheet(item));
  }

  const recorder = useStrokeRecorder((mark) => addItem(createBoardDrawing(mark, sheet, getAuthorship())));
  const addFile = useAction(async (uploader: FileUploader) => {
    const file = await pickBoardFile(uploader);
    if (file) addItem(createBoardFile(generateId(), file, getAuthorship()));
  });

  return (
    <ViewerModal
      title={t('marks.board.title')}
      onClose={onClose}
      actions={<Button testID="finish-board" label={t('common.done')} onPress={onClose} />}
    >
      <Whiteboard
        items={items}
        sheet={sheet}
        onSheetChange={setSheet}
        editing={{
          recorder,
          isOwnItem: (item) => ownItems.includes(item),
          onRemoveItems: (removedItems) => saveItems(ownItems.filter((item) => !removedItems.includes(item))),
        }}
        actions={uploadFile && <AddFileButton busy={addFile.busy} onPress={() => addFile.run(uploadFile)} />}
      />
      <TextMarkSheet recorder={recorder} />
    </ViewerModal>
  );
}

/** The whiteboard of an instruction step or a run: a preview and a button that opens the full-screen editor. */
export function BoardEditor(props: BoardEditorProps): ReactNode {
  const { t } = useTranslation();
  const { value, baseItems = NO_ITEMS } = props;
  const [openSheet, setOpenSheet] = useState<BoardSheet | null>(null);
  const items = useMemo(() => [...baseItems, ...value], [baseItems, value]);
  return (
    <View style={styles.editor}>
      <BoardThumbnail items={items} onOpen={setOpenSheet} />
      <Button
        large={props.large}
        testID="edit-board"
        variant="tonal"
        icon="draw"
        label={t('marks.board.title')}
        onPress={() => setOpenSheet(listUsedSheets(items)[0] ?? BLANK_SHEET)}
      />
      {openSheet && <EditorModal {...props} initialSheet={openSheet} onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: spacing.sm } });
