import { z } from 'zod';
import { idSchema } from '../core';

export const MEDIA_DIRECTORIES = ['captures', 'instructions', 'knowledge', 'assets', 'boards'] as const;
export type MediaDirectory = (typeof MEDIA_DIRECTORIES)[number];

const partsSchema = z.object({
  orgId: idSchema,
  directory: z.enum(MEDIA_DIRECTORIES),
  recordId: idSchema,
  fileName: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,99}\.[a-z0-9]{2,5}$/),
});
export type StorageKeyParts = z.infer<typeof partsSchema>;

/** `fileName` must be app-generated (an id plus an extension), never a user-supplied name. */
export function buildStorageKey(parts: StorageKeyParts): string {
  const { orgId, directory, recordId, fileName } = partsSchema.parse(parts);
  return `${orgId}/${directory}/${recordId}/${fileName}`;
}

export function parseStorageKey(key: string): StorageKeyParts | null {
  const [orgId, directory, recordId, fileName, ...extraSegments] = key.split('/');
  if (extraSegments.length > 0) return null;
  return partsSchema.safeParse({ orgId, directory, recordId, fileName }).data ?? null;
}

export function getFileName(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

export const storageKeySchema = z
  .string()
  .max(400)
  .refine((key) => parseStorageKey(key) !== null);
