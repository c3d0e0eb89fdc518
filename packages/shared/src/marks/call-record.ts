import { z } from 'zod';
import { idSchema } from '../core';

export const MARKS_FORMAT_VERSION = 1;

/** The fields shared by every marks document of a call. Only `authorId` may write the document. */
export const callRecordSchema = z.object({
  formatVersion: z.literal(MARKS_FORMAT_VERSION),
  id: idSchema,
  orgId: idSchema,
  callId: idSchema,
  authorId: idSchema,
  createdAt: z.number(),
});
export type CallRecord = z.infer<typeof callRecordSchema>;
