import { canBranch, NO_INPUT, isNumericInput, type InputKind, type Step } from './step.schema';

/** A `defaultNext` placeholder for "the following step". It is not a valid step id. */
const NEXT_STEP_PLACEHOLDER = '>';

/** Replaces fall-through targets with the placeholder, so they stay fall-throughs after reordering. */
export function unlinkSteps(steps: readonly Step[]): Step[] {
  return steps.map((step, index) =>
    step.defaultNext === (steps[index + 1]?.id ?? null)
      ? { ...step, defaultNext: NEXT_STEP_PLACEHOLDER }
      : step,
  );
}

/** Renumbers steps and resolves the placeholders from `unlinkSteps`. Explicit jumps keep their target. */
export function linkSteps(steps: readonly Step[]): Step[] {
  return steps.map((step, index) => ({
    ...step,
    order: index + 1,
    defaultNext:
      step.defaultNext === NEXT_STEP_PLACEHOLDER ? (steps[index + 1]?.id ?? null) : step.defaultNext,
  }));
}

/** Renumbers steps and sets each `defaultNext` to the following step. */
export function linkSequentially(steps: readonly Step[]): Step[] {
  return linkSteps(steps.map((step) => ({ ...step, defaultNext: NEXT_STEP_PLACEHOLDER })));
}

export function insertStep(steps: readonly Step[], index: number, step: Step): Step[] {
  const unlinked = unlinkSteps(steps);
  unlinked.splice(index, 0, { ...step, defaultNext: NEXT_STEP_PLACEHOLDER });
  return linkSteps(unlinked);
}

/** The copy is inserted after the original and inherits its `defaultNext`, so both are visited. */
export function duplicateStep(steps: readonly Step[], id: string, copyId: string): Step[] {
  const retarget = (target: string | null): string | null => (target === id ? copyId : target);
  return linkSteps(
    unlinkSteps(steps).flatMap((step) => {
      if (step.id !== id) return [step];
      const branches = step.branches.map((branch) => ({
        ...branch,
        gotoStepId: retarget(branch.gotoStepId),
      }));
      const copy = { ...step, id: copyId, branches, defaultNext: retarget(step.defaultNext) };
      return [step.defaultNext === id ? step : { ...step, defaultNext: NEXT_STEP_PLACEHOLDER }, copy];
    }),
  );
}

export function moveStep(steps: readonly Step[], fromIndex: number, toIndex: number): Step[] {
  const unlinked = unlinkSteps(steps);
  unlinked.splice(toIndex, 0, ...unlinked.splice(fromIndex, 1));
  return linkSteps(unlinked);
}

/** Jumps to the removed step stay dangling for the author to fix: retargeting could skip a safety step. */
export function removeStep(steps: readonly Step[], id: string): Step[] {
  return linkSteps(unlinkSteps(steps).filter((step) => step.id !== id));
}

/** Resets limits and branches unless `kind` has the same answer type. */
export function setInputKind(step: Step, kind: InputKind): Step {
  if (isNumericInput(kind) && isNumericInput(step.input.kind))
    return { ...step, input: { ...step.input, kind } };
  const keepsRules = canBranch(kind) && kind === step.input.kind;
  return { ...step, input: { ...NO_INPUT, kind }, branches: keepsRules ? step.branches : [] };
}
