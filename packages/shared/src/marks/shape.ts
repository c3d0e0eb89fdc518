import { z } from 'zod';
import { projectPoint, type Homography, type Point } from './homography';

export const MARK_COLORS = ['red', 'amber', 'green', 'blue', 'purple', 'teal'] as const;
export type MarkColor = (typeof MARK_COLORS)[number];

export const SHAPE_KINDS = ['arrow', 'circle', 'freehand', 'text'] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];

export const MAX_SHAPE_POINTS = 500;
export const MAX_MARK_TEXT_LENGTH = 120;
/** Coordinates can leave the 0..1 range when the camera moves during a stroke. */
const MAX_COORDINATE = 8;
const ORIGIN: Point = { x: 0, y: 0 };

/**
 * One mark on a video frame, a photo or a board.
 *
 * `points` is x0, y0, x1, y1… (Firestore rejects nested arrays), normalised to the upright, unmirrored image.
 * An arrow is [tail, tip], a circle is [center, point on the circumference], and a text is [center].
 */
export const shapeSchema = z.object({
  kind: z.enum(SHAPE_KINDS),
  color: z.enum(MARK_COLORS),
  points: z
    .array(z.number().min(-MAX_COORDINATE).max(MAX_COORDINATE))
    .min(2)
    .max(2 * MAX_SHAPE_POINTS)
    .refine((points) => points.length % 2 === 0, 'points must hold an even number of coordinates'),
  text: z.string().max(MAX_MARK_TEXT_LENGTH).nullable(),
});
export type Shape = z.infer<typeof shapeSchema>;

/** A shape with the id that it keeps from pointer-down to storage. */
export interface Mark {
  id: string;
  shape: Shape;
}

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
