import { z } from 'zod';
import { idSchema } from '../core';
import { shapeSchema } from './shape';

/** About 150 kB of JPEG; a 640-pixel frame needs a quarter of that. */
export const MAX_FRAME_LENGTH = 200_000;

const inCall = { id: idSchema, orgId: idSchema, callId: idSchema, authorId: idSchema, createdAt: z.number() };

export const annotationSchema = shapeSchema.extend({
  ...inCall,
  authorName: z.string().max(200),
  /** The participant whose picture was drawn on. */
  subjectId: idSchema,
  frameCaptureId: idSchema,
  /** The mark's point on the tracked plane. A mark on a frozen frame has none. */
  anchor: z.object({ x: z.number(), y: z.number(), z: z.literal(0) }).nullable(),
});
export type Annotation = z.infer<typeof annotationSchema>;

export const framePictureSchema = z.object({
  width: z.int().min(1).max(2048),
  height: z.int().min(1).max(2048),
  /** Base64. */
  jpeg: z.string().max(MAX_FRAME_LENGTH),
});
export type FramePicture = z.infer<typeof framePictureSchema>;

/** The video frame that marks were drawn on: what trackers look for, and what is shown when they cannot. */
export const frameCaptureSchema = framePictureSchema.extend({ ...inCall, subjectId: idSchema });
export type FrameCapture = z.infer<typeof frameCaptureSchema>;

export function frameUri({ jpeg }: FramePicture): string {
  return `data:image/jpeg;base64,${jpeg}`;
}
