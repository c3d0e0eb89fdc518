import { startDraft } from '@nearhand/shared/instructions';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AsyncContent } from '../../components/common/AsyncContent';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { DraftEditor } from '../../components/instructions/editor/DraftEditor';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { useParams } from '../../navigation/useParams';
import { generateId } from '../../services/ids';
import { loadDraft } from '../../services/instructions/drafts.api';
import { invokeOperation } from '../../services/invoke-operation';
import { createAsyncSource } from '../../services/sources';

export function InstructionEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const member = useMember();
  const { instructionId } = useParams<'InstructionEditor'>();
  // A new `loadId` fetches the draft again and starts a new editing session.
  const [loadId, setLoadId] = useState(generateId);
  const loadKey = `draft/${instructionId}/${loadId}`;
  const loaded = useLive(createAsyncSource(loadKey, () => loadDraft(member, instructionId)));
  const startNewDraft = useAction(async () => {
    await invokeOperation(startDraft, { instructionId });
    setLoadId(generateId());
  });

  if (loaded.data?.draft) {
    const { draft, unsavedEdits } = loaded.data;
    return (
      <DraftEditor
        key={loadKey}
        instructionId={instructionId}
        draft={draft}
        unsavedEdits={unsavedEdits}
        onStartNewDraft={startNewDraft.run}
      />
    );
  }
  return (
    <Screen title={t('instructions.editor.title')}>
      <AsyncContent live={loaded}>
        {() => (
          <EmptyState
            icon="lock-outline"
            title={t('instructions.editor.noDraft')}
            message={t('instructions.editor.noDraftMessage')}
          >
            <Button
              label={t('instructions.editor.newDraft')}
              busy={startNewDraft.busy}
              onPress={startNewDraft.run}
            />
          </EmptyState>
        )}
      </AsyncContent>
    </Screen>
  );
}
