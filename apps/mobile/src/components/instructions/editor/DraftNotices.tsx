import {
  DETAILS_CONFLICT,
  ORDER_CONFLICT,
  type DraftSession,
  type DraftState,
} from '@nearhand/shared/instruction-editing';
import { formatStepLabel, type Step } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../../services/toast';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Row';

interface DraftNoticesProps {
  state: DraftState;
  session: DraftSession;
  onStartNewDraft: () => void;
}

/** Explains a failed save, a merge conflict or a closed draft, with the action that resolves it. */
export function DraftNotices({
  state: { status, content },
  session,
  onStartNewDraft,
}: DraftNoticesProps): ReactNode {
  const { t } = useTranslation();

  function describeConflict(conflict: string, steps: readonly Step[]): string {
    if (conflict === DETAILS_CONFLICT) return t('instructions.details.title');
    if (conflict === ORDER_CONFLICT) return t('instructions.conflict.order');
    const step = steps.find(({ id }) => id === conflict);
    return step ? formatStepLabel(t, step) : '';
  }

  if (status.kind === 'failed') {
    const retryButton = <Button variant="text" label={t('common.retry')} onPress={() => session.flush()} />;
    return (
      <Notice
        testID="save-failed"
        tone="warning"
        title={describeError(status.error)}
        text={t('instructions.editor.keptOnDevice')}
        action={retryButton}
      />
    );
  }
  if (status.kind === 'closed') {
    const newDraftButton = <Button label={t('instructions.editor.newDraft')} onPress={onStartNewDraft} />;
    return (
      <Notice
        testID="draft-closed"
        tone="warning"
        text={t('instructions.editor.closed')}
        action={newDraftButton}
      />
    );
  }
  if (status.kind !== 'conflict') return null;

  const allSteps = [...status.theirs.content.steps, ...content.steps];
  return (
    <Notice
      testID="draft-conflict"
      tone="error"
      title={t('instructions.conflict.title', { name: status.theirs.editedByName })}
      text={t('instructions.conflict.message', {
        parts: status.conflicts.map((conflict) => describeConflict(conflict, allSteps)).join('; '),
      })}
      action={
        <Row wrap>
          <Button
            testID="keep-theirs"
            label={t('instructions.conflict.keepTheirs')}
            onPress={() => session.resolveConflict('theirs')}
          />
          <Button
            testID="keep-mine"
            label={t('instructions.conflict.keepMine')}
            onPress={() => session.resolveConflict('mine')}
          />
        </Row>
      }
    />
  );
}
