import type { User } from '@nearhand/shared/core';
import type { StorageKeyParts } from '@nearhand/shared/offline';

/**
 * Who may touch the files in one folder of the store. By the time a policy is asked, the caller is known
 * to be an active member of the key's organisation.
 */
export interface MediaPolicy {
  canRead(caller: User, key: StorageKeyParts): boolean | Promise<boolean>;
  /** Covers removing the file too. */
  canWrite(caller: User, key: StorageKeyParts): boolean | Promise<boolean>;
}
