import type { Step } from '../instructions';

/** An edge other than the fall-through. `from` and `to` are step indexes; `steps.length` is the finish node. */
export interface Jump {
  from: number;
  to: number;
  /** Null for the `defaultNext` edge. */
  condition: string | null;
  /** Overlapping jumps get different lanes; shorter jumps get lower lane indexes. */
  lane: number;
}

export interface Flow {
  /** For each step, whether `defaultNext` is the following step. */
  fallsThrough: boolean[];
  jumps: Jump[];
  laneCount: number;
}

export function computeFlowLayout(steps: readonly Step[]): Flow {
  const rowIndexes = new Map<string | null, number>(steps.map((step, index) => [step.id, index])).set(
    null,
    steps.length,
  );
  const fallsThrough = steps.map((step, index) => rowIndexes.get(step.defaultNext) === index + 1);
  const edges = steps.flatMap((step, from) =>
    [
      ...step.branches,
      ...(fallsThrough[from] ? [] : [{ condition: null, gotoStepId: step.defaultNext }]),
    ].flatMap(({ condition, gotoStepId }) => {
      const to = rowIndexes.get(gotoStepId);
      return to === undefined
        ? []
        : [{ from, to, condition, top: Math.min(from, to), bottom: Math.max(from, to) }];
    }),
  );

  const lanes: { top: number; bottom: number }[][] = [];
  const jumps = edges
    .sort((a, b) => a.bottom - a.top - (b.bottom - b.top))
    .map(({ top, bottom, ...edge }): Jump => {
      const freeLane = lanes.findIndex((spans) =>
        spans.every((span) => span.bottom < top || span.top > bottom),
      );
      const lane = freeLane === -1 ? lanes.length : freeLane;
      (lanes[lane] ??= []).push({ top, bottom });
      return { ...edge, lane };
    });
  return { fallsThrough, jumps, laneCount: lanes.length };
}
