import { z } from 'zod';
import { idSchema } from '../core';

export const MEDIA_FOLDERS = ['captures', 'instructions', 'knowledge', 'assets', 'boards'] as const;
export type MediaFolder = (typeof MEDIA_FOLDERS)[number];

const partsSchema = z.object({
  orgId: idSchema,
  folder: z.enum(MEDIA_FOLDERS),
  recordId: idSchema,
  file: z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,99}\.[a-z0-9]{2,5}$/),
});
export type StorageKeyParts = z.infer<typeof partsSchema>;

/** `file` is a name that the app makes, such as an id plus an extension. A person's own file name never enters a key. */
export function storageKeyOf(parts: StorageKeyParts): string {
  const { orgId, folder, recordId, file } = partsSchema.parse(parts);
  return `${orgId}/${folder}/${recordId}/${file}`;
}

export function parseStorageKey(key: string): StorageKeyParts | null {
  const [orgId, folder, recordId, file, ...rest] = key.split('/');
  return rest.length === 0 ? (partsSchema.safeParse({ orgId, folder, recordId, file }).data ?? null) : null;
}

export const storageKeySchema = z
  .string()
  .max(400)
  .refine((key) => parseStorageKey(key) !== null);
