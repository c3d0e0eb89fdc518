import { isEditor } from '@nearhand/shared/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenKnowledge } from '../../hooks/knowledge/useOpenKnowledge';
import { useSaveCallAsKnowledge } from '../../hooks/knowledge/useSaveCallAsKnowledge';
import { useCaptures } from '../../hooks/offline/useCaptures';
import { useLive } from '../../hooks/useLive';
import { useMember } from '../../hooks/useMember';
import { createAnnotationsSource } from '../../services/marks/marks.api';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';

/** Sends a call's recordings and annotated frames to review. Renders nothing if the call has neither. */
export function SaveAsKnowledgeButton({ callId }: { callId: string }): ReactNode {
  const { t } = useTranslation();
  const { role, orgId } = useMember();
  const canReview = isEditor(role);
  const hasRecording = useCaptures({ callId }).data?.some(({ type }) => type === 'video');
  const annotationCount = useLive(createAnnotationsSource({ orgId, callId })).data?.length;
  const openKnowledge = useOpenKnowledge();
  const { run, busy, itemId } = useSaveCallAsKnowledge(callId);
  if (!hasRecording && !annotationCount) return null;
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
