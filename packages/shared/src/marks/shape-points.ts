import { projectPoint, type Homography, type Point } from './homography';
import type { Shape } from './shape';

/** Coordinates can leave the 0..1 range when the camera moves during a stroke. */
export const MAX_COORDINATE = 8;
const ORIGIN: Point = { x: 0, y: 0 };

export function getShapePoints({ points }: Pick<Shape, 'points'>): Point[] {
  return Array.from({ length: Math.floor(points.length / 2) }, (_, index) => ({
    x: points[2 * index] ?? 0,
    y: points[2 * index + 1] ?? 0,
  }));
}

/** Four decimals resolve 0.2 px on a 1920 px photo. NaN and -0 become 0. */
function quantizeCoordinate(value: number): number {
  const clamped = Math.max(-MAX_COORDINATE, Math.min(MAX_COORDINATE, value));
  return Math.round(clamped * 1e4) / 1e4 || 0;
}

export function flattenPoints(points: readonly Point[]): number[] {
  return points.flatMap(({ x, y }) => [quantizeCoordinate(x), quantizeCoordinate(y)]);
}

function getMidrange(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** The point that `shape` refers to: an arrow's tip, otherwise its center. */
export function getAnchorPoint(shape: Shape): Point {
  const points = getShapePoints(shape);
  if (shape.kind === 'arrow') return points.at(-1) ?? ORIGIN;
  if (shape.kind !== 'freehand') return points[0] ?? ORIGIN;
  return { x: getMidrange(points.map(({ x }) => x)), y: getMidrange(points.map(({ y }) => y)) };
}

export function transformShape({ kind, color, text, points }: Shape, transform: Homography): Shape {
  const projected = getShapePoints({ points }).map((point) => projectPoint(transform, point));
  return { kind, color, text, points: flattenPoints(projected) };
}

/** Whether a normalised point lies within the image bounds. */
export function isInsideImage({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}
