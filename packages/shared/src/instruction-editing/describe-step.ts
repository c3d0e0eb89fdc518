import type { Translate } from '../i18n/message.types';
import { formatRange, formatStepLabel, joinLabels, type Step } from '../instructions';
import { summarizeCondition } from './clauses';
import type { StepField } from './diff-steps';

function describeTarget(t: Translate, targetId: string | null, steps: readonly Step[]): string {
  if (targetId === null) return t('instructions.runner.finish');
  const target = steps.find(({ id }) => id === targetId);
  return target ? formatStepLabel(t, target) : t('instructions.changes.deletedStep');
}

/** A readable form of one field of `step`, or an empty string if the field is empty. */
export function describeStepField(
  t: Translate,
  step: Step,
  field: StepField,
  steps: readonly Step[],
): string {
  switch (field) {
    case 'title':
    case 'body':
      return step[field];
    case 'input':
      if (step.input.kind === 'none') return '';
      return joinLabels(
        t(`instructions.inputKind.${step.input.kind}`),
        formatRange(t, step.input) ?? step.input.unit,
      );
    case 'branches':
      return step.branches
        .map(({ condition, gotoStepId }) =>
          t('instructions.rule.jump', {
            condition: summarizeCondition(t, condition),
            target: describeTarget(t, gotoStepId, steps),
          }),
        )
        .join('\n');
    case 'defaultNext':
      return describeTarget(t, step.defaultNext, steps);
    case 'media':
      return joinLabels(
        ...step.media.map((media) =>
          media.kind === 'link' ? media.url : t(`instructions.media.${media.kind}`),
        ),
      );
    case 'source':
      return joinLabels(
        step.source?.title,
        step.source?.page ? t('instructions.source.page', { page: step.source.page }) : null,
      );
    case 'board':
      return step.board.length > 0 ? t('instructions.changes.boardItems', { total: step.board.length }) : '';
  }
}

/** The step's rules, and its default target unless that is simply the following step. One line each. */
export function describeTransitions(t: Translate, step: Step, steps: readonly Step[]): string {
  const fallsThrough = step.defaultNext === (steps[step.order]?.id ?? null);
  const defaultLabel = t(
    step.branches.length > 0 ? 'instructions.rule.otherwise' : 'instructions.rule.always',
  );
  const lines = [
    describeStepField(t, step, 'branches', steps),
    !fallsThrough && `${defaultLabel} ${describeTarget(t, step.defaultNext, steps)}`,
  ];
  return lines.filter(Boolean).join('\n');
}
