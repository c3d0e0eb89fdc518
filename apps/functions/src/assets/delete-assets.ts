import { deleteAsset, getAssetStorageKeys } from '@nearhand/shared/assets';
import { AppError } from '@nearhand/shared/core';
import { writeAuditEntry } from '../core/audit';
import { defineHandler } from '../core/handler';
import { removeFiles } from '../offline/remove-files';
import { getAssetRef, requireOrgAsset } from './asset-documents';
import { runAssetTransaction } from './asset-transaction';
import { findBlockingRuns } from './blocking-runs';

const MAX_RUNS_IN_MESSAGE = 5;

export const handleDeleteAsset = defineHandler(deleteAsset, async ({ assetId }, context) => {
  const { db, member, files } = context;
  const deleted = await runAssetTransaction(context, async (writer, transaction) => {
    const asset = requireOrgAsset(await transaction.get(getAssetRef(db, assetId)), member.orgId);
    const blocking = await findBlockingRuns(transaction, db, asset);
    if (blocking.length > 0) {
      const names = blocking
        .slice(0, MAX_RUNS_IN_MESSAGE)
        .map(({ title, technicianName }) => `${title} (${technicianName})`);
      throw new AppError('failed-precondition', 'assets.errors.runsInProgress', { runs: names.join(', ') });
    }
    writer.deleteAsset(asset);
    writeAuditEntry(transaction, context, 'assets.audit.deleted', { tag: asset.tag, name: asset.name });
    return asset;
  });
  await removeFiles(files, getAssetStorageKeys(deleted));
});
