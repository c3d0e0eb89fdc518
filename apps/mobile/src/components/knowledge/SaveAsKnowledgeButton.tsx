import { isEditor } from '@nearhand/shared/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { useSaveCallAsKnowledge } from '../../hooks/knowledge/useSaveCallAsKnowledge';
import { useMember } from '../../hooks/useMember';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Sends a call's recordings and annotated frames to review. */
export function SaveAsKnowledgeButton({ callId }: { callId: string }): ReactNode {
  const { t } = useTranslation();
  const canReview = isEditor(useMember().role);
  const openKnowledge = useOpenKnowledge();
  const { run, busy, itemId } = useSaveCallAsKnowledge(callId);
  if (!itemId) {
    return (
      <Button
        testID="save-as-knowledge"
        variant="tonal"
        icon="book-plus-outline"
        label={t('knowledge.call.save')}
        busy={busy}
        onPress={run}
      />
    );
  }
  return (
    <Notice
      testID="saved-as-knowledge"
      tone="success"
      icon="check"
      title={t('knowledge.call.savedTitle')}
      text={t('knowledge.call.savedMessage')}
      action={
        canReview && (
          <Button variant="text" label={t('knowledge.call.open')} onPress={() => openKnowledge(itemId)} />
        )
      }
    />
  );
}
