import { getDistance, type Point } from './homography';
import type { Shape } from './shape';
import { getShapePoints } from './shape-points';
import type { Size } from './viewport';

const ARROWHEAD_ANGLE_RADIANS = 0.5;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** The path ends at `tip`. */
function buildArrowPath(tail: Point, tip: Point, strokeWidth: number): string {
  const headLength = Math.min(6 * strokeWidth, 0.6 * getDistance(tail, tip));
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const [left, right] = [shaftAngle - ARROWHEAD_ANGLE_RADIANS, shaftAngle + ARROWHEAD_ANGLE_RADIANS].map(
    (angle) =>
      formatPoint({ x: tip.x + headLength * Math.cos(angle), y: tip.y + headLength * Math.sin(angle) }),
  );
  return `M${left}L${formatPoint(tip)}L${right}M${formatPoint(tail)}L${formatPoint(tip)}`;
}

function buildCirclePath({ x, y }: Point, radius: number): string {
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 1 0 `;
  const left = formatPoint({ x: x - radius, y });
  const right = formatPoint({ x: x + radius, y });
  return `M${left}${arc}${right}${arc}${left}`;
}

/** Quadratic curves through the segment midpoints smooth the corners between pointer samples. */
function buildFreehandPath(first: Point, rest: Point[]): string {
  if (rest.length === 0) return `M${formatPoint(first)}h0.1`;
  const curves = rest.map((point, index) => {
    const next = rest[index + 1] ?? point;
    return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
  });
  return `M${formatPoint(first)}${curves.join('')}`;
}

/** The SVG path data of an arrow, circle or freehand `shape` on an image of `imageSize`. */
export function buildShapePath(shape: Shape, imageSize: Size, strokeWidth: number): string {
  const [first, ...rest] = getShapePoints(shape).map(({ x, y }) => ({
    x: x * imageSize.width,
    y: y * imageSize.height,
  }));
  if (!first) return '';
  const second = rest[0] ?? first;
  if (shape.kind === 'arrow') return buildArrowPath(first, second, strokeWidth);
  if (shape.kind === 'circle') return buildCirclePath(first, getDistance(first, second));
  return buildFreehandPath(first, rest);
}
