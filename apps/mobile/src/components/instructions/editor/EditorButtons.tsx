import type { DraftSession } from '@nearhand/shared/instruction-editing';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftCommands } from '../../../hooks/instructions/useDraftCommands';
import { useAction } from '../../../hooks/useAction';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { OverflowMenu } from '../../common/OverflowMenu';

export type EditorSheet = 'details' | 'publish' | 'discard';

interface EditorButtonsProps {
  commands: DraftCommands;
  onOpenSheet: (sheet: EditorSheet) => void;
}

export const EditorMainButtons = memo(function EditorMainButtons({
  commands,
  onOpenSheet,
}: EditorButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const preview = useAction(commands.openPreview);
  return (
    <>
      <Button
        grow={!isWide}
        testID="try-instruction"
        variant="tonal"
        icon="play"
        label={t('instructions.preview.title')}
        busy={preview.busy}
        onPress={preview.run}
      />
      <Button
        grow={!isWide}
        testID="publish"
        label={t('instructions.publish.action')}
        onPress={() => onOpenSheet('publish')}
      />
    </>
  );
});

interface EditorHeaderButtonsProps extends EditorButtonsProps {
  session: DraftSession;
  canUndo: boolean;
  canRedo: boolean;
}

export const EditorHeaderButtons = memo(function EditorHeaderButtons({
  session,
  canUndo,
  canRedo,
  commands,
  onOpenSheet,
}: EditorHeaderButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const changes = useAction(commands.openChanges);
  const save = useAction(commands.saveDraft);
  return (
    <>
      <IconButton
        testID="undo"
        icon="undo"
        label={t('instructions.editor.undo')}
        disabled={!canUndo}
        onPress={() => session.navigateHistory('undo')}
      />
      <IconButton
        testID="redo"
        icon="redo"
        label={t('instructions.editor.redo')}
        disabled={!canRedo}
        onPress={() => session.navigateHistory('redo')}
      />
      <OverflowMenu
        testID="editor-menu"
        items={[
          { icon: 'cloud-check-outline', label: t('instructions.editor.saveDraft'), onPress: save.run },
          {
            icon: 'pencil-outline',
            label: t('instructions.details.title'),
            onPress: () => onOpenSheet('details'),
          },
          !isWide && { icon: 'compare', label: t('instructions.changes.title'), onPress: changes.run },
          {
            icon: 'delete-outline',
            tone: 'error',
            label: t('instructions.editor.discard'),
            onPress: () => onOpenSheet('discard'),
          },
        ]}
      />
      {isWide && (
        <Button
          testID="open-changes"
          variant="tonal"
          icon="compare"
          label={t('instructions.changes.title')}
          busy={changes.busy}
          onPress={changes.run}
        />
      )}
      {isWide && <EditorMainButtons commands={commands} onOpenSheet={onOpenSheet} />}
    </>
  );
});
