import type { User } from '@nearhand/shared/core';
import type { StorageKeyParts } from '@nearhand/shared/offline';
import type { Firestore } from 'firebase-admin/firestore';

/** `caller` is already verified to be an active member of `key.orgId`. */
type AccessCheck = (caller: User, key: StorageKeyParts, db: Firestore) => boolean | Promise<boolean>;

/** Authorizes access to the keys of one media directory. */
export interface MediaPolicy {
  canRead: AccessCheck;
  canWrite: AccessCheck;
  /** Defaults to `canWrite`. */
  canRemove?: AccessCheck;
}
