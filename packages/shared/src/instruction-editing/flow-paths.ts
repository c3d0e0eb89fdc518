import type { Flow, Jump } from './flow-layout';

export const FLOW_GUTTER_WIDTH = 64;
const FIRST_LANE_X = 18;
const MAX_LANE_SPACING = 12;
/** Outgoing lines leave below a node's centre and incoming lines arrive above it, so they never overlap. */
const PORT_OFFSET = 9;

interface RowSize {
  nodeHeight: number;
  rowHeight: number;
}

function buildJumpSegment(
  { from, to }: Jump,
  rowIndex: number,
  x: number,
  { nodeHeight, rowHeight }: RowSize,
): string {
  const isForward = to > from;
  const start =
    rowIndex === from ? `M0 ${nodeHeight / 2 + PORT_OFFSET}H${x}` : `M${x} ${isForward ? 0 : rowHeight}`;
  const end =
    rowIndex === to ? `V${nodeHeight / 2 - PORT_OFFSET}H1m7 -5l-7 5l7 5` : `V${isForward ? rowHeight : 0}`;
  return start + end;
}

/** The SVG path data of the jump lines that cross row `rowIndex`, in that row's coordinates. */
export function buildJumpPaths(
  flow: Flow,
  rowIndex: number,
  size: RowSize,
): { branchPath: string; defaultPath: string } {
  const laneSpacing = Math.min(MAX_LANE_SPACING, (FLOW_GUTTER_WIDTH - FIRST_LANE_X) / flow.laneCount);
  const paths = { branchPath: '', defaultPath: '' };
  for (const jump of flow.jumps) {
    if (rowIndex < Math.min(jump.from, jump.to) || rowIndex > Math.max(jump.from, jump.to)) continue;
    const x = Math.floor(FIRST_LANE_X + jump.lane * laneSpacing);
    paths[jump.condition === null ? 'defaultPath' : 'branchPath'] += buildJumpSegment(
      jump,
      rowIndex,
      x,
      size,
    );
  }
  return paths;
}
