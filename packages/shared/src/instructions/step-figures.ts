import type { Run } from './run.types';
import type { Step } from './step.schema';

export interface StepFigures {
  step: Step;
  /** How many runs came to this step. */
  runs: number;
  /** The middle one of those runs' total times on it. A mean would be bent by one lunch break. */
  medianMs: number;
  /** How many of those runs had a value out of range on it. */
  outOfRange: number;
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

export function stepFigures(steps: readonly Step[], runs: readonly Run[]): StepFigures[] {
  const visits = new Map(
    steps.map((step) => [step.id, new Map<string, { ms: number; outOfRange: boolean }>()]),
  );
  for (const run of runs) {
    for (const { stepId, shownAt, at, outOfRange } of run.answers) {
      const before = visits.get(stepId)?.get(run.id) ?? { ms: 0, outOfRange: false };
      visits
        .get(stepId)
        ?.set(run.id, { ms: before.ms + at - shownAt, outOfRange: before.outOfRange || outOfRange });
    }
  }
  return steps.map((step) => {
    const perRun = [...(visits.get(step.id)?.values() ?? [])];
    return {
      step,
      runs: perRun.length,
      medianMs: median(perRun.map(({ ms }) => ms)),
      outOfRange: perRun.filter(({ outOfRange }) => outOfRange).length,
    };
  });
}
