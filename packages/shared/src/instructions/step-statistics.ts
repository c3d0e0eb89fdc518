import type { Run } from './run.types';
import type { Step } from './step.schema';

export interface StepStatistics {
  step: Step;
  /** The number of runs that answered this step. */
  runCount: number;
  /** The median of each run's total time on the step. A mean would be skewed by outliers. */
  medianMs: number;
  /** The number of those runs with an out-of-range value. */
  outOfRangeCount: number;
}

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 2;
}

export function computeStepStatistics(steps: readonly Step[], runs: readonly Run[]): StepStatistics[] {
  const visits = new Map(
    steps.map((step) => [step.id, new Map<string, { durationMs: number; outOfRange: boolean }>()]),
  );
  for (const run of runs) {
    for (const { stepId, shownAt, at, outOfRange } of run.answers) {
      const before = visits.get(stepId)?.get(run.id) ?? { durationMs: 0, outOfRange: false };
      visits
        .get(stepId)
        ?.set(run.id, {
          durationMs: before.durationMs + at - shownAt,
          outOfRange: before.outOfRange || outOfRange,
        });
    }
  }
  return steps.map((step) => {
    const perRun = [...(visits.get(step.id)?.values() ?? [])];
    return {
      step,
      runCount: perRun.length,
      medianMs: computeMedian(perRun.map(({ durationMs }) => durationMs)),
      outOfRangeCount: perRun.filter(({ outOfRange }) => outOfRange).length,
    };
  });
}
