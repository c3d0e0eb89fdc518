import { MAX_OUTCOME_LENGTH } from '@nearhand/shared/reach';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OutcomeDraft } from '../../hooks/calls/useOutcomeDraft';
import { useAction } from '../../hooks/useAction';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { TextField } from '../common/TextField';

export function OutcomeCard({ outcome, canEdit }: { outcome: OutcomeDraft; canEdit: boolean }): ReactNode {
  const { t } = useTranslation();
  const save = useAction(outcome.saveDraft);
  return (
    <Card testID="call-outcome" title={t('calls.summary.outcome')}>
      {canEdit ? (
        <>
          <TextField
            multiline
            hideLabel
            testID="outcome-input"
            label={t('calls.summary.outcome')}
            placeholder={t('calls.summary.outcomePlaceholder')}
            hint={t('calls.summary.outcomeHint')}
            error={
              outcome.isTooLong ? t('calls.summary.outcomeTooLong', { max: MAX_OUTCOME_LENGTH }) : undefined
            }
            value={outcome.text}
            onChangeText={outcome.setText}
          />
          {outcome.isDirty && (
            <Button
              variant="tonal"
              testID="outcome-save"
              label={t('calls.summary.saveOutcome')}
              busy={save.busy}
              onPress={save.run}
            />
          )}
        </>
      ) : (
        <AppText selectable tone={outcome.text ? 'default' : 'secondary'}>
          {outcome.text || t('calls.summary.noOutcome')}
        </AppText>
      )}
    </Card>
  );
}
