import { z } from 'zod';
import { idSchema } from '../core';
import { callRecordSchema } from './call-record';
import { shapeSchema } from './shape';

/** Keeps a frame document under Firestore's 1 MiB limit. */
const MAX_FRAME_BASE64_LENGTH = 900_000;
/** A call loads its newest annotations up to this count. */
export const MAX_CALL_ANNOTATIONS = 1000;

export const annotationSchema = callRecordSchema.extend({
  ...shapeSchema.shape,
  authorName: z.string().max(200),
  /** The participant whose video was annotated. */
  subjectId: idSchema,
  frameCaptureId: idSchema,
  /** The mark's point on the tracked plane. Null for a mark on a frozen frame. */
  anchor: z.object({ x: z.number(), y: z.number(), z: z.literal(0) }).nullable(),
});
export type Annotation = z.infer<typeof annotationSchema>;

const encodedFrameSchema = z.object({
  width: z.int().min(1).max(8192),
  height: z.int().min(1).max(8192),
  jpegBase64: z.string().max(MAX_FRAME_BASE64_LENGTH),
});
export type EncodedFrame = z.infer<typeof encodedFrameSchema>;

/** The video frame that a mark was drawn on: the tracker's reference image, and the frozen-frame fallback. */
export const frameCaptureSchema = callRecordSchema.extend({
  ...encodedFrameSchema.shape,
  subjectId: idSchema,
});
export type FrameCapture = z.infer<typeof frameCaptureSchema>;

export function getFrameUri({ jpegBase64 }: EncodedFrame): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}
