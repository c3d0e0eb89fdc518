import { z } from 'zod';
import { toWesternDigits } from '../core';
import {
  chapterSchema,
  fieldSchema,
  passageTextSchema,
  shortTextSchema,
  titleSchema,
} from './knowledge.schema';

/** Parses "1:05", "1:02:05" or a plain number of seconds. Returns null for any other text. */
function parseTimecode(text: string): number | null {
  const timecode = toWesternDigits(text).trim();
  if (!/^\d{1,4}(?::[0-5]\d){0,2}$/.test(timecode)) return null;
  return timecode.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

function splitKeywords(text: string): string[] {
  return [...new Set(text.split(/[,;،]/).map((keyword) => keyword.trim()))].filter(Boolean);
}

export const chapterFormSchema = z.object({
  startSec: z
    .string()
    .transform(parseTimecode)
    .pipe(z.number({ error: 'knowledge.errors.timecode' })),
  title: chapterSchema.shape.title.min(1),
  keywords: z
    .string()
    .transform(splitKeywords)
    .refine(
      (keywords) => chapterSchema.shape.keywords.safeParse(keywords).success,
      'knowledge.errors.keywords',
    ),
});

export const fieldFormSchema = z.object({
  name: fieldSchema.shape.name,
  label: shortTextSchema.transform((label) => label || null),
  value: fieldSchema.shape.value,
});

export const titleFormSchema = z.object({ title: titleSchema });

export const passageFormSchema = z.object({ text: passageTextSchema });
