import type { Step } from '../instructions';

/** A way on that is not simply the next row. Rows count from 0, and the row after the last step is the finish. */
export interface Jump {
  from: number;
  to: number;
  /** Null for the step's default. */
  condition: string | null;
  /** Jumps that pass the same row run in different lanes, the shortest innermost. */
  lane: number;
}

export interface Flow {
  /** For each step, whether its default is the row below. */
  leadsDown: boolean[];
  jumps: Jump[];
  laneCount: number;
}

export function layOutFlow(steps: readonly Step[]): Flow {
  const rows = new Map<string | null, number>(steps.map((step, index) => [step.id, index])).set(
    null,
    steps.length,
  );
  const leadsDown = steps.map((step, index) => rows.get(step.defaultNext) === index + 1);
  const ways = steps.flatMap((step, from) =>
    [
      ...step.branches,
      ...(leadsDown[from] ? [] : [{ condition: null, gotoStepId: step.defaultNext }]),
    ].flatMap(({ condition, gotoStepId }) => {
      const to = rows.get(gotoStepId);
      return to === undefined
        ? []
        : [{ from, to, condition, top: Math.min(from, to), foot: Math.max(from, to) }];
    }),
  );

  const lanes: { top: number; foot: number }[][] = [];
  const jumps = ways
    .sort((a, b) => a.foot - a.top - (b.foot - b.top))
    .map(({ top, foot, ...way }): Jump => {
      const free = lanes.findIndex((taken) => taken.every((span) => span.foot < top || span.top > foot));
      const lane = free === -1 ? lanes.length : free;
      (lanes[lane] ??= []).push({ top, foot });
      return { ...way, lane };
    });
  return { leadsDown, jumps, laneCount: lanes.length };
}
