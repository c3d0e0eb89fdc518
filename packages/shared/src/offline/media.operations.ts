import { z } from 'zod';
import { defineOperation, ROLES } from '../core';
import { getMimeType } from './file-types';
import type { UploadUrls } from './media-store.types';
import { storageKeySchema } from './storage-key';

/** Lifetime of a signed URL. A transfer that starts before expiry may finish after it. */
export const SIGNED_URL_TTL_SECONDS = 60 * 60;
export const MAX_SIGNED_KEY_COUNT = 50;

/** Headers covered by a PUT signature. `if-none-match` stops an unexpired URL from overwriting the file. */
export function buildUploadHeaders(key: string): Record<string, string> {
  return { 'content-type': getMimeType(key), 'if-none-match': '*' };
}

/** Returns one URL per key, in order; null for a key that the caller may not read. */
export const signDownloads = defineOperation<{ urls: (string | null)[] }>()({
  name: 'offline.signDownloads',
  access: ROLES,
  input: z.strictObject({ keys: z.array(storageKeySchema).min(1).max(MAX_SIGNED_KEY_COUNT) }),
});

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
