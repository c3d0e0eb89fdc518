import { z } from 'zod';
import { idSchema } from '../core';
import { KNOWLEDGE_LIMITS } from './limits';

export const FIELD_NAMES = [
  'tag',
  'maker',
  'model',
  'serial',
  'power',
  'voltage',
  'speed',
  'rating',
  'partNumber',
  'limit',
] as const;
export type FieldName = (typeof FIELD_NAMES)[number];

export const shortTextSchema = z.string().trim().max(KNOWLEDGE_LIMITS.titleLength);
export const titleSchema = shortTextSchema.min(1);
export const passageTextSchema = z.string().trim().min(1).max(KNOWLEDGE_LIMITS.passageLength);

/** A page of a document, or a second of a video. */
const sourceLocationSchema = z.object({
  page: z.int().positive().nullable(),
  startSec: z.number().nonnegative().nullable(),
});
export type SourceLocation = z.infer<typeof sourceLocationSchema>;

export const fieldSchema = sourceLocationSchema.extend({
  name: z.enum(FIELD_NAMES),
  /** The quantity that a rating or limit applies to, as the source names it. */
  label: shortTextSchema.nullable(),
  value: titleSchema,
});
export type ExtractedField = z.infer<typeof fieldSchema>;

export const chapterSchema = z.object({
  startSec: z.number().nonnegative(),
  title: shortTextSchema,
  keywords: z
    .array(z.string().trim().min(1).max(KNOWLEDGE_LIMITS.keywordLength))
    .max(KNOWLEDGE_LIMITS.keywordCount),
});
export type ChapterDetails = z.infer<typeof chapterSchema>;

/**
 * One correction by an author. `previous` is the value that the author saw (null adds) and `next` replaces it
 * (null removes). The server rejects an edit whose `previous` is no longer stored.
 */
export const knowledgeEditSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('title'), previous: titleSchema, next: titleSchema }),
  z.strictObject({
    kind: z.literal('field'),
    previous: fieldSchema.nullable(),
    next: fieldSchema.nullable(),
  }),
  z.strictObject({
    kind: z.literal('chapter'),
    previous: chapterSchema.nullable(),
    next: chapterSchema.nullable(),
  }),
  z.strictObject({
    kind: z.literal('passage'),
    chunkIndex: z.int().nonnegative(),
    passageIndex: z.int().nonnegative(),
    previous: passageTextSchema,
    next: passageTextSchema.nullable(),
  }),
  z.strictObject({ kind: z.literal('asset'), assetId: idSchema, isLinked: z.boolean() }),
]);
export type KnowledgeEdit = z.infer<typeof knowledgeEditSchema>;
