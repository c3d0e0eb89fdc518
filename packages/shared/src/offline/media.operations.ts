import { z } from 'zod';
import { defineOperation, ROLES } from '../core';
import { storageKeySchema } from './storage-key';

/** How long a signed address works. A transfer that has begun by then may finish. */
export const SIGNED_URL_SECONDS = 60 * 60;
export const MOST_KEYS_SIGNED = 50;

/** One address per key, in order; null for a key that the caller may not read. */
export const signDownloads = defineOperation<{ urls: (string | null)[] }>()({
  name: 'offline.signDownloads',
  access: ROLES,
  input: z.strictObject({ keys: z.array(storageKeySchema).min(1).max(MOST_KEYS_SIGNED) }),
});

export interface UploadUrls {
  /** Takes a PUT of exactly the stated size, with the type of the key's extension. */
  putUrl: string;
  /** Takes a HEAD, to confirm that the store holds the whole file. */
  headUrl: string;
}

export const signUpload = defineOperation<UploadUrls>()({
  name: 'offline.signUpload',
  access: ROLES,
  input: z.strictObject({ key: storageKeySchema, size: z.int().nonnegative() }),
});

export const removeMedia = defineOperation()({
  name: 'offline.removeMedia',
  access: ROLES,
  input: z.strictObject({ key: storageKeySchema }),
});
