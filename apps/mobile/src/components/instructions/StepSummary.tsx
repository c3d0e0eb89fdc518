import { describeStepField, describeTransitions } from '@nearhand/shared/instruction-editing';
import { formatStepLabel, joinLabels, type Step } from '@nearhand/shared/instructions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';

/** A read-only description of `step`, for use inside a card. `steps` resolves its jump targets. */
export function StepSummary({ step, steps }: { step: Step; steps: readonly Step[] }): ReactNode {
  const { t } = useTranslation();
  const details = joinLabels(
    ...(['input', 'media', 'source'] as const).map((field) => describeStepField(t, step, field, steps)),
  );
  const transitions = describeTransitions(t, step, steps);
  return (
    <>
      <AppText variant="title">{formatStepLabel(t, step)}</AppText>
      {step.body ? <AppText>{step.body}</AppText> : null}
      {details ? (
        <AppText variant="detail" tone="secondary">
          {details}
        </AppText>
      ) : null}
      {transitions ? (
        <AppText variant="label" tone="primary">
          {transitions}
        </AppText>
      ) : null}
    </>
  );
}
