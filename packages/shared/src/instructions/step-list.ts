import { canBranch, NO_INPUT, takesNumber, type InputKind, type Step } from './step.schema';

/** Stands for "whichever step comes next" while a list is rearranged. No step can have this id. */
const FOLLOWING = '>';

/** Marks the steps that simply lead to the next one, so that they still will wherever they end up. */
export function loosenSteps(steps: readonly Step[]): Step[] {
  return steps.map((step, index) =>
    step.defaultNext === (steps[index + 1]?.id ?? null) ? { ...step, defaultNext: FOLLOWING } : step,
  );
}

/** Numbers loosened steps and points each at the one that now follows it. Deliberate jumps keep their target. */
export function fastenSteps(steps: readonly Step[]): Step[] {
  return steps.map((step, index) => ({
    ...step,
    order: index + 1,
    defaultNext: step.defaultNext === FOLLOWING ? (steps[index + 1]?.id ?? null) : step.defaultNext,
  }));
}

/** Numbers the steps and lets each lead to the next. */
export function inSequence(steps: readonly Step[]): Step[] {
  return fastenSteps(steps.map((step) => ({ ...step, defaultNext: FOLLOWING })));
}

export function insertStep(steps: readonly Step[], index: number, step: Step): Step[] {
  const loose = loosenSteps(steps);
  loose.splice(index, 0, { ...step, defaultNext: FOLLOWING });
  return fastenSteps(loose);
}

/** The copy follows the original and takes over its way on, so both are visited. */
export function duplicateStep(steps: readonly Step[], id: string, copyId: string): Step[] {
  const retarget = (target: string | null): string | null => (target === id ? copyId : target);
  return fastenSteps(
    loosenSteps(steps).flatMap((step) => {
      if (step.id !== id) return [step];
      const branches = step.branches.map((branch) => ({
        ...branch,
        gotoStepId: retarget(branch.gotoStepId),
      }));
      const copy = { ...step, id: copyId, branches, defaultNext: retarget(step.defaultNext) };
      return [step.defaultNext === id ? step : { ...step, defaultNext: FOLLOWING }, copy];
    }),
  );
}

export function moveStep(steps: readonly Step[], from: number, to: number): Step[] {
  const loose = loosenSteps(steps);
  loose.splice(to, 0, ...loose.splice(from, 1));
  return fastenSteps(loose);
}

/** A jump to the removed step is left for the author to redirect: a guess could skip a safety step. */
export function removeStep(steps: readonly Step[], id: string): Step[] {
  return fastenSteps(loosenSteps(steps).filter((step) => step.id !== id));
}

/** Limits and rules survive only where they still mean the same. */
export function withInputKind(step: Step, kind: InputKind): Step {
  if (takesNumber(kind) && takesNumber(step.input.kind)) return { ...step, input: { ...step.input, kind } };
  const keepsRules = canBranch(kind) && kind === step.input.kind;
  return { ...step, input: { ...NO_INPUT, kind }, branches: keepsRules ? step.branches : [] };
}
