import { INSTRUCTION_LIMITS } from '@nearhand/shared/instructions';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { TextField } from '../../common/TextField';

interface StepBodyFieldProps {
  stepId: string;
  body: string;
  actions: StepActions;
}

export const StepBodyField = memo(function StepBodyField({
  stepId,
  body,
  actions,
}: StepBodyFieldProps): ReactNode {
  const { t } = useTranslation();
  const maxLength = INSTRUCTION_LIMITS.bodyLength;
  return (
    <TextField
      multiline
      testID="step-body-field"
      label={t('instructions.field.body')}
      maxLength={maxLength}
      hint={body.length >= maxLength ? t('instructions.editor.bodyFull', { max: maxLength }) : undefined}
      value={body}
      onChangeText={(text) => actions.updateStep(stepId, () => ({ body: text }), 'body')}
    />
  );
});
