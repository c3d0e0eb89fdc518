import type { FileStore } from '@nearhand/shared/offline';
import { warn } from 'firebase-functions/logger';

/** Best effort: the records are already deleted, so a failure leaves only an unreferenced file and a log entry. */
export async function removeFiles(files: FileStore, keys: readonly string[]): Promise<void> {
  await Promise.all(
    [...new Set(keys)].map((key) =>
      files.remove(key).catch((error: unknown) => warn(`Failed to remove key=${key}`, error)),
    ),
  );
}
