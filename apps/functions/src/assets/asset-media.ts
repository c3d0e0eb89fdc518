import { ASSET_FILE_FIELDS, setAssetFile } from '@nearhand/shared/assets';
import { AppError, createPermissionDeniedError } from '@nearhand/shared/core';
import { getFileType, parseStorageKey } from '@nearhand/shared/offline';
import { defineHandler } from '../core/handler';
import { removeFiles } from '../offline/remove-files';
import { getAssetRef, requireOrgAsset } from './asset-documents';

export const handleSetAssetFile = defineHandler(
  setAssetFile,
  async ({ assetId, kind, storageKey }, { db, files, member, now }) => {
    if (storageKey) {
      const { orgId, directory, recordId } = parseStorageKey(storageKey) ?? {};
      if (orgId !== member.orgId || directory !== 'assets' || recordId !== assetId)
        throw createPermissionDeniedError();
      if (getFileType(storageKey)?.kind !== kind)
        throw new AppError('invalid-argument', 'offline.errors.fileType');
      if (!(await files.getSize(storageKey)))
        throw new AppError('failed-precondition', 'assets.errors.fileMissing');
    }
    const reference = getAssetRef(db, assetId);
    const field = ASSET_FILE_FIELDS[kind];
    const previousKey = await db.runTransaction(async (transaction) => {
      const existing = requireOrgAsset(await transaction.get(reference), member.orgId);
      transaction.update(reference, { [field]: storageKey, updatedAt: now() });
      return existing[field];
    });
    if (previousKey && previousKey !== storageKey) await removeFiles(files, [previousKey]);
  },
);
