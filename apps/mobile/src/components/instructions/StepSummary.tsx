import { describeStepField, describeTransitions } from '@nearhand/shared/instruction-editing';
import { formatStepLabel, joinLabels, type Step } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, type TextTone } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Row } from '../common/Row';

interface DetailLineProps {
  icon: IconName;
  text: string | null;
  tone?: TextTone;
}

function DetailLine({ icon, text, tone = 'secondary' }: DetailLineProps): ReactNode {
  if (!text) return null;
  return (
    <Row>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.detailText}>
        {text}
      </AppText>
    </Row>
  );
}

/** A read-only description of `step`, for use inside a card. `steps` resolves its jump targets. */
export function StepSummary({ step, steps }: { step: Step; steps: readonly Step[] }): ReactNode {
  const { t } = useTranslation();
  const answer = describeStepField(t, step, 'input', steps);
  const attachments = joinLabels(
    describeStepField(t, step, 'media', steps),
    step.board.length > 0 && t('instructions.field.board'),
    describeStepField(t, step, 'source', steps),
  );
  const transitions = describeTransitions(t, step, steps);
  return (
    <>
      <AppText variant="title">{formatStepLabel(t, step)}</AppText>
      {step.body ? <AppText>{step.body}</AppText> : null}
      <DetailLine icon="pencil-outline" text={answer} />
      <DetailLine icon="paperclip" text={attachments} />
      <DetailLine icon="source-branch" tone="primary" text={transitions} />
    </>
  );
}

const styles = StyleSheet.create({ detailText: { flex: 1 } });
