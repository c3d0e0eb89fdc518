import { createPermissionDeniedError, type User } from '@nearhand/shared/core';
import {
  assertStorable,
  parseStorageKey,
  removeMedia,
  signDownloads,
  signUpload,
} from '@nearhand/shared/offline';
import type { Firestore } from 'firebase-admin/firestore';
import { defineHandler, type FeatureModule } from '../core/handler';
import { MEDIA_POLICIES } from './media-policies';
import type { MediaPolicy } from './media-policy.types';

async function isAuthorized(
  check: keyof MediaPolicy,
  member: User,
  key: string,
  db: Firestore,
): Promise<boolean> {
  const keyParts = parseStorageKey(key);
  if (keyParts?.orgId !== member.orgId) return false;
  const policy = MEDIA_POLICIES[keyParts.directory];
  if (!policy) return false;
  return (policy[check] ?? policy.canWrite)(member, keyParts, db);
}

export const offlineModule: FeatureModule = {
  handlers: [
    defineHandler(signDownloads, async ({ keys }, { db, member, files }) => {
      const signKey = async (key: string): Promise<string | null> =>
        (await isAuthorized('canRead', member, key, db)) ? files.sign({ method: 'GET', key }) : null;
      return { urls: await Promise.all(keys.map(signKey)) };
    }),

    defineHandler(signUpload, async ({ key, size }, { db, member, files }) => {
      if (!(await isAuthorized('canWrite', member, key, db))) throw createPermissionDeniedError();
      assertStorable(key, size);
      return {
        putUrl: await files.sign({ method: 'PUT', key, size }),
        headUrl: await files.sign({ method: 'HEAD', key }),
      };
    }),

    defineHandler(removeMedia, async ({ key }, { db, member, files }) => {
      if (!(await isAuthorized('canRemove', member, key, db))) throw createPermissionDeniedError();
      await files.remove(key);
    }),
  ],
};
