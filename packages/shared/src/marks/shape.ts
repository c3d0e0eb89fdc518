import { z } from 'zod';

export const MARK_COLORS = ['red', 'amber', 'green', 'blue', 'purple', 'teal'] as const;
export type MarkColor = (typeof MARK_COLORS)[number];

export const SHAPE_KINDS = ['arrow', 'circle', 'freehand', 'text'] as const;
export type ShapeKind = (typeof SHAPE_KINDS)[number];

export const MAX_SHAPE_POINTS = 500;
export const MAX_MARK_TEXT_LENGTH = 120;

/**
 * What is drawn, on a live picture, a photo or a board alike.
 *
 * `points` is x0, y0, x1, y1… (Firestore refuses nested arrays), each a fraction of the upright, unmirrored
 * picture. An arrow is its tail then its tip, a circle its centre then a point on its rim, a text its centre.
 */
export const shapeSchema = z.object({
  kind: z.enum(SHAPE_KINDS),
  color: z.enum(MARK_COLORS),
  points: z
    .array(z.number().min(-8).max(8))
    .min(2)
    .max(2 * MAX_SHAPE_POINTS)
    .refine((points) => points.length % 2 === 0),
  text: z.string().max(MAX_MARK_TEXT_LENGTH).nullable(),
});
export type Shape = z.infer<typeof shapeSchema>;
