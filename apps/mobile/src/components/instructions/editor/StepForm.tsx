import {
  INSTRUCTION_LIMITS,
  isBlockingFinding,
  type Finding,
  type Step,
} from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StepActions } from '../../../hooks/instructions/useStepActions';
import { Notice } from '../../common/Notice';
import { Row } from '../../common/Row';
import { TextField } from '../../common/TextField';
import { RulesEditor } from './RulesEditor';
import { StepAttachmentsEditor } from './StepAttachmentsEditor';
import { StepBodyField } from './StepBodyField';
import { StepInputEditor } from './StepInputEditor';
import { StepToolbar } from './StepToolbar';

interface StepFormProps {
  instructionId: string;
  step: Step;
  allSteps: readonly Step[];
  findings: readonly Finding[];
  actions: StepActions;
}

/** The sections are memoised and take single fields, so a keystroke does not re-render the others. */
export function StepForm({ instructionId, step, allSteps, findings, actions }: StepFormProps): ReactNode {
  const { t } = useTranslation();
  const { id: stepId, input } = step;
  const findingsByCode = new Map(findings.map((finding) => [finding.code, finding]));
  findingsByCode.delete('titleMissing');

  return (
    <>
      <Row style={styles.titleRow}>
        <TextField
          testID="step-title-field"
          autoFocus={step.title === ''}
          label={t('instructions.field.title')}
          placeholder={t('instructions.editor.titlePlaceholder')}
          maxLength={INSTRUCTION_LIMITS.titleLength}
          value={step.title}
          onChangeText={(title) => actions.updateStep(stepId, () => ({ title }), 'title')}
          style={styles.title}
        />
        <StepToolbar stepId={stepId} index={step.order - 1} stepCount={allSteps.length} actions={actions} />
      </Row>
      <StepBodyField stepId={stepId} body={step.body} actions={actions} />
      <StepAttachmentsEditor
        instructionId={instructionId}
        stepId={stepId}
        media={step.media}
        source={step.source}
        board={step.board}
        actions={actions}
      />
      <StepInputEditor stepId={stepId} input={input} actions={actions} />
      <RulesEditor
        stepId={stepId}
        input={input}
        branches={step.branches}
        defaultNext={step.defaultNext}
        targetSteps={allSteps}
        actions={actions}
      />
      {[...findingsByCode.values()].map((finding) => (
        <Notice
          key={finding.code}
          testID="step-finding"
          icon="alert"
          tone={isBlockingFinding(finding) ? 'error' : 'warning'}
          text={t(`instructions.finding.${finding.code}`)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // On a phone the toolbar wraps to its own line above the title.
  titleRow: { flexWrap: 'wrap-reverse', alignItems: 'flex-start' },
  title: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
});
