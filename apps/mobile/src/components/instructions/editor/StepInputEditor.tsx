import {
  INPUT_KINDS,
  INSTRUCTION_LIMITS,
  isNumericInput,
  setInputKind,
  type StepInput,
} from '@nearhand/shared/instructions';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { makeStyles } from '../../../theme';
import { ChipGroup } from '../../common/ChipGroup';
import { Field } from '../../common/Field';
import { Row } from '../../common/Row';
import { TextField } from '../../common/TextField';
import { NumberField } from './NumberField';

interface StepInputEditorProps {
  stepId: string;
  input: StepInput;
  actions: StepActions;
}

export const StepInputEditor = memo(function StepInputEditor({
  stepId,
  input,
  actions,
}: StepInputEditorProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('instructions.field.input');

  function setInputField<Name extends keyof StepInput>(name: Name, value: StepInput[Name]): void {
    actions.updateStep(stepId, (step) => ({ input: { ...step.input, [name]: value } }), name);
  }

  return (
    <>
      <Field label={label} hint={input.kind === 'reading' ? t('instructions.editor.readingHint') : undefined}>
        <ChipGroup
          label={label}
          options={INPUT_KINDS.map((kind) => ({ value: kind, label: t(`instructions.inputKind.${kind}`) }))}
          value={input.kind}
          onChange={(kind) => actions.updateStep(stepId, (step) => setInputKind(step, kind))}
        />
      </Field>
      {isNumericInput(input.kind) && (
        <Row wrap style={styles.fields}>
          <TextField
            testID="step-unit"
            label={t('instructions.record.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={INSTRUCTION_LIMITS.unitLength}
            value={input.unit ?? ''}
            onChangeText={(unit) => setInputField('unit', unit || null)}
            style={styles.field}
          />
          {(['min', 'max'] as const).map((limit) => (
            <NumberField
              key={limit}
              testID={`step-${limit}`}
              label={t(`instructions.record.${limit}`)}
              value={input[limit]}
              onChange={(value) => setInputField(limit, value)}
              style={styles.field}
            />
          ))}
        </Row>
      )}
    </>
  );
});

const useStyles = makeStyles(({ textScale }) => ({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 72 * textScale },
}));
