import { AppError } from '@nearhand/shared/core';
import type { DraftSession } from '@nearhand/shared/instruction-editing';
import { assertPublishable, discardDraft, publishDraft } from '@nearhand/shared/instructions';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/navigation-ref';
import { invokeOperation } from '../../services/invoke-operation';
import { showToast } from '../../services/toast';

export type DraftCommands = Record<
  'openPreview' | 'openChanges' | 'saveDraft' | 'publishDraft' | 'discardDraft',
  () => Promise<void>
>;

/** The commands that act on the stored draft. Each saves pending edits first and rejects if that fails. */
export function useDraftCommands(instructionId: string, session: DraftSession): DraftCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return useMemo(() => {
    async function saveEdits(): Promise<{ instructionId: string; version: number; revision: number }> {
      const draft = await session.flush();
      if (!draft) throw new AppError('failed-precondition', 'instructions.errors.notSaved');
      return { instructionId, version: draft.version, revision: draft.revision };
    }

    return {
      async openPreview(): Promise<void> {
        assertPublishable(session.getState().content.steps);
        navigation.navigate('InstructionPreview', { instructionId, version: (await saveEdits()).version });
      },
      async openChanges(): Promise<void> {
        navigation.navigate('InstructionChanges', { instructionId, version: (await saveEdits()).version });
      },
      async saveDraft(): Promise<void> {
        await saveEdits();
        showToast('success', t('instructions.editor.draftSaved'), t('instructions.editor.draftSavedDetail'));
      },
      async publishDraft(): Promise<void> {
        const draft = await saveEdits();
        await invokeOperation(publishDraft, draft);
        navigation.dispatch(StackActions.popTo('InstructionDetail', { instructionId }));
        showToast('success', t('instructions.publish.done', { version: draft.version }));
      },
      async discardDraft(): Promise<void> {
        await invokeOperation(discardDraft, await saveEdits());
        openTab('Instructions');
      },
    };
  }, [instructionId, navigation, session, t]);
}
