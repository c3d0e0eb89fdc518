import { z } from 'zod';
import { MAX_COORDINATE } from './shape-points';

export const MARK_COLORS = ['red', 'amber', 'green', 'blue', 'purple', 'teal'] as const;
export type MarkColor = (typeof MARK_COLORS)[number];

export const SHAPE_KINDS = ['arrow', 'circle', 'freehand', 'text'] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];

export const MAX_SHAPE_POINTS = 500;
export const MAX_MARK_TEXT_LENGTH = 120;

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
